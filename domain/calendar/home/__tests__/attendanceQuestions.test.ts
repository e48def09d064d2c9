import { listAttendanceQuestions } from '../attendanceQuestions';

const today = '2027-03-01';
const childNames = { maya: 'Maya', leo: 'Leo' };

const buildEntry = (eventId, day, childIds) => ({
  day,
  item: { pendingAnswers: childIds.map((childId) => ({ eventId, childId })) },
});

const listQuestionLabels = (entries) =>
  listAttendanceQuestions(entries, childNames, today).map(
    ({ eventId, childName }) => `${eventId}/${childName}`,
  );

test('asks once for each sibling without an answer', () => {
  expect(listQuestionLabels([buildEntry('game', today, ['maya', 'leo'])])).toEqual([
    'game/Maya',
    'game/Leo',
  ]);
});

test('skips events more than seven days ahead', () => {
  const entries = [
    buildEntry('day7', '2027-03-08', ['maya']),
    buildEntry('day8', '2027-03-09', ['maya']),
  ];
  expect(listQuestionLabels(entries)).toEqual(['day7/Maya']);
});

test('returns at most the three earliest questions', () => {
  const entries = [
    buildEntry('first', today, ['maya', 'leo']),
    buildEntry('second', '2027-03-02', ['maya', 'leo']),
  ];
  expect(listQuestionLabels(entries)).toEqual(['first/Maya', 'first/Leo', 'second/Maya']);
});
