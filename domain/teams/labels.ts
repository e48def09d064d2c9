import { sportLabels } from '../../data/sports';
import type { InvitationsSent } from '../../data/teams/calls';
import type { RosterEntry, Team } from '../../data/teams/records';
import { counted, listed } from '../words';

/** `Soccer · Spring 2027`. */
export const formatTeamSubtitle = ({ sport, season }: Pick<Team, 'sport' | 'season'>): string =>
  `${sportLabels[sport]} · ${season}`;

export const formatStaffRole = (team: Team, userId: string): string =>
  team.coachId === userId ? 'Head coach' : 'Assistant coach';

export const formatGuardianNames = ({ guardianIds, guardianNames }: RosterEntry): string =>
  listed(guardianIds.flatMap((id) => guardianNames[id] ?? []));

export function formatInvitationsSent({ sent, alreadyInvited }: InvitationsSent): string {
  const sentText = `${counted(sent, 'invitation')} sent`;
  if (alreadyInvited === 0) return sentText;
  const skippedText = `${counted(alreadyInvited, 'address was', 'addresses were')} already invited. If no email came, use Resend.`;
  return sent === 0 ? skippedText : `${sentText}. ${skippedText}`;
}
