import { maxWindows } from '../../data/booking/limits';
import { Refusal } from '../../data/refusal';
import type { Schedule } from '../../domain/booking/slots';
import { dayMs, later, type Span } from '../../domain/time';
import { requireOpenPro } from '../account/standing';
import type { CallContext, Context } from '../core/context';
import { collection, readAll } from '../core/store';

export const queryWindows = (trainerId: string) =>
  collection('availability').where('trainerId', '==', trainerId).limit(maxWindows);

export function requireNotSelf({ caller }: CallContext, proId: string): void {
  if (proId === caller.id) throw new Refusal('own-listing', 'You can’t book yourself.');
}

/** The span from the earliest of `instants` to the latest. */
export const getCoveringSpan = (instants: Date[]): Span => ({
  start: new Date(Math.min(...instants.map(Number))),
  end: new Date(Math.max(...instants.map(Number))),
});

const getShiftedUtcDay = (instant: Date, days: number) =>
  later(instant, days * dayMs)
    .toISOString()
    .slice(0, 10);

/** Reads the pro's windows and the blocked dates in a span. Refuses unless in good standing. */
export async function readSchedule(
  context: Context,
  proId: string,
  { start, end }: Span,
): Promise<Schedule & { hourlyCents: number | null }> {
  const [pro, windows, blocked] = await Promise.all([
    requireOpenPro(context, proId),
    readAll(queryWindows(proId)),
    // The pro's zone is not loaded yet, so the range is widened by one UTC day on each side.
    readAll(
      collection('blockedDates')
        .where('trainerId', '==', proId)
        .where('date', '>=', getShiftedUtcDay(start, -1))
        .where('date', '<=', getShiftedUtcDay(end, 1)),
    ),
  ]);
  const blockedDays = blocked.map(({ date }) => date);
  return { timeZone: pro.timeZone, hourlyCents: pro.ratesCents, windows, blockedDays };
}
