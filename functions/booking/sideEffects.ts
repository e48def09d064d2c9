/** Invoices, thread messages and notices after a change. */
import type { Booking, BookingSide } from '../../data/booking/records';
import { pathTo } from '../../data/links';
import type { TaskStep } from '../../data/tasks';
import { canFreeSeats, describeChange, type ChangeText } from '../../domain/booking/changeText';
import { formatBookedChildren } from '../../domain/booking/sides';
import { notifyPro } from '../account/notifyPro';
import type { CallContext, Context } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { read, readByIds, ref } from '../core/store';
import { defineStep } from '../core/tasks';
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
  const buildNotice = (subject: string) => ({
    ...notice,
    body: `${subject}. ${notice.body}`,
    path: pathTo('Booking', booking.id),
    aboutIds: [booking.proId, ...booking.childIds],
  });
  await Promise.all([
    sides.includes('pro') && notifyPro(context, booking.proId, buildNotice(`For ${childNames}`)),
    sides.includes('family') &&
      notify(context, booking.guardianIds, buildNotice(`${childNames} with ${booking.proName}`)),
  ]);
}

/** The text is computed at the commit, because the booking may change again before the step runs. */
interface BookingChange extends ChangeText {
  bookingId: string;
  sequence: number;
  actorId: string | null;
}

const publishChangeStep = defineStep(
  'publishBookingChange',
  async (context, { bookingId, sequence, actorId, title, text, recipients }: BookingChange) => {
    const booking = await read(ref('bookings', bookingId));
    if (!booking) return;
    const key = `${bookingId}-${sequence}`;
    await postBookingUpdate(context, booking, key, text, actorId);
    const guardianIds = booking.guardianIds.filter((id) => id !== actorId);
    await notifySides(context, { ...booking, guardianIds }, recipients, {
      key: `booking/${key}`,
      topic: 'bookings',
      title,
      body: text,
    });
  },
);

const syncBillingStep = defineStep('syncBilling', async (context, bookingIds: string[]) =>
  syncBilling(context, await readByIds('bookings', bookingIds)),
);

const announceOpenSeatsStep = defineStep('announceOpenSeats', announceOpenSeats);

function listChangeSteps(context: Context | CallContext, booking: Booking): TaskStep[] {
  const { id: bookingId, sequence, lastChange, proId } = booking;
  if (!lastChange) return [];
  const actorId = 'caller' in context ? context.caller.id : null;
  const change = { ...describeChange(booking, lastChange), bookingId, sequence, actorId };
  return canFreeSeats(lastChange.kind)
    ? [publishChangeStep(change), announceOpenSeatsStep(proId)]
    : [publishChangeStep(change)];
}

/** Returns the steps that follow a commit which replaces `before` with `after`. */
export function listFollowUpSteps(
  context: Context,
  before: Booking[],
  after: Booking[],
): TaskStep[] {
  // An edit of names or guardians keeps `sequence`, and needs no step.
  const advanced = after.filter(
    ({ id, sequence }) =>
      !before.some((stored) => stored.id === id && stored.sequence === sequence),
  );
  const billedIds = advanced
    .filter(({ status, invoiceId }) => status === 'confirmed' || invoiceId)
    .map(({ id }) => id);
  return [
    ...(billedIds.length > 0 ? [syncBillingStep(billedIds)] : []),
    ...advanced.flatMap((booking) => listChangeSteps(context, booking)),
  ];
}
