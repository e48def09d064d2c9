import { call } from '../../api/call';
import { AwaitRecord } from '../../components';
import { suggestSeasonName } from '../../domain/teams/season';
import { usePro } from '../../hooks/account/useAccount';
import { useTeam } from '../../hooks/teams/useTeam';
import { useDraftId } from '../../hooks/useDraftId';
import { useNow } from '../../hooks/useNow';
import { TeamFormScreen } from '../../screens/teams/TeamFormScreen';
import type { RouteProps } from '../types';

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
