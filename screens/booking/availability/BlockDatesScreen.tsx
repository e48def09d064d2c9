import { useWatch } from 'react-hook-form';
import { DateField, Screen, SubmitButton, Text, useForm } from '../../../components';
import { AffectedBookings } from '../../../components/booking/AffectedBookings';
import { blockedRangeFields } from '../../../data/booking/availabilityFields';
import type { Booking } from '../../../data/booking/records';
import { findBookingsOnDays } from '../../../domain/booking/availability';
import { getBookableDays, type DayRange } from '../../../domain/booking/days';

interface BlockDatesScreenProps {
  bookings: Booking[];
  timeZone: string;
  now: Date;
  onSave: (days: DayRange) => Promise<void>;
  onOpenBooking: (bookingId: string) => void;
}

export function BlockDatesScreen({
  bookings,
  timeZone,
  now,
  onSave,
  onOpenBooking,
}: BlockDatesScreenProps) {
  const form = useForm(blockedRangeFields, { first: '', last: '' }, onSave);
  const [first, last] = useWatch({ control: form.control, name: ['first', 'last'] });
  const bookableDays = getBookableDays(now, timeZone);
  return (
    <Screen title="Block dates" footer={<SubmitButton form={form} label="Block" />}>
      <Text color="secondary">
        Families can’t request a blocked date. You can unblock it at any time.
      </Text>
      <DateField
        form={form}
        name="first"
        label="First day"
        earliest={bookableDays.first}
        latest={bookableDays.last}
      />
      <DateField
        form={form}
        name="last"
        label="Last day"
        hint="Leave this empty to block one day."
        earliest={first || bookableDays.first}
        latest={bookableDays.last}
      />
      <AffectedBookings
        bookings={
          first ? findBookingsOnDays(bookings, { first, last: last || first }, timeZone, now) : []
        }
        scope="on these dates"
        now={now}
        onOpen={onOpenBooking}
      />
    </Screen>
  );
}
