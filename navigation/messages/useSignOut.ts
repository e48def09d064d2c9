import { signOut } from '../../api/account/signIn';
import { useFeedback } from '../../components';
import { counted, listed } from '../../domain/words';
import { useIdentity } from '../../stores/identity';
import { countUnfinishedUploads } from '../../stores/media/uploads';
import { useOutbox } from '../../stores/messages/outbox';
import { listUnsavedMarksCopies } from '../../stores/teams/unsavedMarks';

/** `1 unsent message and 2 unfinished uploads`, or an empty string. */
async function describeUnsentItems(uid: string): Promise<string> {
  const countsByLabel = {
    'unsent message': useOutbox.getState().entries.length,
    'unfinished upload': countUnfinishedUploads(),
    'unsaved attendance sheet': (await listUnsavedMarksCopies(uid)).length,
  };
  return listed(
    Object.entries(countsByLabel)
      .filter(([, count]) => count > 0)
      .map(([label, count]) => counted(count, label)),
  );
}

/** Returns a sign-out function that asks for confirmation if anything unsent would be lost. */
export function useSignOut(): () => Promise<void> {
  const { confirm } = useFeedback();
  const uid = useIdentity((state) => state.identity?.uid ?? '');

  const confirmDiscard = (unsentItems: string) =>
    confirm({
      title: `You have ${unsentItems}`,
      message: 'Signing out cancels anything that has not been sent.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    });

  return async () => {
    const unsentItems = await describeUnsentItems(uid);
    if (!unsentItems || (await confirmDiscard(unsentItems))) await signOut();
  };
}
