import { buildEmptyListing } from '../../../domain/discover/content';
import { listingForm, toTypedListing } from '../listingFields';

const facility = buildEmptyListing({
  type: 'facility',
  title: 'Gym',
  zip: '78613',
  address: '1 Main St',
});

const parseForm = (values) => listingForm.safeParse({ ...toTypedListing(facility), ...values });
const getInvalidFields = (values) => parseForm(values).error?.issues.map(({ path }) => path[0]);

test.each(['02134', ' 02134 ', '02134-1001'])('D2: the ZIP "%s" is read as 02134', (zip) => {
  expect(parseForm({ zip }).data.zip).toBe('02134');
});

test.each([
  ['', null],
  [' 12 ', 12],
  ['1,200', 1200],
])('the capacity "%s" is read as %s', (capacity, expected) => {
  expect(parseForm({ capacity }).data.capacity).toBe(expected);
});

test.each(['0', '-3', '2.5', 'ten', '5001'])('the capacity "%s" is rejected', (capacity) => {
  expect(getInvalidFields({ capacity })).toEqual(['capacity']);
});

test('a camp needs both of its dates', () => {
  expect(getInvalidFields({ type: 'camp' })).toEqual(['startDate', 'endDate']);
});

test('a camp cannot end before it starts', () => {
  const dates = { startDate: '2027-07-16', endDate: '2027-07-12' };
  expect(getInvalidFields({ type: 'camp', ...dates })).toEqual(['endDate']);
});

test('a tryout must end after it starts', () => {
  const times = { startDate: '2027-07-16', startTime: '10:00', endTime: '10:00' };
  expect(getInvalidFields({ type: 'tryout', ...times })).toEqual(['endTime']);
});
