import { useEffect, useEffectEvent } from 'react';
import { getMessagingKey, messagingKeyPrefix } from '../../api/messages/cacheKeys';
import { hasPermission } from '../../domain/messages/access';
import { discardMessages, startOutbox } from '../../stores/messages/outbox';
import { removeCopiesUnder } from '../../stores/storedCopies';
import { useAccount } from '../account/useAccount';
import { useServices } from '../handedIn';

/** Runs the outbox, and deletes what a child stored under permissions that have since changed. */
export function useMessagingSession(): void {
  const { user } = useAccount();
  const { mediaStore } = useServices();
  useEffect(() => startOutbox(user.id, mediaStore), [user.id, mediaStore]);

  const currentPrefix = getMessagingKey(user);
  const discardForbiddenMessages = useEffectEvent(() =>
    discardMessages(({ permission }) => !hasPermission(user, permission)),
  );
  useEffect(() => {
    removeCopiesUnder(user.id, messagingKeyPrefix, currentPrefix).catch(console.warn);
    void discardForbiddenMessages();
  }, [user.id, currentPrefix]);
}
