/**
 * Nearest-first search with few reads. A listing is located at its ZIP's centroid, so querying
 * ZIPs in order of distance returns listings in order. A count query costs one read, so counts
 * decide how many ZIPs each step fetches.
 */
import type { Point } from '../../data/discover/search';
import { chunked, sum, unique } from '../lists';
import { cellDegrees, getCell, getDistanceMiles, milesPerDegree } from './geo';

export interface AreaFilter {
  field: 'cell' | 'zip';
  values: string[];
}

interface Located {
  id: string;
  zip: string;
}

/** The queries of one search. Each call is one request to the database. */
export interface SearchIndex<Item> {
  maxValuesPerQuery: number;
  countMatches(area: AreaFilter): Promise<number>;
  /** Results are ordered by id. */
  fetchMatches(area: AreaFilter, page?: { afterId?: string; size: number }): Promise<Item[]>;
}

interface SearchRegion {
  origin: Point;
  miles: number;
  zipCentroids: readonly (Point & { zip: string })[];
}

/** Above this many matches in the covering cells, each step is counted before it is fetched. */
const denseMatchCount = 100;
/** The unneeded documents that a step may fetch, since another count would cost about as much. */
const maxSurplus = 3;

/**
 * The longest `in` list that production accepts beside `equalityCount` equality filters: at most
 * 30 disjunctions, and 100 filters and sort orders after `in` is expanded.
 */
export const getMaxValuesPerQuery = (equalityCount: number): number =>
  Math.min(30, Math.floor(99 / (equalityCount + 1)));

