import { dayIn, shiftDay } from '../../domain/time';
import { freshId } from './people';

/** A day counted from today, in the zone of the test teams. */
export const inDays = (days) => shiftDay(dayIn(new Date(), 'America/Chicago'), days);

/** A morning game in a week, unless told otherwise. */
export const gameFields = (fields = {}) => ({
  kind: 'game',
  day: inDays(7),
  startTime: '09:00',
  endTime: '10:00',
  location: 'Oak Park, Field 3',
  opponent: (fields.kind ?? 'game') === 'game' ? 'Río Rovers' : '',
  ...fields,
});

/** Gives the event's id. The later events of a repeat add `-1`, `-2` and so on to it. */
export async function addEvent(coach, teamId, { repeat = null, ...fields } = {}) {
  const eventId = freshId();
  const event = gameFields(fields);
  await coach.call('createEvent', { eventId, teamId, event, repeat, tellFamilies: false });
  return eventId;
}
