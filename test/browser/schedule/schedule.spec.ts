import { instantAt, weekdayOf } from '../../../domain/time';
import { getDayFromToday } from '../../support/dates';
import { expect, test } from '../../support/browser';
import { restartOffline } from '../../support/offline';
import { addEvent, readTeamEvents } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

test('a coach repeats a practice, a parent answers, and the coach moves the series', async ({
  open,
}) => {
  const team = await newTeam();
  const family = await newFamilyOn(team, { children: ['Robin', 'Sky'] });
  const path = `/team/${team.id}?tab=schedule`;

  const coach = await open(team.coach, { path });
  await coach.tap('Add event');
  await coach.pickDate('Date', getDayFromToday(2));
  await coach.pickTime('Starts', '18:00');
  await coach.pickTime('Ends', '19:15');
  await coach.choose('Repeat weekly');
  await coach.pickDate('Until', getDayFromToday(16));
  await coach.fill({ Place: 'Cedar Park Field 2' });
  await coach.audit('event-form');
  await coach.tap('Add to schedule');
  await coach.expectText('3 events added');

  const parent = await open(family, { path });
  await parent.text('Needs an answer').first().click();
  const robinAnswers = parent.control('radiogroup', 'Is Robin going?');
  await robinAnswers.getByRole('radio', { name: 'Going', exact: true }).click();
  await parent.tap('Add a note about Robin');
  await parent.fill({ Note: 'Ten minutes late' });
  await parent.tap('Save note');
  await parent.expectText('To the coaches: Ten minutes late');

  await coach.text('1 going · 1 no answer').click();
  await coach.tap('Nudge their families');
  await coach.expectText('Nudged at');
  await coach.audit('event-coach');
  await coach.tap('See everyone');
  await coach.expectText('Ten minutes late');
  await coach.audit('event-answers');
  await coach.tap('Back');

  await coach.tap('Edit event');
  await coach.choose('This and all that follow');
  await coach.fill({ Place: 'Brushy Creek Gym' });
  await coach.tap('Save changes');
  await parent.expectText('Place is now Brushy Creek Gym (was Cedar Park Field 2).');
  await parent.audit('event-parent');
  await parent.tap('Back');
  await expect(parent.text('Brushy Creek Gym')).toHaveCount(3);
});

test('a coach records a result and attendance, and a parent sees their child’s rate', async ({
  open,
}) => {
  const team = await newTeam();
  const family = await newFamilyOn(team);
  await newFamilyOn(team, { children: ['Sky'] });
  await addEvent(team.coach, team.id, { day: getDayFromToday(-1) });

  const coach = await open(team.coach, { path: `/team/${team.id}?tab=schedule` });
  await coach.choose('Past');
  await coach.tap('Game vs. Río Rovers');
  await coach.tap('Record result');
  await coach.fill({ [team.name]: '3', 'Río Rovers': '1' });
  await coach.tap('Save result');
  await coach.expectText('Won 3–1');

  await coach.tap('Take attendance');
  await coach.tap('All present');
  await coach.control('radiogroup', 'Sky').getByRole('radio', { name: 'Absent' }).click();
  await coach.expectText('2 of 2 marked · Saved');
  await coach.audit('take-attendance');
  await coach.tap('Back');
  await coach.tap('Back');
  await coach.expectText('Won 3–1', 'Tied');
  await coach.audit('schedule-tab');
  await coach.tab('Attendance');
  await coach.choose('By player');
  await coach.expectText('50%', '0 present · 1 absent');
  await coach.audit('attendance-tab');

  const parent = await open(family, { path: `/team/${team.id}?tab=attendance` });
  await parent.tap('Full history');
  await parent.expectText('Robin’s attendance', '100%', 'Game vs. Río Rovers');
  await parent.audit('attendance-history');
});

async function failAttendanceSave(open) {
  const team = await newTeam();
  await newFamilyOn(team, { children: ['Robin', 'Sky'] });
  const eventId = await addEvent(team.coach, team.id, { day: getDayFromToday(-1) });
  const coach = await open(team.coach, { path: `/event/${eventId}` });
  await coach.page.route('**/markAttendance', (route) => route.abort());
  await coach.tap('Take attendance');
  await coach.control('radiogroup', 'Sky').getByRole('radio', { name: 'Absent' }).click();
  await coach.expectText('Not saved', '1 of 2 marked');
  await coach.page.unroute('**/markAttendance');
  return { coach, team, eventId };
}

test('Retry saves the attendance marks of a failed call', async ({ open }) => {
  const { coach } = await failAttendanceSave(open);
  await coach.audit('attendance-not-saved');
  await coach.tap('Retry');
  await coach.expectText('1 of 2 marked · Saved');
  await coach.expectNoText('Not saved');
});

