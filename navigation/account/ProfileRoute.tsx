import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { verifyBadges } from '../../components/account/verifyBadges';
import type { MenuItem } from '../../components/Menu';
import type { Role } from '../../data/account/records';
import { usePro } from '../../hooks/account/useAccount';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { useAppNavigation } from '../useAppNavigation';

export function ProfileRoute() {
  const { navigate } = useAppNavigation();
  const { user, email, pro } = usePro();
  const reviewsItem = {
    icon: Star,
    title: 'Reviews',
    onPress: () => navigate('Reviews', { proId: user.id }),
  };
  const itemsByRole: Partial<Record<Role, MenuItem[]>> = {
    trainer: [
      { icon: CalendarClock, title: 'Availability', onPress: () => navigate('Availability') },
      reviewsItem,
    ],
    media: [
      { icon: Images, title: 'Portfolio', onPress: () => navigate('Portfolio') },
      { icon: PackageOpen, title: 'Deliveries', onPress: () => navigate('CompletedGigs') },
      { icon: CalendarClock, title: 'Blocked dates', onPress: () => navigate('Availability') },
      reviewsItem,
    ],
  };
  return (
    <ProfileScreen
      user={user}
      email={email}
      business={[
        { icon: Megaphone, title: 'Listings', onPress: () => navigate('MyListings') },
        ...(itemsByRole[user.role] ?? []),
        { icon: ChartColumn, title: 'Finances', onPress: () => navigate('Finances') },
      ]}
      account={[
        {
          icon: ShieldCheck,
          title: 'Verification',
          badge: verifyBadges[pro.verifyStatus],
          onPress: () => navigate('Verification'),
        },
        { icon: BadgeDollarSign, title: 'Subscription', onPress: () => navigate('Subscription') },
        { icon: Users, title: 'My family', onPress: () => navigate('MyFamily') },
        { icon: Settings, title: 'Settings', onPress: () => navigate('Settings') },
      ]}
    />
  );
}
