import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../../components';
import type { Point } from '../../../data/discover/search';
import { getDistanceMiles } from '../../../domain/discover/geo';
import { range } from '../../../domain/lists';
import { allZipPlaces, type ZipPlace } from '../../../domain/zips';
import { useTheme } from '../../../theme';
import {
  buildLabel,
  buildTownLabels,
  getRings,
  isInViewport,
  layOutLabels,
  projectPoint,
  type Box,
  type Viewport,
} from './mapLayout';

const loadedRadiusMiles = 120;
const zipRadiusMiles = 1.7;
const gridSpacing = 40;

function useNearbyZipPlaces({ lat, lng }: Point): ZipPlace[] {
  const [zipPlaces, setZipPlaces] = useState<ZipPlace[]>([]);
  useEffect(() => {
    const isNearby = (place: Point) => getDistanceMiles({ lat, lng }, place) <= loadedRadiusMiles;
    allZipPlaces().then((all) => setZipPlaces(all.filter(isNearby)), console.warn);
  }, [lat, lng]);
  return zipPlaces;
}

function buildGridPath({ width, height, centerPixel }: Viewport): string {
  const getOffsets = (length: number, origin: number) =>
    range(Math.ceil(length / gridSpacing) + 1).map(
      (index) => index * gridSpacing + (origin % gridSpacing),
    );
  const columns = getOffsets(width, centerPixel.x).map((x) => `M${x} 0v${height}`);
  const rows = getOffsets(height, centerPixel.y).map((y) => `M0 ${y}h${width}`);
  return [...columns, ...rows].join('');
}

interface BaseMapProps {
  viewport: Viewport;
  /** The pins and controls, which labels must avoid. */
  obstacles: Box[];
}

/** Built-up areas and town names from the ZIP table, and distance rings around the center. */
export function BaseMap({ viewport, obstacles }: BaseMapProps) {
  const { colors } = useTheme();
  const { width, height, centerPixel, pixelsPerMile } = viewport;
  const zipPlaces = useNearbyZipPlaces(viewport.center);
  const zipRadius = zipRadiusMiles * pixelsPerMile;
  const visiblePlaces = zipPlaces.filter((place) =>
    isInViewport(viewport, projectPoint(viewport, place), zipRadius),
  );
  const rings = getRings(viewport);
  const ringLabels = rings.map(({ miles, radius }) =>
    buildLabel(`${miles} mi`, { x: centerPixel.x - radius, y: centerPixel.y }),
  );
  const townLabels = buildTownLabels(viewport, zipPlaces);
  const labels = layOutLabels(viewport, [...ringLabels, ...townLabels], obstacles);
  const center = { cx: centerPixel.x, cy: centerPixel.y };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width={width} height={height}>
        <G opacity={0.55}>
          {visiblePlaces.map((place) => {
            const { x, y } = projectPoint(viewport, place);
            return <Circle key={place.zip} cx={x} cy={y} r={zipRadius} fill={colors.line} />;
          })}
        </G>
        <Path d={buildGridPath(viewport)} stroke={colors.background} />
        {rings.map(({ miles, radius }) => (
          <Circle
            key={miles}
            {...center}
            r={radius}
            fill="none"
            stroke={colors.lineStrong}
            strokeDasharray="3 5"
          />
        ))}
        <Circle {...center} r={26} fill={colors.accent} opacity={0.3} />
        <Circle {...center} r={6} fill={colors.strong} stroke={colors.onStrong} strokeWidth={2} />
      </Svg>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          color="secondary"
          centered
          selectable={false}
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            position: 'absolute',
            left: label.x - label.width / 2,
            top: label.y - label.height / 2,
            width: label.width,
            borderRadius: label.height / 2,
            backgroundColor: colors.tint,
          }}
        >
          {label.text}
        </Text>
      ))}
    </View>
  );
}
