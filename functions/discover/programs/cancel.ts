import { FieldValue } from 'firebase-admin/firestore';
import type { Registration } from '../../../data/discover/programs/records';
import { isActive } from '../../../domain/discover/programs/enrollment';
import { hasFinished } from '../../../domain/discover/visibility';
import type { Context } from '../../core/context';
import { pagesOf, ref } from '../../core/store';
import { disableDeferral } from '../../core/tasks';
import { transitionRegistration } from './enrollment';
import { notifyFamily } from './notices';
import { queryRegistrations } from './queries';

/** Cancels an upcoming tryout's date for a child whom it has already put on the team. */
async function cancelTryoutDate(context: Context, registration: Registration): Promise<void> {
  const { id, program, childName, isDateCancelled } = registration;
  if (program.type !== 'tryout' || isDateCancelled || hasFinished(program, context.now)) return;
  await notifyFamily(context, registration, {
    key: `tryout-cancelled/${id}`,
    title: `${program.title} was cancelled`,
    body: `${childName} doesn’t need to go.`,
  });
  await ref('registrations', id).update({
    isDateCancelled: true,
    sequence: FieldValue.increment(1),
  });
}

/**
 * Cancels the program's registrations, except those of `exemptChildIds`. Their families are
 * notified, and their invoices withdrawn.
 */
export async function cancelProgram(
  context: Context,
  listingId: string,
  exemptChildIds: readonly string[] = [],
): Promise<void> {
  // A place on a roster is the team's to end, and a finished program's fee was earned.
  const isCancellable = ({ status, teamId, program }: Registration) =>
    status === 'accepted' ? !teamId && !hasFinished(program, context.now) : isActive(status);

  for await (const page of pagesOf(queryRegistrations('listingId', listingId))) {
    for (const { id, childId, program } of page.filter(isCancellable)) {
      if (exemptChildIds.includes(childId)) continue;
      const cause = hasFinished(program, context.now) ? 'closure' : 'cancellation';
      await transitionRegistration(disableDeferral(context), id, (current) =>
        isCancellable(current) ? { status: 'declined', cause } : null,
      );
    }
    for (const registration of page.filter(({ status, teamId }) => status === 'accepted' && teamId))
      await cancelTryoutDate(context, registration);
  }
}
