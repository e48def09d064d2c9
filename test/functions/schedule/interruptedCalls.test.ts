import * as seasonRecord from '../../../functions/teams/schedule/seasonRecord';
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

afterEach(() => vi.restoreAllMocks());

const readNoticeTitles = async () =>
  (await readNoticesByPath(parent, `/event/${eventId}`)).map(({ title }) => title);

/** Fails the call `name` after its transaction has committed, then repeats it. */
async function interruptAndRetry(name, input) {
  vi.spyOn(seasonRecord, 'syncSeasonRecord').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(team.coach.call(name, input)).rejects.toThrow('Interrupted');
  await team.coach.call(name, input);
}

test('a retried updateEvent notifies families', async () => {
  await interruptAndRetry('updateEvent', { eventId, event: buildGameFields({ location: 'Gym' }) });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: schedule change']);
});

test('a retried cancelEvent notifies families', async () => {
  await interruptAndRetry('cancelEvent', { eventId });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: cancelled']);
});

test('a retried restoreEvent notifies families', async () => {
  await team.coach.call('cancelEvent', { eventId });
  await interruptAndRetry('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toContain('Maple Foxes: back on');
});

test('restoring an event that was never cancelled notifies nobody', async () => {
  await team.coach.call('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toEqual([]);
});
