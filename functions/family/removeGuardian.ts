import { adultRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { excludeGuardian } from '../../domain/family/guardians';
import { readAuthEmail } from '../account/privacy/authAccounts';
import { handler } from '../core/handler';
import { collection, db, deleteByQuery, read, ref } from '../core/store';
import { propagateChild } from '../propagate';
import { removeChildFromInvitations } from './guardianInvitations';
import { readChildAsParent } from './guardianship';

export const removeGuardian = handler(
  'removeGuardian',
  { roles: adultRoles, limit: { perHour: 100 } },
  async (context, { childId, guardianId }) => {
    // A caller who removed themselves is no longer a guardian, and their retry must still succeed.
    const child =
      guardianId === context.caller.id
        ? await read(ref('children', childId))
        : await readChildAsParent(context, childId);
    if (!child?.guardianIds.includes(guardianId)) return;

    // Otherwise a second, unused link would restore their access.
    const email = await readAuthEmail(guardianId);
    if (email) await removeChildFromInvitations(childId, email);

    await db.runTransaction(async (tx) => {
      const current = await read(ref('children', childId), tx);
      if (!current) return;
      if (current.parentId === guardianId) {
        throw new Refusal('not-allowed', 'The parent who manages a child can’t be removed.');
      }
      tx.update(ref('children', childId), excludeGuardian(current, guardianId));
    });
    await deleteByQuery(
      collection('notices')
        .where('userId', '==', guardianId)
        .where('aboutIds', 'array-contains', childId),
    );
    await propagateChild(context, childId);
  },
);
