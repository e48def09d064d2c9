import { getAboutText } from '../../domain/discover/tags';
import type { Reportable } from '../core/reportable';
import { notFound, read, ref } from '../core/store';
import { updateListing } from './listingStore';

export const listingReportable: Reportable = {
  async inspect({ caller }, { targetId }) {
    const listing = await read(ref('listings', targetId));
    if (listing?.status !== 'published' || caller.role === 'child') throw notFound('listing');
    const { title, schedule, address, owner, ownerId } = listing;
    const evidence = {
      authorId: ownerId,
      authorName: owner.name,
      text: [title, getAboutText(listing), schedule, address].filter(Boolean).join('\n\n'),
      mediaUrl: listing.photoUrl ?? owner.photoUrl,
      reported: true,
    };
    return { accusedId: ownerId, evidence: [evidence] };
  },

  async remove(context, { targetId }) {
    const listing = await read(ref('listings', targetId));
    if (!listing) return;
    await updateListing(
      context,
      listing,
      (stored) => stored && { ...stored, takenDown: 'removed' },
    );
  },
};
