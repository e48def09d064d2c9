import { z } from 'zod';
import { replies, takes } from '../callSpec';
import { email, id, requiredText, sport, text, timeZone } from '../fields';
import type { Sport } from '../sports';
import { getInitial, maxPlayers } from '../../domain/teams/roster';
import { invitedRoles, type InvitedRole, type RosterEntry } from './records';

export const maxInviteesAtOnce = 100;
/** Exceeds two addresses for each of `maxPlayers`. */
export const maxInviteesPerHour = 600;
const maxSiblings = 15;

export const teamFields = z.object({
  name: requiredText(60, 'Enter the team’s name.'),
  season: requiredText(40, 'Enter a season, such as Spring or Fall.'),
  sport,
  timeZone,
});

export type TeamFields = z.output<typeof teamFields>;

export const seasonFields = teamFields.pick({ name: true, season: true }).extend({
  /** The entries of the previous season's roster that are carried over. */
  playerIds: z.array(id).max(maxPlayers),
});

export type SeasonFields = z.output<typeof seasonFields>;

export const playerFields = z.object({
  firstName: requiredText(40, 'Enter a first name.'),
  /** A whole last name may be typed; only its initial is kept. */
  lastInitial: text(60).transform(getInitial),
  jersey: text(10)
    .transform((typed) => typed.replace(/^#\s*/, ''))
    .pipe(z.string().regex(/^\d{0,3}$/, 'Enter a number of up to 3 digits.')),
});

export type PlayerFields = z.output<typeof playerFields>;

const token = z
  .string()
  .regex(/^[0-9a-f]{48}$/, 'This link is incomplete. Open it from the email.');

export const invitee = z.object({
  email,
  token,
  playerIds: z.array(id).max(maxSiblings).default([]),
});

export type Invitee = z.output<typeof invitee>;

export interface InvitationsSent {
  sent: number;
  /** Addresses that already held this invitation, and were not mailed again. */
  alreadyInvited: number;
}

export type InvitedPlayer = Pick<RosterEntry, 'id' | 'firstName' | 'lastInitial' | 'birthYear'>;

/** What the holder of a link may know before they join. */
export interface InvitationPreview {
  teamName: string;
  season: string;
  sport: Sport;
  coachName: string;
  role: InvitedRole;
  email: string;
  players: InvitedPlayer[];
  /** The first names of its players whom another parent has already brought to the team. */
  alreadyJoined: string[];
}

const onTeam = z.object({ teamId: id });

export const teamsCalls = {
  createTeam: takes(teamFields.extend({ teamId: id })),
  updateTeam: takes(teamFields.extend({ teamId: id })),
  archiveTeam: takes(onTeam),
  reopenTeam: takes(onTeam),
  /** Creates the team `teamId` as the next season of `sourceTeamId`. */
  startSeason: takes(seasonFields.extend({ teamId: id, sourceTeamId: id })),

  /** Adds a player by name, or changes one. */
  savePlayer: takes(playerFields.extend({ teamId: id, playerId: id })),
  /** Adds one of the coach's registrants, or their own child. */
  addChildToTeam: takes(onTeam.extend({ childId: id })),
  removePlayer: takes(onTeam.extend({ playerId: id })),
  leaveTeam: takes(onTeam.extend({ childId: id })),
  /** By the coach, or by the assistant themselves. */
  removeAssistant: takes(onTeam.extend({ userId: id })),

  sendInvitation: replies<InvitationsSent>().takes(
    onTeam.extend({
      role: z.enum(invitedRoles).default('family'),
      invitees: z
        .array(invitee)
        .min(1, 'Enter an email address.')
        .max(maxInviteesAtOnce, `Invite up to ${maxInviteesAtOnce} addresses at a time.`),
    }),
  ),
  resendInvitation: takes(onTeam.extend({ invitationId: id, token })),
  revokeInvitation: takes(onTeam.extend({ invitationId: id })),
  previewInvitation: replies<InvitationPreview>().takes(z.object({ token })),
  /** `playerId` says which player, added by name, a child is. An assistant brings no children. */
  acceptInvitation: replies<{ teamId: string }>().takes(
    z.object({
      token,
      children: z
        .array(z.object({ childId: id, playerId: id.optional() }))
        .max(maxSiblings)
        .default([]),
    }),
  ),
};
