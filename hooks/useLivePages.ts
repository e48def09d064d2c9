import { useState } from 'react';
import type { Source } from '../api/source';
import type { Paged } from '../data/loadable';
import { useLive } from './useLive';

interface PageRequest<Item> {
  /** The key of the list's first page. */
  listKey: string | undefined;
  count: number;
  /** Shown until `count` items have loaded. */
  previousItems: Item[];
}

/** A live list that loads one page at a time. The source's key must include `count`. */
export function useLivePages<Item>(
  getSource: ((count: number) => Source<Item[]>) | null,
  pageSize = 30,
): Paged<Item> {
  const firstPageSource = getSource?.(pageSize) ?? null;
  const listKey = firstPageSource?.key;
  const [lastRequest, setLastRequest] = useState<PageRequest<Item>>();
  const request = lastRequest?.listKey === listKey ? lastRequest : undefined;
  const count = request?.count ?? pageSize;

  // Only the first page is stored. It stays subscribed, which keeps its offline copy current.
  const firstPage = useLive(!request || firstPageSource?.stored ? firstPageSource : null);
  const allPages = useLive(request && getSource ? { ...getSource(count), stored: false } : null);
  const { data, isDenied, ...status } = request ? allPages : firstPage;

  return {
    ...status,
    data: isDenied ? undefined : (data ?? request?.previousItems),
    isPastFirstPage: request !== undefined,
    loadMore:
      data && data.length >= count
        ? () => setLastRequest({ listKey, count: count + pageSize, previousItems: data })
        : undefined,
  };
}
