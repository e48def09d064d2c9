import { eventKindLabels, type TeamEvent } from '../../../data/teams/schedule/records';

type Titled = Pick<TeamEvent, 'kind' | 'name' | 'opponent' | 'homeOrAway'>;

/** `Practice`, `Game vs. Comets`, `Semifinal at Río Rovers`, `Spring Cup`. */
export function formatEventTitle({ kind, name, opponent, homeOrAway }: Titled): string {
  const what = name || eventKindLabels[kind];
  return opponent ? `${what} ${homeOrAway === 'away' ? 'at' : 'vs.'} ${opponent}` : what;
}
