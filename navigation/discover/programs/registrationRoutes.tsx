import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';
import { call } from '../../../api/call';
import { watchListing } from '../../../api/discover/listings';
import { watchFamilyRegistrations, watchRegistration } from '../../../api/discover/registrations';
import { watchInvoice } from '../../../api/money/invoices';
import { AwaitRecord } from '../../../components';
import { AskYourParent } from '../../../components/family/AskYourParent';
import type { MenuItem } from '../../../components/Menu';
import type { Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import { getWaitlistPosition } from '../../../domain/discover/programs/enrollment';
import { useAccount } from '../../../hooks/account/useAccount';
import { useDevice } from '../../../hooks/handedIn';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { useNow } from '../../../hooks/useNow';
import { ChildProgramScreen } from '../../../screens/discover/programs/ChildProgramScreen';
import { MyRegistrationsScreen } from '../../../screens/discover/programs/MyRegistrationsScreen';
import { RegistrationScreen } from '../../../screens/discover/programs/RegistrationScreen';
import { useStartConversation } from '../../messages/useStartConversation';
import type { RouteProps } from '../../types';
import { useAppNavigation } from '../../useAppNavigation';

export function MyRegistrationsRoute({ navigation }: RouteProps<'MyRegistrations'>) {
  const { user } = useAccount();
  const registrations = useLivePages((count) => watchFamilyRegistrations(user.id, count));
  return (
    <MyRegistrationsScreen
      registrations={registrations}
      onOpen={(registrationId) => navigation.navigate('Registration', { registrationId })}
      onDiscover={() => navigation.navigate('Explore')}
    />
  );
}

export function RegistrationRoute({ route }: RouteProps<'Registration'>) {
  const { child } = useAccount().user;
  const canRead = child?.permissions.calendar ?? true;
  const state = useLive(canRead ? watchRegistration(route.params.registrationId) : null);
  if (!canRead) return <AskYourParent area="Calendar" />;
  const Details = child ? ChildProgramScreen : LoadedRegistration;
  return (
    <AwaitRecord title="Registration" state={state}>
      {(registration) => <Details registration={registration} />}
    </AwaitRecord>
  );
}

function LoadedRegistration({ registration }: { registration: Registration }) {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const { id, listingId, invoiceId, settled } = registration;
  const listing = useLive(watchListing(listingId)).data;
  // The invoice may not exist until `settled` is true, and the rules deny reading a missing one.
  const invoice = useLive(invoiceId && settled ? watchInvoice(invoiceId) : null).data;
  const links = useRegistrationLinks(registration, listing);
  return (
    <RegistrationScreen
      registration={registration}
      waitlistPosition={listing ? getWaitlistPosition(listing, id) : null}
      invoice={invoice}
      links={links}
      now={now}
      onOpenInvoice={(openedId) => navigate('Invoice', { invoiceId: openedId })}
      onWithdraw={() => call('withdrawRegistration', { registrationId: id })}
    />
  );
}

function useRegistrationLinks(registration: Registration, listing?: Listing | null): MenuItem[] {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const { otherApps } = useDevice();
  const startConversation = useStartConversation();
  const { status, teamId, listingId, organizerId, program } = registration;
  const links: MenuItem[] = [];
  if (teamId && status === 'accepted' && registration.settled) {
    links.push({ icon: Users, title: 'Team page', onPress: () => navigate('Team', { teamId }) });
  }
  if (listing) {
    links.push({
      icon: Info,
      title: 'View listing',
      onPress: () => navigate('Listing', { listingId }),
    });
  }
  if (organizerId !== user.id) {
    links.push({
      icon: MessageCircle,
      title: 'Message the organizer',
      onPress: () => startConversation(organizerId),
    });
  }
  links.push({
    icon: Navigation,
    title: 'Directions',
    onPress: () => otherApps.directionsTo(program.address),
  });
  return links;
}
