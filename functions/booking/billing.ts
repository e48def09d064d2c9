/** Synchronizes the invoice and the client record with a booking. */
import { bookingKindLabels, type Booking } from '../../data/booking/records';
import { isBillable } from '../../domain/booking/transitions';
import { dayIn } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { read, ref } from '../core/store';
import { recordClient } from '../money/clients';
import { updateInvoice } from '../money/invoiceStore';
import { issueInvoice, withdrawInvoice } from '../money/issue';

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

async function syncInvoice(context: Context, booking: Booking): Promise<void> {
  const { id: bookingId, invoiceId, proId: issuerId, childIds } = booking;
  if (!invoiceId) return;
  if (!isBillable(booking)) return withdrawInvoice(context, invoiceId);
  const payerId = getPayerId(booking);
  if (!payerId) return;

  // A closed booking's invoice is issued only if missing: its pro may since have been erased.
  if (booking.status === 'confirmed' || !(await read(ref('invoices', invoiceId)))) {
    const parties = { issuerId, payerId, childIds };
    const order = { ...parties, ...getInvoiceTerms(booking), invoiceId, bookingId };
    // A series announces only its first invoice. The others get the usual due date reminders.
    const isLaterWeek = booking.seriesId !== null && booking.seriesId !== bookingId;
    await issueInvoice(context, order, { shouldNotify: !isLaterWeek });
  }
  // A concurrent cancellation may have run before the invoice existed.
  const [latest = booking, invoice] = await Promise.all([
    read(ref('bookings', bookingId)),
    read(ref('invoices', invoiceId)),
  ]);
  if (!isBillable(latest)) return withdrawInvoice(context, invoiceId);

  const hasMoved = invoice && invoice.dueDate !== getInvoiceTerms(latest).dueDate;
  if (!hasMoved) return;
  await updateInvoice(invoiceId, async (stored, tx) => ({
    ...stored,
    ...getInvoiceTerms((await read(ref('bookings', bookingId), tx)) ?? latest),
    lastReminder: null,
  }));
}

async function syncInvoices(context: Context, bookings: Booking[]): Promise<void> {
  // Sequential, because every invoice updates the same tally document.
  for (const booking of bookings) await syncInvoice(context, booking);
}

export async function syncBilling(context: Context, bookings: Booking[]): Promise<void> {
  const confirmedBooking = bookings.find(({ status }) => status === 'confirmed');
  const payerId = confirmedBooking && getPayerId(confirmedBooking);
  await Promise.all([
    payerId && recordClient(context, { ...confirmedBooking, parentId: payerId }),
    syncInvoices(context, bookings),
  ]);
}
