import { and, limit, or, orderBy, query, where } from 'firebase/firestore';
import { liveList, liveRecord, mapDeniedToNull } from '../source';
import { fetchAll, record, records } from '../store';
import { getTeamKey } from './cacheKeys';

/** The lists of a team that someone may be in, with the id that they would be there under. */
export type Memberships = Partial<Record<'staffIds' | 'guardianIds' | 'childIds', string>>;

/** Null if `teamId` does not exist or the user is not on the team. */
export const watchTeam = (teamId: string) =>
  mapDeniedToNull(
    liveRecord(record('teams', teamId), { stored: true, storedAs: getTeamKey(teamId, 'team') }),
  );

function buildMemberFilter(memberships: Memberships) {
  const entries = Object.entries(memberships);
  return or(...entries.map(([field, id]) => where(field, 'array-contains', id)));
}

export const watchActiveTeams = (memberships: Memberships) =>
  liveList(
    `teams/running/${Object.entries(memberships).join()}`,
    query(records('teams'), and(buildMemberFilter(memberships), where('archivedAt', '==', null))),
    { stored: true },
  );

export const watchArchivedTeams = (memberships: Memberships, count: number) =>
  liveList(
    `teams/archived/${Object.entries(memberships).join()}/${count}`,
    query(
      records('teams'),
      and(buildMemberFilter(memberships), where('archivedAt', '!=', null)),
      orderBy('archivedAt', 'desc'),
      limit(count),
    ),
  );

const queryTeamsArchivedSince = (memberships: Memberships, since: Date) =>
  query(
    records('teams'),
    and(buildMemberFilter(memberships), where('archivedAt', '>', since)),
    orderBy('archivedAt', 'desc'),
  );

export const watchTeamsArchivedSince = (memberships: Memberships, since: Date) =>
  liveList(
    `teams/archived-since/${Object.entries(memberships).join()}/${+since}`,
    queryTeamsArchivedSince(memberships, since),
    { stored: true },
  );

export const fetchTeamsArchivedSince = (memberships: Memberships, since: Date) =>
  fetchAll(queryTeamsArchivedSince(memberships, since));
