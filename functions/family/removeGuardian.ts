import { adultRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { excludeGuardian } from '../../domain/family/guardians';
import { readAuthEmail } from '../account/privacy/authAccounts';
import { handler } from '../core/handler';
import { collection, deleteByQuery, read, ref } from '../core/store';
import { defineStep, disableDeferral, runTransactionWithTask } from '../core/tasks';
import { removeChildFromInvitations } from './guardianInvitations';
import { readChildAsParent } from './guardianship';
import { propagateGuardiansStep } from './propagateGuardians';

/** The current address of the account `uid`, and its stored `knownEmails`. */
async function readKnownEmails(uid: string): Promise<string[]> {
  const [accountEmail, user] = await Promise.all([readAuthEmail(uid), read(ref('users', uid))]);
  const storedEmails = user?.knownEmails ?? [];
  return accountEmail ? [accountEmail, ...storedEmails] : storedEmails;
}

const deleteGuardianNoticesStep = defineStep(
  'deleteGuardianNotices',
  async (_, { childId, guardianId }: { childId: string; guardianId: string }) => {
    const child = await read(ref('children', childId));
    if (child?.guardianIds.includes(guardianId)) return;
    await deleteByQuery(
      collection('notices')
        .where('userId', '==', guardianId)
        .where('aboutIds', 'array-contains', childId),
    );
  },
);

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

    const emails = await readKnownEmails(guardianId);
    await runTransactionWithTask(disableDeferral(context), async (tx) => {
      const current = await read(ref('children', childId), tx);
      if (!current) return [];
      if (current.parentId === guardianId) {
        throw new Refusal('not-allowed', 'The parent who manages a child can’t be removed.');
      }
      // Otherwise a second, unused link would restore their access.
      await removeChildFromInvitations(tx, childId, emails);
      tx.update(ref('children', childId), excludeGuardian(current, guardianId));
      return [propagateGuardiansStep(childId), deleteGuardianNoticesStep({ childId, guardianId })];
    });
  },
);
