import { Badge, ListRow } from '..';
import type { Listing } from '../../data/discover/records';
import { isProgramType } from '../../domain/discover/content';
import { formatDays, formatEnrollment, formatTypeAndSports } from '../../domain/discover/format';
import { getListingBadge } from './badges';
import { ListingThumbnail } from './ListingCover';

/** A listing as its owner sees it in a list: with its status and enrollment. */
export function OwnListingRow({ listing, onPress }: { listing: Listing; onPress: () => void }) {
  return (
    <ListRow
      leading={<ListingThumbnail listing={listing} size={56} />}
      title={listing.title}
      detail={[
        formatTypeAndSports(listing),
        formatDays(listing),
        isProgramType(listing.type) && formatEnrollment(listing),
      ]}
      onPress={onPress}
    >
      <Badge {...getListingBadge(listing)} />
    </ListRow>
  );
}
