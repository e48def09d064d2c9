import type { Context } from '../../core/context';
import { readAll } from '../../core/store';
import { transitionRegistration } from './enrollment';
import { queryTeamRegistrations } from './queries';
import { settleProgram } from './settle';

/**
 * Ends the accepted registrations of a child who was removed from the team's roster, which frees
 * their spot for the waitlist. Their invoices stay, for the coach to collect or void. Idempotent.
 */
export async function endTeamRegistrations(
  context: Context,
  teamId: string,
  childId: string,
): Promise<void> {
  for (const { id, listingId } of await readAll(queryTeamRegistrations(teamId, childId))) {
    await transitionRegistration(context, id, ({ status }) =>
      status === 'accepted'
        ? { status: 'withdrawn', cause: 'roster', invoiceId: null, joinedRoster: false }
        : null,
    );
    await settleProgram(context, listingId);
  }
}