test('leaving with unsaved attendance marks needs confirmation', async ({ open }) => {
  const { coach } = await failAttendanceSave(open);
  await coach.tap('Back');
  await coach.tap('Keep editing');
  await coach.expectText('Not saved', '1 of 2 marked');
});

test('after a restart, Home links to unsaved attendance marks', async ({ open }) => {
  const { coach } = await failAttendanceSave(open);
  await coach.page.goto('/');
  await coach.expectText('Attendance wasn’t saved');
  await coach.audit('home-unsaved-attendance');
  await coach.tap('Attendance wasn’t saved');
  await coach.expectText('Pinnie closed before your last marks were sent', '1 of 2 marked');
  await coach.audit('attendance-restored');
  await coach.tap('Retry');
  await coach.expectText('1 of 2 marked · Saved');
  await coach.tap('Back');
  await coach.expectText('Find teams');
  await coach.expectNoText('Attendance wasn’t saved');
});

test('the unsaved attendance marks of a deleted event are removed', async ({ open }) => {
  const { coach, team, eventId } = await failAttendanceSave(open);
  await coach.page.goto('/');
  await coach.expectText('Attendance wasn’t saved');
  await team.coach.call('deleteEvent', { eventId, scope: 'one' });
  await coach.expectNoText('Attendance wasn’t saved');
  await coach.tap('Settings');
  await coach.tap('Sign out');
  await coach.expectText('never miss a game');
});

test('unsaved attendance marks show after an offline restart', async ({ open }) => {
  const { coach, eventId } = await failAttendanceSave(open);
  await restartOffline(coach, `/event/${eventId}`);
  await coach.tap('Take attendance');
  await coach.expectText('Not saved', '1 of 2 marked');
  await coach.expectNoText('Everyone else is present');
});

test('signing out with unsaved attendance marks needs confirmation', async ({ open }) => {
  const { coach } = await failAttendanceSave(open);
  await coach.page.goto('/');
  await coach.tap('Settings');
  await coach.tap('Sign out');
  await coach.expectText('You have 1 unsaved attendance sheet');
});

test('discarded attendance marks are not restored', async ({ open }) => {
  const { coach } = await failAttendanceSave(open);
  await coach.tap('Back');
  await coach.tap('Discard');
  await coach.tap('Take attendance');
  await coach.expectText('0 of 2 marked');
  await coach.expectNoText('Not saved');
});

test('the weekday chips fit on one line at 360 points', async ({ open }) => {
  const team = await newTeam();
  const coach = await open(team.coach, {
    path: `/team/${team.id}?tab=schedule`,
    viewport: { width: 360, height: 844 },
  });
  await coach.tap('Add event');
  await coach.choose('Repeat weekly');
  await coach.choose('Sat');
  const firstChip = await coach.control('checkbox', 'Sun').boundingBox();
  const lastChip = await coach.control('checkbox', 'Sat').boundingBox();
  expect(lastChip.y).toBeLessThan(firstChip.y + firstChip.height);
  await coach.audit('event-form-weekdays');
});

test('a coach copies a game to another day and deletes the original', async ({ open }) => {
  const team = await newTeam();
  const eventId = await addEvent(team.coach, team.id);
  const coach = await open(team.coach, { path: `/event/${eventId}` });
  const copyDay = getDayFromToday(14);
  await coach.tap('Copy to another day');
  await coach.pickDate('Date', copyDay);
  await coach.tap('Add to schedule');
  await coach.tap('Delete event');
  await coach.tap('Yes, delete');
  await coach.expectText('Deleted');
  expect(await readTeamEvents(team.id)).toMatchObject([
    { opponent: 'Río Rovers', start: instantAt(copyDay, '09:00', team.timeZone) },
  ]);
});

test('a coach cancels a series and puts it back', async ({ open }) => {
  const team = await newTeam();
  const repeat = { weekdays: [weekdayOf(getDayFromToday(7))], until: getDayFromToday(14) };
  const eventId = await addEvent(team.coach, team.id, { repeat });
  const readStatuses = async () => (await readTeamEvents(team.id)).map(({ status }) => status);

  const coach = await open(team.coach, { path: `/event/${eventId}` });
  await coach.tap('Cancel event');
  await coach.choose('This and all that follow');
  await coach.audit('cancel-series');
  await coach.tap('Yes, cancel');
  await coach.expectNoText('Cancel this event?');
  expect(await readStatuses()).toEqual(['cancelled', 'cancelled']);

  await coach.tap('Put back on the schedule');
  await coach.choose('This and all that follow');
  await coach.tap('Put it back');
  await coach.expectNoText('Put this event back?');
  expect(await readStatuses()).toEqual(['scheduled', 'scheduled']);
});
