import type { ReactNode } from 'react';
import { Badge, ListRow } from '../..';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { formatEventDays, formatEventTime } from '../../../domain/teams/schedule/eventLabels';
import { formatResult, getOutcome, getResult } from '../../../domain/teams/schedule/results';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { KindTile } from '../../calendar/KindTile';

interface EventRowProps {
  event: TeamEvent;
  /** More lines under the time. */
  lines?: string[];
  /** Takes the place of the result or "Cancelled". */
  badge?: ReactNode;
  onPress: () => void;
}

export function EventRow({ event, lines = [], badge, onPress }: EventRowProps) {
  return (
    <ListRow
      leading={<KindTile kind={event.kind} />}
      title={formatEventTitle(event)}
      detail={[`${formatEventDays(event)} · ${formatEventTime(event)}`, ...lines]}
      onPress={onPress}
    >
      {badge || renderStatusBadge(event)}
    </ListRow>
  );
}

export function renderStatusBadge(event: TeamEvent): ReactNode {
  if (event.status === 'cancelled') return <Badge label="Cancelled" tone="problem" />;
  const score = getResult(event);
  if (!score) return null;
  return (
    <Badge label={formatResult(score)} tone={getOutcome(score) === 'Won' ? 'live' : 'finished'} />
  );
}
