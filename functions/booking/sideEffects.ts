/** Invoices, thread messages and notices after a change. Derived from the bookings, so idempotent. */
import type { Booking, BookingSide } from '../../data/booking/records';
import { pathTo } from '../../data/links';
import { canFreeSeats, describeChange } from '../../domain/booking/changeText';
import { getThreadBookingId } from '../../domain/booking/series';
import { formatBookedChildren } from '../../domain/booking/sides';
import type { Context } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { postBookingUpdate } from '../messages/bookingThread';
import { syncBilling } from './billing';
import { announceOpenSeats } from './seatAlerts';

/** Notifies each of `sides`. The body is prefixed with who the booking is for. */
export async function notifySides(
  context: Context,
  booking: Booking,
  sides: BookingSide[],
  notice: Omit<NoticeDraft, 'path' | 'aboutIds'>,
): Promise<void> {
  const childNames = formatBookedChildren(booking);
  const audiences = {
    pro: { userIds: [booking.proId], subject: `For ${childNames}` },
    family: { userIds: booking.guardianIds, subject: `${childNames} with ${booking.proName}` },
  };
  await Promise.all(
    sides.map((side) =>
      notify(context, audiences[side].userIds, {
        ...notice,
        body: `${audiences[side].subject}. ${notice.body}`,
        path: pathTo('Booking', booking.id),
        aboutIds: [booking.proId, ...booking.childIds],
      }),
    ),
  );
}

async function publishLastChange(context: Context, booking: Booking): Promise<void> {
  if (!booking.lastChange) return;
  const { title, text, recipients } = describeChange(booking, booking.lastChange);
  const key = `${booking.id}-${booking.sequence}`;
  await Promise.all([
    postBookingUpdate(context, { ...booking, id: getThreadBookingId(booking) }, key, text),
    notifySides(context, booking, recipients, {
      key: `booking/${key}`,
      topic: 'bookings',
      title,
      body: text,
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
