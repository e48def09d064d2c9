import type { Point } from '../../data/discover/search';

const earthRadiusMiles = 3958.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const milesPerDegree = toRadians(1) * earthRadiusMiles;

/** By the haversine formula. */
export function getDistanceMiles(a: Point, b: Point): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * earthRadiusMiles * Math.asin(Math.sqrt(haversine));
}

export const cellDegrees = 0.5;

export const getCell = ({ lat, lng }: Point): string =>
  `${Math.floor(lat / cellDegrees)},${Math.floor(lng / cellDegrees)}`;

/** Distances run between the middles of ZIPs, so a short one is not given to the tenth. */
export const formatMiles = (miles: number): string =>
  miles < 1 ? 'Under 1 mi' : `${miles.toFixed(miles < 9.95 ? 1 : 0)} mi`;
