/** The children whom a parent selects when accepting an invitation. */
import type { Child } from '../../data/family/records';
import type { InvitedPlayer } from '../../data/teams/calls';
import { findUniqueMatch } from './roster';

export interface ChildSelection {
  childId: string;
  /** The player, added by name, that the child replaces. */
  playerId?: string;
}

type Candidate = Pick<Child, 'id' | 'firstName' | 'birthYear'>;

/** Preselects unambiguous name matches for `players`, or an only child if `players` is empty. */
export function suggestSelections(
  players: readonly InvitedPlayer[],
  children: readonly Candidate[],
): ChildSelection[] {
  if (players.length === 0) {
    return children.length === 1 ? children.map(({ id }) => ({ childId: id })) : [];
  }
  const candidates = children.map((child) => ({ ...child, lastInitial: '' }));
  return players.flatMap((player) => {
    const child = findUniqueMatch(candidates, player);
    const isMutualMatch = child && findUniqueMatch(players, child) === player;
    return isMutualMatch ? [{ childId: child.id, playerId: player.id }] : [];
  });
}

export const hasSelection = (selections: readonly ChildSelection[], target: ChildSelection) =>
  selections.some(
    ({ childId, playerId }) => childId === target.childId && playerId === target.playerId,
  );

/** Removes `target` if present. Otherwise adds it, replacing any selection of its child or player. */
export function toggleSelection(
  selections: readonly ChildSelection[],
  target: ChildSelection,
): ChildSelection[] {
  const unrelated = selections
    .filter(({ childId }) => childId !== target.childId)
    .filter(({ playerId }) => !playerId || playerId !== target.playerId);
  return hasSelection(selections, target) ? unrelated : [...unrelated, target];
}
