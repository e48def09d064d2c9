import { adultRoles } from '../../../data/account/records';
import type { Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import type { Child } from '../../../data/family/records';
import { Refusal } from '../../../data/refusal';
import type { Task } from '../../../data/tasks';
import {
  applyStatusChange,
  countOpenSpots,
  isActive,
} from '../../../domain/discover/programs/enrollment';
import {
  acceptsSignUps,
  canSignUpAgain,
  getSignUpFeeCents,
} from '../../../domain/discover/programs/signUp';
import { requireOpenPro } from '../../account/standing';
import type { CallContext } from '../../core/context';
import { digest } from '../../core/digest';
import { handler } from '../../core/handler';
import { retryOnConflict } from '../../core/retryOnConflict';
import { db, notFound, read, readByIds, ref } from '../../core/store';
import { stageTask, startTask } from '../../core/tasks';
import { waitForAll } from '../../core/waitForAll';
import { readOwnChild } from '../../family/guardianship';
import { requireNotBlockedByPro } from '../../messages/blocks';
import { buildProgramCopy } from './copies';
import { writeEnrollment } from './enrollment';
import { settleProgramStep } from './settle';

const maxWaitlistLength = 400;

/** A listing shows its waitlist's ids, so an id holds something that only the family can read. */
const getRegistrationId = (listingId: string, child: Child) =>
  digest(`${listingId}/${child.id}/${+child.createdAt}`).slice(0, 24);

function buildRegistration(
  { caller, now }: CallContext,
  listing: Listing,
  child: Child,
  note: string,
): Registration {
  return {
    id: getRegistrationId(listing.id, child),
    listingId: listing.id,
    organizerId: listing.ownerId,
    teamId: listing.teamId,
    program: buildProgramCopy(listing),
    childId: child.id,
    childName: child.firstName,
    birthYear: child.birthYear,
    parentId: caller.id,
    parentName: caller.name,
    guardianIds: child.guardianIds,
    note,
    status: countOpenSpots(listing) > 0 ? 'submitted' : 'waitlisted',
    cause: 'family',
    feeCents: getSignUpFeeCents(listing, caller.id),
    invoiceId: null,
    replacedInvoiceIds: [],
    joinedRoster: false,
    settled: false,
    sequence: 0,
    submittedAt: now,
    acceptedAt: null,
  };
}

/** What signing up again keeps of the earlier registration, so that it can still be settled. */
function getRetainedFields(earlier: Registration): Partial<Registration> {
  if (!canSignUpAgain(earlier)) {
    const sentence = `The organizer declined ${earlier.childName}’s sign-up. Message them to ask again.`;
    throw new Refusal('already-declined', sentence, 'childIds');
  }
  const { settled, invoiceId, replacedInvoiceIds, joinedRoster, sequence } = earlier;
  return {
    invoiceId: settled ? null : invoiceId,
    replacedInvoiceIds,
    joinedRoster,
    sequence: sequence + 1,
  };
}

/** Stores the new registrations with the enrollment, and returns the task that follows. */
async function attemptSignUp(
  context: CallContext,
  listingId: string,
  children: Child[],
  note: string,
): Promise<Task | null> {
  // The listing is read first, so its precondition also covers the registrations read after it.
  const snapshot = await ref('listings', listingId).get();
  const ids = children.map((child) => getRegistrationId(listingId, child));
  const stored = await readByIds('registrations', ids);
  const active = stored.filter(({ status }) => isActive(status));
  const newChildren = children.filter(({ id }) => !active.some(({ childId }) => childId === id));
  if (newChildren.length === 0) {
    if (note === '' || active.some((registration) => registration.note === note)) return null;
    const message =
      'You’re already signed up, without this note. Send it to the organizer in Messages.';
    throw new Refusal('already-registered', message);
  }

  let listing = snapshot.data();
  if (!listing || !acceptsSignUps(listing, context.now)) {
    throw new Refusal('registration-closed', 'Registration for this program is closed.');
  }
  const batch = db.batch();
  for (const child of newChildren) {
    const earlier = stored.find(({ childId }) => childId === child.id);
    const registration: Registration = {
      ...buildRegistration(context, listing, child, note),
      ...(earlier && getRetainedFields(earlier)),
    };
    const { id, status } = registration;
    listing = applyStatusChange(listing, { id, from: earlier?.status, to: status });
    batch.set(ref('registrations', id), registration);
  }
  if (listing.waitlist.length > maxWaitlistLength) {
    throw new Refusal('waitlist-full', 'This program and its waitlist are both full.');
  }
  writeEnrollment(batch, listing, snapshot.updateTime);
  const task = stageTask(context, batch, [settleProgramStep(listingId)]);
  await batch.commit();
  return task;
}

export const registerChildren = handler(
  'registerChildren',
  { roles: adultRoles, limit: { perHour: 60 } },
  async (context, { listingId, childIds, note }) => {
    const [listing, children] = await Promise.all([
      read(ref('listings', listingId)),
      Promise.all(childIds.map((childId) => readOwnChild(context, childId))),
    ]);
    if (!listing || listing.status === 'draft') throw notFound('program');
    await waitForAll([
      requireOpenPro(context, listing.ownerId),
      requireNotBlockedByPro(listing.ownerId, context.caller.id),
    ]);

    const task = await retryOnConflict(() => attemptSignUp(context, listingId, children, note));
    await startTask(context, task);
    return { registrationIds: children.map((child) => getRegistrationId(listingId, child)) };
  },
);
