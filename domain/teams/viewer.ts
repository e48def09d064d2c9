import type { User } from '../../data/account/records';
import type { ChildPermissions } from '../../data/family/records';
import type { Team } from '../../data/teams/records';
import { teamTabLabels, type TeamTab } from '../../data/teams/tabs';
import type { Standing } from '../account/standing';

export type TeamRole = 'coach' | 'assistant' | 'guardian' | 'child';

export const isStaffRole = (role: TeamRole): boolean => role === 'coach' || role === 'assistant';

/** Returns the highest role that `user` has on `team`, or null. A barred pro is never staff. */
export function getTeamRole(
  team: Pick<Team, 'coachId' | 'staffIds' | 'guardianIds' | 'childIds'>,
  user: Pick<User, 'id' | 'child'>,
  standing: Standing | null,
): TeamRole | null {
  if (user.child) return team.childIds.includes(user.child.childId) ? 'child' : null;
  if (standing !== 'barred' && team.staffIds.includes(user.id)) {
    return team.coachId === user.id ? 'coach' : 'assistant';
  }
  return team.guardianIds.includes(user.id) ? 'guardian' : null;
}

/** `permissions` is used only when `role` is `child`. */
export function getTeamTabs(role: TeamRole, permissions?: ChildPermissions): TeamTab[] {
  if (role === 'coach') return Object.keys(teamTabLabels) as TeamTab[];
  if (role !== 'child') return ['roster', 'schedule', 'attendance', 'announcements'];
  const tabs: TeamTab[] = ['roster'];
  if (permissions?.calendar) tabs.push('schedule');
  if (permissions?.announcements) tabs.push('announcements');
  return tabs;
}
