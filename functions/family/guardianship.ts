import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import { canAddGuardian, maxGuardians } from '../../domain/family/guardians';
import type { CallContext } from '../core/context';
import { collection, notFound, read, ref } from '../core/store';

export const queryGuardedChildren = (uid: string) =>
  collection('children').where('guardianIds', 'array-contains', uid);

export const queryManagedChildren = (uid: string) =>
  collection('children').where('parentId', '==', uid);

/** Family features follow guardianship, not role. */
export async function readOwnChild(
  { caller }: CallContext,
  childId: string,
  tx?: Transaction,
): Promise<Child> {
  const child = await read(ref('children', childId), tx);
  if (!child?.guardianIds.includes(caller.id)) throw notFound('child');
  return child;
}

/** Authorizes changes to a child's profile, login, permissions, guardians and data. */
export async function readChildAsParent(
  context: CallContext,
  childId: string,
  tx?: Transaction,
): Promise<Child> {
  const child = await readOwnChild(context, childId, tx);
  if (child.parentId !== context.caller.id) {
    throw new Refusal('not-allowed', 'Only the parent who manages this child can do that.');
  }
  return child;
}

/** Returns the login's uid. */
export function requireLogin({ firstName, loginUserId }: Child): string {
  if (!loginUserId) throw new Refusal('no-login', `${firstName} doesn’t have a login.`);
  return loginUserId;
}

export function requireGuardianCapacity(child: Child): void {
  if (canAddGuardian(child)) return;
  const message = `${child.firstName} already has ${maxGuardians} guardians, which is the most a child can have.`;
  throw new Refusal('too-many-guardians', message, 'childIds');
}
