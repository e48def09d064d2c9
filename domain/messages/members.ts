import type { Conversation, Member, ReadMark } from '../../data/messages/records';

export interface IdentifiedMember extends Member {
  id: string;
}

/** Returns current and former members, sorted by name. */
const listAllMembers = ({ members }: Conversation): IdentifiedMember[] =>
  Object.entries(members)
    .map(([id, member]) => ({ id, ...member }))
    .sort((a, b) => a.name.localeCompare(b.name));

export const listCurrentMembers = (conversation: Conversation): IdentifiedMember[] =>
  listAllMembers(conversation).filter(({ id }) => conversation.memberIds.includes(id));

/** A child's uid changes with each new login, so a child is identified by `childId`. */
export const getPersonId = ({ members }: Conversation, userId: string): string =>
  members[userId]?.childId ?? userId;

/** Returns the other party of a direct or booking conversation, without observing guardians. */
export function listCounterparts(conversation: Conversation, viewerId: string): IdentifiedMember[] {
  const { kind, refId, members } = conversation;
  if (kind === 'group' || kind === 'announcement') return [];
  const isBookedPro = kind === 'booking' && members[viewerId]?.role === 'pro';
  const candidates = isBookedPro
    ? listCurrentMembers(conversation)
    : listAllMembers(conversation).filter(({ id, role }) => role !== 'guardian' || id === refId);
  const byPersonId = new Map(
    candidates.map((member) => [getPersonId(conversation, member.id), member]),
  );
  byPersonId.delete(getPersonId(conversation, viewerId));
  return [...byPersonId.values()];
}

export interface ReadReceipts {
  seen: IdentifiedMember[];
  unseen: IdentifiedMember[];
}

/** Splits `recipients` by whether their read mark is at or after `sentAt`. */
export function getReadReceipts(
  recipients: IdentifiedMember[],
  readMarks: ReadMark[],
  sentAt: Date,
): ReadReceipts {
  const readerIds = new Set(readMarks.filter(({ readAt }) => readAt >= sentAt).map(({ id }) => id));
  return {
    seen: recipients.filter(({ id }) => readerIds.has(id)),
    unseen: recipients.filter(({ id }) => !readerIds.has(id)),
  };
}
