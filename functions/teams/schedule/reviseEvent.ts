import { Refusal } from '../../../data/refusal';
import type { Scope } from '../../../data/teams/schedule/calls';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { canDeleteEvent } from '../../../domain/teams/schedule/involvement';
import { canRecordResult } from '../../../domain/teams/schedule/results';
import {
  applyCancellation,
  applyEdit,
  applyRestoration,
} from '../../../domain/teams/schedule/revisions';
import {
  applySeriesEdit,
  toEventDetails,
  toEventFields,
} from '../../../domain/teams/schedule/wallClock';
import { handler } from '../../core/handler';
import { collection, db, notFound, read, readAll, ref } from '../../core/store';
import { commitWithTask } from '../../core/tasks';
import { requireStaff } from '../access';
import { clearAttendance, listAttendanceSteps } from './attendance';
import { requireCanEditSchedule, requireStaffEvent, staffRoles } from './eventAccess';
import { listResultNotices, listRevisionNotices, notifyTeamStep } from './eventNotices';
import { queryTeamEvents, transitionEvents, type EventTransition } from './eventStore';
import { listSeasonRecordSteps, recountSeasonRecordStep } from './seasonRecord';

const callOptions = { roles: staffRoles, limit: { perHour: 200 } };

/** Returns `event`, then the later events of its series when `scope` is `following`. */
async function readEventsInScope(event: TeamEvent, scope: Scope) {
  if (scope === 'one' || !event.seriesId) return [event] as const;
  const series = queryTeamEvents(event.teamId).where('seriesId', '==', event.seriesId);
  return [event, ...(await readAll(series.where('start', '>', event.start)))] as const;
}

export const updateEvent = handler('updateEvent', callOptions, async (context, input) => {
  const { event: targetEvent, team } = await requireStaffEvent(context, input.eventId);
  await requireCanEditSchedule(context, team);
  const events = await readEventsInScope(targetEvent, input.scope);
  const applyInput: EventTransition = (event, _, [selectedEvent]) => {
    if (selectedEvent?.id !== input.eventId) throw notFound('event');
    const editedFields = toEventFields(toEventDetails(input.event, selectedEvent.timeZone));
    const fields = applySeriesEdit(
      toEventFields(event),
      toEventFields(selectedEvent),
      editedFields,
    );
    return applyEdit(event, toEventDetails(fields, event.timeZone));
  };
  await transitionEvents(context, events, applyInput, (changedEvents) => {
    const announcedEvents = changedEvents.filter(
      ({ status }) => input.tellFamilies && status === 'scheduled',
    );
    return [
      ...listAttendanceSteps(changedEvents),
      ...listSeasonRecordSteps(team.id, events),
      ...listRevisionNotices(context, 'schedule change', announcedEvents).map(notifyTeamStep),
    ];
  });
});

export const cancelEvent = handler('cancelEvent', callOptions, async (context, input) => {
  const { event: targetEvent, team } = await requireStaffEvent(context, input.eventId);
  const events = await readEventsInScope(targetEvent, input.scope);
  const cancel = (event: TeamEvent) => applyCancellation(event, input.reason);
  await transitionEvents(context, events, cancel, (changedEvents) => [
    ...listSeasonRecordSteps(team.id, events),
    ...listRevisionNotices(context, 'cancelled', changedEvents).map(notifyTeamStep),
  ]);
});

export const restoreEvent = handler('restoreEvent', callOptions, async (context, input) => {
  const { event: targetEvent, team } = await requireStaffEvent(context, input.eventId);
  await requireCanEditSchedule(context, team);
  const events = await readEventsInScope(targetEvent, input.scope);
  await transitionEvents(context, events, applyRestoration, (changedEvents) => [
    ...listSeasonRecordSteps(team.id, events),
    ...listRevisionNotices(context, 'back on', changedEvents).map(notifyTeamStep),
  ]);
});

export const deleteEvent = handler('deleteEvent', callOptions, async (context, input) => {
  const targetEvent = await read(ref('events', input.eventId));
  if (!targetEvent) return;
  const team = await requireStaff(context, targetEvent.teamId);
  const events = await readEventsInScope(targetEvent, input.scope);
  if (!events.every((event) => canDeleteEvent(event, team, context.now))) {
    throw new Refusal('event-open', 'Cancel upcoming events first, so that families are told.');
  }
  // `input.eventId` is deleted last, so that a retry still finds the rest of the series.
  for (const event of [...events].reverse()) {
    if (event.attendanceTaken) await clearAttendance(event);
    const batch = db.batch().delete(ref('events', event.id));
    const notes = await readAll(collection('answerNotes').where('eventId', '==', event.id));
    for (const note of notes) batch.delete(ref('answerNotes', note.id));
    await commitWithTask(context, batch, listSeasonRecordSteps(team.id, [event]));
  }
});

export const recordResult = handler('recordResult', callOptions, async (context, input) => {
  const { event, team } = await requireStaffEvent(context, input.eventId);
  await requireCanEditSchedule(context, team);
  if (!canRecordResult(event, context.now)) {
    throw new Refusal('no-result-yet', 'A result can be recorded once a game has started.');
  }
  const { eventId, result } = input;
  await commitWithTask(context, db.batch().update(ref('events', eventId), { result }), [
    recountSeasonRecordStep(team.id),
    ...listResultNotices(context, { ...event, result }).map(notifyTeamStep),
  ]);
});
