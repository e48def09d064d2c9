import { z } from 'zod';
import { replies, takes } from '../callSpec';
import { id, requiredText } from '../fields';

export const maxGroupSize = 200;
export const groupFullMessage = `A group holds up to ${maxGroupSize} people.`;

/** A user who shares a team, a child or a client relationship with the caller. */
export interface Contact {
  id: string;
  name: string;
  photoUrl: string | null;
  /** The relationship, such as "Coach, Cedar Hawks". */
  description: string;
  /** Null for an adult. */
  childId: string | null;
}

export const groupTitleFields = z.object({ title: requiredText(60, 'Name the group.') });

export const groupMemberFields = z.object({
  userIds: z.array(id).min(1, 'Pick at least one person.').max(maxGroupSize, groupFullMessage),
});

export const groupFields = groupTitleFields.extend(groupMemberFields.shape);

export type GroupFields = z.output<typeof groupFields>;

const conversationReply = replies<{ conversationId: string }>();

export const messagesCalls = {
  listContacts: replies<Contact[]>().takes(z.object({})),
  /** Idempotent: a pair of users has one direct conversation. */
  startConversation: conversationReply.takes(z.object({ userId: id })),
  createGroup: conversationReply.takes(groupFields.extend({ groupId: id.max(100) })),
  renameGroup: takes(groupTitleFields.extend({ conversationId: id })),
  addToGroup: takes(groupMemberFields.extend({ conversationId: id })),
  leaveGroup: takes(z.object({ conversationId: id })),
};
