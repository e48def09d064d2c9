import {
  documentId,
  FieldPath,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { Listing } from '../../data/discover/records';
import type { ListingSearch, NearbyListing } from '../../data/discover/search';
import {
  createNearestFinder,
  getMaxValuesPerQuery,
  type AreaFilter,
  type SearchIndex,
} from '../../domain/discover/nearestSearch';
import { buildSearchTags } from '../../domain/discover/tags';
import { isListed } from '../../domain/discover/visibility';
import { allZipPlaces } from '../../domain/zips';
import { requireOnline } from '../network';
import { refetchAfterPendingTask } from '../pendingTasks';
import { fetched, type Source } from '../source';
import { fetchAll, records } from '../store';

/** Firestore bills one read for a count of up to 1,000 documents. */
const maxCountedDocuments = 1000;

type ListingFinder = (count: number) => Promise<NearbyListing[]>;

function createSearchIndex(tags: string[]): SearchIndex<Listing> {
  const equalities = [
    where('status', '==', 'published'),
    ...tags.map((tag) => where(new FieldPath('tags', tag), '==', true)),
  ];
  const buildQuery = ({ field, values }: AreaFilter) =>
    query(records('listings'), ...equalities, where(field, 'in', values));
  return {
    maxValuesPerQuery: getMaxValuesPerQuery(equalities.length),
    async countMatches(area) {
      const snapshot = await getCountFromServer(
        query(buildQuery(area), limit(maxCountedDocuments)),
      );
      return snapshot.data().count;
    },
    fetchMatches(area, page) {
      if (!page) return fetchAll(buildQuery(area));
      const cursor = page.afterId ? [startAfter(page.afterId)] : [];
      return fetchAll(query(buildQuery(area), orderBy(documentId()), ...cursor, limit(page.size)));
    },
  };
}

/** Resolves to a function that returns the nearest `count` matches. See `createNearestFinder`. */
export async function createListingFinder(search: ListingSearch): Promise<ListingFinder> {
  const region = { origin: search.origin, miles: search.miles, zipCentroids: await allZipPlaces() };
  return createNearestFinder(createSearchIndex(buildSearchTags(search)), region, (listing) =>
    isListed(listing, new Date()),
  );
}

/**
 * Returns the source of the nearest `count` matches, for `useLivePages`. A larger `count` continues
 * the last successful search. The same `count` runs the search again, which refreshes the results.
 */
export function createSearchSources(
  search: ListingSearch,
): (count: number) => Source<NearbyListing[]> {
  const { origin, miles } = search;
  const key = ['search', origin.lat, origin.lng, miles, ...buildSearchTags(search)].join('/');
  let idleSearch: { count: number; findNearest: ListingFinder } | undefined;

  async function fetchResults(count: number) {
    requireOnline();
    const resumable = idleSearch && idleSearch.count < count ? idleSearch : undefined;
    idleSearch = undefined;
    const findNearest = resumable?.findNearest ?? (await createListingFinder(search));
    const results = await findNearest(count);
    idleSearch = { count, findNearest };
    return results;
  }

  return (count) => refetchAfterPendingTask(fetched(`${key}/${count}`, () => fetchResults(count)));
}
