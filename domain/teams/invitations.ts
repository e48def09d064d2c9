import type { Invitation } from '../../data/teams/records';
import { dayMs, later } from '../time';

export const invitationDays = 14;

export const getInvitationExpiry = (sentAt: Date): Date => later(sentAt, invitationDays * dayMs);

/** Decided from the clock: the stored status only records an expiry. */
export const getInvitationStatus = (
  { status, expiresAt }: Pick<Invitation, 'status' | 'expiresAt'>,
  now: Date,
): Invitation['status'] => (status === 'sent' && now >= expiresAt ? 'expired' : status);

/** The invitations that a coach can still resend or revoke. */
export const unansweredStatuses: Invitation['status'][] = ['sent', 'expired'];

/** Shown in the mail and on the link's first screen. */
export const invitationSummaries: Record<Invitation['role'], string> = {
  family: 'You’ll get the schedule, announcements and team chat. Pinnie is free for families.',
  assistant: 'You’ll need a coach account with your own clear background check.',
};
