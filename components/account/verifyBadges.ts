import type { BadgeProps } from '..';
import type { VerifyStatus } from '../../data/account/records';

export const verifyBadges: Record<VerifyStatus, BadgeProps> = {
  not_started: { label: 'Not started', tone: 'waiting' },
  pending: { label: 'Pending', tone: 'waiting' },
  clear: { label: 'Clear', tone: 'live' },
  rejected: { label: 'Rejected', tone: 'problem' },
};
