import { getMessagingKey } from '../../api/messages/cacheKeys';
import type { Source } from '../../api/source';
import type { Conversation } from '../../data/messages/records';
import type { Viewer } from '../../domain/messages/access';
import { listCopyKeys, removeCopy } from '../storedCopies';

async function pruneThreadCopies(viewer: Viewer, retained: Conversation[]) {
  const keyPrefix = getMessagingKey(viewer, 'conversations/');
  for (const key of await listCopyKeys(viewer.id, keyPrefix)) {
    const [conversationId] = key.slice(keyPrefix.length).split('/');
    if (!retained.some(({ id }) => id === conversationId)) await removeCopy(viewer.id, key);
  }
}

/**
 * Makes each server result of `listSource` delete the stored threads that it does not list. This
 * removes the conversations that `viewer` has left, and bounds storage use.
 */
export const withThreadPruning = (
  viewer: Viewer,
  listSource: Source<Conversation[]>,
): Source<Conversation[]> => ({
  ...listSource,
  subscribe: (onData, onError) =>
    listSource.subscribe((conversations) => {
      onData(conversations);
      pruneThreadCopies(viewer, conversations).catch(console.warn);
    }, onError),
});
