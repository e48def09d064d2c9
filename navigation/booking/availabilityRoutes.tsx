import { removeWindow, saveWindows, setDatesBlocked } from '../../api/booking/schedule';
import { AwaitRecord, useFeedback } from '../../components';
import type { WindowFields } from '../../data/booking/availabilityFields';
import type { Availability } from '../../data/booking/records';
import { mapLoadable } from '../../data/loadable';
import { findBookingsInWindow, validateWindows } from '../../domain/booking/availability';
import { listDays } from '../../domain/booking/days';
import { usePro } from '../../hooks/account/useAccount';
import { useOwnSchedule } from '../../hooks/booking/useOwnSchedule';
import { useDraftId } from '../../hooks/useDraftId';
import { useNow } from '../../hooks/useNow';
import { AvailabilityScreen } from '../../screens/booking/availability/AvailabilityScreen';
import { BlockDatesScreen } from '../../screens/booking/availability/BlockDatesScreen';
import { WeeklyHoursScreen } from '../../screens/booking/availability/WeeklyHoursScreen';
import type { RouteProps } from '../types';

export function AvailabilityRoute({ navigation }: RouteProps<'Availability'>) {
  const { user } = usePro();
  return (
    <AvailabilityScreen
      state={useOwnSchedule()}
      hasWeeklyHours={user.role === 'trainer'}
      now={useNow()}
      onAddWindow={() => navigation.navigate('WeeklyHours')}
      onEditWindow={(windowId) => navigation.navigate('WeeklyHours', { windowId })}
      onBlockDates={() => navigation.navigate('BlockDates')}
      onUnblock={(days) => setDatesBlocked(user.id, listDays(days), false)}
      onOpenBooking={(bookingId) => navigation.navigate('Booking', { bookingId })}
    />
  );
}

export function WeeklyHoursRoute({ navigation, route }: RouteProps<'WeeklyHours'>) {
  const windowId = route.params?.windowId;
  const { pro } = usePro();
  const { confirm } = useFeedback();
  const now = useNow();
  const draftId = useDraftId();
  const state = mapLoadable(useOwnSchedule(), ({ schedule: { windows }, bookings }) => {
    const window = windows.find(({ id }) => id === windowId);
    return windowId && !window ? null : { window, windows, bookings };
  });

  async function saveHours({ weekdays, ...terms }: WindowFields, stored: readonly Availability[]) {
    const edited = weekdays.map((weekday, index) => ({
      ...terms,
      id: windowId && index === 0 ? windowId : `${draftId}-${weekday}`,
      trainerId: pro.id,
      weekday,
    }));
    validateWindows(edited, stored);
    await saveWindows(edited);
    navigation.goBack();
  }

  async function removeHours(window: Availability) {
    const isConfirmed = await confirm({
      title: 'Remove these hours?',
      message: 'Families can no longer request them. Existing bookings are kept.',
      confirmLabel: 'Remove hours',
      danger: true,
    });
    if (!isConfirmed) return;
    await removeWindow(window.id);
    navigation.goBack();
  }

  return (
    <AwaitRecord title="Weekly hours" state={state}>
      {({ window, windows, bookings }) => (
        <WeeklyHoursScreen
          window={window}
          defaults={{ priceCents: pro.ratesCents, place: windows[0]?.place ?? '' }}
          affectedBookings={window ? findBookingsInWindow(bookings, window, pro.timeZone, now) : []}
          now={now}
          onSave={(fields) => saveHours(fields, windows)}
          onRemove={removeHours}
          onOpenBooking={(bookingId) => navigation.navigate('Booking', { bookingId })}
        />
      )}
    </AwaitRecord>
  );
}

export function BlockDatesRoute({ navigation }: RouteProps<'BlockDates'>) {
  const { pro } = usePro();
  const now = useNow();
  return (
    <AwaitRecord title="Block dates" state={useOwnSchedule()}>
      {({ bookings }) => (
        <BlockDatesScreen
          bookings={bookings}
          timeZone={pro.timeZone}
          now={now}
          onSave={async (days) => {
            await setDatesBlocked(pro.id, listDays(days), true);
            navigation.goBack();
          }}
          onOpenBooking={(bookingId) => navigation.navigate('Booking', { bookingId })}
        />
      )}
    </AwaitRecord>
  );
}
