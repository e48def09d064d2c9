import type { Outcome, Score, SeasonRecord, TeamEvent } from '../../../data/teams/schedule/records';

export const getOutcome = ({ us, them }: Score): Outcome =>
  us === them ? 'Tied' : us > them ? 'Won' : 'Lost';

/** `Won 3–1`, with the team's own score first. */
export const formatResult = (score: Score): string =>
  `${getOutcome(score)} ${score.us}–${score.them}`;

export const canRecordResult = (event: TeamEvent, now: Date): boolean =>
  event.kind === 'game' && event.status === 'scheduled' && event.start <= now;

/** A score stops counting when its game is cancelled or becomes something else. */
export const getResult = (event: TeamEvent): Score | null =>
  event.kind === 'game' && event.status === 'scheduled' ? event.result : null;

export function getSeasonRecord(events: readonly TeamEvent[]): SeasonRecord | null {
  const scores = events.flatMap((event) => getResult(event) ?? []);
  if (scores.length === 0) return null;
  const record = { Won: 0, Lost: 0, Tied: 0 };
  for (const score of scores) {
    record[getOutcome(score)] += 1;
  }
  return record;
}
