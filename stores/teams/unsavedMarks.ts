/** Attendance marks that have not reached the server, stored by event. */
import { getTeamKey, teamKeyPrefix } from '../../api/teams/cacheKeys';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { listCopyKeys } from '../storedCopies';

const namePrefix = 'unsavedMarks/';

export interface UnsavedMarksCopy {
  storageKey: string;
  eventId: string;
}

export const getUnsavedMarksKey = ({ id, teamId }: Pick<TeamEvent, 'id' | 'teamId'>): string =>
  getTeamKey(teamId, 'staff', namePrefix + id);

export async function listUnsavedMarksCopies(uid: string): Promise<UnsavedMarksCopy[]> {
  return (await listCopyKeys(uid, teamKeyPrefix)).flatMap((storageKey) => {
    const [, eventId] = storageKey.split(`/${namePrefix}`);
    return eventId ? [{ storageKey, eventId }] : [];
  });
}
