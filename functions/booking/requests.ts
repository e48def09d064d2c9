/** Asking for a session, a weekly series or a media gig. */
import { adultRoles } from '../../data/account/records';
import { maxSeriesWeeks } from '../../data/booking/limits';
import type { Booking, BookingKind } from '../../data/booking/records';
import type { ParsedInput } from '../../data/calls';
import { Refusal } from '../../data/refusal';
import { getGigPriceCents, findGigRefusal } from '../../domain/booking/gigs';
import { getSeriesBookingId, listWeeklyStarts } from '../../domain/booking/series';
import { requireSlot, type Schedule } from '../../domain/booking/slots';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { notFound, read, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import type { OtherHolds } from './bookingStore';
import { readSchedule, getCoveringSpan } from './schedule';
import { readParties, submitRequest } from './submit';
import { requireChildrenFree, joinSlot } from './capacity';

type SingleRequest = ParsedInput<'createBooking'>;

function getSessionTerms(schedule: Schedule, start: Date, seats: number, now: Date) {
  const { end, place, priceCents } = requireSlot(schedule, start, now);
  return { start, end, place, timeZone: schedule.timeZone, priceCents: priceCents * seats };
}

const createSlotReconciler =
  (schedule: Schedule, now: Date) => (booking: Booking, otherHolds: OtherHolds) =>
    joinSlot(booking, requireSlot(schedule, booking.start, now), otherHolds, now);

async function requestSession(context: CallContext, request: SingleRequest): Promise<void> {
  const { bookingId, proId, childIds, start, quotedCents } = request;
  const [parties, schedule] = await waitForAll([
    readParties(context, request),
    readSchedule(context, proId, getCoveringSpan([start])),
  ]);
  await submitRequest(context, parties, {
    startsById: { [bookingId]: start },
    quotedCents,
    getTerms: () => getSessionTerms(schedule, start, childIds.length, context.now),
    reconcileWithHolds: createSlotReconciler(schedule, context.now),
  });
}

async function readGame({ caller }: CallContext, eventId: string) {
  const game = await read(ref('events', eventId));
  const team = game && (await read(ref('teams', game.teamId)));
  if (!game || !team?.guardianIds.includes(caller.id)) throw notFound('game');
  if (game.status === 'cancelled') throw new Refusal('event-cancelled', 'That game was cancelled.');
  return game;
}

async function requestGig(context: CallContext, request: SingleRequest): Promise<void> {
  const { bookingId, proId, start, end, eventId = null, quotedCents } = request;
  if (!end) throw new Refusal('invalid-input', 'Pick when the shoot ends.', 'end');
  const span = { start, end };
  const [parties, schedule, game] = await waitForAll([
    readParties(context, request),
    readSchedule(context, proId, span),
    eventId ? readGame(context, eventId) : null,
  ]);
  const place = request.place || (game?.location ?? '');
  const requireProFree = (holds: OtherHolds['proHolds']) => {
    const problem = findGigRefusal(span, { ...schedule, holds }, context.now);
    if (problem) throw problem;
  };
  await submitRequest(context, parties, {
    startsById: { [bookingId]: start },
    quotedCents,
    matchesTerms: (stored) => +stored.end === +end && stored.place === place,
    getTerms() {
      // The length is checked first, since it decides how many days of holds are read.
      requireProFree([]);
      const priceCents = getGigPriceCents(schedule.hourlyCents, span);
      return { ...span, place, eventId, priceCents, timeZone: schedule.timeZone };
    },
    reconcileWithHolds(booking, otherHolds) {
      requireChildrenFree(booking, span, otherHolds, context.now);
      requireProFree(otherHolds.proHolds);
      return booking;
    },
  });
}

const requestByKind = { training: requestSession, media: requestGig } satisfies Record<
  BookingKind,
  unknown
>;

export const createBooking = handler(
  'createBooking',
  { roles: adultRoles, limit: { perHour: 120 } },
  (context, request) => requestByKind[request.kind](context, request),
);

export const createSeries = handler(
  'createSeries',
  { roles: adultRoles, limit: { perHour: 30 } },
  async (context, { seriesId, starts, ...request }) => {
    const span = getCoveringSpan(starts);
    const [parties, schedule] = await waitForAll([
      readParties(context, { ...request, kind: 'training' }),
      readSchedule(context, request.proId, span),
    ]);
    const weeks = listWeeklyStarts(span.start, maxSeriesWeeks, schedule.timeZone).filter((week) =>
      starts.some((start) => +start === +week),
    );
    if (weeks.length < starts.length) {
      const sentence = `Pick the same day and time each week, within ${maxSeriesWeeks} weeks.`;
      throw new Refusal('invalid-input', sentence, 'starts');
    }
    await submitRequest(context, parties, {
      startsById: Object.fromEntries(
        weeks.map((start, index) => [getSeriesBookingId(seriesId, index), start]),
      ),
      quotedCents: request.quotedCents,
      getTerms: (start) => ({
        ...getSessionTerms(schedule, start, request.childIds.length, context.now),
        seriesId,
      }),
      reconcileWithHolds: createSlotReconciler(schedule, context.now),
    });
  },
);
