/** Event state transitions. A transition that changes nothing returns the same `event` object. */
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { describeChanges } from './eventLabels';
import { filterInvolvement, getInvolvedIds } from './involvement';
import type { EventDetails } from './wallClock';

export const buildEvent = (
  properties: EventDetails & Pick<TeamEvent, 'id' | 'teamId'> & Partial<TeamEvent>,
): TeamEvent => ({
  seriesId: null,
  status: 'scheduled',
  sequence: 0,
  lastChange: '',
  result: null,
  answers: {},
  rides: [],
  duties: [],
  involvedIds: [],
  nudgedAt: null,
  attendanceTaken: false,
  importKey: null,
  ...properties,
});

const applyRevision = (event: TeamEvent, changes: Partial<TeamEvent>): TeamEvent => ({
  ...event,
  ...changes,
  sequence: event.sequence + 1,
});

export function applyEdit(event: TeamEvent, details: EventDetails): TeamEvent {
  const lastChange = describeChanges(event, details);
  return lastChange ? applyRevision(event, { ...details, lastChange }) : event;
}

/** Releases rides and duties. Keeps `answers`, since the event can be restored. */
export function applyCancellation(event: TeamEvent, reason: string): TeamEvent {
  if (event.status === 'cancelled') return event;
  const involvement = { ...filterInvolvement(event, () => false), answers: event.answers };
  return applyRevision(event, {
    ...involvement,
    involvedIds: getInvolvedIds(involvement),
    status: 'cancelled',
    lastChange: reason,
  });
}

export function applyRestoration(event: TeamEvent): TeamEvent {
  if (event.status === 'scheduled') return event;
  return applyRevision(event, { status: 'scheduled', lastChange: '' });
}
