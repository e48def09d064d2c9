import { calendarSources } from '../../api/calendar/sources';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { instantAt, shiftDay } from '../../domain/time';
import { localZone } from '../../domain/timeLabels';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/** The scheduled events of `teams` in the seven days from `today`, sorted by start. */
export function useWeekEvents(teams: Team[] | undefined, today: string): Loadable<TeamEvent[]> {
  const teamIds = teams?.map(({ id }) => id) ?? [];
  const viewer = { uid: useAccount().user.id, childId: null, takesBookings: false, teamIds };
  const span = {
    start: instantAt(today, '00:00', localZone()),
    end: instantAt(shiftDay(today, 7), '00:00', localZone()),
  };
  const source = teams ? calendarSources(viewer, { span, storedAs: 'teams' }).events : null;
  return mapLoadable(useLive(source), (events) =>
    events
      .filter(({ status, teamId }) => status === 'scheduled' && teamIds.includes(teamId))
      // An offline copy from an earlier day can hold events that have ended.
      .filter(({ end }) => end > span.start)
      .sort((a, b) => a.start.getTime() - b.start.getTime()),
  );
}
