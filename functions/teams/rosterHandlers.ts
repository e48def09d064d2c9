import { max } from 'date-fns/max';
import type { Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import type { TaskStep } from '../../data/tasks';
import type { Invitation, RosterEntry } from '../../data/teams/records';
import { unansweredStatuses } from '../../domain/teams/invitations';
import { registrantStatuses } from '../../domain/teams/roster';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { collection, notFound, read, readAll, readByIds, ref } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { endTeamRegistrationsStep } from '../discover/programs/rosterRemoval';
import { readChildAsParent } from '../family/guardianship';
import { readTeam, requireCoach } from './access';
import { activateChildren } from './activation';
import { revokedFields } from './invitations';
import { deactivateEntry, readChildEntry } from './membership';
import { savePlayers } from './players';
import { queryInvitations } from './queries';
import { removeFromStaff } from './staff';
import { notifyAssistantLeftStep, notifyPlayerChangeStep } from './teamNotices';

const limit = { perHour: 600 };
const coaches = { roles: ['coach'], limit } as const;

export const savePlayer = handler(
  'savePlayer',
  { roles: ['coach'] },
  async (context, { teamId, ...player }) =>
    savePlayers(await requireCoach(context, teamId), [player]),
);

/** A child whose family signed up with this coach, or who is the coach's own. */
async function readRegistrant({ caller, now }: CallContext, childId: string, tx: Transaction) {
  const signUps = collection('registrations')
    .where('organizerId', '==', caller.id)
    .where('childId', '==', childId)
    .where('status', 'in', registrantStatuses);
  const [child, registrations] = await Promise.all([
    read(ref('children', childId), tx),
    readAll(signUps),
  ]);
  if (child?.guardianIds.includes(caller.id)) return { child, requestedAt: now };
  if (!child || registrations.length === 0) throw notFound('child');
  return { child, requestedAt: max(registrations.map(({ submittedAt }) => submittedAt)) };
}

export const addChildToTeam = handler('addChildToTeam', coaches, (context, { teamId, childId }) =>
  runTransactionWithTask(context, async (tx) => {
    const [team, registrant] = await waitForAll([
      requireCoach(context, teamId, tx),
      readRegistrant(context, childId, tx),
    ]);
    await requireGoodStanding(context);
    if (team.childIds.includes(childId)) return [];
    return [
      ...(await activateChildren(tx, team, [{ ...registrant, isAddedByCoach: true }])),
      notifyPlayerChangeStep({ teamId, childId, actorId: context.caller.id, change: 'added' }),
    ];
  }),
);

/** Takes `playerId` off `invitation`, and revokes an open one that is left without a player. */
function detachPlayer(tx: Transaction, invitation: Invitation, playerId: string): void {
  const playerIds = invitation.playerIds.filter((id) => id !== playerId);
  const isObsolete = playerIds.length === 0 && unansweredStatuses.includes(invitation.status);
  tx.update(ref('invitations', invitation.id), { playerIds, ...(isObsolete && revokedFields) });
}

/** Takes a joined player off their team, and returns the steps that must follow the commit. */
async function removeJoinedPlayer(
  { caller, now }: CallContext,
  tx: Transaction,
  { entry, change }: { entry: RosterEntry; change: 'removed' | 'left' },
): Promise<TaskStep[]> {
  const { teamId, childId, status } = entry;
  if (status !== 'active' || !childId) return [];
  const steps = await deactivateEntry(tx, entry, change === 'left' ? now : null);
  tx.update(ref('rosters', entry.id), { removedAt: now });
  return [
    ...steps,
    endTeamRegistrationsStep({ teamId, childId, change }),
    notifyPlayerChangeStep({ teamId, childId, actorId: caller.id, change }),
  ];
}

export const removePlayer = handler('removePlayer', coaches, (context, { teamId, playerId }) =>
  runTransactionWithTask(context, async (tx) => {
    const [, entry, invitations] = await waitForAll([
      requireCoach(context, teamId, tx),
      read(ref('rosters', playerId), tx),
      readAll(queryInvitations(teamId).where('playerIds', 'array-contains', playerId)),
    ]);
    if (entry?.teamId !== teamId) return [];
    const invitationIds = invitations.map(({ id }) => id);
    const lockedInvitations = await readByIds('invitations', invitationIds, tx);
    const steps = await removeJoinedPlayer(context, tx, { entry, change: 'removed' });
    for (const invitation of lockedInvitations) detachPlayer(tx, invitation, playerId);
    if (!entry.childId) tx.delete(ref('rosters', playerId));
    return steps;
  }),
);

export const leaveTeam = handler(
  'leaveTeam',
  { roles: adultRoles, limit },
  (context, { teamId, childId }) =>
    runTransactionWithTask(context, async (tx) => {
      const entry = await readChildEntry(tx, teamId, childId);
      // One batch of reads serves both. A refusal discards the staged writes.
      const [, steps] = await waitForAll([
        readChildAsParent(context, childId, tx),
        entry && removeJoinedPlayer(context, tx, { entry, change: 'left' }),
      ]);
      if (!steps) throw notFound('team');
      return steps;
    }),
);

export const removeAssistant = handler('removeAssistant', coaches, (context, { teamId, userId }) =>
  runTransactionWithTask(context, async (tx) => {
    const actorId = context.caller.id;
    const stepsDown = userId === actorId;
    const team = await (stepsDown ? readTeam(teamId, tx) : requireCoach(context, teamId, tx));
    if (userId === team.coachId) {
      throw new Refusal('not-allowed', 'The head coach can’t leave. Archive the season instead.');
    }
    if (!team.staffIds.includes(userId)) return [];
    return [
      ...(await removeFromStaff(tx, team, userId)),
      notifyAssistantLeftStep({ teamId, actorId, assistantId: userId }),
    ];
  }),
);
