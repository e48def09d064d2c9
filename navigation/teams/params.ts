import type { InvitedRole } from '../../data/teams/records';
import type { TeamTab } from '../../data/teams/tabs';

export interface TeamsParams {
  Team: { teamId: string; tab?: TeamTab };
  NewTeam: undefined;
  NewSeason: { sourceTeamId: string };
  EditTeam: { teamId: string };
  TeamSettings: { teamId: string };
  TeamStaff: { teamId: string };
  PastSeasons: undefined;
  Player: { teamId: string; playerId: string };
  AddPlayer: { teamId: string };
  AddRegistrants: { teamId: string };
  EditPlayer: { teamId: string; playerId: string };
  MedicalNote: { teamId: string; childId: string };
  /** `playerId` links the invitation to a player who was added by name. */
  InviteToTeam: { teamId: string; role: InvitedRole; playerId?: string };
  PendingInvitations: { teamId: string };
  TeamInvitation: { token: string };
}
