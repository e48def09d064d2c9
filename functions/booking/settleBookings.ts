import type { Booking } from '../../data/booking/records';
import { applyClock } from '../../domain/booking/transitions';
import { applyToSeries } from '../../domain/booking/series';
import { getNextDueTime, getReminderTime, isOpenAt } from '../../domain/booking/status';
import { formatWhen } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { sweep } from '../core/job';
import { collection, db, read, ref } from '../core/store';
import { notifySides } from './sideEffects';
import { readSeries, updateBooking, updateBookings } from './bookingStore';

async function sendReminder(context: Context, booking: Booking): Promise<void> {
  const { id, kind, status, start, timeZone, place } = booking;
  if (status !== 'confirmed' || context.now < getReminderTime(booking) || context.now >= start)
    return;
  const whenAndWhere = [formatWhen(start, timeZone), place].filter(Boolean).join(', ');
  await notifySides(context, booking, ['pro', 'family'], {
    body: `${whenAndWhere}.`,
    key: `booking-reminder/${id}/${+start}`,
    topic: 'reminders',
    title: kind === 'media' ? 'Shoot coming up' : 'Session coming up',
  });
}

/** Runs last, so that an interrupted run leaves the booking due. A newer change sets its own `dueAt`. */
const scheduleNextRun = ({ now }: Context, booking: Booking) =>
  db.runTransaction(async (tx) => {
    const latest = await read(ref('bookings', booking.id), tx);
    if (latest?.sequence !== booking.sequence) return;
    tx.update(ref('bookings', booking.id), {
      dueAt: getNextDueTime(booking, now),
    });
  });

/** Expires the requested weeks of a series in one batch, so that they send one notice. */
async function expireSeries(context: Context, seriesId: string): Promise<void> {
  const weeks = await readSeries(seriesId);
  await updateBookings(context, {
    ids: weeks.map(({ id }) => id),
    plan: (current) =>
      applyToSeries(
        current.filter((week) => week.status === 'requested'),
        (week) => applyClock(week, context.now),
      ),
  });
}

/** Records expiry and completion, and sends the day-before reminders. */
export const settleBookings = sweep({
  schedule: 'every 5 minutes',
  due: (now) => collection('bookings').where('dueAt', '<=', now),
  async settle(context, stored) {
    const { id, seriesId, status } = stored;
    if (seriesId && status === 'requested' && !isOpenAt(stored, context.now)) {
      await expireSeries(context, seriesId);
    }
    const booking = await updateBooking(context, id, (due) => applyClock(due, context.now));
    if (!booking) return;
    await sendReminder(context, booking);
    await scheduleNextRun(context, booking);
  },
});
