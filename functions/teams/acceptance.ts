/** What the holder of an invitation's link can do. The token is the proof, whatever their address. */
import type { Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { ParsedInput } from '../../data/calls';
import type { Child } from '../../data/family/records';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import type { Invitation, Team } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { getInvitationStatus } from '../../domain/teams/invitations';
import { findUniqueMatch } from '../../domain/teams/roster';
import { listed } from '../../domain/words';
import { requireGoodStanding, requireOpenPro } from '../account/standing';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { handler, openHandler } from '../core/handler';
import { notify } from '../core/notify';
import { spendAllowance } from '../core/rateLimit';
import { collection, db, readAll, readByIds, ref } from '../core/store';
import { readOwnChild } from '../family/guardianship';
import { readTeam, requireRunning } from './access';
import { syncJoinedChildren, syncMembership } from './membership';
import { activateChildren } from './activation';
import { joinStaff } from './staff';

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
  invitation: Invitation,
  chosen: { child: Child; playerId?: string }[],
  requestedAt: Date,
) {
  if (chosen.length === 0) throw new Refusal('invalid-input', 'Pick who is joining.', 'children');
  const named = await readByIds('rosters', invitation.playerIds, tx);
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
  await activateChildren(tx, team, joiningChildren);
}

function readSelectedChildren(context: CallContext, choices: Choices, tx: Transaction) {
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

async function requireClearCoach(context: CallContext): Promise<void> {
  if (context.caller.role !== 'coach') {
    throw new Refusal('not-a-coach', 'An assistant needs a coach account with a clear check.');
  }
  await requireGoodStanding(context);
}

export const acceptInvitation = handler(
  'acceptInvitation',
  { roles: adultRoles, limit: { perHour: 60 } },
  async (context, { token, children: choices }) => {
    const { caller, now } = context;
    const { invitation, team, children } = await db.runTransaction(async (tx) => {
      const invitation = await readInvitation(token, tx);
      const team = await readTeam(invitation.teamId, tx);
      const forFamily = invitation.role === 'family';
      const chosen = forFamily ? await readSelectedChildren(context, choices, tx) : [];
      const accepted = { invitation, team, children: chosen.map(({ child }) => child) };

      // A retry adds nobody, so a used link never brings back a family that was removed.
      const isRetry =
        invitation.acceptedBy === caller.id &&
        (forFamily ? team.guardianIds : team.staffIds).includes(caller.id) &&
        chosen.every(({ child }) => team.childIds.includes(child.id));
      if (isRetry) return accepted;

      requireOpen(invitation, now);
      await requireOpenPro(context, requireRunning(team).coachId);
      if (forFamily) {
        await addInvitedChildren(tx, team, invitation, chosen, now);
      } else {
        await requireClearCoach(context);
        joinStaff(tx, team, caller);
      }
      tx.update(ref('invitations', invitation.id), { status: 'accepted', acceptedBy: caller.id });
      return accepted;
    });

    if (invitation.role === 'family') await syncJoinedChildren(context, team, children);
    else await syncMembership(context, team.id);
    const players = listed(children.map((child) => child.firstName));
    await notify(context, [team.coachId], {
      key: `invitation-accepted/${invitation.tokenHash}`,
      topic: 'teams',
      title: `${players || caller.name} joined ${team.name}`,
      body: `${caller.name} accepted your invitation${players ? '' : ' to assist'}.`,
      path: pathTo('Team', team.id),
      aboutIds: [caller.id, ...children.map((child) => child.id)],
    });
    return { teamId: team.id };
  },
);
