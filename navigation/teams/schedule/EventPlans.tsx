/** The parts of an event's page where the team's adults answer, share rides and take duties. */
import { useRef } from 'react';
import { call } from '../../../api/call';
import { newId } from '../../../api/store';
import { watchAnswerNotes } from '../../../api/teams/schedule/attendance';
import { AnswerCard } from '../../../components/teams/schedule/AnswerCard';
import { Duties } from '../../../components/teams/schedule/Duties';
import { Headcount } from '../../../components/teams/schedule/Headcount';
import { Rides } from '../../../components/teams/schedule/Rides';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import {
  getOwnPlayers,
  type EventView,
  type JoinedPlayer,
} from '../../../domain/teams/schedule/eventView';
import { isOpen } from '../../../domain/teams/schedule/involvement';
import { useLive } from '../../../hooks/useLive';
import { useAppNavigation } from '../../useAppNavigation';

export function EventPlans({ view }: { view: EventView }) {
  const { navigate } = useAppNavigation();
  const { event, team, now } = view;
  const eventId = event.id;
  const open = isOpen(event, now);
  return (
    <>
      {open &&
        getOwnPlayers(view).map((player) => (
          <OwnAnswer key={player.id} event={event} player={player} />
        ))}
      {event.status === 'scheduled' && team.childIds.length > 0 && (
        <Headcount
          view={view}
          onSeeAnswers={() => navigate('EventAnswers', { eventId })}
          onNudge={() => call('nudgeUnanswered', { eventId })}
        />
      )}
      {open && <RidesAndDuties view={view} />}
    </>
  );
}

function OwnAnswer({ event, player }: { event: TeamEvent; player: JoinedPlayer }) {
  const target = { eventId: event.id, childId: player.childId };
  const notes = useLive(watchAnswerNotes(event, ['childId', player.childId]));
  return (
    <AnswerCard
      firstName={player.firstName}
      answer={event.answers[player.childId]}
      note={notes.data?.[0]?.text ?? ''}
      onAnswer={(answer) => call('answerEvent', { ...target, answer })}
      onNote={(text) => call('saveAnswerNote', { ...target, text })}
    />
  );
}

function RidesAndDuties({ view }: { view: EventView }) {
  const eventId = view.event.id;
  const unconfirmedDuty = useRef<{ dutyId: string; label: string } | null>(null);

  // A retry of the same label reuses its id, because the failed call may have been stored.
  async function addDuty(label: string) {
    if (unconfirmedDuty.current?.label !== label)
      unconfirmedDuty.current = { dutyId: newId(), label };
    await call('addDuty', { eventId, ...unconfirmedDuty.current });
    unconfirmedDuty.current = null;
  }

  return (
    <>
      <Rides
        view={view}
        onOffer={(offer) => call('offerRide', { eventId, ...offer })}
        onWithdraw={() => call('withdrawRide', { eventId })}
        onTakeSeat={(driverId, childId) => call('takeSeat', { eventId, driverId, childId })}
        onLeaveSeat={(childId) => call('leaveSeat', { eventId, childId })}
      />
      <Duties
        view={view}
        onAdd={addDuty}
        onRemove={(dutyId) => call('removeDuty', { eventId, dutyId })}
        onClaim={(dutyId) => call('claimDuty', { eventId, dutyId })}
        onRelease={(dutyId) => call('releaseDuty', { eventId, dutyId })}
      />
    </>
  );
}
