import { Refusal } from '../../data/refusal';
import type { PlayerFields } from '../../data/teams/calls';
import type { RosterEntry, Team } from '../../data/teams/records';
import { maxPlayers } from '../../domain/teams/roster';
import { db, notFound, readByIds, ref } from '../core/store';
import { requireRunning } from './access';
import { queryPlayers } from './queries';

export interface NamedPlayer extends PlayerFields {
  playerId: string;
  birthYear?: number | null;
}

export const emptyFamilyFields = { parentId: null, guardianIds: [], guardianNames: {} };

export function requireRosterCapacity(playerCount: number, addedCount: number): void {
  if (addedCount > 0 && playerCount + addedCount > maxPlayers) {
    throw new Refusal('roster-full', `A roster holds up to ${maxPlayers} players.`);
  }
}

function buildEntry(teamId: string, player: NamedPlayer, stored?: RosterEntry): RosterEntry {
  const { playerId, firstName, lastInitial, jersey } = player;
  // Once a parent has joined, the first name and birth year are theirs to change.
  if (stored?.childId) return { ...stored, lastInitial, jersey };
  return {
    ...emptyFamilyFields,
    id: playerId,
    teamId,
    childId: null,
    status: 'invited',
    firstName,
    lastInitial,
    jersey,
    birthYear: player.birthYear ?? stored?.birthYear ?? null,
  };
}

/** Adds players by name, and changes those whose id is already on the roster: all or none. */
export async function savePlayers(team: Team, players: readonly NamedPlayer[]): Promise<void> {
  requireRunning(team);
  const ids = players.map((player) => player.playerId);
  await db.runTransaction(async (tx) => {
    const stored = await readByIds('rosters', ids, tx);
    if (stored.some((entry) => entry.teamId !== team.id || entry.status === 'removed')) {
      throw notFound('player');
    }
    const { count } = (await tx.get(queryPlayers(team.id, 'invited', 'active').count())).data();
    requireRosterCapacity(count, ids.length - stored.length);
    const storedById = new Map(stored.map((entry) => [entry.id, entry]));
    for (const player of players) {
      const entry = buildEntry(team.id, player, storedById.get(player.playerId));
      tx.set(ref('rosters', entry.id), entry);
    }
  });
}
