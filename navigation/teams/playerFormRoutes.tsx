import { call } from '../../api/call';
import { saveMedicalNote, watchMedicalNote } from '../../api/teams/medicalNotes';
import { watchRegistrants } from '../../api/teams/roster';
import { AwaitRecord, useFeedback } from '../../components';
import { allLoaded } from '../../data/loadable';
import { unique } from '../../domain/lists';
import { useAccount } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { useChild } from '../../hooks/family/useChild';
import { useChildren } from '../../hooks/family/useChildren';
import { useMyTeams } from '../../hooks/teams/useMyTeams';
import { usePlayer } from '../../hooks/teams/usePlayer';
import { useSendInvitations } from '../../hooks/teams/useSendInvitations';
import { useTeam } from '../../hooks/teams/useTeam';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { AddPlayerScreen } from '../../screens/teams/AddPlayerScreen';
import { EditPlayerScreen } from '../../screens/teams/EditPlayerScreen';
import { MedicalNoteScreen } from '../../screens/teams/MedicalNoteScreen';
import { RegistrantsScreen } from '../../screens/teams/RegistrantsScreen';
import type { RouteProps } from '../types';

export function AddPlayerRoute({ navigation, route }: RouteProps<'AddPlayer'>) {
  const { teamId } = route.params;
  const { toast } = useFeedback();
  const playerId = useDraftId();
  const sendInvitations = useSendInvitations({ teamId, role: 'family', playerId });
  return (
    <AddPlayerScreen
      canContactFamilies={useStanding() === 'good'}
      onSave={async ({ emails, ...fields }) => {
        await call('savePlayer', { teamId, playerId, ...fields });
        const hasEmails = emails.length > 0;
        if (hasEmails) await sendInvitations(emails);
        toast(`${fields.firstName} was ${hasEmails ? 'added and invited' : 'added'}`);
        navigation.goBack();
      }}
      onOpenRegistrants={() => navigation.replace('AddRegistrants', { teamId })}
    />
  );
}

export function AddRegistrantsRoute({ navigation, route }: RouteProps<'AddRegistrants'>) {
  const { teamId } = route.params;
  const { user } = useAccount();
  const ownChildren = useChildren().data ?? [];
  const registrations = useLivePages((count) => watchRegistrants(user.id, count));
  return (
    <AwaitRecord title="Add from sign-ups" state={useTeam(teamId)}>
      {(team) => (
        <RegistrantsScreen
          team={team}
          ownChildren={ownChildren}
          registrations={registrations}
          onAdd={(childId) => call('addChildToTeam', { teamId, childId })}
          onDone={navigation.goBack}
        />
      )}
    </AwaitRecord>
  );
}

export function EditPlayerRoute({ navigation, route }: RouteProps<'EditPlayer'>) {
  const { teamId, playerId } = route.params;
  return (
    <AwaitRecord title="Edit player" state={usePlayer(teamId, playerId)}>
      {({ player }) => (
        <EditPlayerScreen
          player={player}
          onSave={async (fields) => {
            await call('savePlayer', { teamId, playerId, ...fields });
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}

export function MedicalNoteRoute({ navigation, route }: RouteProps<'MedicalNote'>) {
  const { teamId, childId } = route.params;
  const { toast } = useFeedback();
  const state = allLoaded({
    child: useChild(childId),
    teams: useMyTeams(),
    note: useLive(watchMedicalNote(teamId, childId)),
  });
  return (
    <AwaitRecord title="Emergency details" state={state}>
      {({ child, teams, note }) => {
        const childTeams = teams.filter(({ childIds }) => childIds.includes(childId));
        const teamIds = childTeams.map(({ id }) => id);
        return (
          <MedicalNoteScreen
            firstName={child?.firstName ?? ''}
            teamNames={childTeams.map(({ name }) => name)}
            note={note}
            onSave={async (fields) => {
              await saveMedicalNote(unique([teamId, ...teamIds]), { id: childId, ...fields });
              toast('Emergency details saved');
              navigation.goBack();
            }}
          />
        );
      }}
    </AwaitRecord>
  );
}
