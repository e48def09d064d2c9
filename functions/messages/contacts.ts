import { adultRoles } from '../../data/account/records';
import { getBlockId } from '../../data/messages/ids';
import { Refusal } from '../../data/refusal';
import { standingOf } from '../../domain/account/standing';
import { requireGoodStanding, requireOpenPro } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { readByIds } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import { readBlocks } from './blocks';
import { readRelationships, type Relationship } from './relationships';

/** Returns the users who block `userId` or whom `userId` blocks. */
async function readUnreachableIds(userId: string): Promise<string[]> {
  const [outgoing, incoming] = await Promise.all([
    readBlocks('ownerId', userId),
    readBlocks('blockedId', userId),
  ]);
  return [...outgoing.map(({ blockedId }) => blockedId), ...incoming.map(({ ownerId }) => ownerId)];
}

/** Throws unless every user in the `pro` role is in good standing and no block applies. */
export async function requireReachable(
  context: CallContext,
  relationships: Relationship[],
): Promise<void> {
  const callerId = context.caller.id;
  const blockIds = relationships.flatMap(({ userId }) => [
    getBlockId(callerId, userId),
    getBlockId(userId, callerId),
  ]);
  const pros = relationships.filter(({ role }) => role === 'pro');
  const [blocks] = await waitForAll([
    readByIds('blocks', blockIds),
    relationships.some(({ ownRole }) => ownRole === 'pro') && requireGoodStanding(context),
    ...pros.map(({ userId }) => requireOpenPro(context, userId)),
  ]);
  if (blocks.length > 0) throw new Refusal('blocked', 'You can’t message this person.');
}

export const listContacts = handler(
  'listContacts',
  { roles: [...adultRoles, 'child'] },
  async ({ caller, now }) => {
    const [relationships, unreachableIds] = await Promise.all([
      readRelationships(caller),
      readUnreachableIds(caller.id),
    ]);
    const proIds = relationships.filter(({ role }) => role === 'pro').map(({ userId }) => userId);
    const pros = await readByIds('proProfiles', [caller.id, ...proIds]);
    const standings = new Map(pros.map((pro) => [pro.id, standingOf(pro, now)]));
    const descriptions = new Map(
      relationships
        .filter(({ userId }) => !unreachableIds.includes(userId))
        .filter(({ userId, role }) => role !== 'pro' || standings.get(userId) === 'good')
        .filter(({ ownRole }) => ownRole !== 'pro' || standings.get(caller.id) !== 'barred')
        .map(({ userId, description }) => [userId, description]),
    );
    return (await readByIds('users', [...descriptions.keys()]))
      .filter((user) => !user.deletedAt && !user.suspendedAt)
      .map(({ id, name, photoUrl, child }) => ({
        id,
        name,
        photoUrl,
        description: descriptions.get(id) ?? '',
        childId: child?.childId ?? null,
      }))
      .sort((a, b) => a.name.localeCompare(b.name));
  },
);
