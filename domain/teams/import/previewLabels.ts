/** The text of a preview's rows. */
import type { ImportedEvent, ImportedPlayer, ImportResult } from '../../../data/teams/import/calls';
import { formatDay, formatTimeOfDay } from '../../timeLabels';
import { counted } from '../../words';
import { formatPlayerName } from '../roster';
import { getUntimedLabel } from '../schedule/eventLabels';
import { formatResult } from '../schedule/results';
import { formatEventTitle } from '../schedule/title';

export interface RowLabels {
  title: string;
  detail: string[];
}

const joinParts = (parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

const formatFullDay = (day: string): string =>
  `${formatDay(day, 'weekday')}, ${formatDay(day, 'withYear')}`;

export function getEventRowLabels({ fields, status, result }: ImportedEvent): RowLabels {
  const days = [fields.day, fields.lastDay].filter(Boolean).map(formatFullDay).join(' – ');
  const times = fields.allDay
    ? getUntimedLabel(fields.kind)
    : `${formatTimeOfDay(fields.startTime)} – ${formatTimeOfDay(fields.endTime)}`;
  const extras = joinParts([
    status === 'cancelled' && 'Cancelled',
    result && formatResult(result),
    fields.arriveMinutesEarly > 0 && `Arrive ${fields.arriveMinutesEarly} minutes early`,
    fields.uniform,
    fields.notes,
  ]);
  return { title: formatEventTitle(fields), detail: [days, times, fields.location, extras] };
}

export const getPlayerRowLabels = (player: ImportedPlayer): RowLabels => ({
  title: formatPlayerName(player),
  detail: [
    joinParts([
      player.jersey && `#${player.jersey}`,
      player.birthYear !== null && `Born ${player.birthYear}`,
    ]),
    ...player.emails,
  ],
});

export const formatImportResult = (result: ImportResult): string =>
  joinParts([
    result.addedCount > 0 && `${result.addedCount} added`,
    result.changedCount > 0 && `${result.changedCount} changed`,
    result.invitationCount ? `${counted(result.invitationCount, 'invitation')} sent` : null,
  ]) || 'Everything was already up to date';
