import fc from 'fast-check';
import { eventFields } from '../../../../data/teams/schedule/eventFields';
import { timeZoneLabels } from '../../../../data/timeZones';
import { shiftDay, timeAt } from '../../../time';
import { getResult } from '../../schedule/results';
import { buildEvent } from '../../schedule/revisions';
import { toEventDetails } from '../../schedule/wallClock';
import { buildAttendanceCsv, buildRosterCsv, buildScheduleCsv } from '../exports';
import { getActions, previewRoster, previewSchedule } from './helpers';

const word = fc.constantFrom(
  'Río',
  'Oak',
  'Field 3',
  '"A"',
  'a, "b"',
  'c;d',
  'e|f',
  '=SUM(A1)',
  "'=1",
  '+1',
  '-x',
  '回',
  '⚽',
  'Cup',
  "O'Neil",
);
const textWith = (separator) =>
  fc.array(word, { maxLength: 4 }).map((words) => words.join(separator));
const points = fc.integer({ min: 0, max: 120 });

const timing = fc
  .record({
    dayOffset: fc.nat(364),
    extraDayCount: fc.constantFrom(0, 0, 0, 1, 4),
    allDay: fc.boolean(),
    start: fc.integer({ min: 4 * 60, max: 21 * 60 }),
    duration: fc.integer({ min: 1, max: 179 }),
  })
  .map(({ dayOffset, extraDayCount, allDay, start, duration }) => ({
    day: shiftDay('2027-01-01', dayOffset),
    lastDay: shiftDay('2027-01-01', dayOffset + extraDayCount),
    allDay,
    startTime: timeAt(start),
    endTime: timeAt(start + duration),
  }));

const eventSample = fc.record({
  timing,
  status: fc.constantFrom('scheduled', 'cancelled'),
  result: fc.option(fc.record({ us: points, them: points }, { noNullPrototype: true })),
  kind: fc.constantFrom('practice', 'game', 'tournament', 'camp'),
  name: fc.oneof(textWith(' '), fc.constantFrom('Scrimmage vs. Dads', 'Hawks at the lake')),
  opponent: textWith(' '),
  homeOrAway: fc.constantFrom('home', 'away', null),
  location: textWith('\n'),
  arriveMinutesEarly: fc.nat(240),
  uniform: textWith(' '),
  notes: textWith('\n'),
});

const schedule = fc
  .record({
    timeZone: fc.constantFrom(...Object.keys(timeZoneLabels)),
    samples: fc.uniqueArray(eventSample, { minLength: 1, selector: (sample) => sample.timing.day }),
  })
  .map(({ timeZone, samples }) => ({
    timeZone,
    events: samples.map((sample, index) => {
      const details = toEventDetails(eventFields.parse({ ...sample, ...sample.timing }), timeZone);
      const { status, result } = sample;
      const event = buildEvent({ ...details, id: String(index), teamId: 'team', status, result });
      return { ...event, result: getResult(event) };
    }),
  }));

const propertyOptions = { seed: 20270314, numRuns: 150 };
const today = '2028-02-01';

test('importing an exported schedule gives the same schedule', () => {
  const property = fc.property(schedule, ({ events, timeZone }) => {
    const { rows } = previewSchedule([buildScheduleCsv(events, timeZone)], { timeZone, today });
    const importedEvents = rows.map(({ values: { fields, status, result } }, index) =>
      buildEvent({
        ...toEventDetails(fields, timeZone),
        id: String(index),
        teamId: 'team',
        status,
        result,
      }),
    );
    expect(importedEvents).toEqual(events);
  });
  fc.assert(property, propertyOptions);
});

test('importing an exported schedule into the same team changes nothing', () => {
  const property = fc.property(schedule, ({ events, timeZone }) => {
    const preview = previewSchedule([buildScheduleCsv(events, timeZone)], {
      events,
      timeZone,
      today,
    });
    expect(getActions(preview)).toEqual(events.map(() => 'unchanged'));
  });
  fc.assert(property, propertyOptions);
});

const roster = [
  {
    id: 'zoe',
    firstName: 'Zoë',
    lastInitial: 'E',
    jersey: '07',
    birthYear: 2017,
    status: 'active',
    guardianNames: { pat: '=Pat' },
  },
];

test('importing an exported roster changes nothing', () => {
  expect(getActions(previewRoster([buildRosterCsv(roster)], { roster }))).toEqual(['unchanged']);
});

test('an exported name cannot run as a formula', () => {
  expect(buildRosterCsv(roster)).toContain(`"'=Pat"`);
});

test('attendance has a row for each player and a column for each event', () => {
  const marks = [
    {
      eventId: 'b',
      playerId: 'zoe',
      mark: 'absent',
      eventTitle: 'Game',
      start: new Date('2027-03-13T15:00Z'),
    },
    {
      eventId: 'a',
      playerId: 'zoe',
      mark: 'present',
      eventTitle: 'Practice',
      start: new Date('2027-03-10T00:00Z'),
    },
  ];
  expect(buildAttendanceCsv(roster, marks, 'America/Chicago').split('\r\n')).toEqual([
    '\uFEFFPlayer,Jersey,Rate,Present,Absent,Excused,"Mar 9, 2027: Practice","Mar 13, 2027: Game"',
    'Zoë E.,07,50%,1,1,0,Present,Absent',
  ]);
});
