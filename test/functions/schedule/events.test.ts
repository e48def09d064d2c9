import { hourMs, later } from '../../../domain/time';
import { expectRefusal, readStored, runJob } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { freshId, newPro } from '../../support/people';
import {
  addEvent,
  buildGameFields,
  readNoticesByPath,
  readTeamEvents,
} from '../../support/schedule';
import { newAssistantOn, newFamilyOn, newTeam } from '../../support/teams';

let team, coach, parent;

beforeAll(async () => {
  team = await newTeam();
  coach = team.coach;
  parent = await newFamilyOn(team);
});

const readNotices = (eventId) => readNoticesByPath(parent, `/event/${eventId}`);
const readEvents = (eventIds) => Promise.all(eventIds.map((id) => readStored('events', id)));
const [firstDay, secondDay, thirdDay] = [7, 8, 9].map(getDayFromToday);
const dailyRepeat = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: thirdDay };

/** Returns the ids of games 7, 8 and 9 days from today. */
async function addSeries() {
  const eventId = await addEvent(coach, team.id, {
    day: firstDay,
    repeat: dailyRepeat,
    location: 'Oak Park',
  });
  return [eventId, `${eventId}-1`, `${eventId}-2`];
}

const moveSecondEvent = (eventIds, input) =>
  coach.call('updateEvent', {
    eventId: eventIds[1],
    event: buildGameFields({ day: secondDay, location: 'Gym' }),
    ...input,
  });

describe('creating', () => {
  test('T4: a weekly practice keeps its wall-clock time across the clock change', async () => {
    const denverTeam = await newTeam({ coach, timeZone: 'America/Denver' });
    const repeat = { weekdays: [2], until: '2027-03-23' };
    await addEvent(coach, denverTeam.id, {
      kind: 'practice',
      day: '2027-03-02',
      startTime: '18:00',
      endTime: '19:00',
      repeat,
    });
    const starts = (await readTeamEvents(denverTeam.id)).map(({ start }) => start.toISOString());
    expect(starts).toEqual([
      '2027-03-03T01:00:00.000Z',
      '2027-03-10T01:00:00.000Z',
      '2027-03-17T00:00:00.000Z',
      '2027-03-24T00:00:00.000Z',
    ]);
  });

  test.each([
    ['another start time', { event: buildGameFields({ day: firstDay, startTime: '08:00' }) }],
    ['a longer series', { repeat: { ...dailyRepeat, until: getDayFromToday(10) } }],
    ['a shorter series', { repeat: { ...dailyRepeat, until: secondDay } }],
  ])('a retry with %s is refused', async (_, edits) => {
    const event = buildGameFields({ day: firstDay });
    const input = { eventId: freshId(), teamId: team.id, event, repeat: dailyRepeat };
    await coach.call('createEvent', input);
    await expectRefusal('already-created', coach.call('createEvent', { ...input, ...edits }));
  });

  test('a repeated call notifies families of a series once', async () => {
    const input = {
      eventId: freshId(),
      teamId: team.id,
      event: buildGameFields({ day: firstDay }),
      repeat: dailyRepeat,
    };
    await coach.call('createEvent', input);
    await coach.call('createEvent', input);
    expect(await readNotices(input.eventId)).toMatchObject([
      { body: expect.stringContaining('and 2 more events') },
    ]);
  });

  test('an end before the start is refused', async () => {
    await expect(addEvent(coach, team.id, { endTime: '08:00' })).rejects.toMatchObject({
      field: 'event.endTime',
    });
  });

  test('a series longer than a year is refused', async () => {
    const repeat = { weekdays: [2], until: getDayFromToday(400) };
    await expect(addEvent(coach, team.id, { repeat })).rejects.toMatchObject({
      field: 'repeat.until',
    });
  });
});

describe('editing', () => {
  test.each([
    ['one', ['Oak Park', 'Gym', 'Oak Park']],
    ['following', ['Oak Park', 'Gym', 'Gym']],
  ])('scope "%s" changes only those events', async (scope, expected) => {
    const eventIds = await addSeries();
    await moveSecondEvent(eventIds, { scope });
    expect((await readEvents(eventIds)).map(({ location }) => location)).toEqual(expected);
  });

  test('families are told what changed once, however often it is saved', async () => {
    const eventIds = await addSeries();
    await moveSecondEvent(eventIds, { scope: 'following' });
    await moveSecondEvent(eventIds, { scope: 'following' });
    const unchangedThirdEvent = buildGameFields({ day: thirdDay, location: 'Gym' });
    await coach.call('updateEvent', { eventId: eventIds[2], event: unchangedThirdEvent });
    const notices = (await Promise.all(eventIds.map(readNotices))).flat();
    expect(notices).toMatchObject([
      { body: expect.stringContaining('Place is now Gym (was Oak Park).') },
    ]);
  });

  test('no notice is sent when tellFamilies is false', async () => {
    const eventIds = await addSeries();
    await moveSecondEvent(eventIds, { tellFamilies: false });
    expect(await readNotices(eventIds[1])).toEqual([]);
  });
});

