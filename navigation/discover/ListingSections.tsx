import { watchWindows } from '../../api/booking/schedule';
import { ListingDetails } from '../../components/discover/ListingDetails';
import { WeeklyHours } from '../../components/discover/WeeklyHours';
import type { Listing } from '../../data/discover/records';
import { isProgramType } from '../../domain/discover/content';
import { useLive } from '../../hooks/useLive';
import { ReviewsPreview } from '../booking/reviews/ReviewsPreview';
import { PortfolioPreview } from '../media/PortfolioPreview';
import { useListingCapabilities } from './listingActions';

/** Everything below a listing's hero that its owner and its visitors both see. */
export function ListingSections({ listing }: { listing: Listing }) {
  const { type, ownerId } = listing;
  const capabilities = useListingCapabilities();
  const windows = useLive(type === 'trainer' ? watchWindows(ownerId) : null);
  return (
    <ListingDetails listing={listing} {...capabilities}>
      {type === 'trainer' && <WeeklyHours windows={windows} timeZone={listing.timeZone} />}
      {type === 'media' && <PortfolioPreview proId={ownerId} />}
      {!isProgramType(type) && <ReviewsPreview proId={ownerId} />}
    </ListingDetails>
  );
}
