import type { CallInput } from '../../data/calls';
import { dayMs, hourMs, later } from '../../domain/time';
import { settleBookings } from '../../functions/booking/settleBookings';
import { actAs } from '../actAs';
import { devServices } from '../functions/services';
import { kids } from './cast';

type PastRequest = Omit<CallInput<'createBooking'>, 'childIds'> & { childId: keyof typeof kids };

/** Requests, confirms, pays and completes a booking of up to 3 hours whose `start` is in the past. */
export async function seedCompletedBooking({ childId, ...request }: PastRequest): Promise<void> {
  const { bookingId, proId } = request;
  const requestedAt = later(new Date(request.start), -4 * dayMs);
  const confirmedAt = later(requestedAt, hourMs);
  const paidAt = later(new Date(request.start), 3 * hourMs);

  await actAs(kids[childId].parent, { now: requestedAt })('createBooking', {
    ...request,
    childIds: [childId],
  });
  await actAs(proId, { now: confirmedAt })('respondBooking', { bookingId, decision: 'confirm' });
  await actAs(proId, { now: paidAt })('markInvoicePaid', {
    invoiceId: `booking-${bookingId}`,
    method: 'venmo',
  });
  await settleBookings.run({ now: paidAt, services: devServices }, (id) => id === bookingId);
}
