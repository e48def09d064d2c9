import { useState } from 'react';
import { Banner, Button, Section } from '..';
import type { Booking } from '../../data/booking/records';
import { counted } from '../../domain/words';
import { BookingRow } from './BookingRow';

const pageSize = 5;

interface AffectedBookingsProps {
  bookings: Booking[];
  /** Completes the heading, as in "2 bookings on these dates". */
  scope: string;
  now: Date;
  onOpen: (bookingId: string) => void;
}

/** Existing bookings that an availability edit leaves unchanged. */
export function AffectedBookings({ bookings, scope, now, onOpen }: AffectedBookingsProps) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (bookings.length === 0) return null;
  return (
    <Section title={`${counted(bookings.length, 'booking')} ${scope}`}>
      <Banner
        tone="attention"
        message="Existing bookings keep their time, place and price. Open one if you need to cancel it."
      />
      {bookings.slice(0, visibleCount).map((booking) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          viewerId={booking.proId}
          now={now}
          onPress={() => onOpen(booking.id)}
        />
      ))}
      {bookings.length > visibleCount && (
        <Button
          label="Show more"
          look="link"
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </Section>
  );
}
