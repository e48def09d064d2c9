/** Carries players over from one season's team to the next. */
import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../data/refusal';
import type { RosterEntry, Team } from '../../data/teams/records';
import { chunked } from '../../domain/lists';
import { getJoinedPlayers, type JoinedPlayer } from '../../domain/teams/schedule/eventView';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { readAll, readByIds } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { readTeam } from './access';
import { activateChildren, planActivations, type JoiningChild } from './activation';
import { savePlayers } from './players';
import { queryPlayers } from './queries';
import { notifyPlayerChangeStep } from './teamNotices';

const playersPerTransaction = 25;

/** The id of a named player's copy is derived, so that a retry overwrites the first copy. */
const getCopyId = (team: Team, player: RosterEntry): string => digest(`${team.id}/${player.id}`);

async function readJoiningChildren(
  players: JoinedPlayer[],
  tx?: Transaction,
): Promise<JoiningChild[]> {
  const playersByChildId = new Map(players.map((player) => [player.childId, player]));
  const children = await readByIds('children', [...playersByChildId.keys()], tx);
  return children.map((child) => ({
    child,
    previousSeasonEntry: playersByChildId.get(child.id),
    isAddedByCoach: true,
  }));
}

async function copyJoinedPlayers(context: CallContext, team: Team, players: JoinedPlayer[]) {
  await runTransactionWithTask(context, async (tx) => {
    const currentTeam = await readTeam(team.id, tx);
    const joiningChildren = await readJoiningChildren(players, tx);
    const action = { teamId: team.id, actorId: context.caller.id, change: 'added' } as const;
    const addedChildIds = joiningChildren
      .map(({ child }) => child.id)
      .filter((id) => !currentTeam.childIds.includes(id));
    return [
      ...(await activateChildren(tx, currentTeam, joiningChildren)),
      ...addedChildIds.map((childId) => notifyPlayerChangeStep({ ...action, childId })),
    ];
  });
}

function copyNamedPlayers(team: Team, players: RosterEntry[]): Promise<void> {
  const copies = players.map((player) => ({ ...player, playerId: getCopyId(team, player) }));
  return savePlayers(team, copies);
}

/**
 * Returns those of `playerIds` who are still on `sourceTeamId`. Refuses if an earlier call copied
 * a player whom `playerIds` omits, because succeeding would leave that player on `team`.
 */
async function readPlayersToCopy(team: Team, sourceTeamId: string, playerIds: readonly string[]) {
  const [sourcePlayers, targetPlayers] = await Promise.all([
    readAll(queryPlayers(sourceTeamId, 'invited', 'active')),
    readAll(queryPlayers(team.id, 'invited', 'removed')),
  ]);
  const isCopied = (player: RosterEntry) =>
    player.childId
      ? team.childIds.includes(player.childId)
      : targetPlayers.some(({ id }) => id === getCopyId(team, player));
  if (sourcePlayers.some((player) => !playerIds.includes(player.id) && isCopied(player))) {
    const sentence = `${team.name} was created before your last edits. Open its roster to change it.`;
    throw new Refusal('already-created', sentence);
  }
  // A repeated call must not restore a family that has left `team` since.
  const removedChildIds = targetPlayers
    .filter(({ status }) => status === 'removed')
    .map(({ childId }) => childId);
  return sourcePlayers.filter(
    ({ id, childId }) => playerIds.includes(id) && !removedChildIds.includes(childId),
  );
}

/** Refuses if `copyRoster` would. Writes nothing, and `team` need not be stored. */
export async function requireCanCopyRoster(
  team: Team,
  sourceTeamId: string,
  playerIds: readonly string[],
): Promise<void> {
  const players = await readPlayersToCopy(team, sourceTeamId, playerIds);
  await planActivations(team, await readJoiningChildren(getJoinedPlayers(players)));
}

/** Copies `playerIds` from `sourceTeamId` to `team`. Idempotent. */
export async function copyRoster(
  context: CallContext,
  team: Team,
  sourceTeamId: string,
  playerIds: readonly string[],
): Promise<void> {
  const players = await readPlayersToCopy(team, sourceTeamId, playerIds);
  for (const chunk of chunked(getJoinedPlayers(players), playersPerTransaction)) {
    await copyJoinedPlayers(context, team, chunk);
  }
  // Runs last, because a joining child would replace a named player with the same name.
  const namedPlayers = players.filter(({ childId }) => childId === null);
  await copyNamedPlayers(team, namedPlayers);
}
