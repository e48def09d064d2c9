import { collection, readAll } from '../../functions/core/store';
import { getDayFromToday } from './dates';
import { freshId } from './people';

/** Returns the fields of a morning game 7 days from today, with `fields` as overrides. */
export const buildGameFields = (fields = {}) => ({
  kind: 'game',
  day: getDayFromToday(7),
  startTime: '09:00',
  endTime: '10:00',
  location: 'Oak Park, Field 3',
  opponent: (fields.kind ?? 'game') === 'game' ? 'Río Rovers' : '',
  ...fields,
});

/** Returns the event's id. Later events of a series have the suffixes `-1`, `-2` and so on. */
export async function addEvent(coach, teamId, { repeat = null, ...fields } = {}) {
  const eventId = freshId();
  const event = buildGameFields(fields);
  await coach.call('createEvent', { eventId, teamId, event, repeat, tellFamilies: false });
  return eventId;
}

export const readTeamEvents = (teamId) =>
  readAll(collection('events').where('teamId', '==', teamId).orderBy('start'));

/** Returns the notices to `person` that open `path`. */
export const readNoticesByPath = (person, path) =>
  readAll(collection('notices').where('userId', '==', person.uid).where('path', '==', path));
