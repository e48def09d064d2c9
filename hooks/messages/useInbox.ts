import { useMemo } from 'react';
import { watchInbox } from '../../api/messages/inbox';
import type { Inbox } from '../../data/messages/records';
import { canUseMessages } from '../../domain/messages/access';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/** The signed-in user's inbox. Empty while it loads, and for users without messaging. */
export function useInbox(): Inbox {
  const { user } = useAccount();
  const hasInbox = user.role !== 'admin' && canUseMessages(user);
  const { data } = useLive(hasInbox ? watchInbox(user) : null);
  return useMemo(() => data ?? { id: user.id }, [data, user.id]);
}
