import type { Registration } from '../../../data/discover/programs/records';
import { isFeeRetained } from '../../../domain/discover/programs/signUp';
import { readAll } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { transitionRegistration } from './enrollment';
import { queryTeamRegistrations } from './queries';

interface RosterRemoval {
  teamId: string;
  childId: string;
  change: 'removed' | 'left';
}

/**
 * Ends the accepted registrations of a child who is off the team's roster, which frees their spot
 * for the waitlist. Leaving costs what withdrawing would. After a removal, the invoice stays for
 * the coach to collect or void.
 */
export const endTeamRegistrationsStep = defineStep(
  'endTeamRegistrations',
  async (context, { teamId, childId, change }: RosterRemoval) => {
    // `context.now` is the time of the removal, so a later acceptance stands.
    const isEnded = ({ status, acceptedAt }: Registration) =>
      status === 'accepted' && acceptedAt !== null && acceptedAt <= context.now;
    for (const { id } of await readAll(queryTeamRegistrations(teamId, childId))) {
      await transitionRegistration(context, id, (registration, listing) => {
        if (!isEnded(registration)) return null;
        const keepsFee =
          change === 'removed' ||
          listing?.takenDown === 'archived' ||
          isFeeRetained(registration, context.now);
        const invoiceId = keepsFee ? null : registration.invoiceId;
        return { status: 'withdrawn', cause: 'roster', invoiceId, joinedRoster: false };
      });
    }
  },
);
