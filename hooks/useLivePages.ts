import { useState } from 'react';
import type { Source } from '../api/source';
import type { Paged } from '../data/loadable';
import { useLive } from './useLive';

/** A live list that grows a page at a time. The source's key must include the count. */
export function useLivePages<Item>(
  sourceOf: ((count: number) => Source<Item[]>) | null,
  pageSize = 30,
): Paged<Item> {
  const list = sourceOf?.(pageSize).key;
  const [growth, setGrowth] = useState<{ list?: string; count: number; shown: Item[] }>();
  const grown = growth?.list === list ? growth : undefined;
  const count = grown?.count ?? pageSize;

  const source = sourceOf?.(count);
  // Only the first page is kept for offline reading.
  const state = useLive(source ? { ...source, stored: source.stored && !grown } : null);
  const { data } = state;

  return {
    ...state,
    data: data ?? grown?.shown,
    loadMore:
      data && data.length >= count
        ? () => setGrowth({ list, count: count + pageSize, shown: data })
        : undefined,
  };
}
