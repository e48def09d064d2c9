import { excludeSharedWords, redactContacts, withoutName } from '../withoutName';

test('withoutName ignores case and accents', () => {
  expect(withoutName('zoe-and-ZOË.jpg', 'Zoë')).toBe('…-and-….jpg');
});

test.each([
  ['Will', 'We will be late, and so will Will', 'We will be late, and so will …'],
  ['will', 'GO WILL! We will win', 'GO …! We will win'],
  ['Will', 'William and Will’s bag', 'William and …’s bag'],
  ['Jo Park', 'Meet Jo at the park', 'Meet … at the park'],
  ['Jo Park', 'jo.park@example.com, or at the park', '….…@example.com, or at the park'],
  ['María de la Cruz', 'Maria de la Cruz, a las 5 de la tarde', '… de la …, a las 5 de la tarde'],
  ['Mary Jo Park', 'venmo @mary-park', 'venmo @…-…'],
  ['Maximiliano', 'maximiliano has asthma', '… has asthma'],
  ['민준', '민준 scored', '… scored'],
  ['', 'Mia scored', 'Mia scored'],
])('withoutName redacts %j from %j', (name, text, expected) => {
  expect(withoutName(text, name)).toBe(expected);
});

test.each([
  ['Mia', ['Leo'], 'mia'],
  ['Mía', ['Leo', 'MIA'], ''],
  ['Mia Rose', ['Mia'], 'rose'],
])('excludeSharedWords of %j and %j is %j', (name, otherNames, expected) => {
  expect(excludeSharedWords(name, otherNames)).toBe(expected);
});

test.each([
  ['Venmo @MWebb, please', 'Venmo @…, please'],
  ['Zelle mwebb@example.com.', 'Zelle ….'],
  ['Call 512.555.0134 or 15125550134', 'Call … or …'],
  ['mwebber is someone else', 'mwebber is someone else'],
])('redactContacts turns "%s" into "%s"', (text, expected) => {
  expect(redactContacts(text, ['mwebb', '', 'mwebb@example.com', '+1 (512) 555-0134'])).toBe(
    expected,
  );
});
