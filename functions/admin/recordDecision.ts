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
  const record = { ...decision, id: newId(), adminId: caller.id, decidedAt: now };
  tx.create(ref('adminDecisions', record.id), record);
}
