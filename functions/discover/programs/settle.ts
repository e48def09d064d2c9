/** Makes the invoice, the roster and the notices follow a registration's status. Safe to repeat. */
import type { Registration } from '../../../data/discover/programs/records';
import { getFeeDueDate } from '../../../domain/discover/programs/signUp';
import type { Context } from '../../core/context';
import { sweep } from '../../core/job';
import { retryOnConflict } from '../../core/retryOnConflict';
import { collection, readAll, ref } from '../../core/store';
import { recordClient } from '../../money/clients';
import { issueInvoice, withdrawInvoice } from '../../money/issue';
import { notifyStatusChange } from './notices';
import { queryRegistrations } from './queries';
import { addToRoster, removeFromRoster } from './roster';

async function applyAcceptance(context: Context, registration: Registration) {
  const { id, organizerId, parentId, childId, teamId, invoiceId, program } = registration;
  const childIds = [childId];
  await addToRoster(context, registration);
  await recordClient(context, { proId: organizerId, parentId, childIds });
  if (!invoiceId) return;
  await issueInvoice(context, {
    invoiceId,
    issuerId: organizerId,
    payerId: parentId,
    childIds,
    items: [{ label: program.title, amountCents: registration.feeCents }],
    dueDate: getFeeDueDate(program, context.now),
    teamId,
    registrationId: id,
  });
}

async function revertAcceptance(context: Context, registration: Registration) {
  if (registration.invoiceId) await withdrawInvoice(context, registration.invoiceId);
  await removeFromRoster(context, registration);
}

/** Sets `settled` if the stored `sequence` is unchanged. Otherwise returns the newer registration. */
async function markSettled({ id, sequence }: Registration): Promise<Registration | undefined> {
  const snapshot = await ref('registrations', id).get();
  const current = snapshot.data();
  if (current?.sequence !== sequence) return current;
  await snapshot.ref.update(
    { settled: true, replacedInvoiceIds: [] },
    { lastUpdateTime: snapshot.updateTime },
  );
  return undefined;
}

export async function settleRegistration(
  context: Context,
  registration: Registration,
): Promise<void> {
  for (const invoiceId of registration.replacedInvoiceIds)
    await withdrawInvoice(context, invoiceId);
  if (registration.status === 'accepted') await applyAcceptance(context, registration);
  else await revertAcceptance(context, registration);
  await notifyStatusChange(context, registration);

  // After a concurrent transition, the effects above may have overwritten the newer ones.
  const newer = await retryOnConflict(() => markSettled(registration));
  if (newer) await settleRegistration(context, newer);
}

export async function settleProgram(context: Context, listingId: string): Promise<void> {
  const unsettled = queryRegistrations('listingId', listingId).where('settled', '==', false);
  for (const registration of await readAll(unsettled))
    await settleRegistration(context, registration);
}

/** Finishes what an interrupted call left, if nobody tried it again. */
export const settleRegistrations = sweep({
  schedule: 'every 15 minutes',
  due: () => collection('registrations').where('settled', '==', false),
  settle: settleRegistration,
});