/** Code-unit order, which is Firestore's order for ASCII ids. */
function compareIds(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The ZIPs within the radius, nearest first, and the cells that cover them. */
function getCoverage({ origin, miles, zipCentroids }: SearchRegion) {
  const maxLatDelta = miles / milesPerDegree + cellDegrees;
  const candidates = zipCentroids.filter(({ lat }) => Math.abs(lat - origin.lat) <= maxLatDelta);
  const inRadius = candidates
    .map((centroid) => ({ centroid, distance: getDistanceMiles(origin, centroid) }))
    .filter(({ distance }) => distance <= miles)
    .sort((a, b) => a.distance - b.distance || compareIds(a.centroid.zip, b.centroid.zip));
  const cells = unique(inRadius.map(({ centroid }) => getCell(centroid)));
  return {
    milesByZip: new Map(inRadius.map(({ centroid, distance }) => [centroid.zip, distance])),
    cells,
    cellZipCount: candidates.filter((centroid) => cells.includes(getCell(centroid))).length,
  };
}

const splitArea = ({ field, values }: AreaFilter, size: number): AreaFilter[] =>
  chunked(values, size).map((chunk) => ({ field, values: chunk }));

async function countArea(index: SearchIndex<unknown>, area: AreaFilter): Promise<number> {
  const parts = splitArea(area, index.maxValuesPerQuery);
  return sum(await Promise.all(parts.map((part) => index.countMatches(part))));
}

async function fetchArea<Item>(index: SearchIndex<Item>, area: AreaFilter): Promise<Item[]> {
  const parts = splitArea(area, index.maxValuesPerQuery);
  return (await Promise.all(parts.map((part) => index.fetchMatches(part)))).flat();
}

/** The first `zipCount` of `zips`, rounded down to whole queries, since each query costs a read. */
function sliceStep(zips: string[], zipCount: number, maxValuesPerQuery: number): string[] {
  if (zipCount <= maxValuesPerQuery || zipCount >= zips.length) return zips.slice(0, zipCount);
  return zips.slice(0, zipCount - (zipCount % maxValuesPerQuery));
}

/** Shortens `zips` until it is a single ZIP or holds about `neededCount` matches. */
async function trimStep(index: SearchIndex<unknown>, zips: string[], neededCount: number) {
  let values = zips;
  while (values.length > 1) {
    const matchCount = await countArea(index, { field: 'zip', values });
    if (matchCount <= neededCount + maxSurplus) break;
    values = values.slice(0, Math.max(1, Math.floor((values.length * neededCount) / matchCount)));
  }
  return values;
}

/** Yields the matches in `zips`. A single ZIP can hold any number of them, so it is paged by id. */
async function* fetchStep<Item extends Located>(
  index: SearchIndex<Item>,
  zips: string[],
  getNeededCount: () => number,
): AsyncGenerator<Item[]> {
  const area: AreaFilter = { field: 'zip', values: zips };
  if (zips.length > 1) {
    yield fetchArea(index, area);
    return;
  }
  let afterId: string | undefined;
  do {
    const size = getNeededCount();
    const page = await index.fetchMatches(area, { afterId, size });
    afterId = page[size - 1]?.id;
    yield page;
  } while (afterId);
}

/** Yields batches of matches. Every item of a batch sorts after every item of the one before. */
async function* fetchOutward<Item extends Located>(
  index: SearchIndex<Item>,
  { milesByZip, cells, cellZipCount }: ReturnType<typeof getCoverage>,
  getNeededCount: () => number,
): AsyncGenerator<Item[]> {
  const cellArea: AreaFilter = { field: 'cell', values: cells };
  const totalCount = await countArea(index, cellArea);
  if (totalCount === 0) return;
  // The index may cap a count, so `totalCount` is exact only when it is not dense.
  const isDense = totalCount > denseMatchCount;

  const remainingZips = [...milesByZip.keys()];
  let matchesPerZip = totalCount / cellZipCount;
  const estimateStep = () =>
    sliceStep(remainingZips, Math.ceil(getNeededCount() / matchesPerZip), index.maxValuesPerQuery);

  const firstZipCount = estimateStep().length;
  const firstStepReads =
    firstZipCount * matchesPerZip + Math.ceil(firstZipCount / index.maxValuesPerQuery);
  if (!isDense && totalCount <= firstStepReads) {
    yield fetchArea(index, cellArea);
    return;
  }

  let unfetchedCount = totalCount;
  while (remainingZips.length > 0 && (isDense || unfetchedCount > 0)) {
    const zips = isDense ? await trimStep(index, estimateStep(), getNeededCount()) : estimateStep();
    let fetchedCount = 0;
    for await (const batch of fetchStep(index, zips, getNeededCount)) {
      fetchedCount += batch.length;
      yield batch;
    }
    remainingZips.splice(0, zips.length);
    unfetchedCount -= fetchedCount;
    // An empty step counts as half a match, which makes the next step wider.
    matchesPerZip = Math.max(fetchedCount, 0.5) / zips.length;
  }
}

/**
 * Returns a function that resolves to the first `count` matches by distance, ZIP and id. A later
 * call with a larger `count` reads only the additional matches. Calls must not overlap, and the
 * function must be discarded after a rejection.
 */
export function createNearestFinder<Item extends Located>(
  index: SearchIndex<Item>,
  region: SearchRegion,
  isIncluded: (item: Item) => boolean,
) {
  const coverage = getCoverage(region);
  const results: (Item & { miles: number })[] = [];
  let targetCount = 0;
  const batches = fetchOutward(index, coverage, () => targetCount - results.length);

  const rankBatch = (batch: Item[]) =>
    batch
      .flatMap((item) => {
        const miles = coverage.milesByZip.get(item.zip);
        return miles !== undefined && isIncluded(item) ? [{ ...item, miles }] : [];
      })
      .sort((a, b) => a.miles - b.miles || compareIds(a.zip, b.zip) || compareIds(a.id, b.id));

  return async function findNearest(count: number) {
    targetCount = count;
    while (results.length < count) {
      const batch = await batches.next();
      if (batch.done) break;
      results.push(...rankBatch(batch.value));
    }
    return results.slice(0, count);
  };
}
