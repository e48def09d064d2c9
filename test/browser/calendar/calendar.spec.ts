import { readFileSync } from 'node:fs';
import ICAL from 'ical.js';
import { formatDay } from '../../../domain/timeLabels';
import { createConfirmedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newProgram, registerChild } from '../../support/discover';
import { addChild, newPro } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

test.describe.configure({ mode: 'default' });

const gameDay = getDayFromToday(3);
let parent, coach;

// Robin has a game and a camp. Sasha has training at the time of the game, at another location.
test.beforeAll(async () => {
  const [team, trainer] = await Promise.all([newTeam(), newPro('trainer')]);
  coach = team.coach;
  parent = await newFamilyOn(team);
  const siblingId = await addChild(parent, { firstName: 'Sasha' });
  await addEvent(coach, team.id, { day: gameDay });
  await createConfirmedBooking(trainer, parent, [siblingId], { day: gameDay, time: '09:00' });
  const registrationId = await registerChild(parent, await newProgram(coach), parent.childId);
  await coach.call('decideRegistration', { registrationId, decision: 'accept' });
});

async function openDevTools(phone) {
  await phone.tap('Dev panel');
  await phone.choose('Tools');
}

/** Taps Export, and returns the value of `propertyName` for each event in the file. */
async function exportEventValues(phone, propertyName) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')]);
  const calendar = ICAL.Component.fromString(readFileSync(await download.path(), 'utf8'));
  return calendar
    .getAllSubcomponents('vevent')
    .map((event) => event.getFirstPropertyValue(propertyName));
}

test('with calendar permission denied, Export shares every visible event @check-11', async ({
  open,
}) => {
  const phone = await open(parent);
  await openDevTools(phone);
  await phone.choose('Deny calendar access');
  await phone.tap('Close');
  await phone.tab('Calendar');
  await phone.expectText('Game vs. Río Rovers');

  await phone.tap('Sync and export');
  await phone.expectText('Pinnie doesn’t have permission to use your calendar.');
  await expect(phone.control('switch', 'Sync to device')).toBeDisabled();
  await phone.audit('calendar-sync-denied');

  const summaries = await exportEventValues(phone, 'summary');
  expect(summaries.sort()).toEqual([
    'Robin: Game vs. Río Rovers',
    'Robin: Summer Skills Camp',
    'Sasha: Training with Jo Park',
  ]);
});

test('Sync to device adds one entry for each item', async ({ open }) => {
  const phone = await open(parent);
  await phone.tab('Calendar');
  await phone.tap('Sync and export');
  await phone.choose('Sync to device');
  await phone.tap('Close');

  await openDevTools(phone);
  await phone.expectText('3 entries synced');
});

test('the child filter keeps a clash with a sibling marked', async ({ open }) => {
  const phone = await open(parent);
  await phone.tab('Calendar');
  await phone.expectText('Robin has Game vs. Río Rovers somewhere else then');
  await phone.audit('calendar-agenda');

  await phone.tab('Robin');
  await phone.expectNoText('Robin has Game vs. Río Rovers somewhere else then');
  await phone.expectText('Sasha has Training with Jo Park somewhere else then');
});

test('a coach sees their team’s game and the camp that they run', async ({ open }) => {
  const phone = await open(coach);
  await phone.expectText('Game vs. Río Rovers');
  await phone.audit('home-coach');
  await phone.tab('Calendar');
  await phone.expectText('Game vs. Río Rovers', 'Summer Skills Camp');
});

test('an item in the month view opens its detail', async ({ open }) => {
  const phone = await open(parent);
  await phone.tab('Calendar');
  await phone.choose('Month');
  if (gameDay.slice(0, 7) !== getDayFromToday(0).slice(0, 7)) await phone.tap('Next month');
  await phone.tap(`${formatDay(gameDay)}, 2 items, with a clash`);
  await phone.audit('calendar-month');

  await phone.tap('Game vs. Río Rovers');
  await phone.expectText('Is Robin going?', 'Oak Park, Field 3');
});

test.describe('after a season is archived', () => {
  const playedDay = getDayFromToday(-2);
  let formerParent;

  test.beforeAll(async () => {
    const team = await newTeam();
    formerParent = await newFamilyOn(team);
    await addEvent(team.coach, team.id, { day: playedDay });
    await addEvent(team.coach, team.id, { day: gameDay });
    await team.coach.call('archiveTeam', { teamId: team.id });
  });

  test('the month view still has its past game', async ({ open }) => {
    const phone = await open(formerParent);
    await phone.tab('Calendar');
    await phone.choose('Month');
    if (playedDay.slice(0, 7) !== getDayFromToday(0).slice(0, 7)) await phone.tap('Previous month');
    await phone.tap(`${formatDay(playedDay)}, 1 item`);
    await phone.expectText('Game vs. Río Rovers');
  });

  test('C4: the export cancels its future game', async ({ open }) => {
    const phone = await open(formerParent);
    await phone.tab('Calendar');
    await phone.tap('Sync and export');
    expect(await exportEventValues(phone, 'status')).toEqual(['CANCELLED']);
  });
});
