import { formatExcerpt, formatPreview, formatTitle } from '../labels';
import { buildMessage, coachChat, group } from './fixtures';

test.each([
  ['robin', 'Casey Reed'],
  ['coach', 'Robin'],
  ['pat', 'Casey Reed and Robin'],
])('the title of a child’s conversation for %s is "%s"', (viewerId, expected) => {
  expect(formatTitle(coachChat, viewerId)).toBe(expected);
});

test.each([
  ['pat', 'Sam: Text a'],
  ['sam', 'You: Text a'],
])('the preview of a group for %s is "%s"', (viewerId, expected) => {
  expect(formatPreview({ ...group, lastMessage: buildMessage('a', 'sam') }, viewerId)).toBe(
    expected,
  );
});

test('an excerpt is truncated without splitting a surrogate pair', () => {
  expect(formatExcerpt({ body: `a${'🏀'.repeat(200)}`, mediaUrl: null })).toBe(
    `a${'🏀'.repeat(139)}…`,
  );
});
