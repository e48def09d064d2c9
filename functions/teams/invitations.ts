/** Sending invitations, and taking them back. */
import { available, Refusal } from '../../data/refusal';
import { maxInviteesPerHour, type InvitationsSent, type Invitee } from '../../data/teams/calls';
import type { Invitation, InvitedRole, Team } from '../../data/teams/records';
import { chunked, grouped, unique } from '../../domain/lists';
import {
  getInvitationExpiry,
  getInvitationStatus,
  unansweredStatuses,
} from '../../domain/teams/invitations';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { spendAllowance } from '../core/rateLimit';
import { db, notFound, read, readAll, readByIds, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import { requireRunning } from './access';
import { buildInvitationMail } from './invitationMail';
import { queryInvitations } from './queries';

const mailLimit = { perHour: maxInviteesPerHour };
const mailConcurrency = 20;

/** The privacy notice promises that revoking an invitation deletes its address. */
export const revokedFields = { status: 'revoked', email: '' } as const;

type Recipient = Pick<Invitation, 'role' | 'email' | 'playerIds'>;

/** Given the stored invitation, whom to mail a new link; undefined leaves things as they are. */
type Decision = (stored: Invitation | undefined) => Recipient | undefined;

/** Checks that the coach may mail this many links, and gives the function that mails one. */
async function createInvitationSender(context: CallContext, team: Team, count: number) {
  const mailer = available(context.services.mailer, 'Email');
  requireRunning(team);
  await requireGoodStanding(context);
  await spendAllowance(context, `teamInvitations/${context.caller.id}`, mailLimit, count);

  return async (id: string, token: string, decide: Decision): Promise<boolean> => {
    const document = ref('invitations', id);
    const tokenHash = digest(token);
    const issued = await db.runTransaction(async (tx) => {
      const stored = await read(document, tx);
      const recipient = stored?.tokenHash === tokenHash ? undefined : decide(stored);
      if (!recipient) return undefined;
      const invitation: Invitation = {
        ...recipient,
        id,
        teamId: team.id,
        tokenHash,
        status: 'sent',
        expiresAt: getInvitationExpiry(context.now),
        acceptedBy: null,
      };
      tx.set(document, invitation);
      return { invitation, stored };
    });
    if (!issued) return false;
    try {
      await mailer.send(await buildInvitationMail(team, issued.invitation, token));
    } catch (error) {
      // Nobody holds the new link, so the old one stands and a retry mails afresh.
      await (issued.stored ? document.set(issued.stored) : document.delete());
      throw error;
    }
    return true;
  };
}

/** Whether an address already holds, or has used, an invitation for all of these players. */
function isAlreadyInvited(stored: Invitation, playerIds: readonly string[], now: Date): boolean {
  const status = getInvitationStatus(stored, now);
  const stands = status === 'sent' || (status === 'accepted' && playerIds.length > 0);
  return stands && playerIds.every((id) => stored.playerIds.includes(id));
}

/**
 * Refuses unless the caller may mail `invitees`. Returns a function that mails each address once,
 * for all its players, and skips an address that is already invited.
 */
export async function prepareInvitations(
  context: CallContext,
  team: Team,
  invitees: readonly Invitee[],
  role: InvitedRole,
): Promise<() => Promise<InvitationsSent>> {
  const addresses = [...grouped(invitees, (one) => one.email).values()].map((same) =>
    same.reduce((all, one) => ({ ...all, playerIds: [...all.playerIds, ...one.playerIds] })),
  );
  const sendLink = await createInvitationSender(context, team, addresses.length);
  const invite = ({ email, token, playerIds }: Invitee) =>
    sendLink(digest(`${team.id}/${role}/${email}`), token, (stored) => {
      if (stored && isAlreadyInvited(stored, playerIds, context.now)) return undefined;
      const earlier = stored && unansweredStatuses.includes(stored.status) ? stored.playerIds : [];
      return { role, email, playerIds: unique([...earlier, ...playerIds]) };
    });

  return async () => {
    let sent = 0;
    for (const chunk of chunked(addresses, mailConcurrency)) {
      // Replying at the first failure could stop the others between their commit and their mail.
      sent += (await waitForAll(chunk.map(invite))).filter(Boolean).length;
    }
    return { sent, alreadyInvited: addresses.length - sent };
  };
}

/** Refuses unless every player of `invitees` is on `team`, and then mails them. */
export async function inviteAddresses(
  context: CallContext,
  team: Team,
  invitees: readonly Invitee[],
  role: InvitedRole,
): Promise<InvitationsSent> {
  const playerIds = unique(invitees.flatMap((invitee) => invitee.playerIds));
  const players = await readByIds('rosters', playerIds);
  if (players.filter(({ teamId }) => teamId === team.id).length < playerIds.length) {
    throw notFound('player');
  }
  const sendInvitations = await prepareInvitations(context, team, invitees, role);
  return sendInvitations();
}

function requireUnused(team: Team, stored: Invitation | undefined): Invitation {
  if (stored?.teamId !== team.id) throw notFound('invitation');
  if (stored.status === 'accepted') {
    throw new Refusal('invitation-used', 'This invitation has already been accepted.');
  }
  return stored;
}

/** Mails a new link with a new 14 days. The old link stops working. */
export async function reissueInvitation(
  context: CallContext,
  team: Team,
  { invitationId, token }: { invitationId: string; token: string },
): Promise<void> {
  const sendLink = await createInvitationSender(context, team, 1);
  await sendLink(invitationId, token, (stored) => {
    if (stored?.status === 'revoked') throw notFound('invitation');
    return requireUnused(team, stored);
  });
}

export async function revokeUnusedInvitation(team: Team, invitationId: string): Promise<void> {
  const document = ref('invitations', invitationId);
  await db.runTransaction(async (tx) => {
    requireUnused(team, await read(document, tx));
    tx.update(document, revokedFields);
  });
}

export async function revokeAllInvitations(teamId: string): Promise<void> {
  const unanswered = queryInvitations(teamId).where('status', 'in', unansweredStatuses);
  await db.runTransaction(async (tx) => {
    for (const { id } of await readAll(unanswered, tx)) {
      tx.update(ref('invitations', id), revokedFields);
    }
  });
}
