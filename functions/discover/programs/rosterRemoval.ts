import type { Registration } from '../../../data/discover/programs/records';
import { readAll } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { transitionRegistration } from './enrollment';
import { queryTeamRegistrations } from './queries';

/**
 * Ends the accepted registrations of a child who was removed from the team's roster, which frees
 * their spot for the waitlist. Their invoices stay, for the coach to collect or void.
 */
export const endTeamRegistrationsStep = defineStep(
  'endTeamRegistrations',
  async (context, { teamId, childId }: { teamId: string; childId: string }) => {
    // `context.now` is the time of the removal, so a later acceptance stands.
    const isEnded = ({ status, acceptedAt }: Registration) =>
      status === 'accepted' && acceptedAt !== null && acceptedAt <= context.now;
    for (const { id } of await readAll(queryTeamRegistrations(teamId, childId))) {
      await transitionRegistration(context, id, (registration) =>
        isEnded(registration)
          ? { status: 'withdrawn', cause: 'roster', invoiceId: null, joinedRoster: false }
          : null,
      );
    }
  },
);
