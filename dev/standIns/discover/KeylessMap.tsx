import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { IconButton, Stack, Tappable } from '../../../components';
import { PinMarker } from '../../../components/discover/PinMarker';
import type { MapProps } from '../../../data/discover/map';
import { space, touchTarget, useTheme } from '../../../theme';
import { BaseMap } from './BaseMap';
import { isInViewport, projectPoint, type Pixel, type Viewport } from './mapLayout';

const minZoom = 0.5;
const maxZoom = 32;
const initialCamera = { zoom: 1, panX: 0, panY: 0 };

const getPointer = ({ nativeEvent }: GestureResponderEvent): Pixel => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** A map for the browser that needs no API key. A new center or radius resets the camera. */
export function KeylessMap(props: MapProps) {
  const { center, radiusMiles } = props;
  return <PannableMap key={`${center.lat}/${center.lng}/${radiusMiles}`} {...props} />;
}

function PannableMap({ center, radiusMiles, pins, selectedPinId, onSelectPin }: MapProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [{ zoom, panX, panY }, setCamera] = useState(initialCamera);
  const lastPointer = useRef<Pixel>({ x: 0, y: 0 });

  const fittedDiameter = Math.min(width, height) - touchTarget - space.lg;
  const viewport: Viewport = {
    width,
    height,
    center,
    centerPixel: { x: width / 2 + panX, y: height / 2 + panY },
    pixelsPerMile: (zoom * fittedDiameter) / (2 * radiusMiles),
  };
  const markers = pins
    .map((pin) => ({
      pin,
      ...projectPoint(viewport, pin),
      width: touchTarget,
      height: touchTarget,
    }))
    .filter((marker) => isInViewport(viewport, marker));
  const zoomControlsBox = { x: width, y: 0, width: 2.5 * touchTarget, height: 5 * touchTarget };

  function startPan(event: GestureResponderEvent) {
    lastPointer.current = getPointer(event);
  }

  function movePan(event: GestureResponderEvent) {
    const pointer = getPointer(event);
    const [deltaX, deltaY] = [pointer.x - lastPointer.current.x, pointer.y - lastPointer.current.y];
    lastPointer.current = pointer;
    setCamera((camera) => ({ ...camera, panX: camera.panX + deltaX, panY: camera.panY + deltaY }));
  }

  const zoomBy = (factor: number) =>
    setCamera({ zoom: zoom * factor, panX: panX * factor, panY: panY * factor });

  return (
    <View
      style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.tint }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(onSelectPin)}
      onResponderGrant={startPan}
      onResponderMove={movePan}
    >
      {fittedDiameter > 0 && (
        <>
          <BaseMap
            viewport={viewport}
            obstacles={onSelectPin ? [...markers, zoomControlsBox] : markers}
          />
          {markers.map(({ pin, x, y }) => {
            const selected = pin.id === selectedPinId;
            const marker = <PinMarker pin={pin} selected={selected} />;
            return (
              <View
                key={pin.id}
                style={{
                  position: 'absolute',
                  left: x - touchTarget / 2,
                  top: y - touchTarget / 2,
                  zIndex: selected ? 1 : 0,
                }}
              >
                {onSelectPin ? (
                  <Tappable aria-label={`Pin: ${pin.label}`} onPress={() => onSelectPin(pin)}>
                    {marker}
                  </Tappable>
                ) : (
                  marker
                )}
              </View>
            );
          })}
        </>
      )}
      {onSelectPin && (
        <Stack gap="xs" style={{ position: 'absolute', top: space.sm, right: space.sm, zIndex: 2 }}>
          <IconButton
            look="onHero"
            icon={Plus}
            label="Zoom in"
            disabled={zoom >= maxZoom}
            onPress={() => zoomBy(2)}
          />
          <IconButton
            look="onHero"
            icon={Minus}
            label="Zoom out"
            disabled={zoom <= minZoom}
            onPress={() => zoomBy(0.5)}
          />
        </Stack>
      )}
    </View>
  );
}
