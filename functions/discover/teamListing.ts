import type { Listing, ListingCore } from '../../data/discover/records';
import type { Team } from '../../data/teams/records';
import { buildEmptyListing } from '../../domain/discover/content';
import { hasFinished } from '../../domain/discover/visibility';
import type { Context } from '../core/context';
import { notFound, readAll } from '../core/store';
import { queryOwnerListings, updateListing } from './listingStore';
import { cancelProgram } from './programs/cancel';
import { syncProgramCopies } from './programs/copies';

async function readTryouts(team: Team): Promise<Listing[]> {
  const listings = await readAll(queryOwnerListings(team.coachId).where('teamId', '==', team.id));
  return listings.filter(({ type }) => type === 'tryout');
}

const applyArchiveState = (team: Team, listing: ListingCore): ListingCore =>
  listing.takenDown === 'removed'
    ? listing
    : { ...listing, takenDown: team.archivedAt ? 'archived' : null };

/** Gives a team its draft listing and keeps its name in step. Archiving takes down its tryouts too. */
export async function saveTeamListing(context: Context, team: Team): Promise<void> {
  const key = { id: team.listingId, ownerId: team.coachId };
  const listing = await updateListing(context, key, (stored, { user }) => {
    // A team whose listing was never created must still be archivable.
    if (team.archivedAt && stored?.teamId !== team.id) return undefined;
    if (stored && stored.teamId !== team.id) throw notFound('listing');
    const fresh = buildEmptyListing({
      ...key,
      type: 'team',
      teamId: team.id,
      zip: user.zip,
      createdAt: context.now,
    });
    return applyArchiveState(team, { ...fresh, ...stored, title: team.name, sport: team.sport });
  });
  if (listing) await syncProgramCopies(context, listing);

  for (const tryout of await readTryouts(team)) {
    await updateListing(context, tryout, (stored) => stored && applyArchiveState(team, stored));
  }
}

/** Cancels the undecided registrations for an archived `team` and for its unfinished tryouts. */
export async function cancelTeamRegistrations(context: Context, team: Team): Promise<void> {
  // A child who joined the roster another way took part, so their season was not cancelled.
  await cancelProgram(context, team.listingId, team.childIds);
  for (const tryout of await readTryouts(team)) {
    if (!hasFinished(tryout, context.now)) await cancelProgram(context, tryout.id);
  }
}
