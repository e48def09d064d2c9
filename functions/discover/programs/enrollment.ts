/** A registration's status and its program's enrollment always change in one transaction. */
import type { Transaction } from 'firebase-admin/firestore';
import type { Registration } from '../../../data/discover/programs/records';
import type { Listing, ListingCore } from '../../../data/discover/records';
import { standingOf } from '../../../domain/account/standing';
import { applyStatusChange, getPromotedIds } from '../../../domain/discover/programs/enrollment';
import { isSelective } from '../../../domain/discover/programs/signUp';
import { hasBegun, hasFinished } from '../../../domain/discover/visibility';
import { readPro } from '../../account/standing';
import type { Context } from '../../core/context';
import { db, read, readByIds, ref } from '../../core/store';

type Transition = Pick<Registration, 'status' | 'cause'> & Partial<Registration>;

function writeTransition(
  tx: Transaction,
  { id, feeCents, sequence }: Registration,
  transition: Transition,
  now: Date,
) {
  const update = { ...transition, sequence: sequence + 1, settled: false };
  if (transition.status === 'accepted') {
    update.acceptedAt = now;
    // Each acceptance has its own invoice, since an earlier one may be void.
    if (feeCents > 0) update.invoiceId = `fee-${id}-${sequence}`;
  }
  tx.update(ref('registrations', id), update);
}

export function writeEnrollment(
  tx: Transaction,
  { id, enrolledCount, waitlist }: ListingCore,
): void {
  tx.update(ref('listings', id), { enrolledCount, waitlist });
}

/** Gives freed spots to the head of the waitlist. It reads and then writes, so call it after any read. */
export async function promoteWaitlist(
  { now }: Context,
  tx: Transaction,
  before: Listing,
  after: ListingCore,
): Promise<ListingCore> {
  const ids = hasFinished(before, now) ? [] : getPromotedIds(before, after);
  if (ids.length === 0) return after;
  const [promoted, organizer] = await Promise.all([
    readByIds('registrations', ids, tx),
    readPro(before.ownerId, tx),
  ]);
  // Nobody is billed in full for a program that is under way without the organizer's word.
  const needsDecision =
    isSelective(before) || hasBegun(before, now) || standingOf(organizer, now) !== 'good';
  const status = needsDecision ? 'submitted' : 'accepted';
  for (const registration of promoted)
    writeTransition(tx, registration, { status, cause: 'waitlist' }, now);
  return promoted.reduce(
    (program, { id }) => applyStatusChange(program, { id, from: 'waitlisted', to: status }),
    after,
  );
}

/**
 * Applies the transition that `decide` gives, if any, and moves the waitlist up behind it. Gives the
 * registration as it was, or undefined if there is none. The caller then settles the program.
 */
export function transitionRegistration(
  context: Context,
  registrationId: string,
  decide: (registration: Registration, listing: Listing | undefined) => Transition | null,
): Promise<Registration | undefined> {
  return db.runTransaction(async (tx) => {
    const registration = await read(ref('registrations', registrationId), tx);
    if (!registration) return undefined;
    const stored = await read(ref('listings', registration.listingId), tx);
    // A registration outlives its deleted listing, whose id another organizer could reuse.
    const listing = stored?.ownerId === registration.organizerId ? stored : undefined;
    const transition = decide(registration, listing);
    if (!transition) return registration;
    if (listing) {
      const { id, status: from } = registration;
      const after = applyStatusChange(listing, { id, from, to: transition.status });
      const shouldPromote = transition.cause !== 'cancellation';
      writeEnrollment(
        tx,
        shouldPromote ? await promoteWaitlist(context, tx, listing, after) : after,
      );
    }
    writeTransition(tx, registration, transition, context.now);
    return registration;
  });
}
