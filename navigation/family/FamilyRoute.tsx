import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Images from 'lucide-react-native/icons/images';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import { mapLoadable } from '../../data/loadable';
import { useAccount } from '../../hooks/account/useAccount';
import { useChildren } from '../../hooks/family/useChildren';
import { useMyTeams } from '../../hooks/teams/useMyTeams';
import { useNow } from '../../hooks/useNow';
import { FamilyScreen } from '../../screens/family/FamilyScreen';
import { useAppNavigation } from '../useAppNavigation';

export function FamilyRoute() {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  return (
    <FamilyScreen
      family={useChildren()}
      teams={mapLoadable(useMyTeams(), (all) =>
        all.filter(({ guardianIds }) => guardianIds.includes(user.id)),
      )}
      viewerId={user.id}
      now={useNow()}
      menu={[
        { icon: CalendarCheck, title: 'Bookings', onPress: () => navigate('MyBookings') },
        { icon: ClipboardList, title: 'Registrations', onPress: () => navigate('MyRegistrations') },
        { icon: Receipt, title: 'Payments', onPress: () => navigate('Payments') },
        { icon: Images, title: 'Photos and videos', onPress: () => navigate('Deliveries') },
        { icon: Archive, title: 'Past seasons', onPress: () => navigate('PastSeasons') },
        { icon: Settings, title: 'Settings', onPress: () => navigate('Settings') },
      ]}
      onAddChild={() => navigate('AddChild')}
      onOpenChild={({ id }) => navigate('Child', { childId: id })}
      onManageLogin={({ id }) => navigate('ChildLogin', { childId: id })}
      onOpenTeam={({ id }) => navigate('Team', { teamId: id })}
    />
  );
}
