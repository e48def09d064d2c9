import CalendarX from 'lucide-react-native/icons/calendar-x';
import { EmptyState, Screen } from '../../../components';

export function NotBookableScreen({ onDiscover }: { onDiscover: () => void }) {
  return (
    <Screen title="Book">
      <EmptyState
        icon={CalendarX}
        title="No sessions to book"
        message="This pro isn’t taking session requests right now."
        action={{ label: 'Find a trainer', onPress: onDiscover }}
      />
    </Screen>
  );
}
