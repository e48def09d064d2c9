import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newProgram, newSignUp } from '../../support/discover';
import { newChildLogin } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

let team, path, family, otherFamily;

test.beforeAll(async () => {
  team = await newTeam({ name: 'Brushy Creek Thunderbirds Under-10 Select' });
  path = `/team/${team.id}`;
  family = await newFamilyOn(team);
  otherFamily = await newFamilyOn(team, {
    name: 'Guadalupe Villanueva-Featherstonehaugh',
    children: ['Maximiliano'],
  });
  await addEvent(team.coach, team.id, { day: getDayFromToday(0), allDay: true });
  await addEvent(team.coach, team.id, { day: getDayFromToday(1), allDay: true });
});

test('a coach reads a parent’s emergency details offline', async ({ open }) => {
  const parent = await open(family, { path });
  await parent.expectText('Next up', 'Maximiliano V.', 'no emergency contact for Robin');
  await parent.audit('team-parent');
  await parent.tap('Add Robin’s emergency details');
  await parent.fill({
    'Emergency contact': 'Sam Lee',
    Phone: '512.555.0134',
    Allergies: 'Peanuts',
  });
  await parent.audit('medical-note');
  await parent.tap('Save');
  await parent.expectText('Emergency details saved');

  const coach = await open(team.coach);
  await coach.tab('Teams');
  await coach.expectText('Next: Game vs. Río Rovers');
  await coach.audit('teams');
  await coach.tap(team.name);
  await coach.expectText('Allergy note');
  await coach.audit('roster');
  await coach.tap('Back');

  await coach.page.context().setOffline(true);
  await coach.tap(team.name);
  await coach.tap('Robin L.');
  await coach.expectText("You're offline", 'Sam Lee', '(512) 555-0134', 'Peanuts');
  await coach.audit('player');
});

test('a coach adds a registrant and assigns a jersey', async ({ open }) => {
  await newSignUp(await newProgram(team.coach), { firstName: 'Wren' });
  const coach = await open(team.coach, { path });
  await coach.tap('Add a player');
  await coach.tap('Pick from your sign-ups');
  await coach.expectText('Wren');
  await coach.audit('registrants');
  await coach.tap('Add Wren');
  await coach.expectText('On team');
  await coach.tap('Done');

  await coach.tap('Wren L.');
  await coach.tap('Edit name and jersey');
  await coach.fill({ Jersey: '#07' });
  await coach.audit('edit-player');
  await coach.tap('Save');
  await expect(coach.control('img', 'Jersey 07')).toBeVisible();
});

test('a coach starts a new season with the returning players', async ({ open }) => {
  const coach = await open(team.coach, { path });
  await coach.tap('Team settings');
  await coach.tap('Start a new season');
  await coach.fill({ 'Team name': 'Thunderbirds U11', Season: 'Indoor' });
  await coach.choose('Maximiliano V.');
  await coach.audit('new-season');
  await coach.tap('Start season');
  await coach.expectText('Soccer · Indoor', 'Robin L.');
  await coach.expectNoText('Maximiliano');
});

test('a child’s team page follows their permissions', async ({ open }) => {
  const [robin] = await Promise.all([
    newChildLogin(family.childId, { calendar: true, msgCoaches: true, msgTeammates: true }),
    newChildLogin(otherFamily.childId, { msgTeammates: true }),
  ]);
  const child = await open(robin);
  await child.tap(team.name);
  await expect(child.control('button', 'Message Maximiliano V.')).toBeVisible();
  await expect(child.control('tablist', 'Team sections').getByRole('tab')).toHaveText([
    'Team',
    'Schedule',
  ]);
  await child.audit('team-child');

  await child.page.goto(`${path}?tab=finances`);
  await expect(child.control('button', 'Message Maximiliano V.')).toBeVisible();

  await family.call('setChildPermission', {
    childId: family.childId,
    permission: 'msgTeammates',
    allowed: false,
  });
  await child.expectText('Ask your parent');
  await child.expectNoText('Maximiliano');

  await child.tap('Message Casey Reed');
  await expect(child.control('textbox', /message/i)).toBeVisible();
});
