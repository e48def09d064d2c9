import { signOut } from '../../api/account/signIn';
import { useFeedback } from '../../components';
import { counted, listed } from '../../domain/words';
import { countUnfinishedUploads } from '../../stores/media/uploads';
import { useOutbox } from '../../stores/messages/outbox';

/** `1 unsent message and 2 unfinished uploads`, or an empty string. */
function describeUnsentItems(): string {
  const countsByLabel = {
    'unsent message': useOutbox.getState().entries.length,
    'unfinished upload': countUnfinishedUploads(),
  };
  return listed(
    Object.entries(countsByLabel)
      .filter(([, count]) => count > 0)
      .map(([label, count]) => counted(count, label)),
  );
}

/** Returns a sign-out function that asks for confirmation if messages or uploads would be lost. */
export function useSignOut(): () => Promise<void> {
  const { confirm } = useFeedback();

  const confirmDiscard = (unsentItems: string) =>
    confirm({
      title: `You have ${unsentItems}`,
      message: 'Signing out cancels anything that has not been sent.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    });

  return async () => {
    const unsentItems = describeUnsentItems();
    if (!unsentItems || (await confirmDiscard(unsentItems))) await signOut();
  };
}
