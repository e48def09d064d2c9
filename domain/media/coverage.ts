/** Rules for booking a media pro to cover a team's game. */
import type { TeamEvent } from '../../data/teams/schedule/records';
import { maxGigHours, minGigMinutes } from '../booking/gigs';
import { formatEventDays, formatEventTime } from '../teams/schedule/eventLabels';
import { formatEventTitle } from '../teams/schedule/title';
import { hourMs, later, minuteMs, type Span } from '../time';

/** Search radius around the parent's ZIP code. */
export const coverageRadiusMiles = 50;

/** Returns the user-facing reason why `game` cannot be covered at `now`, or null if it can. */
export function getCoverageError(game: TeamEvent, now: Date): string | null {
  if (game.kind !== 'game' && game.kind !== 'tournament') return 'This event isn’t a game.';
  if (game.status === 'cancelled') return 'This game was cancelled.';
  if (game.allDay) return 'This game has no start time yet. Come back once the coach sets one.';
  if (game.start <= now) return 'This game has already started.';
  if (+game.end - +game.start > maxGigHours * hourMs) {
    return `A shoot lasts up to ${maxGigHours} hours. Book part of this from a media pro’s page.`;
  }
  return null;
}

/** The span of `game`, extended to the shortest gig that can be booked. */
export function getCoverageSpan({ start, end }: Span): Span {
  const earliestEnd = later(start, minGigMinutes * minuteMs);
  return { start, end: end < earliestEnd ? earliestEnd : end };
}

const isScheduled = (game: TeamEvent | undefined): game is TeamEvent =>
  game?.status === 'scheduled';

/** Returns a key that changes only with the time, location or status. Undefined counts as cancelled. */
export const getScheduleKey = (game: TeamEvent | undefined): string =>
  isScheduled(game) ? `${+game.start}/${+game.end}/${game.location}` : 'cancelled';

export function buildGameChangeNotice(before: TeamEvent, after: TeamEvent | undefined) {
  if (!isScheduled(after)) {
    return {
      title: 'A covered game was cancelled',
      body: `${formatEventTitle(before)} on ${formatEventDays(before)} was cancelled. The booking stands until one of you cancels it.`,
    };
  }
  const details = [formatEventDays(after), formatEventTime(after), after.location].filter(Boolean);
  return {
    title: isScheduled(before) ? 'A covered game has moved' : 'A covered game is back on',
    body: `${formatEventTitle(after)} is now ${details.join(', ')}. The booking has not changed: if it no longer fits, cancel it and send a new request.`,
  };
}
