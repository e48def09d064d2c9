import type { ConsentCheck } from '../../data/family/records';
import type { BadgeProps } from '../Badge';

export const consentBadges: Record<ConsentCheck['status'], BadgeProps> = {
  pending: { label: 'Waiting', tone: 'waiting' },
  confirmed: { label: 'Approved', tone: 'live' },
  rejected: { label: 'Rejected', tone: 'problem' },
};
