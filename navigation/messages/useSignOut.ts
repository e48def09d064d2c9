import { signOut } from '../../api/account/signIn';
import { useFeedback } from '../../components';
import { counted } from '../../domain/words';
import { useOutbox } from '../../stores/messages/outbox';

/** Returns a sign-out function that asks for confirmation if the outbox is not empty. */
export function useSignOut(): () => Promise<void> {
  const { confirm } = useFeedback();

  const confirmDiscard = (unsentCount: number) =>
    confirm({
      title: `You have ${counted(unsentCount, 'unsent message')}`,
      message: 'Signing out deletes anything that has not been sent.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    });

  return async () => {
    const unsentCount = useOutbox.getState().entries.length;
    if (unsentCount === 0 || (await confirmDiscard(unsentCount))) await signOut();
  };
}
