import type { ChildPermissions } from '../../data/family/records';

/** A child sees their teams once any permission that concerns a team is on. */
export const canChildSeeTeams = (permissions: ChildPermissions): boolean =>
  permissions.calendar ||
  permissions.announcements ||
  permissions.msgTeammates ||
  permissions.msgCoaches;
