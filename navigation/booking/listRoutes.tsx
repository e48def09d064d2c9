import { standingExplanations } from '../../domain/account/standing';
import { useAccount } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { useBookingHistory, usePendingDecisions } from '../../hooks/booking/useBookingLists';
import { useHasAvailability } from '../../hooks/booking/useHasAvailability';
import { useNow } from '../../hooks/useNow';
import { MyBookingsScreen } from '../../screens/booking/MyBookingsScreen';
import { ProBookingsScreen } from '../../screens/booking/ProBookingsScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { Clients } from './Clients';
import { useDecisionHandlers } from './useDecisionHandlers';

export function MyBookingsRoute({ navigation }: RouteProps<'MyBookings'>) {
  return (
    <MyBookingsScreen
      history={useBookingHistory('family')}
      viewerId={useAccount().user.id}
      now={useNow()}
      onOpen={(bookingId) => navigation.navigate('Booking', { bookingId })}
      onDiscover={() => navigation.navigate('Explore')}
    />
  );
}

export function ProBookingsRoute() {
  const { navigate } = useAppNavigation();
  return (
    <ProBookingsScreen
      requests={usePendingDecisions()}
      history={useBookingHistory('pro')}
      viewerId={useAccount().user.id}
      now={useNow()}
      warning={useNotBookableWarning()}
      decisionHandlers={useDecisionHandlers()}
      clientList={<Clients />}
      onOpen={(bookingId) => navigate('Booking', { bookingId })}
      onOpenAvailability={() => navigate('Availability')}
    />
  );
}

function useNotBookableWarning() {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const standing = useStanding();
  const hasAvailability = useHasAvailability().data;
  if (standing && standing !== 'good') {
    const action =
      standing === 'lapsed'
        ? { label: 'See your plan', onPress: () => navigate('Subscription') }
        : { label: 'See your verification', onPress: () => navigate('Verification') };
    return { message: standingExplanations[standing], action };
  }
  if (user.role === 'trainer' && hasAvailability === false) {
    return {
      message: 'Families can book you once you add your weekly hours.',
      action: { label: 'Add hours', onPress: () => navigate('WeeklyHours') },
    };
  }
  return null;
}
