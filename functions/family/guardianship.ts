import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import type { CallContext } from '../core/context';
import { notFound, read, ref } from '../core/store';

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
