import { max } from 'date-fns/max';
import { adultRoles } from '../../data/account/records';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import { unansweredStatuses } from '../../domain/teams/invitations';
import { registrantStatuses } from '../../domain/teams/roster';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { collection, db, notFound, read, readAll, ref } from '../core/store';
import { endTeamRegistrations } from '../discover/programs/rosterRemoval';
import { readChildAsParent } from '../family/guardianship';
import { readTeam, requireCoach, requireRunning } from './access';
import { joinRoster, leaveRoster } from './membership';
import { savePlayers } from './players';
import { queryInvitations, queryChildEntries } from './queries';
import { leaveStaff } from './staff';
import { notifyOthers, notifyPlayerAdded } from './teamNotices';

const limit = { perHour: 600 };
const coaches = { roles: ['coach'], limit } as const;

export const savePlayer = handler(
  'savePlayer',
  { roles: ['coach'] },
  async (context, { teamId, ...player }) =>
    savePlayers(await requireCoach(context, teamId), [player]),
);

/** A child whose family signed up with this coach, or who is the coach's own. */
async function readRegistrant({ caller, now }: CallContext, childId: string) {
  const signUps = collection('registrations')
    .where('organizerId', '==', caller.id)
    .where('childId', '==', childId)
    .where('status', 'in', registrantStatuses);
  const [child, registrations] = await Promise.all([
    read(ref('children', childId)),
    readAll(signUps),
  ]);
  if (child?.guardianIds.includes(caller.id)) return { child, requestedAt: now };
  if (!child || registrations.length === 0) throw notFound('child');
  return { child, requestedAt: max(registrations.map(({ submittedAt }) => submittedAt)) };
}

export const addChildToTeam = handler('addChildToTeam', coaches, async (context, input) => {
  const team = requireRunning(await requireCoach(context, input.teamId));
  await requireGoodStanding(context);
  const { child, requestedAt } = await readRegistrant(context, input.childId);
  await joinRoster(context, team.id, child, { isAddedByCoach: true, requestedAt });
  await notifyPlayerAdded(context, team, child);
});

/**
 * Takes `playerId` off its invitations, revoking those left without a player, and deletes the entry
 * if no child is linked to it. Returns the linked child's id, or null.
 */
const detachPlayer = (teamId: string, playerId: string) =>
  db.runTransaction(async (tx) => {
    const entry = await read(ref('rosters', playerId), tx);
    if (entry?.teamId !== teamId) return null;
    const forPlayer = queryInvitations(teamId).where('playerIds', 'array-contains', playerId);
    for (const invitation of await readAll(forPlayer, tx)) {
      const playerIds = invitation.playerIds.filter((id) => id !== playerId);
      const isObsolete = playerIds.length === 0 && unansweredStatuses.includes(invitation.status);
      const status = isObsolete ? 'revoked' : invitation.status;
      tx.update(ref('invitations', invitation.id), { playerIds, status });
    }
    if (!entry.childId) tx.delete(ref('rosters', playerId));
    return entry.childId;
  });

export const removePlayer = handler('removePlayer', coaches, async (context, input) => {
  const team = await requireCoach(context, input.teamId);
  const childId = await detachPlayer(team.id, input.playerId);
  if (!childId) return;
  await leaveRoster(context, team.id, childId);
  await endTeamRegistrations(context, team.id, childId);
  const child = await read(ref('children', childId));
  if (!child) return;
  await notifyOthers(context, team, child.guardianIds, {
    key: `player-removed/${childId}`,
    title: `${child.firstName} is no longer on ${team.name}`,
    body: 'The coach has changed the roster.',
    path: pathTo('Child', childId),
    aboutIds: [childId],
  });
});

export const leaveTeam = handler(
  'leaveTeam',
  { roles: adultRoles, limit },
  async (context, { teamId, childId }) => {
    const child = await readChildAsParent(context, childId);
    const [entry] = await readAll(queryChildEntries(childId).where('teamId', '==', teamId));
    if (!entry) throw notFound('team');
    await leaveRoster(context, teamId, childId, { isRequestedByFamily: true });
    await endTeamRegistrations(context, teamId, childId);
    const team = await readTeam(teamId);
    await notifyOthers(context, team, [team.coachId], {
      key: `player-left/${childId}`,
      title: `${child.firstName} has left ${team.name}`,
      body: `${context.caller.name} took ${child.firstName} off the roster.`,
      path: pathTo('Team', teamId),
      aboutIds: [childId, context.caller.id],
    });
  },
);

export const removeAssistant = handler(
  'removeAssistant',
  coaches,
  async (context, { teamId, userId }) => {
    const stepsDown = userId === context.caller.id;
    const team = await (stepsDown ? readTeam(teamId) : requireCoach(context, teamId));
    if (userId === team.coachId) {
      throw new Refusal('not-allowed', 'The head coach can’t leave. Archive the season instead.');
    }
    const isOnStaff = team.staffIds.includes(userId);
    // A retry of stepping down succeeds, but only staff may write to the team.
    if (stepsDown && !isOnStaff) return;
    await leaveStaff(context, teamId, userId);
    if (!isOnStaff) return;
    await notifyOthers(context, team, [team.coachId, userId], {
      key: `assistant-left/${userId}`,
      title: `The coaches of ${team.name} have changed`,
      body: `${stepsDown ? `${context.caller.name} is` : 'You are'} no longer an assistant coach.`,
      path: pathTo('Team', teamId),
      aboutIds: [userId],
    });
  },
);
