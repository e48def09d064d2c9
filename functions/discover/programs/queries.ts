import type { Registration } from '../../../data/discover/programs/records';
import { collection } from '../../core/store';

type Party = keyof Pick<Registration, 'listingId' | 'childId' | 'parentId'>;

export const queryRegistrations = (field: Party, id: string) =>
  collection('registrations').where(field, '==', id);

/** A child can have one registration for the team itself and one for each of its tryouts. */
export const queryTeamRegistrations = (teamId: string, childId: string) =>
  queryRegistrations('childId', childId).where('teamId', '==', teamId);
