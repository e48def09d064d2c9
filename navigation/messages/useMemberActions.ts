import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { MenuItem } from '../../components/Menu';
import { useAccount } from '../../hooks/account/useAccount';
import { useBlockedIds } from '../../hooks/messages/useBlockedIds';
import { useAppNavigation } from '../useAppNavigation';
import { useBlocking } from './useBlocking';

interface Person {
  id: string;
  name: string;
}

/** Returns a function that lists the actions on another member: report and, for adults, block. */
export function useMemberActions(conversationId: string): (member: Person) => MenuItem[] {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const blockedIds = useBlockedIds();
  const { blockPerson, unblockPerson } = useBlocking();

  return ({ id, name }) => {
    const reportAction: MenuItem = {
      icon: ShieldAlert,
      title: `Report ${name}`,
      onPress: () => navigate('Report', { kind: 'person', targetId: id, conversationId }),
    };
    if (user.child) return [reportAction];
    const blockAction: MenuItem = blockedIds.includes(id)
      ? { icon: Ban, title: `Unblock ${name}`, onPress: () => unblockPerson(id, name) }
      : { icon: Ban, title: `Block ${name}`, danger: true, onPress: () => blockPerson(id, name) };
    return [reportAction, blockAction];
  };
}
