import { Avatar, Button, Card, ListRow, Row, Stack, Text } from '..';
import type { NearbyListing } from '../../data/discover/search';
import { getGigPriceCents } from '../../domain/booking/gigs';
import { formatRating } from '../../domain/booking/reviews/rating';
import { formatPrice } from '../../domain/cents';
import { formatMiles } from '../../domain/discover/geo';
import type { Span } from '../../domain/time';

interface AvailableProCardProps {
  listing: NearbyListing;
  /** The time to cover, which determines the price. */
  span: Span;
  onOpenPortfolio: () => void;
  onRequest: () => void;
}

export function AvailableProCard(props: AvailableProCardProps) {
  const { listing, span, onOpenPortfolio, onRequest } = props;
  const { name, photoUrl, bio } = listing.owner;
  return (
    <Card>
      <ListRow
        frame="bare"
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        title={name}
        detail={`${formatRating(listing)} · ${formatMiles(listing.miles)}`}
        trailing={
          <Stack gap="none" style={{ alignItems: 'flex-end' }}>
            <Text variant="figure">{formatPrice(getGigPriceCents(listing.feeCents, span))}</Text>
            <Text variant="caption" color="secondary">
              in total
            </Text>
          </Stack>
        }
      />
      {bio ? (
        <Text variant="detail" numberOfLines={2}>
          {bio}
        </Text>
      ) : null}
      <Row>
        <Button
          small
          grow
          look="outline"
          label="Portfolio"
          name={`Portfolio of ${name}`}
          onPress={onOpenPortfolio}
        />
        <Button small grow label="Request" name={`Request ${name}`} onPress={onRequest} />
      </Row>
    </Card>
  );
}
