import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { call } from '../../../api/call';
import { AwaitRecord, IconButton, ListRow, Screen, useFeedback } from '../../../components';
import { AskYourParent } from '../../../components/family/AskYourParent';
import { EventSummary } from '../../../components/teams/schedule/EventSummary';
import { GameDayButtons } from '../../../components/teams/schedule/GameDayButtons';
import { ManageEvent } from '../../../components/teams/schedule/ManageEvent';
import { getCoverageError } from '../../../domain/media/coverage';
import { canTakeAttendance } from '../../../domain/teams/schedule/attendance';
import { getOwnPlayers, type EventView } from '../../../domain/teams/schedule/eventView';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { useAccount } from '../../../hooks/account/useAccount';
import { useDevice } from '../../../hooks/handedIn';
import { useEventView } from '../../../hooks/teams/schedule/useEventView';
import type { RouteProps } from '../../types';
import { useAppNavigation } from '../../useAppNavigation';
import { EventPlans } from './EventPlans';

export function EventRoute({ route }: RouteProps<'Event'>) {
  const { child } = useAccount().user;
  const state = useEventView(route.params.eventId);
  if (child && !child.permissions.calendar) return <AskYourParent area="Calendar" />;
  return (
    <AwaitRecord title="Event" state={state}>
      {(view) => <EventPage view={view} isAdult={!child} />}
    </AwaitRecord>
  );
}

function EventPage({ view, isAdult }: { view: EventView; isAdult: boolean }) {
  const { navigate, goBack } = useAppNavigation();
  const { toast } = useFeedback();
  const { otherApps } = useDevice();
  const { event, team, isStaff, now } = view;
  const eventId = event.id;
  const manages = isStaff && !team.archivedAt;
  return (
    <Screen
      title={formatEventTitle(event)}
      subtitle={team.name}
      actions={
        manages && (
          <IconButton
            icon={Pencil}
            label="Edit event"
            onPress={() => navigate('EditEvent', { eventId })}
          />
        )
      }
      footer={
        isStaff &&
        canTakeAttendance(event, now) && (
          <GameDayButtons
            view={view}
            onAttendance={() => navigate('TakeAttendance', { eventId })}
            onResult={(result) => call('recordResult', { eventId, result })}
          />
        )
      }
    >
      <EventSummary view={view} onDirections={() => otherApps.directionsTo(event.location)} />
      {isAdult && <EventPlans view={view} />}
      {getCoverageError(event, now) === null && getOwnPlayers(view).length > 0 && (
        <ListRow
          icon={Camera}
          title="Cover this game"
          detail="Book a photographer or videographer who is free then."
          onPress={() => navigate('CoverGame', { eventId })}
        />
      )}
      {manages && (
        <ManageEvent
          view={view}
          onCopy={() => navigate('CopyEvent', { eventId })}
          onRestore={({ scope }) => call('restoreEvent', { eventId, scope })}
          onCancel={(fields) => call('cancelEvent', { eventId, ...fields })}
          onDelete={async ({ scope }) => {
            await call('deleteEvent', { eventId, scope });
            toast('Deleted');
            goBack();
          }}
        />
      )}
    </Screen>
  );
}
