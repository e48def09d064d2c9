/** The geometry of the keyless map: an equirectangular projection and label placement. */
import type { Point } from '../../../data/discover/search';
import { milesPerDegree, toRadians } from '../../../domain/discover/geo';
import { grouped, sum } from '../../../domain/lists';
import type { ZipPlace } from '../../../domain/zips';

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  center: Point;
  /** Where `center` is drawn. */
  centerPixel: Pixel;
  pixelsPerMile: number;
}

/** A rectangle, given by its center. */
export interface Box extends Pixel {
  width: number;
  height: number;
}

export interface Label extends Box {
  text: string;
}

const ringDistances = [1, 2, 5, 10, 25, 50];
const minRingRadius = 44;
const characterWidth = 7;
const labelHeight = 16;
/** The offsets that a label tries, in order, to avoid a collision. */
const labelOffsets: Pixel[] = [
  { x: 0, y: 0 },
  { x: 0, y: 32 },
  { x: 0, y: -32 },
  { x: -32, y: 44 },
  { x: 32, y: 44 },
  { x: -32, y: -44 },
  { x: 32, y: -44 },
];

export function projectPoint(
  { center, centerPixel, pixelsPerMile }: Viewport,
  point: Point,
): Pixel {
  const pixelsPerDegree = milesPerDegree * pixelsPerMile;
  return {
    x: centerPixel.x + (point.lng - center.lng) * pixelsPerDegree * Math.cos(toRadians(center.lat)),
    y: centerPixel.y - (point.lat - center.lat) * pixelsPerDegree,
  };
}

export const isInViewport = ({ width, height }: Viewport, { x, y }: Pixel, margin = 0): boolean =>
  x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;

export const getRings = ({ pixelsPerMile }: Viewport) =>
  ringDistances
    .map((miles) => ({ miles, radius: miles * pixelsPerMile }))
    .filter((ring) => ring.radius >= minRingRadius);

export const buildLabel = (text: string, pixel: Pixel): Label => ({
  ...pixel,
  text,
  width: (text.length + 2) * characterWidth,
  height: labelHeight,
});

/** One label for each town, at the mean of its ZIPs. Towns with more ZIPs come first. */
export function buildTownLabels(viewport: Viewport, zipPlaces: readonly ZipPlace[]): Label[] {
  return [...grouped(zipPlaces, (place) => `${place.city}, ${place.state}`)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([, places]) => {
      const city = places[0]?.city ?? '';
      const lat = sum(places.map((place) => place.lat)) / places.length;
      const lng = sum(places.map((place) => place.lng)) / places.length;
      return buildLabel(city, projectPoint(viewport, { lat, lng }));
    });
}

const doBoxesOverlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const fitsViewport = (viewport: Viewport, { x, y, width, height }: Box) =>
  isInViewport(viewport, { x: x - width / 2, y: y - height / 2 }) &&
  isInViewport(viewport, { x: x + width / 2, y: y + height / 2 });

/** Positions each label clear of `obstacles` and of earlier labels, and drops one that cannot fit. */
export function layOutLabels(viewport: Viewport, labels: Label[], obstacles: Box[]): Label[] {
  const positioned: Label[] = [];
  const isFree = (box: Box) =>
    fitsViewport(viewport, box) &&
    ![...obstacles, ...positioned].some((other) => doBoxesOverlap(box, other));
  for (const label of labels) {
    const candidate = labelOffsets
      .map((offset) => ({ ...label, x: label.x + offset.x, y: label.y + offset.y }))
      .find(isFree);
    if (candidate) positioned.push(candidate);
  }
  return positioned;
}
