import { adultRoles } from '../../../data/account/records';
import { Refusal } from '../../../data/refusal';
import { later, minuteMs } from '../../../domain/time';
import { listed } from '../../../domain/words';
import type { CallContext } from '../../core/context';
import { handler } from '../../core/handler';
import { db, read, ref } from '../../core/store';
import { readDeletionBlockers } from './deletionBlockers';
import { eraseAccount } from './eraseAccount';

const maxAuthAgeMs = 5 * minuteMs;
const maxInvoicesInMessage = 3;

async function requireNoBlockers(context: CallContext): Promise<void> {
  const blockers = await readDeletionBlockers(context);
  if (blockers.length === 0) return;
  const phrases = blockers.slice(0, maxInvoicesInMessage).map(({ title }) => `the ${title}`);
  const omittedCount = blockers.length - phrases.length;
  if (omittedCount > 0) phrases.push(`${omittedCount} more`);
  throw new Refusal('unsettled-invoices', `First settle or void ${listed(phrases)}.`);
}

/** Sets `deletedAt`, which revokes all access. Returns false if a concurrent call set it first. */
const markUserDeleted = (uid: string, now: Date) =>
  db.runTransaction(async (tx) => {
    const user = await read(ref('users', uid), tx);
    if (!user || user.deletedAt) return false;
    tx.update(ref('users', uid), { deletedAt: now });
    return true;
  });

export const listDeletionBlockers = handler(
  'listDeletionBlockers',
  { roles: adultRoles },
  readDeletionBlockers,
);

/** If this call is interrupted, the `finishAccountDeletions` job completes the erasure. */
export const deleteAccount = handler('deleteAccount', { roles: adultRoles }, async (context) => {
  const { caller, signIn, now } = context;
  if (later(signIn.at, maxAuthAgeMs) < now) {
    throw new Refusal('password-needed', 'Enter your password again.', 'password');
  }
  await requireNoBlockers(context);
  const isFirstCall = await markUserDeleted(caller.id, now);
  if (isFirstCall) await eraseAccount(context, { ...caller, deletedAt: now });
});
