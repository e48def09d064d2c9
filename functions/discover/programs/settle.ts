/** Makes the invoice, the roster and the notices follow a registration's status. Safe to repeat. */
import type { Registration } from '../../../data/discover/programs/records';
import { getFeeDueDate } from '../../../domain/discover/programs/signUp';
import { attemptEach } from '../../core/attemptEach';
import type { Context } from '../../core/context';
import { retryOnConflict } from '../../core/retryOnConflict';
import { readAll, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { recordClient } from '../../money/clients';
import { issueInvoice, withdrawInvoice } from '../../money/issue';
import { notifyStatusChange } from './notices';
import { queryRegistrations } from './queries';
import { removeFromRoster, tryAddToRoster } from './roster';

/** Returns false if the roster refused the child, which has undone the acceptance. */
async function applyAcceptance(context: Context, registration: Registration) {
  const { id, organizerId, parentId, childId, teamId, invoiceId, program } = registration;
  const childIds = [childId];
  if (!(await tryAddToRoster(context, registration))) return false;
  await recordClient(context, { proId: organizerId, parentId, childIds });
  if (!invoiceId) return true;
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
  return true;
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
  if (registration.status !== 'accepted') await revertAcceptance(context, registration);
  else if (!(await applyAcceptance(context, registration))) return;
  await notifyStatusChange(context, registration);

  // After a concurrent transition, the effects above may have overwritten the newer ones.
  const newer = await retryOnConflict(() => markSettled(registration));
  if (newer) await settleRegistration(context, newer);
}

export const settleProgramStep = defineStep('settleProgram', async (context, listingId: string) => {
  const unsettled = queryRegistrations('listingId', listingId).where('settled', '==', false);
  await attemptEach(await readAll(unsettled), (registration) =>
    settleRegistration(context, registration),
  );
});
