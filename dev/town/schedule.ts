import type { CallInput } from '../../data/calls';
import type { Mark } from '../../data/teams/schedule/records';
import { dayIn, dayMs, later, shiftDay, weekdayOf } from '../../domain/time';
import { actAs } from '../actAs';
import { townZone } from './cast';

type EventInput = CallInput<'createEvent'>['event'];

const hawks = { teamId: 'cedar-hawks', coachId: 'renee' };
const cubs = { teamId: 'creek-cubs', coachId: 'walt' };
type TownTeam = typeof hawks;

const homeField = 'Cedar Park Field 2, 1901 Sun Chase Blvd';
const gym = 'Brushy Creek Gym, 16318 Great Oaks Dr';

const hawksGames = [
  { dayOffset: -18, opponent: 'Lake Otters', homeOrAway: 'home', result: { us: 3, them: 1 } },
  { dayOffset: -11, opponent: 'Leander Lions', homeOrAway: 'away', result: { us: 1, them: 2 } },
  {
    dayOffset: -4,
    opponent: 'Hill Country United',
    homeOrAway: 'home',
    result: { us: 4, them: 2 },
  },
  { dayOffset: 3, opponent: 'Río Rovers', homeOrAway: 'away', result: null },
  { dayOffset: 10, opponent: 'Northside Comets', homeOrAway: 'home', result: null },
  { dayOffset: 17, opponent: 'Lake Otters', homeOrAway: 'away', result: null },
] as const;

const getDay = (dayOffset: number): string => shiftDay(dayIn(new Date(), townZone), dayOffset);

/** Repeats weekly when `repeatUntil` is given. Returns the ids of the created events. */
async function createEvent(
  team: TownTeam,
  eventId: string,
  event: EventInput,
  repeatUntil?: string,
) {
  const { eventIds } = await actAs(team.coachId)('createEvent', {
    eventId,
    teamId: team.teamId,
    event,
    repeat: repeatUntil ? { weekdays: [weekdayOf(event.day)], until: repeatUntil } : null,
    tellFamilies: false,
  });
  return eventIds;
}

/** `marksByChild` holds each child's marks at the first three practices, which are in the past. */
async function seedPractices(
  team: TownTeam,
  event: EventInput,
  marksByChild: Record<string, Mark[]>,
) {
  const eventIds = await createEvent(team, `${team.teamId}-practice`, event, getDay(45));
  for (const [index, eventId] of eventIds.slice(0, 3).entries()) {
    const marks = Object.entries(marksByChild).map(([childId, childMarks]) => ({
      playerId: `${team.teamId}_${childId}`,
      mark: childMarks[index] ?? null,
    }));
    await actAs(team.coachId)('markAttendance', { eventId, marks });
  }
}

async function seedHawksGames(): Promise<void> {
  for (const [index, { dayOffset, result, ...game }] of hawksGames.entries()) {
    const eventId = `hawks-game-${index + 1}`;
    const isHome = game.homeOrAway === 'home';
    await createEvent(hawks, eventId, {
      ...game,
      kind: 'game',
      day: getDay(dayOffset),
      startTime: '16:00',
      endTime: '17:00',
      location: isHome ? homeField : 'Oak Park, Field 3, Round Rock',
      arriveMinutesEarly: 30,
      uniform: isHome ? 'Green' : 'White',
      notes: isHome ? '' : 'Bring both jerseys. Parking is behind the tennis courts.',
    });
    if (result) await actAs(hawks.coachId)('recordResult', { eventId, result });
  }
}

async function seedNextGamePlans(): Promise<void> {
  const eventId = 'hawks-game-4';
  const callAs = (uid: string) => actAs(uid, { now: later(new Date(), -dayMs) });
  await callAs('omar')('answerEvent', { eventId, childId: 'nadia', answer: 'going' });
  await callAs('luis')('answerEvent', { eventId, childId: 'mateo', answer: 'going' });
  await callAs('luis')('answerEvent', { eventId, childId: 'lucia', answer: 'maybe' });
  await callAs('luis')('saveAnswerNote', {
    eventId,
    childId: 'lucia',
    text: 'Her ankle is still sore.',
  });
  await callAs('omar')('offerRide', {
    eventId,
    seats: 3,
    note: 'Leaving the library lot at 3:00.',
  });
  await callAs('grace')('takeSeat', { eventId, driverId: 'omar', childId: 'elsa' });
  await callAs('renee')('addDuty', { eventId, dutyId: 'snacks', label: 'Snacks' });
  await callAs('renee')('addDuty', { eventId, dutyId: 'canopy', label: 'Bring the canopy' });
  await callAs('luis')('claimDuty', { eventId, dutyId: 'snacks' });
}

async function seedHawksSchedule(): Promise<void> {
  const practice: EventInput = {
    kind: 'practice',
    day: getDay(-20),
    startTime: '18:00',
    endTime: '19:15',
    location: homeField,
    arriveMinutesEarly: 10,
    notes: 'Shin guards, a size 4 ball and plenty of water.',
  };
  await seedPractices(hawks, practice, {
    maya: ['present', 'excused', 'present'],
    nadia: ['present', 'present', 'present'],
    elsa: ['absent', 'present', 'present'],
    mateo: ['present', 'present', 'present'],
    lucia: ['present', 'present', 'excused'],
  });
  await seedHawksGames();
  await seedNextGamePlans();
  await createEvent(hawks, 'hawks-cup', {
    kind: 'tournament',
    name: 'Hill Country Cup',
    day: getDay(24),
    lastDay: getDay(25),
    allDay: true,
    location: 'Old Settlers Park, Round Rock',
  });
}

async function seedCubsSchedule(): Promise<void> {
  const slot = { startTime: '17:00', endTime: '18:00', location: gym };
  await seedPractices(
    cubs,
    { ...slot, kind: 'practice', day: getDay(-19) },
    { leo: ['present', 'absent', 'present'] },
  );
  await createEvent(cubs, 'cubs-game-1', {
    ...slot,
    kind: 'game',
    day: getDay(5),
    opponent: 'Avery Ranch Owls',
    homeOrAway: 'home',
    arriveMinutesEarly: 20,
  });
}

export async function seedSchedule(): Promise<void> {
  await seedHawksSchedule();
  await seedCubsSchedule();
}
