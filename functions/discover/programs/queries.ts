import type { Registration } from '../../../data/discover/programs/records';
import { collection } from '../../core/store';

type Party = keyof Pick<Registration, 'listingId' | 'childId' | 'parentId'>;

export const queryRegistrations = (field: Party, id: string) =>
  collection('registrations').where(field, '==', id);
