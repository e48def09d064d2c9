import { isListed } from '../summary';
import { buildMessage, coachChat, group } from './fixtures';

test('a direct conversation without messages is not listed', () => {
  expect(isListed(coachChat, [])).toBe(false);
});

test('a direct conversation with a message is listed', () => {
  expect(isListed({ ...coachChat, lastMessage: buildMessage('a', 'coach') }, [])).toBe(true);
});

test('a direct conversation with only an unsent message is listed', () => {
  expect(isListed(coachChat, [{ conversationId: coachChat.id }])).toBe(true);
});

test('a group without messages is listed', () => {
  expect(isListed(group, [])).toBe(true);
});
