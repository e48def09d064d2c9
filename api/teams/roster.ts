import { limit, orderBy, query, where } from 'firebase/firestore';
import { registrantStatuses } from '../../domain/teams/roster';
import { liveList } from '../source';
import { records } from '../store';
import { getTeamKey } from './cacheKeys';

/** Read whole: the server caps a roster's size. */
export const watchRoster = (teamId: string) =>
  liveList(
    getTeamKey(teamId, 'roster'),
    query(
      records('rosters'),
      where('teamId', '==', teamId),
      where('status', 'in', ['invited', 'active']),
    ),
    { stored: true },
  );

/** The newest `count` registrations whose child `coachId` may add to a roster. */
export const watchRegistrants = (coachId: string, count: number) =>
  liveList(
    `registrations/addable/${coachId}/${count}`,
    query(
      records('registrations'),
      where('organizerId', '==', coachId),
      where('status', 'in', registrantStatuses),
      orderBy('submittedAt', 'desc'),
      limit(count),
    ),
  );