describe('cancelling and deleting', () => {
  test('scope "following" leaves earlier events scheduled', async () => {
    const eventIds = await addSeries();
    await coach.call('cancelEvent', { eventId: eventIds[1], scope: 'following' });
    expect((await readEvents(eventIds)).map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
      'cancelled',
    ]);
  });

  test('families get the reason once', async () => {
    const eventId = await addEvent(coach, team.id);
    await coach.call('cancelEvent', { eventId, reason: 'Flooded field' });
    await coach.call('cancelEvent', { eventId, reason: 'Flooded field' });
    expect(await readNotices(eventId)).toMatchObject([
      { body: expect.stringContaining('Flooded field') },
    ]);
  });

  test('a cancelled event can be restored', async () => {
    const eventId = await addEvent(coach, team.id);
    await coach.call('cancelEvent', { eventId });
    await coach.call('restoreEvent', { eventId });
    expect(await readStored('events', eventId)).toMatchObject({ status: 'scheduled', sequence: 2 });
  });

  test('restoring with scope "following" leaves earlier events cancelled', async () => {
    const eventIds = await addSeries();
    await coach.call('cancelEvent', { eventId: eventIds[0], scope: 'following' });
    await coach.call('restoreEvent', { eventId: eventIds[1], scope: 'following' });
    const statuses = (await readEvents(eventIds)).map(({ status }) => status);
    expect(statuses).toEqual(['cancelled', 'scheduled', 'scheduled']);
  });

  test('an upcoming event is deleted only after it is cancelled', async () => {
    const eventId = await addEvent(coach, team.id);
    await expectRefusal('event-open', coach.call('deleteEvent', { eventId }));
    await coach.call('cancelEvent', { eventId });
    await coach.call('deleteEvent', { eventId });
    expect(await readStored('events', eventId)).toBeUndefined();
  });
});

describe('results', () => {
  const result = { us: 3, them: 1 };

  test('families are told the final score', async () => {
    const eventId = await addEvent(coach, team.id, { day: getDayFromToday(-1) });
    await coach.call('recordResult', { eventId, result });
    expect(await readNotices(eventId)).toMatchObject([{ title: `${team.name}: won 3–1` }]);
  });

  test('a future game takes no result', async () => {
    const eventId = await addEvent(coach, team.id);
    await expectRefusal('no-result-yet', coach.call('recordResult', { eventId, result }));
  });
});

describe('the season record', () => {
  let teamId, eventId;

  const readRecord = async () => (await readStored('teams', teamId)).seasonRecord;
  const addPastGame = () => addEvent(coach, teamId, { day: getDayFromToday(-1) });

  beforeEach(async () => {
    teamId = (await newTeam({ coach })).id;
    eventId = await addPastGame();
    await coach.call('recordResult', { eventId, result: { us: 3, them: 1 } });
  });

  test('counts every game', async () => {
    await coach.call('recordResult', { eventId: await addPastGame(), result: { us: 2, them: 2 } });
    expect(await readRecord()).toEqual({ Won: 1, Lost: 0, Tied: 1 });
  });

  test('follows a corrected score', async () => {
    await coach.call('recordResult', { eventId, result: { us: 1, them: 3 } });
    expect(await readRecord()).toEqual({ Won: 0, Lost: 1, Tied: 0 });
  });

  test.each([
    ['recordResult', { result: null }],
    ['updateEvent', { event: buildGameFields({ kind: 'practice' }) }],
    ['cancelEvent', {}],
    ['deleteEvent', {}],
  ])('drops a game after %s', async (name, input) => {
    await coach.call(name, { eventId, ...input });
    expect(await readRecord()).toBeNull();
  });

  test('counts a restored game again', async () => {
    await coach.call('cancelEvent', { eventId });
    await coach.call('restoreEvent', { eventId });
    expect(await readRecord()).toEqual({ Won: 1, Lost: 0, Tied: 0 });
  });
});

describe('access', () => {
  test('an assistant can add an event', async () => {
    const eventId = await addEvent(await newAssistantOn(team), team.id);
    expect(await readStored('events', eventId)).toMatchObject({ teamId: team.id });
  });

  test('another team’s coach cannot cancel an event', async () => {
    const [eventId, otherCoach] = await Promise.all([addEvent(coach, team.id), newPro('coach')]);
    await expectRefusal('not-found', otherCoach.call('cancelEvent', { eventId }));
  });

  test('a parent cannot add an event', async () => {
    await expectRefusal('not-allowed', addEvent(parent, team.id));
  });
});

test('two runs of the reminder job send one reminder', async () => {
  const eventId = await addEvent(coach, team.id);
  const { start } = await readStored('events', eventId);
  await runJob('sendEventReminders', later(start, -24 * hourMs), [eventId]);
  await runJob('sendEventReminders', later(start, -23 * hourMs), [eventId]);
  expect(await readNotices(eventId)).toMatchObject([{ topic: 'reminders' }]);
});
