import { limit, orderBy, query, where } from 'firebase/firestore';
import type { RegistrationStatus } from '../../data/discover/programs/records';
import type { Listing } from '../../data/discover/records';
import { liveList, liveRecord, mapDeniedToNull } from '../source';
import { record, records } from '../store';

const queryByGuardian = (guardianId: string) =>
  query(records('registrations'), where('guardianIds', 'array-contains', guardianId));

const queryByOrganizer = (organizerId: string, status: RegistrationStatus, count: number) =>
  query(
    records('registrations'),
    where('organizerId', '==', organizerId),
    where('status', '==', status),
    orderBy('submittedAt'),
    limit(count),
  );

/** Null if it was erased, or the user is no longer the child's guardian. */
export const watchRegistration = (registrationId: string) =>
  mapDeniedToNull(liveRecord(record('registrations', registrationId)));

/** Newest first. */
export const watchFamilyRegistrations = (guardianId: string, count: number) =>
  liveList(
    `registrations/family/${count}`,
    query(queryByGuardian(guardianId), orderBy('submittedAt', 'desc'), limit(count)),
  );

export const watchFamilyRegistrationsInProgram = (guardianId: string, listingId: string) =>
  liveList(
    `registrations/family-in/${listingId}`,
    query(queryByGuardian(guardianId), where('listingId', '==', listingId)),
  );

/** One program's registrations with `status`, oldest first. Only its organizer may read them. */
export const watchSignUps = (listing: Listing, status: RegistrationStatus, count: number) =>
  liveList(
    `sign-ups/${listing.id}/${status}/${count}`,
    query(queryByOrganizer(listing.ownerId, status, count), where('listingId', '==', listing.id)),
  );

/** The registrations that await a decision in any of the organizer's programs, oldest first. */
export const watchUndecidedSignUps = (organizerId: string, count: number) =>
  liveList(`undecided-sign-ups/${count}`, queryByOrganizer(organizerId, 'submitted', count));
