import { getConversationListKey } from '../../api/messages/cacheKeys';
import { watchConversation } from '../../api/messages/conversations';
import { fetched } from '../../api/source';
import type { Conversation } from '../../data/messages/records';
import { readCopy } from '../../stores/storedCopies';
import { useAccount } from '../account/useAccount';
import { useLive, type LiveState } from '../useLive';

/**
 * One conversation, live. Until the server answers, it comes from the stored conversation list,
 * so that a thread that was never opened still accepts messages offline.
 */
export function useConversation(conversationId: string): LiveState<Conversation | null> {
  const { user } = useAccount();
  const state = useLive(watchConversation(user, conversationId));
  const listKey = getConversationListKey(user);
  const storedList = useLive(fetched(listKey, () => readCopy<Conversation[]>(user.id, listKey)));

  const listed = storedList.data?.find(({ id }) => id === conversationId);
  if (!listed || state.isDenied || state.isFromServer) return state;
  // The thread's own copy dates from when it was last open, so the list's is usually newer.
  if (state.data && state.data.activeAt > listed.activeAt) return state;
  return { ...state, data: listed, loading: false, error: null };
}
