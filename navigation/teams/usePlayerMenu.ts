import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { daysToPay } from '../../domain/discover/programs/signUp';
import { isStaffRole } from '../../domain/teams/viewer';
import { useAccount } from '../../hooks/account/useAccount';
import type { TeamPlayer } from '../../hooks/teams/usePlayer';
import { useAppNavigation } from '../useAppNavigation';

export function usePlayerMenu({ team, role, canManage, player }: TeamPlayer): MenuItem[] {
  const navigation = useAppNavigation();
  const { confirm, toast } = useFeedback();
  const { user } = useAccount();
  const { childId, firstName } = player;
  const playerKey = { teamId: team.id, playerId: player.id };

  async function removePlayer() {
    const isConfirmed = await confirm({
      title: `Remove ${firstName}?`,
      message: childId
        ? 'Their family loses the team’s schedule and conversations right away, unless a sibling still plays here.'
        : 'An invitation that was only for them will stop working.',
      confirmLabel: 'Remove player',
      danger: true,
    });
    if (!isConfirmed) return;
    await call('removePlayer', playerKey);
    toast(`${firstName} was removed`);
    navigation.goBack();
  }

  async function leaveTeam(leavingChildId: string) {
    const isConfirmed = await confirm({
      title: `Take ${firstName} off ${team.name}?`,
      message: `The coach is told. To come back, you’ll need a new invitation. A registration fee is voided only within ${daysToPay} days of acceptance.`,
      confirmLabel: 'Leave team',
      danger: true,
    });
    if (!isConfirmed) return;
    await call('leaveTeam', { teamId: team.id, childId: leavingChildId });
    toast(`${firstName} has left ${team.name}`);
    navigation.popToTop();
  }

  const items: MenuItem[] = [];
  if (isStaffRole(role) || player.guardianIds.includes(user.id)) {
    const onPress = () => navigation.navigate('AttendanceHistory', playerKey);
    items.push({ icon: ClipboardCheck, title: 'Attendance', onPress });
  }
  if (canManage) {
    const onPress = () => navigation.navigate('EditPlayer', playerKey);
    items.push({ icon: Pencil, title: 'Edit name and jersey', onPress });
  }
  if (role === 'coach') {
    items.push({ icon: UserMinus, title: 'Remove from team', danger: true, onPress: removePlayer });
  } else if (childId && player.parentId === user.id) {
    const onPress = () => leaveTeam(childId);
    items.push({ icon: LogOut, title: 'Leave this team', danger: true, onPress });
  }
  return items;
}
