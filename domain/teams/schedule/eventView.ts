import type { RosterEntry, Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { formatPlayerName } from '../roster';

/** An event as one person sees it. */
export interface EventView {
  event: TeamEvent;
  team: Team;
  /** Empty for a child. */
  roster: RosterEntry[];
  uid: string;
  isStaff: boolean;
  now: Date;
}

export type JoinedPlayer = RosterEntry & { childId: string };

export const getJoinedPlayers = (roster: readonly RosterEntry[]): JoinedPlayer[] =>
  roster.filter((player): player is JoinedPlayer => player.childId !== null);

export const getOwnPlayers = ({ roster, uid }: Pick<EventView, 'roster' | 'uid'>): JoinedPlayer[] =>
  getJoinedPlayers(roster).filter((player) => player.guardianIds.includes(uid));

export function getAdultName({ team, roster, uid }: EventView, adultId: string): string {
  if (adultId === uid) return 'You';
  const lists = [team.staffNames, ...roster.map((player) => player.guardianNames)];
  return lists.find((names) => names[adultId])?.[adultId] ?? 'A former member';
}

export function getRiderName({ roster }: EventView, childId: string): string {
  const player = roster.find((one) => one.childId === childId);
  return player ? formatPlayerName(player) : 'a former player';
}
