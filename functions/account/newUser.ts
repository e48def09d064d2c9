import type { User } from '../../data/account/records';

export const newUser = (
  given: Pick<User, 'id' | 'role' | 'name' | 'createdAt'> & Partial<User>,
): User => ({
  photoUrl: null,
  zip: '',
  sports: [],
  mutedTopics: [],
  child: null,
  suspendedAt: null,
  deletedAt: null,
  ...given,
});
