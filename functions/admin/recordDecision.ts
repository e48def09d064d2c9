import type { Transaction } from 'firebase-admin/firestore';
import type { AdminDecision } from '../../data/admin/records';
import type { CallContext } from '../core/context';
import { newId, ref } from '../core/store';

/** Written in the transaction that carries the decision out, so neither exists without the other. */
export function recordDecision(
  { caller, now }: CallContext,
  tx: Transaction,
  decision: Pick<AdminDecision, 'queue' | 'subjectId' | 'outcome' | 'note'>,
): void {
  const id = newId();
  tx.create(ref('adminDecisions', id), { ...decision, id, adminId: caller.id, decidedAt: now });
}
