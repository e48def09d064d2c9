import type { Transaction } from 'firebase-admin/firestore';
import { isProRole } from '../../../data/account/records';
import { handler } from '../../core/handler';
import { db, notFound, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { propagatePro, propagateUser } from '../../propagate';
import { recordDecision } from '../recordDecision';
import { readPerson, type Person } from './people';

export function setSuspension(
  tx: Transaction,
  { user, childId }: Person,
  suspendedAt: Date | null,
): void {
  if (childId) tx.update(ref('children', childId), { loginSuspendedAt: suspendedAt });
  if (!user || user.deletedAt) return;
  tx.update(ref('users', user.id), { suspendedAt });
  if (isProRole(user.role)) tx.update(ref('proProfiles', user.id), { suspendedAt });
}

export const propagateSuspensionStep = defineStep(
  'propagateSuspension',
  async (context, userId: string) => {
    await propagateUser(context, userId);
    await propagatePro(context, userId);
  },
);

export const liftSuspension = handler(
  'liftSuspension',
  { roles: ['admin'] },
  async (context, { userId }) => {
    await db.runTransaction(async (tx) => {
      const accused = await readPerson(userId, tx);
      if (!accused?.user || accused.user.deletedAt) throw notFound('account');
      if (!accused.user.suspendedAt) return;
      setSuspension(tx, accused, null);
      recordDecision(context, tx, {
        queue: 'report',
        subjectId: userId,
        outcome: 'reinstated',
        note: '',
      });
    });
  },
);
