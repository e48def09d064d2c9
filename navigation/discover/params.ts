import type { ProgramType } from '../../data/discover/records';

export interface DiscoverParams {
  Listing: { listingId: string };
  Explore: undefined;
  MyListings: undefined;
  NewListing: { type: ProgramType; teamId?: string };
  EditListing: { listingId: string };
  CopyListing: { listingId: string };
}
