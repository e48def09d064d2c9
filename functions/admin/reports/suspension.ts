import type { Transaction } from 'firebase-admin/firestore';
import { isProRole, type User } from '../../../data/account/records';
import type { Context } from '../../core/context';
import { handler } from '../../core/handler';
import { db, notFound, read, ref } from '../../core/store';
import { propagatePro, propagateUser } from '../../propagate';
import { recordDecision } from '../recordDecision';

export function setSuspension(tx: Transaction, user: User, suspendedAt: Date | null): void {
  tx.update(ref('users', user.id), { suspendedAt });
  if (isProRole(user.role)) tx.update(ref('proProfiles', user.id), { suspendedAt });
}

export async function propagateSuspension(context: Context, userId: string): Promise<void> {
  await propagateUser(context, userId);
  await propagatePro(context, userId);
}

export const liftSuspension = handler(
  'liftSuspension',
  { roles: ['admin'] },
  async (context, { userId }) => {
    await db.runTransaction(async (tx) => {
      const user = await read(ref('users', userId), tx);
      if (!user || user.deletedAt) throw notFound('account');
      if (!user.suspendedAt) return;
      setSuspension(tx, user, null);
      recordDecision(context, tx, {
        queue: 'report',
        subjectId: userId,
        outcome: 'reinstated',
        note: '',
      });
    });
    await propagateSuspension(context, userId);
  },
);
