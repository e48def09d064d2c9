import { useState } from 'react';
import { watchPastEvents, watchUpcomingEvents } from '../../../api/teams/schedule/events';
import type { Team } from '../../../data/teams/records';
import { dayIn } from '../../../domain/time';
import { useAccount } from '../../../hooks/account/useAccount';
import { useScheduleExport } from '../../../hooks/teams/import/useSeasonExports';
import { useIsStaff } from '../../../hooks/teams/schedule/useIsStaff';
import { useOwnChildrenOnTeam } from '../../../hooks/teams/useOwnChildrenOnTeam';
import { useLivePages } from '../../../hooks/useLivePages';
import { useNow } from '../../../hooks/useNow';
import { ScheduleList, type Period } from '../../../screens/teams/schedule/ScheduleList';
import { useAppNavigation } from '../../useAppNavigation';

export function TeamSchedule({ team }: { team: Team }) {
  const { navigate } = useAppNavigation();
  const uid = useAccount().user.id;
  const now = useNow();
  const [period, setPeriod] = useState<Period>(team.archivedAt ? 'past' : 'upcoming');
  const watchEvents = period === 'past' ? watchPastEvents : watchUpcomingEvents;
  const events = useLivePages((count) => watchEvents(team, dayIn(now, team.timeZone), count), 20);
  const visibleEvents =
    period === 'past' ? events.data?.filter(({ start }) => start <= now) : events.data;
  const childIds = useOwnChildrenOnTeam(team).data?.map(({ id }) => id) ?? [];
  return (
    <ScheduleList
      team={team}
      period={period}
      events={{ ...events, data: visibleEvents }}
      viewer={{ uid, childIds, isStaff: useIsStaff(team) }}
      now={now}
      onPeriod={setPeriod}
      onOpen={({ id }) => navigate('Event', { eventId: id })}
      onAdd={() => navigate('NewEvent', { teamId: team.id })}
      onImport={() => navigate('Import', { teamId: team.id, kind: 'schedule' })}
      onExport={useScheduleExport(team)}
    />
  );
}
