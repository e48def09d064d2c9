import { range } from '../../lists';
import { countUnreadMessages, listOverflowIds } from '../unread';

const buildEntries = (conversationId, count, firstTime = 0) =>
  Object.fromEntries(
    range(count).map((index) => [
      `${conversationId}${index}`,
      { conversationId, sentAt: new Date(firstTime + index) },
    ]),
  );

test('muted conversations are not counted', () => {
  const unread = { ...buildEntries('a', 2), ...buildEntries('b', 3) };
  expect(countUnreadMessages({ unread, mutedIds: ['b'] })).toBe(2);
});

test('a busy conversation drops only its own oldest entries', () => {
  const unread = { ...buildEntries('quiet', 1), ...buildEntries('busy', 102, 10) };
  expect(listOverflowIds({ unread })).toEqual(['busy1', 'busy0']);
});

test('an inbox keeps its 500 newest entries', () => {
  const recent = ['a', 'b', 'c', 'd', 'e'].map((id) => buildEntries(id, 100, 10));
  const unread = Object.assign(buildEntries('old', 1), ...recent);
  expect(listOverflowIds({ unread })).toEqual(['old0']);
});
