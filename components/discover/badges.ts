import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { BadgeProps } from '..';
import type { Registration, RegistrationStatus } from '../../data/discover/programs/records';
import type { Listing, ListingStatus } from '../../data/discover/records';

export const verifiedBadge: BadgeProps = { label: 'Verified', tone: 'live', icon: BadgeCheck };

const listingBadges: Record<ListingStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'waiting' },
  published: { label: 'Published', tone: 'live' },
  hidden: { label: 'Hidden', tone: 'finished' },
};

export const getListingBadge = ({ status, hiddenReason }: Listing): BadgeProps =>
  hiddenReason === 'finished' ? { label: 'Finished', tone: 'finished' } : listingBadges[status];

const registrationBadges: Record<RegistrationStatus, BadgeProps> = {
  submitted: { label: 'Submitted', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'live' },
  waitlisted: { label: 'Waitlisted', tone: 'waiting' },
  declined: { label: 'Declined', tone: 'finished' },
  withdrawn: { label: 'Withdrawn', tone: 'finished' },
};

const badgesByCause: Partial<Record<Registration['cause'], BadgeProps>> = {
  cancellation: { label: 'Cancelled', tone: 'problem' },
  closure: { label: 'Closed', tone: 'finished' },
};

export const getRegistrationBadge = ({ status, cause }: Registration): BadgeProps =>
  badgesByCause[cause] ?? registrationBadges[status];
