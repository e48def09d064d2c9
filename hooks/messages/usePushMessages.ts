import { useEffect, useEffectEvent } from 'react';
import type { PushMessage } from '../../services/PushService';
import { useVisibleThread } from '../../stores/messages/visibleThread';
import { useAccount } from '../account/useAccount';
import { useDevice, useServices } from '../handedIn';

/** Registers for push while mounted. Calls `onMessage` unless the message opens the visible thread. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const uid = useAccount().user.id;
  const { push } = useServices();
  const { crashReports } = useDevice();
  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.path !== useVisibleThread.getState().path) onMessage(message);
  });

  useEffect(() => {
    if (!push) return;
    const unsubscribe = push.onMessage((message) => handleMessage(message));
    const registration = push.register(uid).catch(crashReports.report);
    return () => {
      unsubscribe();
      void registration.then((unregister) => unregister?.());
    };
  }, [push, uid, crashReports]);
}
