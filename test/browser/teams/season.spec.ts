import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { addChild, newParent, newPro } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { readInvitationPath } from '../../support/teams';

test('a coach runs a season from creating the team to archiving it', async ({ open }) => {
  test.slow();
  const [casey, pat] = await Promise.all([newPro('coach', { name: 'Casey Reed' }), newParent()]);
  await addChild(pat);
  const coach = await open(casey);
  let parent;

  await test.step('create', async () => {
    await coach.tab('Teams');
    await coach.expectText('Create your first team');
    await coach.audit('teams-empty');
    await coach.tap('Create a team');
    await coach.fill({ 'Team name': 'Maple Foxes' });
    await coach.audit('team-form');
    await coach.tap('Create team');
    await coach.expectText('No players yet');
    await expect(coach.control('tablist', 'Team sections').getByRole('tab')).toHaveCount(7);
  });
  const teamId = /\/team\/(\w+)/.exec(coach.page.url())[1];

  await test.step('invite', async () => {
    await coach.tap('Invite families');
    await coach.fill({ 'Email addresses': pat.email });
    await coach.tap('Send invitations');
    await coach.expectText('1 invitation sent');
    parent = await open(pat, { path: await readInvitationPath(pat.email) });
    await parent.tap('Join the team');
    await coach.expectText('Robin L.');
  });

  await test.step('repeat a practice', async () => {
    await coach.tab('Schedule');
    await coach.tap('Add event');
    await coach.pickDate('Date', getDayFromToday(1));
    await coach.pickTime('Starts', '17:00');
    await coach.pickTime('Ends', '18:00');
    await coach.choose('Repeat weekly');
    await coach.pickDate('Until', getDayFromToday(15));
    await coach.tap('Add to schedule');
    await parent.tab('Schedule');
    await expect(parent.text('Needs an answer')).toHaveCount(3);
  });

  await test.step('answer', async () => {
    await parent.tap('Practice');
    await parent.choose('Going');
    await coach.expectText('1 going');
    await parent.tap('Back');
  });

  await test.step('take attendance', async () => {
    await addEvent(casey, teamId, { day: getDayFromToday(-1) });
    await coach.tab('Attendance');
    await coach.tap('Game vs. Río Rovers');
    await coach.tap('All present');
    await parent.tab('Attendance');
    await parent.expectText('100%');
    await coach.expectText('1 of 1 marked · Saved');
    await coach.tap('Back');
  });

  await test.step('record a result', async () => {
    await coach.tab('Schedule');
    await coach.choose('Past');
    await coach.tap('Game vs. Río Rovers');
    await coach.tap('Record result');
    await coach.fill({ 'Maple Foxes': '3', 'Río Rovers': '1' });
    await coach.tap('Save result');
    await parent.tab('Schedule');
    await parent.choose('Past');
    await parent.expectText('Won 3–1');
    await coach.tap('Back');
  });

  await test.step('announce', async () => {
    await coach.tab('Announcements');
    await coach.control('textbox', /announcement/i).fill('Picture day is Saturday.');
    await coach.tap('Send');
    await parent.tab('Announcements');
    await parent.expectText('Picture day is Saturday.');
    await coach.expectText(/Seen by (1|all|everyone)/);
  });

  await test.step('bill', async () => {
    await coach.tab('Finances');
    await coach.tap('Bill the roster');
    await coach.fill({ Description: 'Season dues', Amount: '150' });
    await coach.tap('Send 1 invoice');
    await coach.expectText('1 invoice sent', 'Season dues', '$150');
  });

  await test.step('remove', async () => {
    await coach.tab('Roster');
    await coach.tap('Robin L.');
    await coach.tap('Remove from team');
    await coach.tap('Remove player');
    await coach.expectText('No players yet');
    await parent.expectText('You’re not on this team');
    await parent.expectNoText('Picture day is Saturday.');
    await parent.audit('team-no-access');
  });

  await test.step('archive', async () => {
    await coach.tap('Team settings');
    await coach.audit('team-settings');
    await coach.tap('Archive this season');
    await coach.tap('Archive season');
    await coach.tap('Past seasons');
    await coach.expectText('Maple Foxes');
    await coach.audit('past-seasons');
    await coach.tap('Maple Foxes');
    await coach.expectText('This season is archived.');
  });
});
