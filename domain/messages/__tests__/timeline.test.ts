import { buildTimeline, includeLastMessage } from '../timeline';
import { buildMessage, coachChat, group } from './fixtures';

const defaults = {
  conversation: group,
  messages: [],
  outbox: [],
  viewerId: 'pat',
  blockedIds: [],
  today: '2027-03-10',
  zone: 'America/Chicago',
};

const buildEntry = (id) => ({
  id,
  body: id,
  photo: null,
  errorMessage: null,
  queuedAt: new Date('2027-03-10T16:00:00Z'),
});

test('day separators follow the viewer’s time zone', () => {
  const messages = [
    buildMessage('c', 'sam', '2027-03-10T06:00:00Z'),
    buildMessage('b', 'sam', '2027-03-10T05:59:00Z'),
    buildMessage('a', 'sam', '2027-03-09T20:00:00Z'),
  ];
  const items = buildTimeline({ ...defaults, messages });
  expect(items.map(({ dayLabel }) => dayLabel)).toEqual(['Today', null, 'Yesterday']);
});

test('a message in both the snapshot and the outbox appears once, as pending', () => {
  const messages = [buildMessage('b', 'pat'), buildMessage('a', 'sam')];
  const outbox = [buildEntry('b'), buildEntry('c')];
  expect(buildTimeline({ ...defaults, messages, outbox })).toMatchObject([
    { id: 'c', status: 'pending' },
    { id: 'b', status: 'pending' },
    { id: 'a', status: 'sent' },
  ]);
});

test('a blocked sender’s message is hidden in a group', () => {
  const [item] = buildTimeline({
    ...defaults,
    messages: [buildMessage('a', 'sam')],
    blockedIds: ['sam'],
  });
  expect(item.placeholder).toBe('Message from someone you blocked');
});

test('a guardian still reads what a blocked coach wrote to their child', () => {
  const messages = [buildMessage('a', 'coach')];
  const [item] = buildTimeline({
    ...defaults,
    conversation: coachChat,
    messages,
    blockedIds: ['coach'],
  });
  expect(item.placeholder).toBeNull();
});

test('a message from a child’s earlier login is their own', () => {
  const messages = [buildMessage('a', 'robinOldLogin')];
  const [item] = buildTimeline({
    ...defaults,
    conversation: coachChat,
    messages,
    viewerId: 'robin',
  });
  expect(item.isOwn).toBe(true);
});

test('an anonymized message is attributed to a former member', () => {
  const [item] = buildTimeline({ ...defaults, messages: [buildMessage('a', '')] });
  expect(item.senderName).toBe('Former member');
});

describe('includeLastMessage', () => {
  const older = buildMessage('a', 'sam', '2027-03-10T15:00:00Z');
  const newer = buildMessage('b', 'sam', '2027-03-10T16:00:00Z');

  test('adds a message that arrived after the thread was stored', () => {
    expect(includeLastMessage([older], { lastMessage: newer })).toEqual([newer, older]);
  });

  test('does not repeat a message', () => {
    expect(includeLastMessage([newer, older], { lastMessage: newer })).toEqual([newer, older]);
  });

  test('ignores an outdated preview', () => {
    expect(includeLastMessage([newer], { lastMessage: older })).toEqual([newer]);
  });
});
