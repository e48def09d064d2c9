import type { Registration } from '../../../data/discover/programs/records';
import { isActive } from '../../../domain/discover/programs/enrollment';
import { hasFinished } from '../../../domain/discover/visibility';
import type { Context } from '../../core/context';
import { pagesOf } from '../../core/store';
import { disableDeferral } from '../../core/tasks';
import { transitionRegistration } from './enrollment';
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
    for (const { id, childId } of page.filter(isCancellable)) {
      if (exemptChildIds.includes(childId)) continue;
      await transitionRegistration(disableDeferral(context), id, (current) =>
        isCancellable(current) ? { status: 'declined', cause: 'cancellation' } : null,
      );
    }
  }
}
