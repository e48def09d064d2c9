import { useMemo } from 'react';
import { watchReadMarks } from '../../api/messages/inbox';
import type { Conversation } from '../../data/messages/records';
import { isAnnouncer } from '../../domain/messages/access';
import {
  getReadReceipts,
  listCurrentMembers,
  type ReadReceipts,
} from '../../domain/messages/members';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/** Returns a lookup of an announcement's receipts by `sentAt`. Undefined for anyone but staff. */
export function useReadReceipts(
  conversation: Conversation,
): ((sentAt: Date) => ReadReceipts) | undefined {
  const isStaff = isAnnouncer(conversation, useAccount().user.id);
  const readMarks = useLive(isStaff ? watchReadMarks(conversation.id) : null).data;
  return useMemo(() => {
    if (!readMarks) return undefined;
    const parents = listCurrentMembers(conversation).filter(({ role }) => role === 'family');
    return (sentAt: Date) => getReadReceipts(parents, readMarks, sentAt);
  }, [conversation, readMarks]);
}
