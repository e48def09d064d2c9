import { watchEvent } from '../../../api/teams/schedule/events';
import { allLoaded, mapLoadable, type Loadable } from '../../../data/loadable';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { useAccount } from '../../account/useAccount';
import { useLive } from '../../useLive';
import { useNow } from '../../useNow';
import { useRoster } from '../useRoster';
import { useTeam } from '../useTeam';
import { useIsStaff } from './useIsStaff';

export function useEventView(eventId: string): Loadable<EventView | null> {
  const { user } = useAccount();
  const event = useLive(watchEvent(eventId));
  const team = useTeam(event.data?.teamId);
  const roster = useRoster(user.child ? undefined : event.data?.teamId);
  const viewer = { uid: user.id, isStaff: useIsStaff(team.data), now: useNow() };
  if (event.data === null) return { ...event, data: null };
  return mapLoadable(
    allLoaded({ event, team, roster: user.child ? { ...roster, data: [] } : roster }),
    (all) => all.event && all.team && { ...all, ...viewer, event: all.event, team: all.team },
  );
}
