/** Every step is idempotent. The user document is deleted last: it marks the erasure as pending. */
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../data/account/records';
import type { Child } from '../../../data/family/records';
import { pathTo } from '../../../data/links';
import { excludeGuardian } from '../../../domain/family/guardians';
import { buildLoginReset } from '../../../domain/family/login';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { collection, db, read, readAll, readByIds, ref } from '../../core/store';
import {
  defineStep,
  disableDeferral,
  runTransactionWithTask,
  storeDelayedTask,
} from '../../core/tasks';
import { deleteLoginUser, finishLoginRemovalStep } from '../../family/childLogins';
import { queryGuardedChildren } from '../../family/guardianship';
import { propagateGuardiansStep } from '../../family/propagateGuardians';
import { lifecycles } from '../../lifecycles';
import { newUser } from '../newUser';
import { deleteUserResources } from './cleanup';
import { finishChildErasure, startChildErasure } from './eraseChild';

/** Returns the longest-serving guardian, other than the parent, whose account is active. */
async function findSuccessor(tx: Transaction, child: Child): Promise<User | undefined> {
  const { guardianIds } = excludeGuardian(child, child.parentId);
  const guardians = await readByIds('users', guardianIds, tx);
  return guardians.find(({ deletedAt, suspendedAt }) => !deletedAt && !suspendedAt);
}

const notifySuccessorStep = defineStep('notifySuccessor', async (context, childId: string) => {
  const child = await read(ref('children', childId));
  if (!child) return;
  const { firstName, parentId } = child;
  await notify(context, [parentId], {
    key: `child-transferred/${childId}/${parentId}`,
    topic: 'account',
    title: `You now manage ${firstName}’s profile`,
    body: `The parent who managed it deleted their account. Only you can give ${firstName} a login now.`,
    path: pathTo('Child', childId),
    aboutIds: [childId],
  });
});

/**
 * Removes `uid` from the child's guardians. If `uid` is the owning parent, the child passes to a
 * successor without the login, or is erased when there is none. A resumed deletion no longer finds
 * the child, so the follow-up work is a task.
 */
const detachGuardian = (context: Context, uid: string, childId: string) =>
  runTransactionWithTask(disableDeferral(context), async (tx) => {
    const childRef = ref('children', childId);
    const child = await read(childRef, tx);
    if (!child) return [];
    const remainingGuardians = excludeGuardian(child, uid);
    if (child.parentId !== uid) {
      tx.update(childRef, remainingGuardians);
      return [propagateGuardiansStep(childId)];
    }
    const successor = await findSuccessor(tx, child);
    if (!successor) {
      startChildErasure(tx, child, context.now);
      return [];
    }
    deleteLoginUser(tx, child);
    tx.update(childRef, {
      ...remainingGuardians,
      ...buildLoginReset(child),
      parentId: successor.id,
    });
    return [
      notifySuccessorStep(childId),
      propagateGuardiansStep(childId),
      finishLoginRemovalStep(childId),
    ];
  });

async function eraseUserData(context: Context, user: User, startedAt: Date): Promise<void> {
  for (const area of lifecycles()) await area.eraseUser?.(disableDeferral(context), user);
  await deleteUserResources(context, { ...user, erasureStartedAt: startedAt });
}

/** Removes what a trigger or task read before the erasure and wrote after it. */
const repeatErasureStep = defineStep(
  'repeatUserErasure',
  (context, { id, role }: Pick<User, 'id' | 'role'>) => {
    const { now } = context;
    const anonymousUser = newUser({ id, role, name: '', createdAt: now, deletedAt: now });
    return eraseUserData(context, anonymousUser, now);
  },
);

export async function eraseAccount(context: Context, user: User): Promise<void> {
  for (const child of await readAll(queryGuardedChildren(user.id))) {
    await detachGuardian(context, user.id, child.id);
  }
  const pendingErasures = collection('childErasures').where('child.parentId', '==', user.id);
  for (const erasure of await readAll(pendingErasures)) await finishChildErasure(context, erasure);

  const startedAt = user.deletedAt ?? context.now;
  await eraseUserData(context, user, startedAt);
  const steps = [repeatErasureStep({ id: user.id, role: user.role })];
  await storeDelayedTask({ id: `user-erasure-${user.id}`, steps, createdAt: startedAt });
  await db.batch().delete(ref('proProfiles', user.id)).delete(ref('users', user.id)).commit();
}
