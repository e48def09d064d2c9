import { useEffect, useState } from 'react';
import { getMessagingKey } from '../../api/messages/cacheKeys';
import type { MessageDraft } from '../../data/messages/outbox';
import { readCopy, removeCopy, writeCopy } from '../../stores/storedCopies';
import { useAccount } from '../account/useAccount';

const emptyDraft: MessageDraft = { body: '', photo: null };

/** The composer's content, persisted so that it survives leaving the thread and restarting. */
export function useMessageDraft(conversationId: string) {
  const { user } = useAccount();
  const storageKey = getMessagingKey(user, `drafts/${conversationId}`);
  const [draft, setDraft] = useState<MessageDraft>();

  useEffect(() => {
    readCopy<MessageDraft>(user.id, storageKey)
      .then((stored) => setDraft((typed) => typed ?? stored))
      .catch(console.warn);
  }, [user.id, storageKey]);

  function saveDraft(next: MessageDraft) {
    setDraft(next);
    writeCopy(user.id, storageKey, next).catch(console.warn);
  }

  function clearDraft() {
    setDraft(emptyDraft);
    removeCopy(user.id, storageKey).catch(console.warn);
  }

  return { draft: draft ?? emptyDraft, saveDraft, clearDraft };
}
