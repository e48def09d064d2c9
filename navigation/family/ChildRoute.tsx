import UserMinus from 'lucide-react-native/icons/user-minus';
import { call } from '../../api/call';
import { AwaitRecord, useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { FamilyTeams } from '../../components/family/FamilyTeams';
import type { Child } from '../../data/family/records';
import { mapLoadable } from '../../data/loadable';
import { useAccount } from '../../hooks/account/useAccount';
import { useChild } from '../../hooks/family/useChild';
import { useMyTeams } from '../../hooks/teams/useMyTeams';
import { useNow } from '../../hooks/useNow';
import { ChildScreen } from '../../screens/family/ChildScreen';
import { useChildDataMenu } from '../account/privacy/useChildDataMenu';
import { ChildUpcoming } from '../calendar/ChildUpcoming';
import { ChildDeliveries } from '../media/ChildDeliveries';
import { ChildSpending } from '../money/ChildSpending';
import { ChildAttendance } from '../teams/schedule/ChildAttendance';
import type { RouteProps } from '../types';
import { ChildGuardians } from './ChildGuardians';

export function ChildRoute({ navigation, route }: RouteProps<'Child'>) {
  const { childId } = route.params;
  const { user } = useAccount();
  const { confirm } = useFeedback();
  const now = useNow();
  const buildDataMenu = useChildDataMenu(navigation.goBack);
  const teams = mapLoadable(useMyTeams(), (all) =>
    all.filter(({ childIds }) => childIds.includes(childId)),
  );

  const buildLeaveItem = ({ firstName }: Child): MenuItem => ({
    icon: UserMinus,
    title: `Stop being ${firstName}’s guardian`,
    danger: true,
    async onPress() {
      const confirmed = await confirm({
        title: `Stop being ${firstName}’s guardian?`,
        message: `You’ll lose ${firstName}’s calendar, conversations, bookings and invoices. Coming back takes a new invitation.`,
        confirmLabel: 'Stop being a guardian',
        danger: true,
      });
      if (!confirmed) return;
      await call('removeGuardian', { childId, guardianId: user.id });
      navigation.goBack();
    },
  });

  const getControls = (child: Child) =>
    child.parentId === user.id
      ? {
          menu: buildDataMenu(child),
          onEdit: () => navigation.navigate('EditChild', { childId }),
          onManageLogin: () => navigation.navigate('ChildLogin', { childId }),
        }
      : { menu: [buildLeaveItem(child)] };

  return (
    <AwaitRecord title="Child" state={useChild(childId)}>
      {(child) => (
        <ChildScreen child={child} now={now} {...getControls(child)}>
          <ChildUpcoming childId={childId} />
          <FamilyTeams
            teams={teams}
            onOpen={({ id }) => navigation.navigate('Team', { teamId: id })}
          />
          {teams.data?.map((team) => (
            <ChildAttendance key={team.id} childId={childId} team={team} />
          ))}
          <ChildDeliveries childId={childId} />
          <ChildSpending childId={childId} />
          <ChildGuardians child={child} />
        </ChildScreen>
      )}
    </AwaitRecord>
  );
}
