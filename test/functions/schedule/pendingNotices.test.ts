import { actAs } from '../../../dev/actAs';
import { hourMs, later } from '../../../domain/time';
import { jobs } from '../../../functions/areas';
import { addEvent, buildGameFields, readNoticesByPath } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

let team, parent, eventId;

beforeAll(async () => {
  team = await newTeam();
  parent = await newFamilyOn(team);
});

beforeEach(async () => {
  eventId = await addEvent(team.coach, team.id);
});

const readNoticeTitles = async () =>
  (await readNoticesByPath(parent, `/event/${eventId}`)).map(({ title }) => title);

/** Makes the call `name` with no trigger to run its task, then runs the retry job. */
async function callAndRetryTasks(name, input) {
  await actAs(team.coach.uid, { defersTasks: true })(name, input);
  await jobs.retryTasks.run({ now: later(new Date(), hourMs), services: {} });
}

test('the retried task of updateEvent notifies families', async () => {
  await callAndRetryTasks('updateEvent', { eventId, event: buildGameFields({ location: 'Gym' }) });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: schedule change']);
});

test('the retried task of cancelEvent notifies families', async () => {
  await callAndRetryTasks('cancelEvent', { eventId });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: cancelled']);
});

test('the retried task of restoreEvent notifies families', async () => {
  await team.coach.call('cancelEvent', { eventId });
  await callAndRetryTasks('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toContain('Maple Foxes: back on');
});

test('restoring an event that was never cancelled notifies nobody', async () => {
  await team.coach.call('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toEqual([]);
});
