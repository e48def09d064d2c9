import { Badge, Card, Row, Stack, Text, type PressHandler } from '..';
import type { Listing } from '../../data/discover/records';
import { formatRating } from '../../domain/booking/reviews/rating';
import { isProgramType } from '../../domain/discover/content';
import {
  formatAges,
  formatDays,
  formatFee,
  formatTypeAndSports,
} from '../../domain/discover/format';
import { formatMiles } from '../../domain/discover/geo';
import { space } from '../../theme';
import { StarIcon } from '../booking/reviews/Stars';
import { verifiedBadge } from './badges';
import { ListingThumbnail } from './ListingCover';

interface ListingCardProps {
  listing: Listing;
  /** The distance from the search origin. */
  miles?: number;
  onPress?: PressHandler;
}

export function ListingCard({ listing, miles, onPress }: ListingCardProps) {
  const fee = formatFee(listing);
  return (
    <Card onPress={onPress} style={{ padding: space.md }}>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <ListingThumbnail listing={listing} />
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {formatTypeAndSports(listing)}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {miles === undefined ? listing.town : `${formatMiles(miles)} · ${listing.town}`}
          </Text>
          {isProgramType(listing.type) ? (
            <Text variant="detail" numberOfLines={1}>
              {[formatDays(listing), formatAges(listing)].filter(Boolean).join(' · ')}
            </Text>
          ) : (
            <Row gap="xs">
              <StarIcon filled={listing.ratingCount > 0} size={14} />
              <Text variant="detail">{formatRating(listing)}</Text>
            </Row>
          )}
          <Row wrap style={{ marginTop: space.xs, justifyContent: 'space-between' }}>
            {listing.verified && <Badge {...verifiedBadge} />}
            {fee ? <Text variant="label">{fee}</Text> : null}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
