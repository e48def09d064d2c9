import { paymentMethods } from '../../data/account/profileFields';
import { email, zip } from '../../data/fields';
import { timeZoneLabels } from '../../data/timeZones';
import { allZipPlaces, placeOfZip } from '../zips';

test.each(['02134', ' 02134 ', '02134-1001'])('D2: ZIP %j is Allston', async (typed) => {
  expect(await placeOfZip(zip.parse(typed))).toMatchObject({
    zip: '02134',
    city: 'Allston',
    timeZone: 'America/New_York',
  });
});

test('D2: a ZIP that does not exist gets a message beside its field', async () => {
  await expect(placeOfZip('00000')).rejects.toMatchObject({
    field: 'zip',
    message: 'We can’t find the ZIP code 00000.',
  });
});

test('D2: an email and a handle are the same as their clean forms', () => {
  expect(email.parse(' Pat@Example.com ')).toBe('pat@example.com');
  for (const venmo of ['@pat-lee', ' pat-lee ', 'https://account.venmo.com/u/pat-lee']) {
    expect(paymentMethods.parse({ venmo, cashapp: '$patlee' })).toMatchObject({
      venmo: 'pat-lee',
      cashapp: 'patlee',
    });
  }
});

test('a Zelle number pasted from iOS Contacts is the same as its clean form', () => {
  const zelle = '\u202d(512) 555\u20110134\u202c';
  expect(paymentMethods.parse({ zelle }).zelle).toBe('(512) 555-0134');
});

test.each([
  ['96799', 'Pacific/Pago_Pago'],
  ['04730', 'America/New_York'],
  ['99742', 'America/Anchorage'],
  ['79901', 'America/Denver'],
  ['32501', 'America/Chicago'],
  ['85001', 'America/Phoenix'],
  ['00901', 'America/Puerto_Rico'],
])('ZIP %s keeps %s time', async (code, timeZone) => {
  expect((await placeOfZip(code)).timeZone).toBe(timeZone);
});

test('every ZIP’s zone can be picked in the app', async () => {
  const zones = new Set((await allZipPlaces()).map((place) => place.timeZone));
  expect([...zones].sort()).toEqual(Object.keys(timeZoneLabels).sort());
});

test.each([
  ['+1 512 555 0100', true],
  ['1-512-555-0100', true],
  ['+1 512 555 010', false],
  ['1-512-555-010', false],
  ['+45 12 34 56 78', false],
])('%s is a valid Zelle number: %s', (zelle, expected) => {
  expect(paymentMethods.safeParse({ zelle }).success).toBe(expected);
});
