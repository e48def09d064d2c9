import { useEffect, useMemo, useState } from 'react';
import { fetched } from '../../api/source';
import type { Point, SearchOrigin } from '../../data/discover/search';
import type { Loadable } from '../../data/loadable';
import { Refusal } from '../../data/refusal';
import { formatTown } from '../../domain/discover/compose';
import { getDistanceMiles } from '../../domain/discover/geo';
import { placeOfZip } from '../../domain/zips';
import { useAccount } from '../account/useAccount';
import { useDevice } from '../handedIn';
import { useLive } from '../useLive';

/** A smaller move keeps the origin, so that position jitter does not reset the list. */
const minOriginMoveMiles = 1;

async function getZipOrigin(zip: string): Promise<SearchOrigin> {
  const place = await placeOfZip(zip);
  return { lat: place.lat, lng: place.lng, source: 'zip', label: `Near ${formatTown(place)}` };
}

/**
 * The point that distances are measured from: the device's position if permission is granted,
 * and the profile's ZIP otherwise. Only `toggleOrigin` shows the permission dialog.
 */
export function useSearchOrigin() {
  const { zip } = useAccount().user;
  const { location } = useDevice();
  const zipOrigin = useLive(fetched(`zip-origin/${zip}`, () => getZipOrigin(zip)));
  const [position, setPosition] = useState<Point | null>(null);

  useEffect(() => {
    void location.getPosition({ canPrompt: false }).then((current) => {
      if (current) setPosition(current);
    });
  }, [location]);

  async function toggleOrigin() {
    if (position) return setPosition(null);
    const current = await location.getPosition({ canPrompt: true });
    if (!current) {
      const message = `Your location isn’t available, so distances are from your ZIP code, ${zip}.`;
      throw new Refusal('location-unavailable', message);
    }
    setPosition(current);
  }

  async function refreshPosition() {
    if (!position) return;
    const current = await location.getPosition({ canPrompt: false });
    if (!current || getDistanceMiles(position, current) < minOriginMoveMiles) return;
    // `latest` is null if the user switched to the ZIP in the meantime.
    setPosition((latest) => latest && current);
  }

  const deviceOrigin = useMemo(
    (): SearchOrigin | null => position && { ...position, source: 'device', label: 'Near you' },
    [position],
  );
  const origin: Loadable<SearchOrigin> = deviceOrigin
    ? { ...zipOrigin, data: deviceOrigin, loading: false, error: null }
    : zipOrigin;
  return { origin, toggleOrigin, refreshPosition };
}
