import type { User } from '../../data/account/records';
import { buildEmptyListing } from '../../domain/discover/content';
import type { Context } from '../core/context';
import type { Lifecycle } from '../core/lifecycle';
import { pagesOf, readAll } from '../core/store';
import { queryOwnerListings, updateListing } from './listingStore';
import { removeListing } from './removeListing';

async function refreshListings(context: Context, { id, role, zip }: User): Promise<void> {
  if (role === 'coach') {
    for await (const page of pagesOf(queryOwnerListings(id))) {
      for (const listing of page) await updateListing(context, listing);
    }
  } else if (role === 'trainer' || role === 'media') {
    const fresh = buildEmptyListing({
      id,
      ownerId: id,
      type: role,
      zip,
      chosenStatus: 'published',
      createdAt: context.now,
    });
    await updateListing(context, fresh, (stored) => (stored?.ownerId === id ? stored : fresh));
  }
}

export const discoverLifecycle: Lifecycle = {
  userChanged: refreshListings,
  proChanged: (context, _, user) => refreshListings(context, user),

  async eraseUser(context, user) {
    for (const { id } of await readAll(queryOwnerListings(user.id)))
      await removeListing(context, id);
  },

  async exportUser(user) {
    const listings = await readAll(queryOwnerListings(user.id));
    return { listings: listings.map(({ tags, cell, waitlist, ...listing }) => listing) };
  },
};
