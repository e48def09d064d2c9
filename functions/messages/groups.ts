/** Groups that adults create. A team's chat follows its roster instead (teamConversations.ts). */
import { isDeepStrictEqual } from 'node:util';
import { adultRoles } from '../../data/account/records';
import { groupFullMessage, maxGroupSize } from '../../data/messages/calls';
import { getGroupChatId } from '../../data/messages/ids';
import type { Conversation } from '../../data/messages/records';
import { Refusal } from '../../data/refusal';
import { unique } from '../../domain/lists';
import { isCustomGroup } from '../../domain/messages/access';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { notFound } from '../core/store';
import { requireReachable } from './contacts';
import { readRelationships, type Relationship } from './relationships';
import {
  listParticipants,
  listUserIds,
  saveConversation,
  type ConversationSpec,
  type Participant,
} from './saveConversation';

const handlerOptions = { roles: adultRoles, limit: { perHour: 60 } };

/** Throws unless each of `userIds` is a reachable adult contact of the caller. */
async function requireAdultContacts(context: CallContext, userIds: string[]) {
  const relationships = (await readRelationships(context.caller)).filter(
    ({ userId, role }) => userIds.includes(userId) && role !== 'child',
  );
  if (relationships.length < unique(userIds).length) throw notFound('person');
  await requireReachable(context, relationships);
  return relationships;
}

/** A caller who adds someone whom they know only professionally takes the `pro` role. */
function buildGroupSpec(
  { caller }: CallContext,
  title: string,
  current: Participant[],
  added: Relationship[],
): ConversationSpec {
  const participants: Participant[] = added.some(({ ownRole }) => ownRole === 'pro')
    ? [{ userId: caller.id, role: 'pro' }, ...current, ...added]
    : [...current, { userId: caller.id, role: 'family' }, ...added];
  if (listUserIds(participants).length > maxGroupSize) {
    throw new Refusal('group-full', groupFullMessage, 'userIds');
  }
  return { kind: 'group', title, participants };
}

function requireCustomGroup(
  { caller }: CallContext,
  group: Conversation | undefined,
): Conversation {
  if (!group?.memberIds.includes(caller.id)) throw notFound('conversation');
  if (!isCustomGroup(group)) {
    throw new Refusal(
      'not-a-group',
      'This conversation can’t be changed or left. You can mute it instead.',
    );
  }
  return group;
}

export const createGroup = handler(
  'createGroup',
  handlerOptions,
  async (context, { groupId, title, userIds }) => {
    const conversationId = getGroupChatId(groupId);
    const added = await requireAdultContacts(context, userIds);
    await saveConversation(context, conversationId, async (_, existing) => {
      if (!existing) return buildGroupSpec(context, title, [], added);
      const group = requireCustomGroup(context, existing);
      const hasSameMembers = isDeepStrictEqual(
        new Set(group.memberIds),
        new Set([context.caller.id, ...userIds]),
      );
      if (hasSameMembers && group.title === title) return null;
      const message = 'This group was created before your last edits. You’ll find it in Messages.';
      throw new Refusal('already-created', message);
    });
    return { conversationId };
  },
);

export const addToGroup = handler(
  'addToGroup',
  handlerOptions,
  async (context, { conversationId, userIds }) => {
    const added = await requireAdultContacts(context, userIds);
    await saveConversation(context, conversationId, async (_, existing) => {
      const group = requireCustomGroup(context, existing);
      return buildGroupSpec(context, group.title, listParticipants(group), added);
    });
  },
);

export const renameGroup = handler(
  'renameGroup',
  handlerOptions,
  (context, { conversationId, title }) =>
    saveConversation(context, conversationId, async (_, existing) => {
      const group = requireCustomGroup(context, existing);
      if (group.members[context.caller.id]?.role === 'pro') await requireGoodStanding(context);
      return { kind: 'group', title, participants: listParticipants(group) };
    }),
);

export const leaveGroup = handler('leaveGroup', handlerOptions, (context, { conversationId }) =>
  saveConversation(context, conversationId, async (_, existing) => {
    const callerId = context.caller.id;
    const hasAlreadyLeft = existing?.members[callerId] && !existing.memberIds.includes(callerId);
    if (hasAlreadyLeft) return null;
    const group = requireCustomGroup(context, existing);
    const participants = listParticipants(group).filter(({ userId }) => userId !== callerId);
    return { kind: 'group', title: group.title, participants };
  }),
);
