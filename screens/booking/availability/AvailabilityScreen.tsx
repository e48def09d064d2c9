import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  EmptyState,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '../../../components';
import { AffectedBookings } from '../../../components/booking/AffectedBookings';
import type { Availability, Booking } from '../../../data/booking/records';
import type { Loadable } from '../../../data/loadable';
import { timeZoneLabels } from '../../../data/timeZones';
import {
  findBookingsOutsideSchedule,
  formatWindowHours,
} from '../../../domain/booking/availability';
import { mergeConsecutiveDays, type DayRange } from '../../../domain/booking/days';
import type { Schedule } from '../../../domain/booking/slots';
import { formatPrice } from '../../../domain/cents';
import { formatDay, weekdayNames } from '../../../domain/timeLabels';

interface AvailabilityScreenProps {
  state: Loadable<{ schedule: Schedule; bookings: Booking[] }>;
  /** False for a media pro, who only blocks dates. */
  hasWeeklyHours: boolean;
  now: Date;
  onAddWindow: () => void;
  onEditWindow: (windowId: string) => void;
  onBlockDates: () => void;
  onUnblock: (days: DayRange) => Promise<void>;
  onOpenBooking: (bookingId: string) => void;
}

export function AvailabilityScreen(props: AvailabilityScreenProps) {
  const { state, hasWeeklyHours, now } = props;
  return (
    <Screen
      title="Availability"
      footer={
        <Row style={{ alignItems: 'stretch' }}>
          <Button
            label="Block dates"
            look={hasWeeklyHours ? 'outline' : 'primary'}
            grow
            onPress={props.onBlockDates}
          />
          {hasWeeklyHours && (
            <Button label="Add hours" icon={Plus} grow onPress={props.onAddWindow} />
          )}
        </Row>
      }
    >
      <Loaded state={state}>
        {({ schedule, bookings }) => (
          <>
            <AffectedBookings
              bookings={findBookingsOutsideSchedule(bookings, schedule, now)}
              scope="outside your availability"
              now={now}
              onOpen={props.onOpenBooking}
            />
            {hasWeeklyHours ? (
              <WeeklyHours schedule={schedule} onEdit={props.onEditWindow} />
            ) : (
              <Text color="secondary">
                Families can propose any time that you aren’t booked, except on the dates you block.
              </Text>
            )}
            <BlockedDates schedule={schedule} onUnblock={props.onUnblock} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function WeeklyHours({
  schedule,
  onEdit,
}: {
  schedule: Schedule;
  onEdit: (windowId: string) => void;
}) {
  const windows = [...schedule.windows].sort(
    (a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start),
  );
  return (
    <Section title={`Weekly hours · ${timeZoneLabels[schedule.timeZone] ?? schedule.timeZone}`}>
      {windows.length === 0 && (
        <EmptyState
          icon={CalendarClock}
          title="No hours yet"
          message="Add the hours you train each week, and families can start booking."
        />
      )}
      {windows.map((window) => (
        <ListRow
          key={window.id}
          title={`${weekdayNames[window.weekday]}, ${formatWindowHours(window)}`}
          detail={[formatTerms(window), window.place]}
          onPress={() => onEdit(window.id)}
        />
      ))}
    </Section>
  );
}

function BlockedDates({
  schedule,
  onUnblock,
}: { schedule: Schedule } & Pick<AvailabilityScreenProps, 'onUnblock'>) {
  const ranges = mergeConsecutiveDays(schedule.blockedDays);
  return (
    <Section title="Blocked dates">
      {ranges.length === 0 && (
        <Text color="secondary">None. Block a day or a vacation to stop new requests for it.</Text>
      )}
      {ranges.map((days) => (
        <ListRow
          key={days.first}
          icon={CalendarOff}
          title={formatDayRange(days)}
          trailing={
            <Button
              label="Unblock"
              name={`Unblock ${formatDayRange(days)}`}
              look="tinted"
              small
              onPress={() => onUnblock(days)}
            />
          }
        />
      ))}
    </Section>
  );
}

function formatTerms({ slotMinutes, capacity, priceCents }: Availability): string {
  const size = capacity === 1 ? 'One-to-one' : `Up to ${capacity} players`;
  return `${slotMinutes} min · ${size} · ${formatPrice(priceCents)}`;
}

const formatDayRange = ({ first, last }: DayRange) =>
  first === last
    ? formatDay(first, 'short')
    : `${formatDay(first, 'date')} – ${formatDay(last, 'date')}`;
