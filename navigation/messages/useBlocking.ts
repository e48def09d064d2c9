import { blockUser, unblockUser } from '../../api/messages/blocks';
import { useFeedback } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';

/** Blocking and unblocking, with their confirmation and toasts. */
export function useBlocking() {
  const ownerId = useAccount().user.id;
  const { confirm, toast } = useFeedback();

  async function blockPerson(userId: string, name: string) {
    const isConfirmed = await confirm({
      title: `Block ${name}?`,
      message:
        'They won’t be able to message you or your children, and what they write in groups will be hidden from you. Team announcements still arrive.',
      confirmLabel: 'Yes, block',
      danger: true,
    });
    if (!isConfirmed) return;
    await blockUser(ownerId, userId, name);
    toast(`${name} is blocked.`);
  }

  async function unblockPerson(userId: string, name: string) {
    await unblockUser(ownerId, userId);
    toast(`${name} is unblocked.`);
  }

  return { blockPerson, unblockPerson };
}
