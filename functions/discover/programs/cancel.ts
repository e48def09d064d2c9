import type { Registration } from '../../../data/discover/programs/records';
import { noDates } from '../../../domain/discover/content';
import { isActive } from '../../../domain/discover/programs/enrollment';
import { hasFinished } from '../../../domain/discover/visibility';
import type { Context } from '../../core/context';
import { pagesOf, readAll, ref } from '../../core/store';
import { disableDeferral } from '../../core/tasks';
import { transitionRegistration } from './enrollment';
import { notifyFamily } from './notices';
import { queryRegistrations } from './queries';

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
  }
}

/** Takes an upcoming tryout off the calendars of the children whom it has already put on the team. */
export async function cancelTryoutForAccepted(context: Context, listingId: string): Promise<void> {
  const accepted = queryRegistrations('listingId', listingId).where('status', '==', 'accepted');
  for (const registration of await readAll(accepted)) {
    const { id, program, childName, sequence } = registration;
    if (!program.startDate || hasFinished(program, context.now)) continue;
    await notifyFamily(context, registration, {
      key: `tryout-cancelled/${id}`,
      title: `${program.title} was cancelled`,
      body: `${childName} stays on the team.`,
    });
    await ref('registrations', id).update({
      program: { ...program, ...noDates },
      sequence: sequence + 1,
    });
  }
}
