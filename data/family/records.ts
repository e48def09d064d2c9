import type { Sport } from '../sports';

export const permissionLabels = {
  calendar: 'View calendar',
  announcements: 'View team announcements',
  msgTeammates: 'Message teammates',
  msgCoaches: 'Message coaches',
  media: 'View media',
} as const;

export type ChildPermission = keyof typeof permissionLabels;
export type ChildPermissions = Record<ChildPermission, boolean>;

export const noPermissions: ChildPermissions = {
  calendar: false,
  announcements: false,
  msgTeammates: false,
  msgCoaches: false,
  media: false,
};

export interface Child {
  id: string;
  /** The owning parent: the only one who changes logins, permissions and guardians. */
  parentId: string;
  /** The owning parent and up to three more. */
  guardianIds: string[];
  firstName: string;
  birthYear: number;
  sports: Sport[];
  loginUserId: string | null;
  permissions: ChildPermissions;
  createdAt: Date;
}

export interface FamilyCollections {
  children: Child;
}
