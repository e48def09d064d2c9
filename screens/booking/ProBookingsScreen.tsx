import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { Banner, Button, List, optionsOf, Screen, Segmented, type Action } from '../../components';
import {
  BookingList,
  periodLabels,
  type BookingListProps,
} from '../../components/booking/BookingList';
import type { DecisionHandlers } from '../../components/booking/DecisionPanel';
import { RequestCard } from '../../components/booking/RequestCard';
import type { Paged } from '../../data/loadable';
import type { RequestGroup } from '../../domain/booking/series';

const viewLabels = { requests: 'Requests', ...periodLabels, clients: 'Clients' } as const;

interface ProBookingsScreenProps extends BookingListProps {
  requests: Paged<RequestGroup>;
  decisionHandlers: DecisionHandlers;
  /** Why families cannot book this pro at the moment, if they cannot. */
  warning: { message: string; action: Action } | null;
  clientList: ReactNode;
  onOpenAvailability: () => void;
}

export function ProBookingsScreen(props: ProBookingsScreenProps) {
  const { requests, decisionHandlers, warning, clientList, onOpenAvailability, ...listProps } =
    props;
  const [view, setView] = useState<keyof typeof viewLabels>('requests');
  return (
    <Screen
      fixed
      title="Bookings"
      actions={
        <Button
          label="Availability"
          icon={CalendarClock}
          look="tinted"
          small
          onPress={onOpenAvailability}
        />
      }
      toolbar={
        <Segmented label="Show" options={optionsOf(viewLabels)} value={view} onChange={setView} />
      }
    >
      {view === 'requests' && (
        <List
          state={requests}
          header={warning && <Banner tone="attention" {...warning} />}
          empty={{
            icon: Inbox,
            title: 'No requests waiting',
            message: 'When a family asks for a time, you’ll confirm or decline it here.',
          }}
          renderItem={(group) => (
            <RequestCard
              group={group}
              now={props.now}
              handlers={decisionHandlers}
              onOpen={props.onOpen}
            />
          )}
        />
      )}
      {(view === 'upcoming' || view === 'past') && (
        <BookingList
          {...listProps}
          period={view}
          emptyAction={{ label: 'Check your availability', onPress: onOpenAvailability }}
        />
      )}
      {view === 'clients' && clientList}
    </Screen>
  );
}
