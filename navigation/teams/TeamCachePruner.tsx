import { usePruneTeamCopies } from '../../hooks/teams/usePruneTeamCopies';

/** Renders nothing. Mounted for the whole session, so that pruning does not depend on the screen. */
export function TeamCachePruner() {
  usePruneTeamCopies();
  return null;
}
