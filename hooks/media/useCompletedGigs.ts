import { useState } from 'react';
import { watchCompletedGigs, watchDeliveries } from '../../api/media/deliveries';
import { allLoaded, mapLoadable } from '../../data/loadable';
import { usePro } from '../account/useAccount';
import { useLivePages } from '../useLivePages';

/** The signed-in media pro's completed gigs, each joined with its delivery if one exists. */
export function useCompletedGigs() {
  const proId = usePro().pro.id;
  const [mountedAt] = useState(() => new Date());
  const gigs = useLivePages((count) => watchCompletedGigs(proId, mountedAt, count));
  // Both lists are newest first, so N deliveries include every delivery of the first N gigs.
  const deliveries = useLivePages((count) => watchDeliveries('pro', proId, count));

  const joined = mapLoadable(allLoaded({ gigs, deliveries }), (loaded) =>
    loaded.gigs.map((gig) => ({
      ...gig,
      delivery: loaded.deliveries.find(({ id }) => id === gig.id),
    })),
  );
  function loadMore() {
    gigs.loadMore?.();
    deliveries.loadMore?.();
  }
  return { ...joined, loadMore };
}
