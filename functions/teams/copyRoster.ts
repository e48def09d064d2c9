/** Carries players over from one season's team to the next. */
import type { RosterEntry, Team } from '../../data/teams/records';
import { chunked } from '../../domain/lists';
import { getJoinedPlayers, type JoinedPlayer } from '../../domain/teams/schedule/eventView';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { readAll, readByIds } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { readTeam } from './access';
import { activateChildren } from './activation';
import { savePlayers } from './players';
import { queryPlayers } from './queries';
import { notifyPlayerChangeStep } from './teamNotices';

const playersPerTransaction = 25;

async function copyJoinedPlayers(context: CallContext, team: Team, players: JoinedPlayer[]) {
  const playersByChildId = new Map(players.map((player) => [player.childId, player]));
  await runTransactionWithTask(context, async (tx) => {
    const currentTeam = await readTeam(team.id, tx);
    const currentChildren = await readByIds('children', [...playersByChildId.keys()], tx);
    const joiningChildren = currentChildren.map((child) => ({
      child,
      previousSeasonEntry: playersByChildId.get(child.id),
      isAddedByCoach: true,
    }));
    const action = { teamId: team.id, actorId: context.caller.id, change: 'added' } as const;
    const addedChildren = currentChildren.filter(({ id }) => !currentTeam.childIds.includes(id));
    return [
      ...(await activateChildren(tx, currentTeam, joiningChildren)),
      ...addedChildren.map(({ id }) => notifyPlayerChangeStep({ ...action, childId: id })),
    ];
  });
}

function copyNamedPlayers(team: Team, players: RosterEntry[]): Promise<void> {
  // The id is derived, so that a retry overwrites the first copy.
  const copies = players.map((player) => ({
    ...player,
    playerId: digest(`${team.id}/${player.id}`),
  }));
  return savePlayers(team, copies);
}

/** Copies those of `playerIds` who are still on `sourceTeamId` to `team`. Idempotent. */
export async function copyRoster(
  context: CallContext,
  team: Team,
  sourceTeamId: string,
  playerIds: readonly string[],
): Promise<void> {
  const [sourcePlayers, removedPlayers] = await Promise.all([
    readAll(queryPlayers(sourceTeamId, 'invited', 'active')),
    readAll(queryPlayers(team.id, 'removed')),
  ]);
  // A repeated call must not restore a family that has left `team` since.
  const removedChildIds = removedPlayers.map(({ childId }) => childId);
  const players = sourcePlayers.filter(
    ({ id, childId }) => playerIds.includes(id) && !removedChildIds.includes(childId),
  );
  for (const chunk of chunked(getJoinedPlayers(players), playersPerTransaction)) {
    await copyJoinedPlayers(context, team, chunk);
  }
  // Runs last, because a joining child would replace a named player with the same name.
  const namedPlayers = players.filter(({ childId }) => childId === null);
  await copyNamedPlayers(team, namedPlayers);
}
