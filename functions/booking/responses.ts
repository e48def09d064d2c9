/** Confirming, declining and cancelling. */
import { adultRoles } from '../../data/account/records';
import type { Decision } from '../../data/booking/calls';
import { applyDecision, applyCancellation, applyLateFee } from '../../domain/booking/transitions';
import { applyToSeries } from '../../domain/booking/series';
import { bookableRoles, getBookingSide } from '../../domain/booking/sides';
import { getBookingStatus, isOpenAt } from '../../domain/booking/status';
import { requireGoodStanding, requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { read, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import { responseLimit, updateBookingAs, requireParty } from './access';
import { readSeries, updateBookings } from './bookingStore';

export const proHandlerOptions = { roles: bookableRoles, limit: responseLimit };

/** Confirming requires good standing; a lapsed pro may still decline. */
export const requireStandingFor = (decision: Decision, context: CallContext) =>
  decision === 'confirm' ? requireGoodStanding(context) : requireNotBarred(context);

export const respondBooking = handler(
  'respondBooking',
  proHandlerOptions,
  async (context, { bookingId, decision }) => {
    await requireStandingFor(decision, context);
    await updateBookingAs('pro', context, bookingId, (booking) =>
      applyDecision(booking, decision, context.now),
    );
  },
);

export const respondSeries = handler(
  'respondSeries',
  proHandlerOptions,
  async (context, { seriesId, decision }) => {
    const { now } = context;
    const [weeks] = await waitForAll([readSeries(seriesId), requireStandingFor(decision, context)]);
    requireParty(context, weeks[0], 'pro');
    const outcome = decision === 'confirm' ? 'confirmed' : 'declined';
    await updateBookings(context, {
      ids: weeks.map(({ id }) => id),
      plan(current) {
        // Skip cancelled and expired weeks. If none remain, `applyDecision` throws the refusal.
        const live = current.filter((week) =>
          ['requested', outcome].includes(getBookingStatus(week, now)),
        );
        return applyToSeries(live.length > 0 ? live : current, (week) =>
          applyDecision(week, decision, now),
        );
      },
    });
  },
);

export const cancelBooking = handler(
  'cancelBooking',
  { roles: adultRoles, limit: responseLimit },
  async (context, { bookingId, andLaterWeeks }) => {
    const { caller, now } = context;
    const booking = requireParty(context, await read(ref('bookings', bookingId)), 'family', 'pro');
    const side = getBookingSide(booking, caller.id);
    if (side === 'pro') await requireNotBarred(context);

    const weeks = andLaterWeeks && booking.seriesId ? await readSeries(booking.seriesId) : [];
    await updateBookings(context, {
      ids: [bookingId, ...weeks.filter(({ start }) => start > booking.start).map(({ id }) => id)],
      plan: (current) =>
        applyToSeries(
          current.filter(
            (week) => week.id === bookingId || week.status === 'cancelled' || isOpenAt(week, now),
          ),
          (week) => applyCancellation(week, side, now),
        ),
    });
  },
);

export const decideLateFee = handler(
  'decideLateFee',
  proHandlerOptions,
  async (context, { bookingId, lateFee }) => {
    await requireNotBarred(context);
    await updateBookingAs('pro', context, bookingId, (booking) => applyLateFee(booking, lateFee));
  },
);
