import { call } from '../../api/call';
import { AwaitRecord, useFeedback } from '../../components';
import { allLoaded, mapLoadable } from '../../data/loadable';
import { suggestSeasonName } from '../../domain/teams/season';
import { usePro } from '../../hooks/account/useAccount';
import { useRoster } from '../../hooks/teams/useRoster';
import { useTeam } from '../../hooks/teams/useTeam';
import { useDraftId } from '../../hooks/useDraftId';
import { useNow } from '../../hooks/useNow';
import { NewSeasonScreen } from '../../screens/teams/NewSeasonScreen';
import { TeamFormScreen } from '../../screens/teams/TeamFormScreen';
import type { RouteProps } from '../types';
import { StandingBanner } from '../account/StandingBanner';

export function NewTeamRoute({ navigation }: RouteProps<'NewTeam'>) {
  const teamId = useDraftId();
  const { sports, timeZone } = usePro().pro;
  return (
    <TeamFormScreen
      title="New team"
      submitLabel="Create team"
      defaults={{ name: '', season: suggestSeasonName(useNow()), sport: sports[0], timeZone }}
      onSave={async (fields) => {
        await call('createTeam', { teamId, ...fields });
        navigation.replace('Team', { teamId });
      }}
    />
  );
}

export function NewSeasonRoute({ navigation, route }: RouteProps<'NewSeason'>) {
  const { sourceTeamId } = route.params;
  const { toast } = useFeedback();
  const teamId = useDraftId();
  const now = useNow();
  const state = mapLoadable(
    allLoaded({ team: useTeam(sourceTeamId), roster: useRoster(sourceTeamId) }),
    ({ team, roster }) => team && { team, roster },
  );
  return (
    <AwaitRecord title="New season" state={state}>
      {({ team, roster }) => (
        <NewSeasonScreen
          sourceTeam={team}
          roster={roster}
          now={now}
          standingBanner={<StandingBanner />}
          onSave={async (fields) => {
            await call('startSeason', { teamId, sourceTeamId, ...fields });
            toast('The new season is ready');
            navigation.popTo('Team', { teamId });
          }}
        />
      )}
    </AwaitRecord>
  );
}

export function EditTeamRoute({ navigation, route }: RouteProps<'EditTeam'>) {
  const { teamId } = route.params;
  return (
    <AwaitRecord title="Edit team" state={useTeam(teamId)}>
      {({ name, season, sport, timeZone }) => (
        <TeamFormScreen
          title="Edit team"
          submitLabel="Save"
          defaults={{ name, season, sport, timeZone }}
          onSave={async (fields) => {
            await call('updateTeam', { teamId, ...fields });
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
