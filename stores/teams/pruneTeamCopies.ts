import {
  eventKeyPrefix,
  getMedicalNotesKey,
  getTeamKey,
  teamKeyPrefix,
  type TeamCacheSection,
} from '../../api/teams/cacheKeys';
import type { ChildPermissions } from '../../data/family/records';
import type { MedicalNote, Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { isStaffRole, type TeamRole } from '../../domain/teams/viewer';
import { listCopyKeys, readCopy, removeCopy, writeCopy } from '../storedCopies';

export interface TeamAccess extends Pick<Team, 'id' | 'childIds'> {
  sections: TeamCacheSection[];
}

/** `permissions` is used only when `role` is `child`. */
export function getReadableSections(
  role: TeamRole | null,
  permissions?: ChildPermissions,
): TeamCacheSection[] {
  if (role === null) return [];
  const isAdult = role !== 'child';
  const sections: TeamCacheSection[] = ['team'];
  if (isAdult || permissions?.msgTeammates) sections.push('roster');
  if (isAdult || permissions?.calendar) sections.push('events');
  if (isStaffRole(role)) sections.push('staff');
  return sections;
}

async function pruneSections(uid: string, teams: TeamAccess[]): Promise<void> {
  const readablePrefixes = teams.flatMap(({ id, sections }) =>
    sections.map((section) => getTeamKey(id, section)),
  );
  for (const key of await listCopyKeys(uid, teamKeyPrefix)) {
    if (!readablePrefixes.some((prefix) => key.startsWith(prefix))) await removeCopy(uid, key);
  }
}

async function pruneSingleEvents(uid: string, teams: TeamAccess[]): Promise<void> {
  const readableTeams = teams.filter(({ sections }) => sections.includes('events'));
  for (const key of await listCopyKeys(uid, eventKeyPrefix)) {
    const event = await readCopy<TeamEvent | null>(uid, key);
    if (!readableTeams.some(({ id }) => id === event?.teamId)) await removeCopy(uid, key);
  }
}

async function pruneMedicalNotes(uid: string, team: TeamAccess): Promise<void> {
  const key = getMedicalNotesKey(team.id);
  const notes = (await readCopy<MedicalNote[]>(uid, key)) ?? [];
  const currentNotes = notes.filter(({ id }) => team.childIds.includes(id));
  if (currentNotes.length < notes.length) await writeCopy(uid, key, currentNotes);
}

/** Deletes the stored team data that `teams` does not grant, and the notes of former players. */
export async function pruneTeamCopies(uid: string, teams: TeamAccess[]): Promise<void> {
  await pruneSections(uid, teams);
  await Promise.all(teams.map((team) => pruneMedicalNotes(uid, team)));
  await pruneSingleEvents(uid, teams);
}
