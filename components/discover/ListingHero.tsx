import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Avatar, Badge, Icon, IconTile, Row, Stack, Text } from '..';
import type { Listing } from '../../data/discover/records';
import { formatRating } from '../../domain/booking/reviews/rating';
import { isProgramType } from '../../domain/discover/content';
import { formatTypeAndSports } from '../../domain/discover/format';
import { radius, space } from '../../theme';
import { verifiedBadge } from './badges';
import { ListingCover } from './ListingCover';
import { listingIcons } from './listingIcons';

export function ListingHero({ listing }: { listing: Listing }) {
  const { type, title, sport, photoUrl, owner } = listing;
  const isProgram = isProgramType(type);
  return (
    <View style={{ borderRadius: radius.sheet, overflow: 'hidden' }}>
      {photoUrl ? (
        <ListingCover
          sport={sport}
          photoUrl={photoUrl}
          style={{ aspectRatio: 2, borderRadius: 0 }}
        />
      ) : null}
      <ListingCover sport={sport} style={{ padding: space.xl, gap: space.md, borderRadius: 0 }}>
        {isProgram ? (
          !photoUrl && <IconTile icon={listingIcons[type]} size={56} accent />
        ) : (
          <Avatar name={owner.name} photoUrl={owner.photoUrl} size={72} ringed />
        )}
        <Stack gap="xs">
          <Text variant="overline" color="accent">
            {formatTypeAndSports(listing)}
          </Text>
          <Text variant="title" color="onHero" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail" color="onHeroSecondary">
            {isProgram ? `${listing.town} · Run by ${owner.name}` : listing.town}
          </Text>
        </Stack>
        <Row gap="md" wrap>
          {listing.verified && <Badge {...verifiedBadge} />}
          {!isProgram && (
            <Row gap="xs">
              {listing.ratingCount > 0 && (
                <Icon glyph={Star} size={16} color="accent" fill="accent" />
              )}
              <Text variant="label" color="onHero">
                {formatRating(listing)}
              </Text>
            </Row>
          )}
        </Row>
      </ListingCover>
    </View>
  );
}
