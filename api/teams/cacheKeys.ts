/** The copies in one section have the same readers, so they are deleted together. */
export type TeamCacheSection = 'team' | 'roster' | 'events' | 'staff';

export const teamKeyPrefix = 'team/';

/** Single events are stored by document path, because their team is unknown before they load. */
export const eventKeyPrefix = 'events/';

export const getTeamKey = (teamId: string, section: TeamCacheSection, name = ''): string =>
  `${teamKeyPrefix}${teamId}/${section}/${name}`;

export const getMedicalNotesKey = (teamId: string): string =>
  getTeamKey(teamId, 'staff', 'medicalNotes');
