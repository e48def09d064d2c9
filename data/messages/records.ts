import type { Notice } from './notice';

export const messagingPermissions = ['announcements', 'msgTeammates', 'msgCoaches'] as const;
export type MessagingPermission = (typeof messagingPermissions)[number];

export const maxMessageLength = 4000;

/**
 * A member's role in one conversation, independent of their account role. A coach who writes to
 * their own child's trainer is `family`. A `guardian` is a member through a child or a booking.
 */
export type MemberRole = 'family' | 'guardian' | 'pro' | 'child';

export interface Member {
  name: string;
  photoUrl: string | null;
  role: MemberRole;
  childId: string | null;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Null for a system message; empty after the sender's account is deleted. */
  senderId: string | null;
  /** A removed message has an empty `body` and a null `mediaUrl`. */
  body: string;
  mediaUrl: string | null;
  sentAt: Date;
}

export interface Conversation {
  id: string;
  kind: 'direct' | 'group' | 'announcement' | 'booking';
  /** The id of the booking, the team, or the coach in a child's conversation. */
  refId: string | null;
  /** A group's or team's name, or a booking's time. Empty for a direct conversation. */
  title: string;
  /** The users who currently have read access. */
  memberIds: string[];
  /** By uid, including former members. Omits children who only read announcements. */
  members: Record<string, Member>;
  /** Pros removed from `memberIds` while their standing is `barred`. */
  barredIds: string[];
  /** The children who take part, or who are on the booking or the team. */
  childIds: string[];
  /** The keys of `members` plus `childIds`, for rename, export and erasure queries. */
  referencedIds: string[];
  /** The permission that a child member needs. Null if children are never members. */
  permission: MessagingPermission | null;
  /** Non-null when no member can send. */
  closedReason: 'ended' | 'blocked' | null;
  lastMessage: Message | null;
  activeAt: Date;
}

export interface UnreadEntry {
  conversationId: string;
  sentAt: Date;
}

/** The id is the owner's uid. One read returns every unread count. */
export interface Inbox {
  id: string;
  /** By message id. Only the server adds entries; the owner removes them. */
  unread?: Record<string, UnreadEntry>;
  mutedIds?: string[];
}

/** The id is the reader's uid. */
export interface ReadMark {
  id: string;
  readAt: Date;
}

/** The id comes from `getBlockId`. */
export interface Block {
  id: string;
  ownerId: string;
  blockedId: string;
  name: string;
}

export interface MessagesCollections {
  conversations: Conversation;
  messages: Message;
  readMarks: ReadMark;
  inboxes: Inbox;
  blocks: Block;
  notices: Notice;
}
