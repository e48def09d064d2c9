/** Synchronizes the invoice and the client record with a booking. */
import { bookingKindLabels, type Booking } from '../../data/booking/records';
import { isBillable } from '../../domain/booking/transitions';
import { dayIn } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { read, readByIds, ref } from '../core/store';
import { recordClient } from '../money/clients';
import { updateInvoice } from '../money/invoiceStore';
import { issueInvoice, withdrawInvoices } from '../money/issue';

function getInvoiceTerms({ kind, start, timeZone, priceCents }: Booking) {
  const dueDate = dayIn(start, timeZone);
  const label = `${bookingKindLabels[kind]} on ${formatDay(dueDate, 'date')}`;
  return { dueDate, items: [{ label, amountCents: priceCents }] };
}

/** If `parentId` has been removed as a guardian since the confirmation, a remaining guardian pays. */
function getPayerId({ guardianIds, parentId, status }: Booking): string | undefined {
  if (guardianIds.includes(parentId)) return parentId;
  return status === 'cancelled' ? undefined : guardianIds[0];
}

async function issueBookingInvoice(context: Context, booking: Booking): Promise<void> {
  const { id: bookingId, invoiceId, proId: issuerId, childIds } = booking;
  const payerId = getPayerId(booking);
  if (!invoiceId || !payerId) return;
  // A closed booking's invoice is issued only if missing: its pro may since have been erased.
  if (booking.status !== 'confirmed' && (await read(ref('invoices', invoiceId)))) return;

  const order = { issuerId, payerId, childIds, ...getInvoiceTerms(booking), invoiceId, bookingId };
  // A series announces only its first invoice. The others get the usual due date reminders.
  const isLaterWeek = booking.seriesId !== null && booking.seriesId !== bookingId;
  await issueInvoice(context, order, { shouldNotify: !isLaterWeek });
}

/** Updates the due date and the label of the invoice after `booking` has moved to another day. */
async function syncInvoiceTerms(booking: Booking): Promise<void> {
  const invoice = booking.invoiceId && (await read(ref('invoices', booking.invoiceId)));
  if (!invoice || invoice.dueDate === getInvoiceTerms(booking).dueDate) return;
  await updateInvoice(invoice.id, async (stored, tx) => ({
    ...stored,
    ...getInvoiceTerms((await read(ref('bookings', booking.id), tx)) ?? booking),
    lastReminder: null,
  }));
}

/** `bookings` is one booking or weeks of one series. */
async function syncInvoices(context: Context, bookings: Booking[]): Promise<void> {
  // Sequential, because every invoice updates the same tally document.
  for (const booking of bookings.filter(isBillable)) await issueBookingInvoice(context, booking);

  // A concurrent cancellation or move may have run before the invoices existed.
  const bookingIds = bookings.map(({ id }) => id);
  const latestBookings = await readByIds('bookings', bookingIds);
  const withdrawnInvoiceIds = latestBookings
    .filter((booking) => !isBillable(booking))
    .flatMap(({ invoiceId }) => invoiceId ?? []);
  await withdrawInvoices(context, withdrawnInvoiceIds);
  for (const booking of latestBookings.filter(isBillable)) await syncInvoiceTerms(booking);
}

export async function syncBilling(context: Context, bookings: Booking[]): Promise<void> {
  const confirmedBooking = bookings.find(({ status }) => status === 'confirmed');
  const payerId = confirmedBooking && getPayerId(confirmedBooking);
  await Promise.all([
    payerId && recordClient(context, { ...confirmedBooking, parentId: payerId }),
    syncInvoices(context, bookings),
  ]);
}
