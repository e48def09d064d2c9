import { sum } from '../../../domain/lists';
import { hourMs } from '../../../domain/time';

/** An in-memory reference for the booking rules. Each operation returns whether it is accepted. */
export class BookingModel {
  bookings = [];

  constructor({ capacity, priceCents, nowMs }) {
    Object.assign(this, { capacity, priceCents, nowMs });
  }

  listOpen() {
    return this.bookings.filter(({ status }) => status === 'requested' || status === 'confirmed');
  }

  advanceClock(hours) {
    this.nowMs += hours * hourMs;
    for (const booking of this.bookings) {
      if (booking.status === 'requested' && this.nowMs >= booking.expiryMs)
        booking.status = 'declined';
      if (booking.status === 'confirmed' && this.nowMs >= booking.startMs + hourMs)
        booking.status = 'completed';
    }
  }

  request({ id, family, childIds, startMs }) {
    const seatedIds = this.listOpen()
      .filter((booking) => booking.startMs === startMs)
      .flatMap((booking) => booking.childIds);
    if (startMs <= this.nowMs || seatedIds.length + childIds.length > this.capacity) return false;
    if (childIds.some((childId) => seatedIds.includes(childId))) return false;
    const expiryMs = Math.min(startMs, this.nowMs + 48 * hourMs);
    this.bookings.push({
      id,
      family,
      childIds,
      startMs,
      expiryMs,
      status: 'requested',
      invoiceStatus: null,
    });
    return true;
  }

  respond(booking, decision) {
    const status = decision === 'confirm' ? 'confirmed' : 'declined';
    if (booking.status !== 'requested') return booking.status === status;
    booking.status = status;
    if (decision === 'confirm') booking.invoiceStatus = 'open';
    return true;
  }

  cancel(booking, side) {
    if (!this.listOpen().includes(booking)) return booking.status === 'cancelled';
    const isChargeable = side === 'family' && booking.startMs - this.nowMs < 24 * hourMs;
    booking.status = 'cancelled';
    if (booking.invoiceStatus === 'open' && !isChargeable) booking.invoiceStatus = 'void';
    return true;
  }

  pay(booking) {
    if (booking.invoiceStatus === 'open') booking.invoiceStatus = 'paid';
    return booking.invoiceStatus === 'paid';
  }

  getInvoicedCents(invoiceStatus) {
    const matching = this.bookings.filter((booking) => booking.invoiceStatus === invoiceStatus);
    return sum(matching.map(({ childIds }) => childIds.length * this.priceCents));
  }
}
