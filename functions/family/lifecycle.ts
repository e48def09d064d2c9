import { FieldPath } from 'firebase-admin/firestore';
import { readAuthEmail } from '../account/privacy/authAccounts';
import type { Lifecycle } from '../core/lifecycle';
import { collection, db, deleteByQuery, read, readAll, ref } from '../core/store';
import { removeChildFromInvitations } from './guardianInvitations';
import { queryGuardedChildren } from './guardianship';

const queryInvitations = (field: 'parentId' | 'email', value: string) =>
  collection('guardianInvitations').where(field, '==', value);

export const familyLifecycle: Lifecycle = {
  userChanged: (_, { id, name }) =>
    db.runTransaction(async (tx) => {
      const children = await readAll(queryGuardedChildren(id), tx);
      for (const child of children.filter(({ guardianNames }) => guardianNames[id] !== name)) {
        tx.update(ref('children', child.id), new FieldPath('guardianNames', id), name);
      }
    }),

  async eraseChild(_, { id }) {
    await ref('childCodes', id).delete();
    await db.runTransaction((tx) => removeChildFromInvitations(tx, id));
  },

  async eraseUser(_, { id }) {
    const email = await readAuthEmail(id);
    if (email) await deleteByQuery(queryInvitations('email', email));
    await deleteByQuery(queryInvitations('parentId', id));
    await ref('consentChecks', id).delete();
  },

  async exportUser({ id }) {
    const invitations = await readAll(queryInvitations('parentId', id));
    return {
      messagingConsent: (await read(ref('consentChecks', id))) ?? null,
      guardianInvitations: invitations
        .filter(({ acceptedBy }) => !acceptedBy)
        .map(({ email, expiresAt }) => ({ email, expiresAt })),
    };
  },
};
