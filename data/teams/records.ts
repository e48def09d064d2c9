import type { Sport } from '../sports';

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
  lastInitial: string;
  birthYear: number | null;
  /** Text, since `07` and `00` are numbers on a shirt. */
  jersey: string;
  /** The owning parent, who is billed. */
  parentId: string | null;
  guardianIds: string[];
  /** Names, by uid. */
  guardianNames: Record<string, string>;
}

export interface TeamsCollections {
  teams: Team;
  rosters: RosterEntry;
}
