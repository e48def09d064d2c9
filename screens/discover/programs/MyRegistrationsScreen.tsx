import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { List, Screen } from '../../../components';
import { RegistrationRow } from '../../../components/discover/programs/RegistrationRow';
import type { Registration } from '../../../data/discover/programs/records';
import type { Paged } from '../../../data/loadable';

interface MyRegistrationsScreenProps {
  registrations: Paged<Registration>;
  onOpen: (registrationId: string) => void;
  onDiscover: () => void;
}

export function MyRegistrationsScreen({
  registrations,
  onOpen,
  onDiscover,
}: MyRegistrationsScreenProps) {
  return (
    <Screen fixed title="Registrations">
      <List
        state={registrations}
        empty={{
          icon: ClipboardList,
          title: 'No registrations yet',
          message: 'Sign up for a team, camp, league or tryout, and follow it here.',
          action: { label: 'Find a program', onPress: onDiscover },
        }}
        renderItem={(registration) => (
          <RegistrationRow registration={registration} onOpen={onOpen} />
        )}
      />
    </Screen>
  );
}
