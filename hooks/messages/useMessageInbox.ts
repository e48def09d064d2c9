import { useMemo } from 'react';
import { watchInbox } from '../../api/messages/inbox';
import type { Loadable } from '../../data/loadable';
import type { Inbox } from '../../data/messages/records';
import { canUseMessages } from '../../domain/messages/access';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/** The signed-in user's inbox. `data` is empty while it loads, and for users without messaging. */
export function useMessageInboxState(): Loadable<Inbox> & { data: Inbox } {
  const { user } = useAccount();
  const hasInbox = user.role !== 'admin' && canUseMessages(user);
  const state = useLive(hasInbox ? watchInbox(user) : null);
  const data = useMemo(() => state.data ?? { id: user.id }, [state.data, user.id]);
  return { ...state, data };
}

export const useMessageInbox = (): Inbox => useMessageInboxState().data;
