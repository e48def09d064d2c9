/** User-facing text for conversations and messages. */
import type { Conversation, Message } from '../../data/messages/records';
import { dayIn } from '../time';
import { formatDay, formatRelativeDay, formatTime } from '../timeLabels';
import { erasedName } from '../withoutName';
import { counted, firstNameOf, listed } from '../words';
import { listCounterparts } from './members';

export const removedMessageText = 'This message was removed';
export const blockedMessageText = 'Message from someone you blocked';

const maxExcerptLength = 140;

type MessageContent = Pick<Message, 'body' | 'mediaUrl'>;

export function formatTitle(conversation: Conversation, viewerId: string): string {
  const { kind, title } = conversation;
  if (kind === 'group' || kind === 'announcement') return title;
  const names = listCounterparts(conversation, viewerId).map(({ name }) => name);
  return listed(names) || erasedName;
}

/** Describes the conversation's kind. Empty for a direct conversation between adults. */
export function formatSubtitle({
  kind,
  refId,
  title,
  permission,
  memberIds,
}: Conversation): string {
  if (kind === 'announcement') return 'Announcements';
  if (kind === 'booking') return title;
  if (kind === 'direct') return permission ? 'Parents can read this chat' : '';
  return refId
    ? 'Team chat for adults'
    : `Group · ${counted(memberIds.length, 'person', 'people')}`;
}

export const getSenderName = ({ members }: Conversation, senderId: string | null): string =>
  senderId === null ? 'Pinnie' : (members[senderId]?.name ?? erasedName);

export const isRemoved = ({ body, mediaUrl }: MessageContent): boolean => !body && !mediaUrl;

/** Returns the message on one line, truncated to `maxExcerptLength` code points. */
export function formatExcerpt(message: MessageContent): string {
  if (isRemoved(message)) return removedMessageText;
  if (!message.body) return 'Photo';
  const codePoints = [...message.body.replace(/\s+/g, ' ')];
  const ellipsis = codePoints.length > maxExcerptLength ? '…' : '';
  return codePoints.slice(0, maxExcerptLength).join('') + ellipsis;
}

/** Returns the last message's excerpt, prefixed with its sender where that is ambiguous. */
export function formatPreview(conversation: Conversation, viewerId?: string): string {
  const { lastMessage, kind, members, memberIds } = conversation;
  if (!lastMessage) return kind === 'announcement' ? 'No announcements yet' : 'No messages yet';
  const excerpt = formatExcerpt(lastMessage);
  if (lastMessage.senderId === viewerId) return `You: ${excerpt}`;
  const sender = members[lastMessage.senderId ?? ''];
  const needsName = kind === 'group' || memberIds.length > 2;
  return sender && needsName ? `${firstNameOf(sender.name)}: ${excerpt}` : excerpt;
}

/** Returns the time of day if `instant` is today, and otherwise its date. */
export function formatRecency(instant: Date, now: Date, zone: string): string {
  const day = dayIn(instant, zone);
  const today = dayIn(now, zone);
  if (day >= today) return formatTime(instant, zone);
  const relativeDay = formatRelativeDay(day, today);
  const includesWeekday = relativeDay === formatDay(day, 'short');
  return includesWeekday ? formatDay(day, 'date') : relativeDay;
}
