/** What the holder of an invitation's link can do. The token is the proof, whatever their address. */
import type { Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { ParsedInput } from '../../data/calls';
import type { Child } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import type { TaskStep } from '../../data/tasks';
import type { Invitation, RosterEntry, Team } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { getInvitationStatus } from '../../domain/teams/invitations';
import { findUniqueMatch } from '../../domain/teams/roster';
import { requireGoodStanding, requireOpenPro } from '../account/standing';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { handler, openHandler } from '../core/handler';
import { spendAllowance } from '../core/rateLimit';
import { collection, readAll, readByIds, ref } from '../core/store';
import { runTransactionWithResult } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { readOwnChild } from '../family/guardianship';
import { readTeam, requireRunning } from './access';
import { activateChildren } from './activation';
import { addToStaff } from './staff';
import { notifyInvitationAcceptedStep } from './teamNotices';

type Choices = ParsedInput<'acceptInvitation'>['children'];

const resendHint = 'Ask the coach to send a new one.';
const refusalsByStatus = {
  accepted: () => new Refusal('invitation-used', 'This invitation has already been used.'),
  expired: () => new Refusal('invitation-expired', `This invitation has expired. ${resendHint}`),
  revoked: () => new Refusal('invitation-revoked', `This invitation was withdrawn. ${resendHint}`),
};

async function readInvitation(token: string, tx?: Transaction): Promise<Invitation> {
  const withToken = collection('invitations').where('tokenHash', '==', digest(token));
  const [invitation] = await readAll(withToken.limit(1), tx);
  if (!invitation) {
    const sentence = 'This link no longer works. Look for a newer email, or ask the coach for one.';
    throw new Refusal('invitation-unknown', sentence);
  }
  return invitation;
}

function requireOpen(invitation: Invitation, now: Date): void {
  const status = getInvitationStatus(invitation, now);
  if (status !== 'sent') throw refusalsByStatus[status]();
}

export const previewInvitation = openHandler('previewInvitation', async (context, { token }) => {
  const rateLimitKey = context.signIn?.uid ?? context.address;
  await spendAllowance(context, `previewInvitation/${rateLimitKey}`, { perHour: 600 });
  const invitation = await readInvitation(token);
  requireOpen(invitation, context.now);
  const [team, named] = await Promise.all([
    readTeam(invitation.teamId),
    readByIds('rosters', invitation.playerIds),
  ]);
  return {
    teamName: team.name,
    season: team.season,
    sport: team.sport,
    coachName: team.staffNames[team.coachId] ?? '',
    role: invitation.role,
    email: invitation.email,
    players: named
      .filter(({ status }) => status === 'invited')
      .map(({ id, firstName, lastInitial, birthYear }) => ({
        id,
        firstName,
        lastInitial,
        birthYear,
      })),
    alreadyJoined: named.filter(({ status }) => status === 'active').map((one) => one.firstName),
  };
});

async function addInvitedChildren(
  tx: Transaction,
  team: Team,
  named: RosterEntry[],
  chosen: { child: Child; playerId?: string }[],
  requestedAt: Date,
): Promise<TaskStep[]> {
  if (chosen.length === 0) throw new Refusal('invalid-input', 'Pick who is joining.', 'children');
  const unclaimed = named.filter(({ status }) => status === 'invited');
  const joiningChildren = chosen.map(({ child, playerId }) => {
    if (!playerId)
      return {
        child,
        requestedAt,
        claimed: findUniqueMatch(unclaimed, { ...child, lastInitial: '' }),
      };
    const claimed = unclaimed.find(({ id }) => id === playerId);
    if (!claimed) {
      throw new Refusal('player-taken', 'The roster has changed. Open the link again to see how.');
    }
    return { child, requestedAt, claimed };
  });
  return activateChildren(tx, team, joiningChildren);
}

async function readSelectedChildren(context: CallContext, choices: Choices, tx: Transaction) {
  if (unique(choices.map(({ childId }) => childId)).length < choices.length) {
    throw new Refusal('invalid-input', 'Pick a different child for each player.', 'children');
  }
  return Promise.all(
    choices.map(async ({ childId, playerId }) => ({
      child: await readOwnChild(context, childId, tx),
      playerId,
    })),
  );
}

async function addInvitedAssistant(
  context: CallContext,
  tx: Transaction,
  team: Team,
): Promise<TaskStep[]> {
  if (context.caller.role !== 'coach') {
    throw new Refusal('not-a-coach', 'An assistant needs a coach account with a clear check.');
  }
  await requireGoodStanding(context);
  return addToStaff(tx, team, context.caller);
}

export const acceptInvitation = handler(
  'acceptInvitation',
  { roles: adultRoles, limit: { perHour: 60 } },
  (context, { token, children: choices }) => {
    const { caller, now } = context;
    return runTransactionWithResult(context, async (tx) => {
      const invitation = await readInvitation(token, tx);
      const { teamId } = invitation;
      const forFamily = invitation.role === 'family';
      const [team, named, chosen] = await waitForAll([
        readTeam(teamId, tx),
        readByIds('rosters', invitation.playerIds, tx),
        forFamily ? readSelectedChildren(context, choices, tx) : [],
      ]);
      const childIds = chosen.map(({ child }) => child.id);

      // A retry adds nobody, so a used link never brings back a family that was removed.
      const isRetry =
        invitation.acceptedBy === caller.id &&
        (forFamily ? team.guardianIds : team.staffIds).includes(caller.id) &&
        childIds.every((id) => team.childIds.includes(id));
      if (isRetry) return { result: { teamId }, steps: [] };

      requireOpen(invitation, now);
      requireRunning(team);
      const [, steps] = await waitForAll([
        requireOpenPro(context, team.coachId),
        forFamily
          ? addInvitedChildren(tx, team, named, chosen, now)
          : addInvitedAssistant(context, tx, team),
      ]);
      steps.push(notifyInvitationAcceptedStep({ teamId, actorId: caller.id, childIds }));
      tx.update(ref('invitations', invitation.id), { status: 'accepted', acceptedBy: caller.id });
      return { result: { teamId }, steps };
    });
  },
);
