import { getConversationListKey } from '../../api/messages/cacheKeys';
import { watchConversation } from '../../api/messages/conversations';
import { fetched } from '../../api/source';
import type { Loadable } from '../../data/loadable';
import type { Conversation } from '../../data/messages/records';
import { useNetwork } from '../../stores/network';
import { readCopy } from '../../stores/storedCopies';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/**
 * One conversation, live. Until the server answers, it falls back to the stored conversation
 * list, so that a thread that was never opened still accepts messages offline.
 */
export function useConversation(conversationId: string): Loadable<Conversation | null> {
  const { user } = useAccount();
  const online = useNetwork((network) => network.online);
  const state = useLive(watchConversation(user, conversationId));
  const listKey = getConversationListKey(user);
  const storedList = useLive(fetched(listKey, () => readCopy<Conversation[]>(user.id, listKey)));

  const isAwaitingServer = state.data === undefined && (state.loading || !online);
  const fallback = storedList.data?.find(({ id }) => id === conversationId);
  return isAwaitingServer && fallback ? { ...state, data: fallback, error: null } : state;
}
