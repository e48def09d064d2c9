import { watchSignUps } from '../../api/discover/registrations';
import type { Registration, RegistrationStatus } from '../../data/discover/programs/records';
import type { Listing } from '../../data/discover/records';
import type { Paged } from '../../data/loadable';
import { useLivePages } from '../useLivePages';

/** A program's registrations with `status`: the waitlist in its own order, others oldest first. */
export function useSignUps(listing: Listing, status: RegistrationStatus): Paged<Registration> {
  const signUps = useLivePages((count) => watchSignUps(listing, status, count));
  if (status !== 'waitlisted' || !signUps.data) return signUps;
  const { waitlist } = listing;
  const data = [...signUps.data].sort((a, b) => waitlist.indexOf(a.id) - waitlist.indexOf(b.id));
  return { ...signUps, data };
}
