/** Invoices, thread messages and notices after a change. Derived from the bookings, so idempotent. */
import type { Booking } from '../../data/booking/records';
import { pathTo } from '../../data/links';
import { canFreeSeats, describeChange } from '../../domain/booking/changeText';
import { getThreadBookingId } from '../../domain/booking/series';
import { formatChildNames } from '../../domain/booking/sides';
import type { Context } from '../core/context';
import { notify } from '../core/notify';
import { postBookingUpdate } from '../messages/bookingThread';
import { syncBilling } from './billing';
import { announceOpenSeats } from './seatAlerts';

export const buildNoticeContent = (booking: Booking, sentence: string) => ({
  body: `${formatChildNames(booking)} with ${booking.proName}. ${sentence}`,
  path: pathTo('Booking', booking.id),
  aboutIds: [booking.proId, ...booking.childIds],
});

async function publishLastChange(context: Context, booking: Booking): Promise<void> {
  if (!booking.lastChange) return;
  const { title, text, recipients } = describeChange(booking, booking.lastChange);
  const key = `${booking.id}-${booking.sequence}`;
  const userIds = recipients.flatMap((side) =>
    side === 'pro' ? booking.proId : booking.guardianIds,
  );
  await Promise.all([
    postBookingUpdate(context, { ...booking, id: getThreadBookingId(booking) }, key, text),
    notify(context, userIds, {
      ...buildNoticeContent(booking, text),
      key: `booking/${key}`,
      topic: 'bookings',
      title,
    }),
    canFreeSeats(booking.lastChange.kind) && announceOpenSeats(context, booking.proId),
  ]);
}

export async function runSideEffects(context: Context, bookings: Booking[]): Promise<void> {
  await Promise.all([
    syncBilling(context, bookings),
    ...bookings.map((booking) => publishLastChange(context, booking)),
  ]);
}
