import { eventFields } from '../../../../data/teams/schedule/eventFields';
import { applySeriesEdit, expandOccurrences, mergeEventEdit, toEventDetails } from '../wallClock';

const practice = eventFields.parse({
  kind: 'practice',
  day: '2027-03-02',
  startTime: '18:00',
  endTime: '19:00',
});

test('a series can repeat on several weekdays', () => {
  const occurrences = expandOccurrences(practice, { weekdays: [2, 4], until: '2027-03-09' });
  expect(occurrences.map(({ day }) => day)).toEqual(['2027-03-02', '2027-03-04', '2027-03-09']);
});

test('an all-day event ends at the midnight after its last day', () => {
  const camp = { ...practice, allDay: true, day: '2027-07-12', lastDay: '2027-07-16' };
  expect(toEventDetails(camp, 'America/Chicago')).toMatchObject({
    start: new Date('2027-07-12T05:00Z'),
    end: new Date('2027-07-17T05:00Z'),
  });
});

test('a series edit keeps the fields of a later event that it did not change', () => {
  const laterEvent = { ...practice, day: '2027-03-09', location: 'Gym' };
  expect(applySeriesEdit(laterEvent, practice, { ...practice, startTime: '17:30' })).toMatchObject({
    startTime: '17:30',
    location: 'Gym',
  });
});

test('a series edit moves a later event by the same number of days', () => {
  const laterEvent = { ...practice, day: '2027-03-09' };
  expect(applySeriesEdit(laterEvent, practice, { ...practice, day: '2027-03-03' }).day).toBe(
    '2027-03-10',
  );
});

test('moving a Tuesday of a series leaves its Thursdays', () => {
  const thursday = { ...practice, day: '2027-03-04' };
  expect(applySeriesEdit(thursday, practice, { ...practice, day: '2027-03-01' })).toEqual(thursday);
});

test('an edit keeps what another coach changed while the form was open', () => {
  const moved = { ...practice, day: '2027-03-05', startTime: '11:00', endTime: '12:00' };
  expect(mergeEventEdit(moved, practice, { ...practice, uniform: 'Blue' })).toEqual({
    ...moved,
    uniform: 'Blue',
  });
});
