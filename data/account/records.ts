import type { ChildPermissions } from '../family/records';
import type { Sport } from '../sports';

export const proRoles = ['coach', 'trainer', 'media'] as const;
export const adultRoles = ['parent', ...proRoles] as const;

export type ProRole = (typeof proRoles)[number];
export type AdultRole = (typeof adultRoles)[number];
export type Role = AdultRole | 'child' | 'admin';

export const everyRole: readonly Role[] = [...adultRoles, 'child', 'admin'];

export const isAdultRole = (role: Role): role is AdultRole =>
  adultRoles.some((adult) => adult === role);
export const isProRole = (role: Role): role is ProRole => proRoles.some((pro) => pro === role);

export const roleLabels: Record<Role, string> = {
  parent: 'Parent',
  coach: 'Coach or organizer',
  trainer: 'Trainer',
  media: 'Media pro',
  child: 'Player',
  admin: 'Admin',
};

export const noticeTopicLabels = {
  messages: 'Messages',
  bookings: 'Bookings and reviews',
  teams: 'Teams and programs',
  payments: 'Invoices and payments',
  reminders: 'Reminders',
} as const;

export type NoticeTopic = keyof typeof noticeTopicLabels;

/** The id is the sign-in's uid. */
export interface User {
  id: string;
  role: Role;
  name: string;
  photoUrl: string | null;
  /** Empty for a child or an admin. */
  zip: string;
  sports: Sport[];
  mutedTopics: NoticeTopic[];
  /** Set on a child's login only. */
  child: { childId: string; permissions: ChildPermissions } | null;
  /** Set when the user exceeds the hourly message limit. The rules deny their messages until then. */
  messagingPausedUntil?: Date;
  /** For each guardian invitation that the user accepted: its address, and theirs at the time. */
  knownEmails?: string[];
  createdAt: Date;
  suspendedAt: Date | null;
  deletedAt: Date | null;
}

/** An empty handle means that the method is not offered. */
export interface PaymentMethods {
  card: boolean;
  zelle: string;
  cashapp: string;
  venmo: string;
  checkPayee: string;
}

export type VerifyStatus = 'not_started' | 'pending' | 'clear' | 'rejected';
export type SubStatus = 'trial' | 'active' | 'lapsed';

/** The id is the pro's uid. */
export interface ProProfile {
  id: string;
  bio: string;
  sports: Sport[];
  ratesCents: number | null;
  timeZone: string;
  paymentMethods: PaymentMethods;
  verifyStatus: VerifyStatus;
  verifiedAt: Date | null;
  checkConsent: { legalName: string; email: string; at: Date } | null;
  rejectionReason: string | null;
  /** A copy of the user's, so that one document decides a pro's standing. */
  suspendedAt: Date | null;
  trialEndsAt: Date;
  /** When the paid period ends; null until the pro first subscribes. */
  planEndsAt: Date | null;
  subStatus: SubStatus;
  ratingAvg: number;
  ratingCount: number;
  /** False until the pro has been through Verification and Subscription once. */
  onboarded: boolean;
}

export interface AccountCollections {
  users: User;
  proProfiles: ProProfile;
  rateLimits: { id: string; count: number; expiresAt: Date };
}
