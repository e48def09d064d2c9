import { recordChange, applyClock } from '../../domain/booking/transitions';
import { later, minuteMs } from '../../domain/time';
import { updateBooking } from '../../functions/booking/bookingStore';
import { devServices } from './services';

const quarterHourMs = 15 * minuteMs;

/** Shifts a confirmed booking so that it has just ended, and records its completion. */
async function finishBooking(bookingId: string): Promise<void> {
  const now = new Date();
  const finished = await updateBooking({ now, services: devServices }, bookingId, (booking) => {
    if (booking.status !== 'confirmed') return booking;
    const end = later(now, -(+now % quarterHourMs));
    const start = later(end, +booking.start - +booking.end);
    return applyClock(recordChange(booking, null, { start, end }), now);
  });
  if (finished?.status !== 'completed')
    throw new Error('Only a confirmed booking can be finished.');
}

export const bookingDevActions = { finishBooking };
