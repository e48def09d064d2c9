import { sweep } from '../core/job';
import { collection } from '../core/store';
import { updateListing } from './listingStore';

/** Hides finished programs, and the listings of pros whose trial or plan has run out. */
export const hideExpiredListings = sweep({
  schedule: 'every 15 minutes',
  due: (now) => collection('listings').where('visibleUntil', '<=', now),
  settle: (context, listing) => updateListing(context, listing),
});
