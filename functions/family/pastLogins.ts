import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import { collection, readAll } from '../core/store';

/** Returns the child who signed in as `userId` before that login was replaced or removed. */
export async function readChildByPastLogin(
  userId: string,
  tx?: Transaction,
): Promise<Child | undefined> {
  const query = collection('children').where('pastLoginIds', 'array-contains', userId).limit(1);
  const [child] = await readAll(query, tx);
  return child;
}
