/**
 * Erasure first replaces the child's document with a `childErasures` document, so that no new
 * record can refer to the child, and a job can resume an interrupted call.
 */
import { max } from 'date-fns/max';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChildErasure } from '../../../data/account/privacy/records';
import { adultRoles } from '../../../data/account/records';
import { noPermissions, type Child } from '../../../data/family/records';
import { getLoginIds } from '../../../domain/family/login';
import type { Context } from '../../core/context';
import { handler } from '../../core/handler';
import { db, read, readAll, ref } from '../../core/store';
import { defineStep, disableDeferral, storeDelayedTask } from '../../core/tasks';
import { deleteLoginUser } from '../../family/childLogins';
import { queryGuardedChildren, readChildAsParent } from '../../family/guardianship';
import { lifecycles } from '../../lifecycles';
import { propagateChild } from '../../propagate';
import { deleteUserResources, eraseNoticesAbout } from './cleanup';

export function startChildErasure(tx: Transaction, child: Child, now: Date): void {
  deleteLoginUser(tx, child);
  tx.delete(ref('children', child.id));
  tx.set(ref('erasedChildren', child.id), { id: child.id });
  tx.set(ref('childErasures', child.id), { id: child.id, child, startedAt: now });
}

async function eraseChildData(context: Context, child: Child, startedAt: Date): Promise<void> {
  // A concurrent call can have an earlier clock, and notices older than `startedAt` are deleted.
  const hookContext = { ...disableDeferral(context), now: max([context.now, startedAt]) };
  for (const area of lifecycles()) await area.eraseChild?.(hookContext, child);
  const subject = { id: child.id, name: child.firstName, erasureStartedAt: startedAt };
  await eraseNoticesAbout(subject);
  for (const id of getLoginIds(child)) await deleteUserResources(context, { ...subject, id });
}

type ChildIds = Pick<Child, 'id' | 'parentId' | 'loginUserId' | 'pastLoginIds'>;

/** Removes what a trigger or task read before the erasure and wrote after it. */
const repeatErasureStep = defineStep('repeatChildErasure', (context, ids: ChildIds) => {
  const anonymousChild: Child = {
    ...ids,
    guardianIds: [],
    guardianNames: {},
    firstName: '',
    birthYear: 0,
    sports: [],
    consent: null,
    permissions: noPermissions,
    createdAt: context.now,
  };
  return eraseChildData(context, anonymousChild, context.now);
});

/** A record that a sibling shared with `child` becomes readable by the sibling's other guardians. */
async function propagateSiblings(context: Context, child: Child): Promise<void> {
  for (const sibling of await readAll(queryGuardedChildren(child.parentId))) {
    if (sibling.guardianIds.some((id) => !child.guardianIds.includes(id)))
      await propagateChild(context, sibling.id);
  }
}

export async function finishChildErasure(
  context: Context,
  { child, startedAt }: ChildErasure,
): Promise<void> {
  const { id, parentId, loginUserId, pastLoginIds } = child;
  await eraseChildData(context, child, startedAt);
  await propagateSiblings(context, child);
  const steps = [repeatErasureStep({ id, parentId, loginUserId, pastLoginIds })];
  await storeDelayedTask({ id: `child-erasure-${id}`, steps, createdAt: startedAt });
  await ref('childErasures', id).delete();
}

/** Neither an open invoice nor a suspension blocks it. Succeeds if `childId` is already erased. */
export const eraseChild = handler(
  'eraseChild',
  { roles: adultRoles, limit: { perHour: 30 }, allowSuspended: true },
  async (context, { childId }) => {
    await db.runTransaction(async (tx) => {
      if (!(await read(ref('children', childId), tx))) return;
      startChildErasure(tx, await readChildAsParent(context, childId, tx), context.now);
    });
    const erasure = await read(ref('childErasures', childId));
    if (erasure?.child.parentId === context.caller.id) {
      await finishChildErasure(context, erasure);
    }
  },
);
