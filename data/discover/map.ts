import type { ListingType } from './records';
import type { Point } from './search';

/** One marker, for all the listings at one location. */
export interface MapPin extends Point {
  id: string;
  /** The accessible name. */
  label: string;
  listingIds: string[];
  /** The type of the first listing. */
  type: ListingType;
}

/** The props of the map component that the entry hands in. The map fills its parent. */
export interface MapProps {
  center: Point;
  /** The distance from `center` that the initial view must contain. */
  radiusMiles: number;
  pins: MapPin[];
  selectedPinId?: string;
  /** Without this handler the map is static, and does not mark `center` as the search origin. */
  onSelectPin?: (pin: MapPin) => void;
}
