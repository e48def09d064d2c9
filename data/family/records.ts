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
  /** Names, by uid. */
  guardianNames: Record<string, string>;
  firstName: string;
  birthYear: number;
  sports: Sport[];
  loginUserId: string | null;
  /** The uids of earlier logins, under which the child may have written or uploaded. */
  pastLoginIds: string[];
  /** Set by an admin. Each new login inherits it as `suspendedAt`. */
  loginSuspendedAt?: Date | null;
  /** The owning parent's consent to the login, and the version of the notice that they read. */
  consent: { parentId: string; at: Date; noticeVersion: string } | null;
  permissions: ChildPermissions;
  createdAt: Date;
}

/** A child's one live sign-in code. The id is the child's. */
export interface ChildCode {
  id: string;
  codeDigest: string;
  loginUserId: string;
  requestId: string;
  expiresAt: Date;
}

/** The subdirectory of `users/{uid}` in the MediaStore that holds photos of signed forms. */
export const consentFormDirectory = 'consent';

/** A rejection starts a new directory, so deleting the rejected photos cannot delete a newer one. */
export const getConsentUploadDirectory = (rejectionCount: number): string =>
  `${consentFormDirectory}/${rejectionCount}`;

/** A parent's proof that consent to messaging comes from an adult. The id is the parent's uid. */
export interface ConsentCheck {
  id: string;
  /** The parent's name at submission, which must match the form. */
  parentName: string;
  method: 'card' | 'form';
  status: 'pending' | 'confirmed' | 'rejected';
  /** The photo of the signed form, kept only until it is decided. */
  formUrl: string | null;
  rejectionReason: string | null;
  rejectionCount: number;
  submittedAt: Date;
}

/** The id is the digest of the link's token. */
export interface GuardianInvitation {
  id: string;
  parentId: string;
  /** Emptied on acceptance. */
  email: string;
  childIds: string[];
  acceptedBy: string | null;
  expiresAt: Date;
}

export interface FamilyCollections {
  children: Child;
  childCodes: ChildCode;
  consentChecks: ConsentCheck;
  guardianInvitations: GuardianInvitation;
}
