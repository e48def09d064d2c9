/** A registration's status and its program's enrollment always change in one commit. */
import type { DocumentReference, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import type { Registration } from '../../../data/discover/programs/records';
import type { Listing, ListingCore } from '../../../data/discover/records';
import type { Task } from '../../../data/tasks';
import { standingOf } from '../../../domain/account/standing';
import { applyStatusChange, getPromotedIds } from '../../../domain/discover/programs/enrollment';
import { isSelective } from '../../../domain/discover/programs/signUp';
import { hasBegun, hasFinished } from '../../../domain/discover/visibility';
import { readPro } from '../../account/standing';
import type { Context } from '../../core/context';
import { retryOnConflict } from '../../core/retryOnConflict';
import { db, readByIds, ref } from '../../core/store';
import { stageTask, startTask } from '../../core/tasks';
import { settleProgramStep } from './settle';

type Transition = Pick<Registration, 'status' | 'cause'> & Partial<Registration>;

type TransitionSelector = (
  registration: Registration,
  listing: Listing | undefined,
) => Transition | null | Promise<Transition | null>;

/** A transaction or a write batch. */
interface RegistrationWriter {
  update(document: DocumentReference<Registration, Registration>, update: Transition): unknown;
}

function buildUpdate(registration: Registration, transition: Transition, now: Date) {
  const { id, feeCents, sequence, settled, invoiceId, replacedInvoiceIds } = registration;
  const update: Transition = { ...transition, sequence: sequence + 1, settled: false };
  if (transition.status === 'accepted') {
    update.acceptedAt = now;
    // Each acceptance has its own invoice, since an earlier one may be void.
    update.invoiceId = feeCents > 0 ? `fee-${id}-${sequence}` : null;
    if (invoiceId && !settled) update.replacedInvoiceIds = [...replacedInvoiceIds, invoiceId];
  }
  return update;
}

/** The batch fails if the listing has changed since `lastUpdateTime`. */
export function writeEnrollment(
  batch: WriteBatch,
  { id, enrolledCount, waitlist }: ListingCore,
  lastUpdateTime: Timestamp | undefined,
): void {
  batch.update(ref('listings', id), { enrolledCount, waitlist }, { lastUpdateTime });
}

/**
 * Gives the spots freed between `before` and `after` to the head of the waitlist. Returns the
 * resulting listing, which the caller must store with the same `writer`.
 */
export async function promoteWaitlist(
  { now }: Context,
  writer: RegistrationWriter,
  before: Listing,
  after: ListingCore,
): Promise<ListingCore> {
  const ids = hasFinished(before, now) ? [] : getPromotedIds(before, after);
  if (ids.length === 0) return after;
  const [promoted, organizer] = await Promise.all([
    readByIds('registrations', ids),
    readPro(before.ownerId),
  ]);
  // Acceptance bills the full fee, so once the program has begun it needs the organizer's decision.
  const needsDecision =
    isSelective(before) ||
    hasBegun(before, now) ||
    before.takenDown !== null ||
    standingOf(organizer, now) !== 'good';
  const status = needsDecision ? 'submitted' : 'accepted';
  for (const registration of promoted) {
    const update = buildUpdate(registration, { status, cause: 'waitlist' }, now);
    writer.update(ref('registrations', registration.id), update);
  }
  return promoted.reduce(
    (program, { id }) => applyStatusChange(program, { id, from: 'waitlisted', to: status }),
    after,
  );
}

async function attemptTransition(
  context: Context,
  registrationId: string,
  getTransition: TransitionSelector,
): Promise<{ registration?: Registration; task: Task | null }> {
  const snapshot = await ref('registrations', registrationId).get();
  const registration = snapshot.data();
  if (!registration) return { task: null };
  const listingSnapshot = await ref('listings', registration.listingId).get();
  const storedListing = listingSnapshot.data();
  // A registration outlives its deleted listing, whose id another organizer could reuse.
  const listing = storedListing?.ownerId === registration.organizerId ? storedListing : undefined;
  const transition = await getTransition(registration, listing);
  if (!transition) return { registration, task: null };

  const batch = db.batch();
  const update = buildUpdate(registration, transition, context.now);
  batch.update(snapshot.ref, update, { lastUpdateTime: snapshot.updateTime });
  if (listing) {
    const change = { id: registrationId, from: registration.status, to: transition.status };
    let enrollment: ListingCore = applyStatusChange(listing, change);
    if (transition.cause !== 'cancellation') {
      enrollment = await promoteWaitlist(context, batch, listing, enrollment);
    }
    writeEnrollment(batch, enrollment, listingSnapshot.updateTime);
  }
  const task = stageTask(context, batch, [settleProgramStep(registration.listingId)]);
  await batch.commit();
  return { registration, task };
}

/**
 * Applies the result of `getTransition`, unless it is null, and promotes the waitlist. Returns the
 * registration as it was before, or undefined if it does not exist.
 */
export async function transitionRegistration(
  context: Context,
  registrationId: string,
  getTransition: TransitionSelector,
): Promise<Registration | undefined> {
  const { registration, task } = await retryOnConflict(() =>
    attemptTransition(context, registrationId, getTransition),
  );
  await startTask(context, task);
  return registration;
}
