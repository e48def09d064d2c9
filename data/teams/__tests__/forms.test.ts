import { inviteFields, medicalNoteFields } from '../forms';

const getFirstMessage = (schema, input) => schema.safeParse(input).error.issues[0].message;

describe('inviteFields', () => {
  test.each([
    'pat@example.com, sam@example.com',
    ' Pat@Example.com\r\nsam@example.com\n',
    'pat@example.com;sam@example.com;pat@example.com',
    'pat@example.com\tsam@example.com',
    '"Lee, Pat" <pat@example.com>, Sam Lee <sam@example.com>',
  ])('reads two addresses from %j', (emails) => {
    expect(inviteFields.parse({ emails }).emails).toEqual(['pat@example.com', 'sam@example.com']);
  });

  test.each(['pat@example.com, sam.example.com', 'pat@example.com, Sam <sam.example.com>'])(
    'names the invalid address in %j',
    (emails) => {
      const expected = '“sam.example.com” is not an email address.';
      expect(getFirstMessage(inviteFields, { emails })).toBe(expected);
    },
  );

  test('rejects more than 100 addresses', () => {
    const emails = Array.from({ length: 101 }, (_, index) => `p${index}@example.com`).join();
    expect(getFirstMessage(inviteFields, { emails })).toBe('Invite up to 100 addresses at a time.');
  });
});

describe('medicalNoteFields', () => {
  const buildNote = (contactPhone) => ({ contactName: 'Pat Lee', contactPhone, allergies: '' });

  test.each([
    ['(512) 555-0134', '+15125550134'],
    ['1 512.555.0134', '+15125550134'],
    ['\u202A+1 512\u2011555\u20110134\u202C', '+15125550134'],
    ['+44 20 7946 0958', '+442079460958'],
  ])('stores %j as %s', (typed, expected) => {
    expect(medicalNoteFields.parse(buildNote(typed)).contactPhone).toBe(expected);
  });

  test.each(['555-0134', '+1 512 555 013', 'call me'])('rejects the number %j', (typed) => {
    expect(getFirstMessage(medicalNoteFields, buildNote(typed))).toMatch(/^Enter 10 digits/);
  });

  test('requires a number for a named contact', () => {
    expect(getFirstMessage(medicalNoteFields, buildNote(''))).toMatch(/^Enter a number/);
  });
});
