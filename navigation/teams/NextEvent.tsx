import { getTeamKey } from '../../api/teams/cacheKeys';
import { watchUpcomingEvents } from '../../api/teams/schedule/events';
import { Section } from '../../components';
import { EventRow } from '../../components/teams/schedule/EventRow';
import type { Team } from '../../data/teams/records';
import { dayIn } from '../../domain/time';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../useAppNavigation';

/** More than one, because the first events may be cancelled or may have ended earlier today. */
const candidateCount = 5;

/** Renders nothing unless `team` has an upcoming event. The Schedule tab reports load errors. */
export function NextEvent({ team }: { team: Team }) {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const source = watchUpcomingEvents(team, dayIn(now, team.timeZone), candidateCount);
  const events = useLive({ ...source, storedAs: getTeamKey(team.id, 'events', 'next') }).data;
  const event = events?.find(({ status, end }) => status === 'scheduled' && end > now);
  if (!event) return null;
  return (
    <Section title="Next up">
      <EventRow event={event} onPress={() => navigate('Event', { eventId: event.id })} />
    </Section>
  );
}
