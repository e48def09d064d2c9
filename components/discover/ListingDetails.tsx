import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Button, Facts, Row, Section, Text, type PressHandler } from '..';
import type { MapProps } from '../../data/discover/map';
import type { Listing } from '../../data/discover/records';
import { payMethodLabels } from '../../data/money/records';
import { isProgramType } from '../../domain/discover/content';
import {
  formatAddress,
  formatAges,
  formatAvailability,
  formatDays,
  formatFee,
  formatHours,
  formatSkill,
} from '../../domain/discover/format';
import { buildMapPins } from '../../domain/discover/mapPins';
import { getAboutText } from '../../domain/discover/tags';
import { getUsableMethods } from '../../domain/money/methods';
import { radius } from '../../theme';

const mapRadiusMiles = 3;

/** The parts of the details that depend on what the entry hands in. */
export interface ListingCapabilities {
  /** Null where no map is available. */
  MapView: ComponentType<MapProps> | null;
  cardsAvailable: boolean;
  onDirections: (address: string) => ReturnType<PressHandler>;
}

interface ListingDetailsProps extends ListingCapabilities {
  listing: Listing;
  /** Sections shown between the description and the location. */
  children?: ReactNode;
}

export function ListingDetails(props: ListingDetailsProps) {
  const { listing, MapView, cardsAvailable, onDirections, children } = props;
  const aboutText = getAboutText(listing);
  const address = formatAddress(listing);
  const payMethods = getUsableMethods(listing.owner.methods, cardsAvailable);
  return (
    <>
      <Facts
        rows={{
          Price: formatFee(listing),
          When: formatDays(listing),
          Time: formatHours(listing),
          Schedule: listing.schedule,
          Ages: formatAges(listing),
          Level: listing.type !== 'media' && formatSkill(listing),
          Registration: isProgramType(listing.type) && formatAvailability(listing),
        }}
      />
      {aboutText ? (
        <Section title="About">
          <Text selectable>{aboutText}</Text>
        </Section>
      ) : null}
      {children}
      <Section title="Location">
        {MapView && (
          <View
            accessible
            role="img"
            aria-label={`Map of ${listing.town}`}
            style={{
              height: 160,
              borderRadius: radius.card,
              overflow: 'hidden',
              pointerEvents: 'none',
            }}
          >
            <MapView
              center={listing}
              radiusMiles={mapRadiusMiles}
              pins={buildMapPins([listing])}
              selectedPinId={listing.zip}
            />
          </View>
        )}
        <Row gap="md">
          <Text selectable style={{ flex: 1 }}>
            {address}
          </Text>
          <Button
            small
            look="tinted"
            icon={Navigation}
            label="Directions"
            onPress={() => onDirections(address)}
          />
        </Row>
        {MapView && (
          <Text variant="detail" color="secondary">
            The pin marks the middle of the ZIP code.
          </Text>
        )}
      </Section>
      {payMethods.length > 0 && (
        <Section title="Ways to pay">
          <Row wrap>
            {payMethods.map((method) => (
              <Badge key={method} label={payMethodLabels[method]} tone="finished" />
            ))}
          </Row>
          <Text variant="detail" color="secondary">
            You pay the stated price. Pinnie adds no fees.
          </Text>
        </Section>
      )}
    </>
  );
}
