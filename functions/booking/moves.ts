import { adultRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import {
  applyMoveRequest,
  canMoveAt,
  applyMoveDecision,
  applyMoveWithdrawal,
} from '../../domain/booking/moves';
import { requireSlot } from '../../domain/booking/slots';
import { getPendingMove } from '../../domain/booking/status';
import { handler } from '../core/handler';
import { read, ref } from '../core/store';
import { responseLimit, updateBookingAs, requireParty } from './access';
import { proHandlerOptions, requireStandingFor } from './responses';
import { updateBookings } from './bookingStore';
import { readSchedule, getCoveringSpan } from './schedule';
import { isRegular } from './regulars';
import { joinSlot } from './capacity';

export const requestMove = handler(
  'requestMove',
  { roles: adultRoles, limit: { perHour: 60 } },
  async (context, { bookingId, start }) => {
    const { now } = context;
    const stored = await read(ref('bookings', bookingId));
    const { proId, parentId } = requireParty(context, stored, 'family');
    const [schedule, regular] = await Promise.all([
      readSchedule(context, proId, getCoveringSpan([start])),
      isRegular(proId, parentId),
    ]);
    await updateBookings(context, {
      ids: [bookingId],
      plan: (current) =>
        current.map((booking) => {
          if (!canMoveAt(booking, now)) {
            const sentence = 'Only a confirmed session that hasn’t started can be moved.';
            throw new Refusal('cannot-move', sentence);
          }
          const isAlreadyApplied =
            +booking.start === +start || getPendingMove(booking, now)?.start.getTime() === +start;
          return isAlreadyApplied
            ? booking
            : applyMoveRequest(booking, requireSlot(schedule, start, now), regular, now);
        }),
      reconcileWithHolds: (booking, otherHolds) =>
        joinSlot(booking, requireSlot(schedule, start, now), otherHolds, now),
    });
  },
);

export const respondMove = handler(
  'respondMove',
  proHandlerOptions,
  async (context, { bookingId, start, decision }) => {
    await requireStandingFor(decision, context);
    await updateBookingAs('pro', context, bookingId, (booking) =>
      applyMoveDecision(booking, start, decision, context.now),
    );
  },
);

export const withdrawMove = handler(
  'withdrawMove',
  { roles: adultRoles, limit: responseLimit },
  (context, { bookingId }) =>
    updateBookingAs('family', context, bookingId, (booking) =>
      applyMoveWithdrawal(booking, context.now),
    ),
);
