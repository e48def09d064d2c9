import { deleteDoc, query, setDoc, where } from 'firebase/firestore';
import { getBlockId } from '../../data/messages/ids';
import type { Block } from '../../data/messages/records';
import type { Viewer } from '../../domain/messages/access';
import { known, liveList, type Source } from '../source';
import { record, records, write } from '../store';
import { getMessagingKey } from './cacheKeys';

/** Always empty for a child: only adults block. */
export function watchBlocks(viewer: Viewer): Source<Block[]> {
  const key = getMessagingKey(viewer, 'blocks');
  if (viewer.child) return known(key, []);
  return liveList(key, query(records('blocks'), where('ownerId', '==', viewer.id)), {
    stored: true,
  });
}

export function blockUser(ownerId: string, blockedId: string, name: string): Promise<void> {
  const id = getBlockId(ownerId, blockedId);
  return write(() => setDoc(record('blocks', id), { id, ownerId, blockedId, name }));
}

export const unblockUser = (ownerId: string, blockedId: string): Promise<void> =>
  write(() => deleteDoc(record('blocks', getBlockId(ownerId, blockedId))));
