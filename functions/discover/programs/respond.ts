/** The organizer's decision on a registration, and the family's withdrawal. */
import { adultRoles } from '../../../data/account/records';
import type { Registration } from '../../../data/discover/programs/records';
import { Refusal } from '../../../data/refusal';
import { hiddenExplanations } from '../../../domain/discover/format';
import { countOpenSpots, isActive } from '../../../domain/discover/programs/enrollment';
import {
  canDecide,
  canWithdraw,
  isFeeRetained,
  isProgramOver,
  statusByDecision,
} from '../../../domain/discover/programs/signUp';
import { requireGoodStanding, requireNotBarred } from '../../account/standing';
import type { Context } from '../../core/context';
import { handler } from '../../core/handler';
import { notFound } from '../../core/store';
import { transitionRegistration } from './enrollment';
import { requireRosterSpot } from './roster';

const createFinishedRefusal = () => new Refusal('finished', 'This program has already finished.');

async function transitionExisting(
  ...[context, ...transition]: Parameters<typeof transitionRegistration>
) {
  const registration = await transitionRegistration(context, ...transition);
  if (!registration) throw notFound('registration');
}

export const decideRegistration = handler(
  'decideRegistration',
  { roles: ['coach'], limit: { perHour: 2000 } },
  async (context, { registrationId, decision }) => {
    await (decision === 'accept' ? requireGoodStanding : requireNotBarred)(context);
    const transition = { status: statusByDecision[decision], cause: 'organizer' } as const;

    await transitionExisting(context, registrationId, async (registration, listing) => {
      const { organizerId, status, childName } = registration;
      if (organizerId !== context.caller.id || !listing) throw notFound('registration');
      if (status === transition.status) return null;
      if (!canDecide(registration)) {
        throw new Refusal('withdrawn', `${childName} is no longer signed up.`);
      }
      if (listing.takenDown === 'archived' && (decision === 'accept' || status === 'accepted')) {
        throw new Refusal('team-archived', hiddenExplanations.archived);
      }
      const needsSpot = decision === 'accept' && status !== 'submitted';
      if (needsSpot && isProgramOver(registration.program, context.now)) {
        throw createFinishedRefusal();
      }
      if (needsSpot && countOpenSpots(listing) <= 0) {
        throw new Refusal(
          'program-full',
          'Every spot is taken. Raise the capacity or free a spot.',
        );
      }
      if (decision === 'accept') await requireRosterSpot(registration);
      return transition;
    });
  },
);

/** A fee that stands leaves the registration, and is the organizer's to keep or void. */
export const buildWithdrawal = ({ now }: Context, registration: Registration) =>
  isActive(registration.status)
    ? ({
        status: 'withdrawn',
        cause: 'family',
        invoiceId: isFeeRetained(registration, now) ? null : registration.invoiceId,
      } as const)
    : null;

export const withdrawRegistration = handler(
  'withdrawRegistration',
  { roles: adultRoles, limit: { perHour: 60 } },
  (context, { registrationId }) =>
    transitionExisting(context, registrationId, (registration, listing) => {
      if (!registration.guardianIds.includes(context.caller.id)) throw notFound('registration');
      const transition = buildWithdrawal(context, registration);
      const seasonIsOver = listing?.takenDown === 'archived' && registration.status === 'accepted';
      if (transition && (seasonIsOver || !canWithdraw(registration, context.now))) {
        throw createFinishedRefusal();
      }
      return transition;
    }),
);
