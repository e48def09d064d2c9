import { linkTo } from '../../data/links';
import type { Invitation, Team } from '../../data/teams/records';
import { invitationDays, invitationSummaries } from '../../domain/teams/invitations';
import { listed } from '../../domain/words';
import type { Mail } from '../core/context';
import { readByIds } from '../core/store';

// A subject is a mail header, so a line break typed into a name must not reach it.
const collapseWhitespace = (words: string) => words.replace(/\s+/g, ' ');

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
  return {
    to: invitation.email,
    subject: collapseWhitespace(`Join ${team.name} on Pinnie`),
    text: [
      collapseWhitespace(
        `${coach} has invited ${await describeOffer(invitation)} ${team.name} (${team.season}).`,
      ),
      invitationSummaries[invitation.role],
      `Open this link on your phone:\n${linkTo('TeamInvitation', token)}`,
      `It works once, for ${invitationDays} days. If you weren’t expecting it, ignore this email.`,
    ].join('\n\n'),
  };
}
