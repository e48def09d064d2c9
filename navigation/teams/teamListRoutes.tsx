import { watchArchivedTeams } from '../../api/teams/teams';
import { useAccount } from '../../hooks/account/useAccount';
import { useMemberships } from '../../hooks/teams/useMemberships';
import { useMyTeams } from '../../hooks/teams/useMyTeams';
import { useWeekEvents } from '../../hooks/teams/useWeekEvents';
import { useLivePages } from '../../hooks/useLivePages';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { PastSeasonsScreen } from '../../screens/teams/PastSeasonsScreen';
import { TeamsScreen } from '../../screens/teams/TeamsScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { StandingBanner } from '../account/StandingBanner';

export function TeamsRoute() {
  const { navigate } = useAppNavigation();
  const teams = useMyTeams();
  const today = useToday();
  return (
    <TeamsScreen
      userId={useAccount().user.id}
      teams={teams}
      weekEvents={useWeekEvents(teams.data, today)}
      now={useNow()}
      today={today}
      standingBanner={<StandingBanner />}
      onCreate={() => navigate('NewTeam')}
      onOpenTeam={({ id }) => navigate('Team', { teamId: id })}
      onOpenEvent={({ id }) => navigate('Event', { eventId: id })}
      onOpenPastSeasons={() => navigate('PastSeasons')}
    />
  );
}

export function PastSeasonsRoute({ navigation }: RouteProps<'PastSeasons'>) {
  const memberships = useMemberships();
  return (
    <PastSeasonsScreen
      teams={useLivePages(memberships && ((count) => watchArchivedTeams(memberships, count)))}
      onOpenTeam={({ id }) => navigation.navigate('Team', { teamId: id })}
    />
  );
}
