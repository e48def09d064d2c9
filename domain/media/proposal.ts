import type { GigFields } from '../../data/media/gigFields';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { formatEventTitle } from '../teams/schedule/title';
import { dayIn, instantAt, later, minuteMs, timeIn, type Span } from '../time';
import { counted } from '../words';
import { getCoverageSpan } from './coverage';

const standardDurationsMinutes = [30, 60, 90, 120, 150, 180, 240, 360, 480];

/** Formats 90 as `1 hour 30 min`. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [];
  if (hours > 0) parts.push(counted(hours, 'hour'));
  if (minutes > 0) parts.push(`${minutes} min`);
  return parts.join(' ');
}

/** Returns the standard durations plus `initialMinutes`, since a game can have any duration. */
export function getDurationOptions(initialMinutes: number) {
  const durations = [...new Set([...standardDurationsMinutes, initialMinutes])];
  return durations.sort((a, b) => a - b).map((value) => ({ value, label: formatMinutes(value) }));
}

/** Converts the form's wall-clock fields to instants in `timeZone`. */
export function getProposedSpan(
  { day, time, minutes }: Pick<GigFields, 'day' | 'time' | 'minutes'>,
  timeZone: string,
): Span {
  const start = instantAt(day, time, timeZone);
  return { start, end: later(start, minutes * minuteMs) };
}

/** Preselects the child if `childIds` has exactly one. */
export const buildEmptyProposal = (childIds: string[]): GigFields => ({
  childIds: childIds.length === 1 ? childIds : [],
  day: '',
  time: '',
  minutes: 60,
  place: '',
  note: '',
});

/** `day` and `time` are in `game.timeZone`. */
export const buildGameProposal = (game: TeamEvent, childIds: string[]): GigFields => ({
  childIds,
  day: dayIn(game.start, game.timeZone),
  time: timeIn(game.start, game.timeZone),
  minutes: Math.round((+getCoverageSpan(game).end - +game.start) / minuteMs),
  place: game.location,
  note: game.uniform
    ? `${formatEventTitle(game)}. Uniform: ${game.uniform}`
    : formatEventTitle(game),
});
