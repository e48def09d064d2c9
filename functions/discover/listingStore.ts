import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Listing, ListingCore } from '../../data/discover/records';
import { composeListing, getListingZip, type Owner } from '../../domain/discover/compose';
import { findZipPlace, placeOfZip } from '../../domain/zips';
import type { CallContext, Context } from '../core/context';
import { collection, db, notFound, read, ref } from '../core/store';

type ListingUpdate = (
  stored: Listing | undefined,
  owner: Owner,
  tx: Transaction,
) => ListingCore | undefined | Promise<ListingCore | undefined>;

export const queryOwnerListings = (ownerId: string) =>
  collection('listings').where('ownerId', '==', ownerId);

export function requireOwnListing({ caller }: CallContext, listing: Listing | undefined): Listing {
  if (listing?.ownerId !== caller.id) throw notFound('listing');
  return listing;
}

/**
 * Stores a listing with everything that follows from its content, its owner and the clock.
 * Without a revision it only brings those up to date. Safe to repeat, in any order.
 */
export function updateListing(
  { now }: Context,
  { id, ownerId }: Pick<Listing, 'id' | 'ownerId'>,
  revise: ListingUpdate = (stored) => stored,
): Promise<Listing | undefined> {
  return db.runTransaction(async (tx) => {
    const [stored, user, pro] = await Promise.all([
      read(ref('listings', id), tx),
      read(ref('users', ownerId), tx),
      read(ref('proProfiles', ownerId), tx),
    ]);
    if (!user || user.deletedAt || !pro) return undefined;
    const owner = { user, pro };
    const core = await revise(stored, owner, tx);
    if (!core) return undefined;
    // The rules accept any five digits as `user.zip`. An unknown one must not block hiding a listing.
    const place = (await findZipPlace(getListingZip(core, owner))) ?? (await placeOfZip(core.zip));
    const listing = composeListing(core, owner, place, now);
    if (!isDeepStrictEqual(listing, stored)) tx.set(ref('listings', id), listing);
    return listing;
  });
}
