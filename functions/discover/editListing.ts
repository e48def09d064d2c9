/** What an owner does to their listing. */
import { proRoles } from '../../data/account/records';
import type { Listing, ListingCore } from '../../data/discover/records';
import { Refusal } from '../../data/refusal';
import type { Task, TaskStep } from '../../data/tasks';
import { standingExplanations, standingOf } from '../../domain/account/standing';
import type { Owner } from '../../domain/discover/compose';
import {
  buildEmptyListing,
  canDelete,
  getProgramDates,
  isProgramType,
  isTeamListing,
} from '../../domain/discover/content';
import { hiddenExplanations } from '../../domain/discover/format';
import { hasFinished } from '../../domain/discover/visibility';
import { placeOfZip } from '../../domain/zips';
import { requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { notFound, read, ref } from '../core/store';
import { stageTask, startTask } from '../core/tasks';
import { requireMediaUrls } from '../media/mediaUrls';
import { removeUnusedPhoto, removeUnusedPhotoStep } from '../media/unusedPhotos';
import { requireCoach, requireRunning } from '../teams/access';
import { requireOwnListing, updateListing } from './listingStore';
import { syncProgramCopiesStep } from './programs/copies';
import { promoteWaitlist } from './programs/enrollment';
import { settleProgramStep } from './programs/settle';
import { removeListing } from './removeListing';

const ownerOptions = { roles: proRoles, limit: { perHour: 200 } };

function listFollowUpSteps(
  { id, type, ownerId, photoUrl }: Listing,
  changed: ListingCore,
): TaskStep[] {
  const steps = isProgramType(type) ? [syncProgramCopiesStep(id), settleProgramStep(id)] : [];
  if (photoUrl && photoUrl !== changed.photoUrl)
    steps.push(removeUnusedPhotoStep({ ownerId, directory: 'listings', url: photoUrl }));
  return steps;
}

/** Stores an owner's change, and carries it through to the families who signed up. */
async function editOwnListing(
  context: CallContext,
  listingId: string,
  change: (stored: Listing | undefined, owner: Owner) => ListingCore,
): Promise<void> {
  await requireNotBarred(context);
  const key = { id: listingId, ownerId: context.caller.id };
  let task: Task | null = null;
  await updateListing(context, key, async (stored, owner, tx) => {
    const changed = change(stored, owner);
    if (!stored) return changed;
    task = stageTask(context, tx, listFollowUpSteps(stored, changed));
    return isProgramType(changed.type) ? promoteWaitlist(context, tx, stored, changed) : changed;
  });
  await startTask(context, task);
}

function publishListing({ now }: CallContext, listing: ListingCore, { pro }: Owner): ListingCore {
  if (listing.takenDown) throw new Refusal('taken-down', hiddenExplanations[listing.takenDown]);
  if (standingOf(pro, now) === 'lapsed') {
    throw new Refusal('pro-lapsed', standingExplanations.lapsed);
  }
  return { ...listing, chosenStatus: 'published' };
}

export const saveListing = handler('saveListing', ownerOptions, async (context, input) => {
  const { caller, now } = context;
  const { listingId: id, teamId: requestedTeamId, publish, ...content } = input;
  const { type, zip, photoUrl } = content;
  await requireMediaUrls({ photoUrl });
  const teamId = (type === 'tryout' && requestedTeamId) || null;
  if (teamId) requireRunning(await requireCoach(context, teamId));
  const dates = { ...getProgramDates(content), timeZone: (await placeOfZip(zip)).timeZone };

  await editOwnListing(context, id, (stored, owner) => {
    if (!stored && (caller.role !== 'coach' || !isProgramType(type))) {
      throw new Refusal('not-allowed', 'Only coaches and organizers can list a program.');
    }
    const before = stored
      ? requireOwnListing(context, stored)
      : buildEmptyListing({ id, ownerId: caller.id, type, zip, teamId, createdAt: now });
    if (before.type !== type) throw notFound('listing');
    if (dates.endDate !== before.endDate && hasFinished(dates, now)) {
      const field = type === 'tryout' ? 'startDate' : 'endDate';
      throw new Refusal('in-the-past', 'That has already passed. Pick a later date.', field);
    }
    const fromTeam = isTeamListing(before) && { title: before.title, sport: before.sport };
    const after = { ...before, ...content, ...fromTeam };
    return publish ? publishListing(context, after, owner) : after;
  });
});

export const setListingStatus = handler('setListingStatus', ownerOptions, (context, input) =>
  editOwnListing(context, input.listingId, (stored, owner) => {
    const listing = requireOwnListing(context, stored);
    return input.status === 'published'
      ? publishListing(context, listing, owner)
      : { ...listing, chosenStatus: 'hidden' };
  }),
);

export const setRegistrationTerms = handler(
  'setRegistrationTerms',
  ownerOptions,
  (context, { listingId, ...terms }) =>
    editOwnListing(context, listingId, (stored) => ({
      ...requireOwnListing(context, stored),
      ...terms,
    })),
);

export const deleteListing = handler(
  'deleteListing',
  ownerOptions,
  async (context, { listingId }) => {
    const stored = await read(ref('listings', listingId));
    if (!stored) return;
    if (!canDelete(requireOwnListing(context, stored))) {
      throw new Refusal('not-allowed', 'This listing can be hidden, but not deleted.');
    }
    await removeListing(context, listingId);
    const { ownerId, photoUrl } = stored;
    if (photoUrl)
      await removeUnusedPhoto(context, { ownerId, directory: 'listings', url: photoUrl });
  },
);
