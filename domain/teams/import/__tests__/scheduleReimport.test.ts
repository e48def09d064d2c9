import { applyCancellation } from '../../schedule/revisions';
import { buildImportedEvents, getActions, previewSchedule } from './helpers';

const header = 'Date,Time,Opponent,Location,Status';
const otters = '3/13/27,9am,Otters,Oak Park,';
const comets = '3/20/27,9am,Comets,Oak Park,';
const events = buildImportedEvents([header, otters, comets]);

const previewAgain = (rows, options) => previewSchedule([header, ...rows], { events, ...options });

test('the same file changes nothing', () => {
  expect(getActions(previewAgain([otters, comets]))).toEqual(['unchanged', 'unchanged']);
});

test('the same games in another layout change nothing', () => {
  const preview = previewSchedule(['Opponent;When', 'Otters;March 13, 2027 at 9:00 AM'], {
    events,
  });
  expect(getActions(preview)).toEqual(['unchanged']);
});

test('the same file keeps the coach’s later edits', () => {
  const editedEvents = [
    { ...events[0], location: 'Elm Park' },
    applyCancellation(events[1], 'Rain'),
  ];
  expect(getActions(previewAgain([otters, comets], { events: editedEvents }))).toEqual([
    'unchanged',
    'unchanged',
  ]);
});

test.each([
  ['place', '3/13/27,9am,Otters,Elm Park,', 'Place is now Elm Park (was Oak Park).'],
  ['time', '3/13/27,11am,Otters,Oak Park,', 'Time is now 11:00 AM'],
  ['date', '3/27/27,9am,Otters,Oak Park,', 'Date is now Sat, Mar 27 (was Sat, Mar 13).'],
  ['opponent', '3/13/27,9am,Lions,Oak Park,', 'Opponent is now Lions (was Otters).'],
  ['status', '3/13/27,9am,Otters,Oak Park,Canceled', 'It is cancelled.'],
])('a new %s changes the stored game', (_, row, expectedSummary) => {
  expect(previewAgain([row, comets]).rows[0]).toMatchObject({
    action: 'change',
    changeSummary: expect.stringContaining(expectedSummary),
  });
});

test('a second game against the same opponent on one day is added', () => {
  expect(getActions(previewAgain(['3/13/27,1pm,Otters,Oak Park,', otters]))).toEqual([
    'add',
    'unchanged',
  ]);
});

test('a rematch in a file of only new games is added', () => {
  expect(getActions(previewAgain(['5/15/27,9am,Otters,Oak Park,']))).toEqual(['add']);
});

test('a similar game is added when the user keeps both', () => {
  const preview = previewAgain(['3/13/27,1pm,Otters,Oak Park,'], { answers: { similar: 'add' } });
  expect(getActions(preview)).toEqual(['add']);
});

test('a line repeated in the file is added once', () => {
  expect(getActions(previewSchedule([header, otters, otters]))).toEqual(['add']);
});

test('an empty time cell keeps the stored time', () => {
  expect(previewAgain(['3/13/27,,Otters,Elm Park,']).rows[0].changeSummary).toBe(
    'Place is now Elm Park (was Oak Park).',
  );
});

test('"TBD" replaces the stored time', () => {
  expect(previewAgain(['3/13/27,TBD,Otters,Oak Park,']).rows[0].changeSummary).toContain(
    'Time is now',
  );
});

describe('a score of 0-0, imported again after the game', () => {
  const scoreHeader = 'Date,Time,Opponent,Location,Score';
  const row = '3/13/27,9am,Otters,Oak Park,0-0';
  const [game] = buildImportedEvents([scoreHeader, row]);

  const previewAfterGame = (line, event) =>
    previewSchedule([scoreHeader, line], { events: [event], today: '2027-03-14' }).rows[0];

  test('changes nothing if the row is unchanged', () => {
    expect(previewAfterGame(row, { ...game, location: 'Field 9' }).action).toBe('unchanged');
  });

  test.each([
    ['3/13/27,9am,Otters,Elm Park,0-0', 'Place is now Elm Park (was Oak Park).'],
    ['3/13/27,9am,Otters - cancelled,Oak Park,0-0', 'It is cancelled.'],
    ['3/13/27,9am,Otters,Oak Park,T 0-0', 'Result: Tied 0–0.'],
  ])('is a tie only if it is now marked as one: %s', (line, expected) => {
    expect(previewAfterGame(line, game).changeSummary).toBe(expected);
  });

  test('does not replace a recorded result', () => {
    const playedGame = { ...game, result: { us: 3, them: 1 } };
    expect(previewAfterGame('3/13/27,9am,Otters,Elm Park,0-0', playedGame).changeSummary).toBe(
      'Place is now Elm Park (was Oak Park).',
    );
  });

  test('is a tie if the row had no score before', () => {
    expect(previewAfterGame(row, events[0]).changeSummary).toBe('Result: Tied 0–0.');
  });
});
