import { call } from '../../../api/call';
import { AwaitRecord, useFeedback } from '../../../components';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { counted } from '../../../domain/words';
import { useEventView } from '../../../hooks/teams/schedule/useEventView';
import { useTeam } from '../../../hooks/teams/useTeam';
import { useDraftId } from '../../../hooks/useDraftId';
import { EventFormScreen } from '../../../screens/teams/schedule/EventFormScreen';
import type { RouteProps } from '../../types';
import { useAppNavigation } from '../../useAppNavigation';

export function NewEventRoute({ route }: RouteProps<'NewEvent'>) {
  return (
    <AwaitRecord title="New event" state={useTeam(route.params.teamId)}>
      {(team) => <NewEvent team={team} />}
    </AwaitRecord>
  );
}

export function CopyEventRoute({ route }: RouteProps<'CopyEvent'>) {
  return (
    <AwaitRecord title="New event" state={useEventView(route.params.eventId)}>
      {({ team, event }) => <NewEvent team={team} copying={event} />}
    </AwaitRecord>
  );
}

function NewEvent(props: { team: Team; copying?: TeamEvent }) {
  const { goBack } = useAppNavigation();
  const { toast } = useFeedback();
  const eventId = useDraftId();
  return (
    <EventFormScreen
      {...props}
      onSave={async (form) => {
        const { eventIds } = await call('createEvent', { ...form, eventId, teamId: props.team.id });
        toast(`${counted(eventIds.length, 'event')} added`);
        goBack();
      }}
    />
  );
}

export function EditEventRoute({ navigation, route }: RouteProps<'EditEvent'>) {
  const { eventId } = route.params;
  const { toast } = useFeedback();
  return (
    <AwaitRecord title="Edit event" state={useEventView(eventId)}>
      {({ team, event }) => (
        <EventFormScreen
          team={team}
          editing={event}
          onSave={async (form) => {
            await call('updateEvent', { ...form, eventId });
            toast('Changes saved');
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
