import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { View } from 'react-native';
import MapView, { Marker, type Provider, type Region } from 'react-native-maps';
import { PinMarker } from '../../components/discover/PinMarker';
import type { MapProps } from '../../data/discover/map';
import type { Point } from '../../data/discover/search';
import { milesPerDegree, toRadians } from '../../domain/discover/geo';
import { radius, useTheme } from '../../theme';

/** Keeps a marker at the edge of the radius inside the view. */
const marginFactor = 1.2;
const centerAnchor = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function getRegion(center: Point, radiusMiles: number): Region {
  const latitudeDelta = (2 * radiusMiles * marginFactor) / milesPerDegree;
  const longitudeDelta = latitudeDelta / Math.cos(toRadians(center.lat));
  return { ...toCoordinate(center), latitudeDelta, longitudeDelta };
}

const isInRegion = (region: Region, { lat, lng }: Point): boolean =>
  Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
  Math.abs(lng - region.longitude) <= region.longitudeDelta / 2;

export function NativeMap(props: MapProps & { provider: Provider }) {
  const { provider, center, radiusMiles, pins, selectedPinId, onSelectPin } = props;
  const { dark, colors } = useTheme();
  const map = useRef<MapView>(null);
  const { lat, lng } = center;
  const region = useMemo(() => getRegion({ lat, lng }, radiusMiles), [lat, lng, radiusMiles]);
  const isInteractive = Boolean(onSelectPin);

  // `initialRegion` is read once, and a controlled `region` would undo the user's panning.
  const appliedRegion = useRef(region);
  const visibleRegion = useRef(region);
  useEffect(() => {
    if (appliedRegion.current !== region) map.current?.animateToRegion(region);
    appliedRegion.current = region;
    visibleRegion.current = region;
  }, [region]);

  // The result arrows can select a pin that the user has panned or zoomed away from.
  const revealSelectedPin = useEffectEvent(() => {
    const pin = pins.find(({ id }) => id === selectedPinId);
    if (pin && !isInRegion(visibleRegion.current, pin)) {
      map.current?.animateToRegion({ ...visibleRegion.current, ...toCoordinate(pin) });
    }
  });
  useEffect(() => revealSelectedPin(), [selectedPinId]);

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      provider={provider}
      initialRegion={region}
      onRegionChangeComplete={(newRegion) => {
        visibleRegion.current = newRegion;
      }}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {isInteractive && (
        <Marker
          coordinate={toCoordinate(center)}
          anchor={centerAnchor}
          accessibilityLabel="Search center"
        >
          <View
            style={{
              width: 16,
              height: 16,
              borderRadius: radius.pill,
              borderWidth: 3,
              borderColor: colors.onStrong,
              backgroundColor: colors.strong,
            }}
          />
        </Marker>
      )}
      {pins.map((pin) => {
        const selected = pin.id === selectedPinId;
        return (
          <Marker
            // Google Maps caches a marker's view as a bitmap, so a changed one is remounted.
            key={`${pin.id}/${pin.type}/${pin.listingIds.length}/${selected}`}
            coordinate={toCoordinate(pin)}
            anchor={centerAnchor}
            zIndex={selected ? 2 : 1}
            accessibilityLabel={pin.label}
            onPress={() => onSelectPin?.(pin)}
          >
            <PinMarker pin={pin} selected={selected} />
          </Marker>
        );
      })}
    </MapView>
  );
}
