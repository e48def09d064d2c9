import { cardForm, formatCardNumber, formatExpiry } from '../card';

const nextYear = new Date().getFullYear() + 1;

const validInput = {
  number: '4242 4242 4242 4242',
  expiry: `12/${nextYear}`,
  securityCode: '123',
  zip: '78613',
};

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242-42', '4242 4242 42'],
  ['378282246310005', '3782 822463 10005'],
])('the card number %s is formatted as %s', (typed, expected) => {
  expect(formatCardNumber(typed)).toBe(expected);
});

test.each(['429', '4/29', '04/2029', ' 04 / 29 '])(
  'the expiry %j is formatted as 04/29',
  (typed) => {
    expect(formatExpiry(typed)).toBe('04/29');
  },
);

test('a four-digit year can be typed one key at a time', () => {
  let fieldText = '';
  for (const key of '122031') fieldText = formatExpiry(fieldText + key);
  expect(fieldText).toBe('12/31');
});

test('valid input is parsed into a card', () => {
  expect(cardForm.parse(validInput)).toEqual({
    number: '4242424242424242',
    expiryMonth: 12,
    expiryYear: nextYear,
    securityCode: '123',
    zip: '78613',
  });
});

test.each([
  ['number', { number: '4242 4242 4242 4241' }],
  ['expiry', { expiry: '01/21' }],
  ['expiry', { expiry: `13/${nextYear}` }],
  ['securityCode', { securityCode: '12' }],
  ['securityCode', { number: '378282246310005' }],
  ['zip', { zip: '786' }],
])('the %s field reports an error for %j', (field, overrides) => {
  const { error } = cardForm.safeParse({ ...validInput, ...overrides });
  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});
