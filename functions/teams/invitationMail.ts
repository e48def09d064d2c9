import { linkTo } from '../../data/links';
import type { Invitation, Team } from '../../data/teams/records';
import { invitationDays, invitationSummaries } from '../../domain/teams/invitations';
import { listed } from '../../domain/words';
import type { Mail } from '../core/context';
import { buildMail } from '../core/mail';
import { readByIds } from '../core/store';

async function describeOffer({ role, playerIds }: Invitation): Promise<string> {
  if (role === 'assistant') return 'you to be an assistant coach of';
  const players = await readByIds('rosters', playerIds);
  return `${listed(players.map((player) => player.firstName)) || 'your family'} to join`;
}

export async function buildInvitationMail(
  team: Team,
  invitation: Invitation,
  token: string,
): Promise<Mail> {
  const coach = team.staffNames[team.coachId];
  return buildMail({
    to: invitation.email,
    subject: `Join ${team.name} on Pinnie`,
    paragraphs: [
      `${coach} has invited ${await describeOffer(invitation)} ${team.name} (${team.season}).`,
      invitationSummaries[invitation.role],
      'Open this link on your phone:',
      linkTo('TeamInvitation', token),
      `It works once, for ${invitationDays} days. If you weren’t expecting it, ignore this email.`,
    ],
  });
}
