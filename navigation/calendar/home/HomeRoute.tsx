import { useLinkTo } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { call } from '../../../api/call';
import { IconButton } from '../../../components';
import { isProRole } from '../../../data/account/records';
import { allLoaded } from '../../../data/loadable';
import { listAttendanceQuestions } from '../../../domain/calendar/home/attendanceQuestions';
import { useAccount } from '../../../hooks/account/useAccount';
import { useReviewToDos } from '../../../hooks/booking/reviews/useReviewToDos';
import { useOpenRequests } from '../../../hooks/booking/useOpenRequests';
import { useUpcomingEntries } from '../../../hooks/calendar/home/useUpcomingEntries';
import { useHousehold } from '../../../hooks/calendar/useHousehold';
import { useMaySeeCalendar } from '../../../hooks/calendar/useMaySeeCalendar';
import { useSignUpToDos } from '../../../hooks/discover/useSignUpToDos';
import { useUnread } from '../../../hooks/messages/useUnread';
import { useInvoiceToDos } from '../../../hooks/money/useInvoiceToDos';
import { useNow } from '../../../hooks/useNow';
import { useToday } from '../../../hooks/useToday';
import { HomeScreen } from '../../../screens/calendar/home/HomeScreen';
import { NoticeBell } from '../../messages/NoticeBell';
import { useAppNavigation } from '../../useAppNavigation';
import { ChildTeams } from './ChildTeams';
import { FailedUploads } from './FailedUploads';
import { ProOverview } from './ProOverview';
import { UnreadMessages } from './UnreadMessages';
import { UnsavedAttendance } from './UnsavedAttendance';

export function HomeRoute() {
  const { user } = useAccount();
  const { navigate } = useAppNavigation();
  const openPath = useLinkTo();
  const now = useNow();
  const today = useToday();
  const household = useHousehold();
  const canSeeCalendar = useMaySeeCalendar();
  const upcoming = useUpcomingEntries(household, canSeeCalendar);
  const requests = useOpenRequests();
  const invoices = useInvoiceToDos();
  const signUps = useSignUpToDos();
  const reviews = useReviewToDos();
  const unread = useUnread();

  const isChild = user.role === 'child';
  const isParent = user.role === 'parent';
  const hasNoChildren = household.data?.childIds.length === 0;
  // Discover is a tab for parents and a pushed screen for pros.
  const openDiscover = () =>
    isParent ? navigate('Tabs', { screen: 'Discover' }) : navigate('Explore');
  const hasRequestsAsPro = requests.data?.some(({ proId }) => proId === user.id);
  const openRequests = () =>
    hasRequestsAsPro ? navigate('Tabs', { screen: 'Bookings' }) : navigate('MyBookings');

  return (
    <HomeScreen
      user={user}
      now={now}
      today={today}
      upcoming={canSeeCalendar ? upcoming : null}
      questions={
        isChild
          ? []
          : listAttendanceQuestions(upcoming.data ?? [], household.data?.names ?? {}, today)
      }
      toDos={[invoices, signUps, reviews].flatMap((list) => list.data ?? [])}
      requests={requests.data ?? []}
      sectionSources={{
        'to-dos': allLoaded({ invoices, signUps, reviews }),
        requests,
        messages: unread,
      }}
      headerActions={
        <>
          <NoticeBell />
          <IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />
        </>
      }
      proOverview={isProRole(user.role) && <ProOverview role={user.role} />}
      failedUploads={<FailedUploads />}
      unsavedAttendance={user.role === 'coach' && <UnsavedAttendance />}
      teams={isChild && <ChildTeams />}
      unreadMessages={unread.data && <UnreadMessages {...unread.data} />}
      onAnswer={({ eventId, childId }, answer) => call('answerEvent', { eventId, childId, answer })}
      onOpen={openPath}
      onOpenCalendar={() => navigate('Tabs', { screen: 'Calendar' })}
      onOpenRequests={openRequests}
      onOpenDiscover={isChild ? undefined : openDiscover}
      onAddChild={isParent && hasNoChildren ? () => navigate('AddChild') : undefined}
    />
  );
}
