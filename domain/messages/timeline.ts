import type { OutboxEntry } from '../../data/messages/outbox';
import type { Conversation, Message } from '../../data/messages/records';
import { dayIn } from '../time';
import { formatRelativeDay, formatTime } from '../timeLabels';
import { isSenderHidden } from './access';
import { blockedMessageText, getSenderName, isRemoved, removedMessageText } from './labels';
import { getPersonId } from './members';

interface TrackedMessage extends Message {
  status: 'sent' | 'pending' | 'failed';
  errorMessage: string | null;
}

/** One row of a thread. */
export interface TimelineItem extends TrackedMessage {
  isOwn: boolean;
  senderName: string;
  senderPhotoUrl: string | null;
  /** False when the previous message has the same sender and day. */
  showsSender: boolean;
  /** Replaces the content of a removed message or a blocked sender's message. */
  placeholder: string | null;
  /** Set on the first message of each day. */
  dayLabel: string | null;
  timeLabel: string;
}

interface TimelineInput {
  conversation: Conversation;
  /** Newest first. */
  messages: readonly Message[];
  /** This conversation's entries, oldest first. */
  outbox: readonly OutboxEntry[];
  viewerId: string;
  blockedIds: readonly string[];
  today: string;
  zone: string;
}

/** Prepends `lastMessage` if it is newer than `messages`, as it can be when they are a stored copy. */
export function includeLastMessage(messages: Message[], { lastMessage }: Conversation): Message[] {
  if (!lastMessage || messages.some(({ id }) => id === lastMessage.id)) return messages;
  const isNewer = messages.every(({ sentAt }) => sentAt < lastMessage.sentAt);
  return isNewer ? [lastMessage, ...messages] : messages;
}

/** Firestore also lists a write that is still in flight; its outbox entry takes precedence. */
function mergeOutbox({ messages, outbox, viewerId }: TimelineInput): TrackedMessage[] {
  const unsent = outbox.map(
    ({ id, conversationId, body, photo, queuedAt, errorMessage }): TrackedMessage => ({
      id,
      conversationId,
      body,
      errorMessage,
      senderId: viewerId,
      mediaUrl: photo?.uri ?? null,
      sentAt: queuedAt,
      status: errorMessage ? 'failed' : 'pending',
    }),
  );
  const sent = messages
    .filter(({ id }) => !outbox.some((entry) => entry.id === id))
    .map((message): TrackedMessage => ({ ...message, status: 'sent', errorMessage: null }));
  return [...unsent.reverse(), ...sent];
}

function getPlaceholder(message: Message, { conversation, blockedIds }: TimelineInput) {
  if (isRemoved(message)) return removedMessageText;
  return isSenderHidden(conversation, message.senderId, blockedIds) ? blockedMessageText : null;
}

/** Returns the thread's rows, newest first. */
export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { conversation, viewerId, today, zone } = input;
  const messages = mergeOutbox(input);
  const days = messages.map(({ sentAt }) => dayIn(sentAt, zone));
  return messages.map((message, index) => {
    const senderId = message.senderId ?? '';
    const day = days[index] ?? today;
    const startsDay = day !== days[index + 1];
    return {
      ...message,
      isOwn: getPersonId(conversation, senderId) === getPersonId(conversation, viewerId),
      senderName: getSenderName(conversation, message.senderId),
      senderPhotoUrl: conversation.members[senderId]?.photoUrl ?? null,
      showsSender: startsDay || message.senderId !== messages[index + 1]?.senderId,
      placeholder: getPlaceholder(message, input),
      dayLabel: startsDay ? formatRelativeDay(day, today) : null,
      timeLabel: formatTime(message.sentAt, zone),
    };
  });
}
