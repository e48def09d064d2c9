import { useEffect, useMemo, useState } from 'react';
import { createSearchSources } from '../../api/discover/search';
import {
  searchPageSize,
  type ListingFilters,
  type NearbyListing,
  type Point,
} from '../../data/discover/search';
import type { Loadable, Paged } from '../../data/loadable';
import { isListed } from '../../domain/discover/visibility';
import { useLivePages } from '../useLivePages';
import { useNow } from '../useNow';

const debounceMs = 300;

function useDebouncedText(text: string): string {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), debounceMs);
    return () => clearTimeout(timer);
  }, [text]);
  return debounced;
}

/** The matching listings, nearest first. `retry` refreshes them and keeps the current ones shown. */
export function useListingSearch(
  origin: Loadable<Point>,
  filters: ListingFilters,
  typedText: string,
): Paged<NearbyListing> {
  const now = useNow();
  const text = useDebouncedText(typedText);
  const point = origin.data;
  const sources = useMemo(
    () => (point ? createSearchSources({ ...filters, origin: point, text }) : null),
    [point, filters, text],
  );
  const results = useLivePages(sources, searchPageSize);
  if (!point) return { ...origin, data: undefined };
  return { ...results, data: results.data?.filter((listing) => isListed(listing, now)) };
}
