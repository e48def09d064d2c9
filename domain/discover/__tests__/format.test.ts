import { formatAddress, formatAges, formatAvailability, formatFee } from '../format';
import { formatMiles } from '../geo';

test.each([
  [[], 'All ages'],
  [['U6'], 'U6'],
  [['U8', 'U9', 'U10', 'U14'], 'U8–U10, U14'],
])('formats the age groups %j as %s', (ageGroups, expected) => {
  expect(formatAges({ ageGroups })).toBe(expected);
});

test.each([
  [0, 'Under 1 mi'],
  [9.53, '9.5 mi'],
  [9.96, '10 mi'],
])('formats %d miles as %s', (miles, expected) => {
  expect(formatMiles(miles)).toBe(expected);
});

test.each([
  ['', 'Cedar Park, TX 78613'],
  ['78613 Ranch Rd', '78613 Ranch Rd, Cedar Park, TX 78613'],
  ['1 Main St, Cedar Park TX 78613', '1 Main St, Cedar Park TX 78613'],
])('the address "%s" names its town once', (address, expected) => {
  expect(formatAddress({ address, town: 'Cedar Park, TX', zip: '78613' })).toBe(expected);
});

test.each([
  [{ registrationOpen: false, capacity: 5, enrolledCount: 0 }, 'Closed'],
  [{ registrationOpen: true, capacity: null, enrolledCount: 9 }, 'Open'],
  [{ registrationOpen: true, capacity: 5, enrolledCount: 4 }, '1 spot left'],
  [{ registrationOpen: true, capacity: 5, enrolledCount: 5 }, 'Waitlist only'],
])('formats the availability of %j as %s', (listing, expected) => {
  expect(formatAvailability(listing)).toBe(expected);
});

test.each([
  [[], '$60 a session'],
  [[7500], '$75 a session'],
  [[2000, 4000, 7500], '$20–$75 a session'],
  [[0], 'Free'],
])('a trainer with a $60 rate and the window prices %j shows %s', (windowPricesCents, expected) => {
  expect(formatFee({ type: 'trainer', feeCents: 6000, windowPricesCents })).toBe(expected);
});
