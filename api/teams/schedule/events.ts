import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Team } from '../../../data/teams/records';
import { instantAt, shiftDay } from '../../../domain/time';
import { liveList, liveRecord } from '../../source';
import { fetchAll, record, records } from '../../store';
import { getTeamKey } from '../cacheKeys';

const queryTeamEvents = (teamId: string) => query(records('events'), where('teamId', '==', teamId));

export const watchEvent = (eventId: string) =>
  liveRecord(record('events', eventId), { stored: true });

/** Today's events stay here all day, since their attendance and results come after they end. */
export const watchUpcomingEvents = (team: Team, today: string, count: number) =>
  liveList(
    `events/upcoming/${team.id}/${today}/${count}`,
    query(
      queryTeamEvents(team.id),
      where('end', '>', instantAt(today, '00:00', team.timeZone)),
      orderBy('end'),
      limit(count),
    ),
    { stored: true, storedAs: getTeamKey(team.id, 'events', 'upcoming') },
  );

/** Today's and earlier, the latest first. */
export const watchPastEvents = (team: Team, today: string, count: number) =>
  liveList(
    `events/so-far/${team.id}/${today}/${count}`,
    query(
      queryTeamEvents(team.id),
      where('start', '<', instantAt(shiftDay(today, 1), '00:00', team.timeZone)),
      orderBy('start', 'desc'),
      limit(count),
    ),
    { stored: true, storedAs: getTeamKey(team.id, 'events', 'past') },
  );

export const watchSchedule = (teamId: string) =>
  liveList(`events/all/${teamId}`, queryTeamEvents(teamId));

export const fetchSchedule = (teamId: string) =>
  fetchAll(query(queryTeamEvents(teamId), orderBy('start')));
