import type { Sport } from '../sports';
import type { SeasonRecord } from './schedule/records';

export interface Team {
  id: string;
  /** Its listing in Discover, which also holds registration, fee and capacity. */
  listingId: string;
  coachId: string;
  name: string;
  season: string;
  sport: Sport;
  timeZone: string;
  /** The coach and the assistants. */
  staffIds: string[];
  /** Names, by uid. */
  staffNames: Record<string, string>;
  /** The guardians of the active players. The rules read these three lists. */
  guardianIds: string[];
  /** The active players. */
  childIds: string[];
  /** Null while no game has a result. */
  seasonRecord: SeasonRecord | null;
  createdAt: Date;
  archivedAt: Date | null;
}

export interface RosterEntry {
  id: string;
  teamId: string;
  /** Null for a player added by name, until a parent joins. */
  childId: string | null;
  status: 'invited' | 'active' | 'removed';
  firstName: string;
  /** The coach's name for the player before a family joined. A later import still matches it. */
  enteredFirstName?: string;
  lastInitial: string;
  birthYear: number | null;
  /** Text, since `07` and `00` are numbers on a shirt. */
  jersey: string;
  /** The owning parent, who is billed. Only an active player has a parent and guardians here. */
  parentId: string | null;
  guardianIds: string[];
  /** Names, by uid. */
  guardianNames: Record<string, string>;
  /** Set when the family leaves, and cleared when they rejoin any team of `coachId`. */
  departure?: { coachId: string; leftAt: Date } | null;
  /** When `removePlayer` or `leaveTeam` last took the child off the team. */
  removedAt?: Date;
}

export const invitedRoles = ['family', 'assistant'] as const;

export type InvitedRole = (typeof invitedRoles)[number];

/** One for each team, role and address, so that twins' parents get a single mail. */
export interface Invitation {
  id: string;
  teamId: string;
  role: InvitedRole;
  email: string;
  tokenHash: string;
  /** The players added by name whom it is for. With none, the parent picks any of their children. */
  playerIds: string[];
  status: 'sent' | 'accepted' | 'expired' | 'revoked';
  expiresAt: Date;
  acceptedBy: string | null;
}

/** Kept under `teams/{teamId}`, with the child's id, so that it goes when the player does. */
export interface MedicalNote {
  id: string;
  contactName: string;
  /** `+15125550134`, or empty. */
  contactPhone: string;
  allergies: string;
}

export const medicalNotesPath = (teamId: string) => `teams/${teamId}/medicalNotes` as const;

export interface TeamsCollections {
  teams: Team;
  rosters: RosterEntry;
  invitations: Invitation;
  medicalNotes: MedicalNote;
}
