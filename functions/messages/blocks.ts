import type { Child } from '../../data/family/records';
import { getBlockId } from '../../data/messages/ids';
import type { Block } from '../../data/messages/records';
import { Refusal } from '../../data/refusal';
import { collection, db, read, readAll, ref } from '../core/store';

export const readBlocks = (field: 'ownerId' | 'blockedId', userId: string): Promise<Block[]> =>
  readAll(collection('blocks').where(field, '==', userId));

/** A booking or sign-up carries a note, which would otherwise bypass the pro's block. */
export async function requireNotBlockedByPro(proId: string, userId: string): Promise<void> {
  if (await read(ref('blocks', getBlockId(proId, userId))))
    throw new Refusal('blocked', 'This pro isn’t taking requests from you.');
}

/** Moves the blocks on a child's past uids to the current one, so a new login does not lift them. */
export async function moveBlocksToCurrentLogin({
  loginUserId,
  pastLoginIds,
}: Child): Promise<void> {
  if (!loginUserId) return;
  const blocks = (await Promise.all(pastLoginIds.map((id) => readBlocks('blockedId', id)))).flat();
  if (blocks.length === 0) return;
  const batch = db.batch();
  for (const block of blocks) {
    const id = getBlockId(block.ownerId, loginUserId);
    batch.set(ref('blocks', id), { ...block, id, blockedId: loginUserId });
    batch.delete(ref('blocks', block.id));
  }
  await batch.commit();
}
