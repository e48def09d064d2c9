import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Button, IconButton, LoadStatus, Row, Stack, Text } from '..';
import type { MapPin, MapProps } from '../../data/discover/map';
import type { NearbyListing, Point } from '../../data/discover/search';
import type { Paged } from '../../data/loadable';
import { buildMapPins } from '../../domain/discover/mapPins';
import { space } from '../../theme';
import { ListingCard } from './ListingCard';

const minRadiusMiles = 3;

interface ResultsMapProps {
  MapView: ComponentType<MapProps>;
  origin: Point;
  results: Paged<NearbyListing>;
  onOpen: (listingId: string) => void;
}

/** Results as pins above the selected listing's card. The arrows step through every result. */
export function ResultsMap({ MapView, origin, results, onOpen }: ResultsMapProps) {
  const [selectedId, setSelectedId] = useState<string>();
  const listings = results.data ?? [];
  const selected = listings.find(({ id }) => id === selectedId) ?? listings[0];
  const pins = buildMapPins(listings);
  const selectedPin = selected && pins.find((pin) => pin.listingIds.includes(selected.id));
  if (!selected || !selectedPin) return null;

  const orderedIds = pins.flatMap((pin) => pin.listingIds);
  const index = orderedIds.indexOf(selected.id);
  const [previousId, nextId] = [orderedIds[index - 1], orderedIds[index + 1]];
  const positionAtPin = selectedPin.listingIds.indexOf(selected.id) + 1;
  const countAtPin = selectedPin.listingIds.length;
  const positionText = countAtPin > 1 ? `${positionAtPin} of ${countAtPin} in ` : '';

  // Pressing the selected pin again cycles through its listings.
  const selectPin = ({ id, listingIds }: MapPin) =>
    setSelectedId(listingIds[id === selectedPin.id ? positionAtPin % listingIds.length : 0]);

  return (
    <Stack grow gap="none">
      <View style={{ flex: 1 }}>
        <MapView
          center={origin}
          radiusMiles={Math.max(minRadiusMiles, ...listings.map(({ miles }) => miles))}
          pins={pins}
          selectedPinId={selectedPin.id}
          onSelectPin={selectPin}
        />
        {results.loadMore && (
          <View style={{ position: 'absolute', top: space.sm, left: space.sm }}>
            <Button small look="strong" label="Show more" onPress={results.loadMore} />
          </View>
        )}
      </View>
      <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <LoadStatus state={results} />
        <Row>
          <Text variant="label" aria-live="polite" numberOfLines={2} style={{ flex: 1 }}>
            {`${positionText}${selected.town} ${selected.zip}`}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label="Previous result"
            disabled={!previousId}
            onPress={() => setSelectedId(previousId)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next result"
            disabled={!nextId}
            onPress={() => setSelectedId(nextId)}
          />
        </Row>
        <ListingCard
          listing={selected}
          miles={selected.miles}
          onPress={() => onOpen(selected.id)}
        />
      </Stack>
    </Stack>
  );
}
