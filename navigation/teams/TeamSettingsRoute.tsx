import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { call } from '../../api/call';
import { AwaitRecord, useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { listed } from '../../domain/words';
import { useAccount } from '../../hooks/account/useAccount';
import { useTeamMembership, type TeamMembership } from '../../hooks/teams/useTeamMembership';
import { TeamSettingsScreen } from '../../screens/teams/TeamSettingsScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { useRosterMenu } from './useRosterMenu';

export function TeamSettingsRoute({ route }: RouteProps<'TeamSettings'>) {
  return (
    <AwaitRecord title="Team settings" state={useTeamMembership(route.params.teamId)}>
      {(membership) => <TeamSettings membership={membership} />}
    </AwaitRecord>
  );
}

function TeamSettings({ membership }: { membership: TeamMembership }) {
  const { team, canManage } = membership;
  const { navigate } = useAppNavigation();
  const editItem = {
    icon: Pencil,
    title: 'Edit team',
    detail: 'Name, season, sport and time zone',
    onPress: () => navigate('EditTeam', { teamId: team.id }),
  };
  const coachesItem = {
    icon: Users,
    title: 'Coaches',
    detail: listed(team.staffIds.flatMap((id) => team.staffNames[id] ?? [])),
    onPress: () => navigate('TeamStaff', { teamId: team.id }),
  };
  const staffItems = [coachesItem, ...useRosterMenu(membership)];
  return (
    <TeamSettingsScreen
      team={team}
      teamItems={canManage ? [editItem, ...staffItems] : staffItems}
      seasonItems={useSeasonItems(membership)}
    />
  );
}

function useSeasonItems({ team, role }: TeamMembership): MenuItem[] {
  const navigation = useAppNavigation();
  const { confirm, toast } = useFeedback();
  const { user } = useAccount();
  const teamId = team.id;

  async function leaveStaff() {
    const isConfirmed = await confirm({
      title: `Stop coaching ${team.name}?`,
      message: 'The head coach is told. To come back, you’ll need a new invitation.',
      confirmLabel: 'Step down',
      danger: true,
    });
    if (!isConfirmed) return;
    await call('removeAssistant', { teamId, userId: user.id });
    navigation.popToTop();
  }

  async function archiveSeason() {
    const isConfirmed = await confirm({
      title: 'Archive this season?',
      message:
        'Future events are cancelled, invitations and sign-ups close, emergency details are deleted, and families are told. Results, attendance and invoices stay.',
      confirmLabel: 'Archive season',
      danger: true,
    });
    if (!isConfirmed) return;
    await call('archiveTeam', { teamId });
    toast('Moved to Past seasons');
    navigation.popToTop();
  }

  async function reopenSeason() {
    await call('reopenTeam', { teamId });
    toast('The season is open again');
  }

  if (role !== 'coach') {
    return [{ icon: LogOut, title: 'Stop coaching this team', danger: true, onPress: leaveStaff }];
  }
  const newSeasonItem = {
    icon: CalendarPlus,
    title: 'Start a new season',
    detail: 'Bring the returning players along',
    onPress: () => navigation.navigate('NewSeason', { sourceTeamId: teamId }),
  };
  if (team.archivedAt) {
    return [
      newSeasonItem,
      { icon: ArchiveRestore, title: 'Reopen this season', onPress: reopenSeason },
    ];
  }
  return [
    newSeasonItem,
    { icon: Archive, title: 'Archive this season', danger: true, onPress: archiveSeason },
  ];
}
