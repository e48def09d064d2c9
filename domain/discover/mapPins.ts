import type { MapPin } from '../../data/discover/map';
import type { Listing } from '../../data/discover/records';
import { getDistanceMiles } from './geo';

/** Distinct ZIPs, such as a town's and its post office boxes', can have almost one centroid. */
const mergeDistanceMiles = 0.25;

/** One pin for each location. Both the pins and their `listingIds` keep the order of `listings`. */
export function buildMapPins(listings: readonly Listing[]): MapPin[] {
  const pins: MapPin[] = [];
  for (const listing of listings) {
    const { id, zip, lat, lng, type, title, town } = listing;
    const pin = pins.find((candidate) => getDistanceMiles(candidate, listing) < mergeDistanceMiles);
    if (pin) {
      pin.listingIds.push(id);
      pin.label = `${pin.listingIds.length} listings in ${town} ${pin.id}`;
    } else {
      pins.push({ id: zip, lat, lng, type, label: title, listingIds: [id] });
    }
  }
  return pins;
}
