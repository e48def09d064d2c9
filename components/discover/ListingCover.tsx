import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldDrawing, Icon } from '..';
import type { Listing } from '../../data/discover/records';
import type { Sport } from '../../data/sports';
import { isProgramType } from '../../domain/discover/content';
import { radius, useTheme } from '../../theme';
import { listingIcons } from './listingIcons';

interface ListingCoverProps {
  sport: Sport;
  photoUrl?: string | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An ink panel with a drawing of the sport's field, which the photo covers once it has loaded. */
export function ListingCover({ sport, photoUrl, style, children }: ListingCoverProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.hero },
        style,
      ]}
    >
      <FieldDrawing sport={sport} />
      {photoUrl ? (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            source={photoUrl}
            accessibilityLabel="Listing photo"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : null}
      {children}
    </View>
  );
}

export function ListingThumbnail({ listing, size = 64 }: { listing: Listing; size?: number }) {
  const { type, sport, owner } = listing;
  const photoUrl = isProgramType(type) ? listing.photoUrl : (owner.photoUrl ?? listing.photoUrl);
  return (
    <ListingCover
      sport={sport}
      photoUrl={photoUrl}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {!photoUrl && <Icon glyph={listingIcons[type]} size={size * 0.4} color="accent" />}
    </ListingCover>
  );
}
