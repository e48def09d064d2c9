import fc from 'fast-check';
import { range } from '../../lists';
import { getCell, getDistanceMiles } from '../geo';
import { createNearestFinder } from '../nearestSearch';

const origin = { lat: 40, lng: -75 };

const buildItem = (id, centroid) => ({ ...centroid, id, cell: getCell(centroid), isListed: true });

/** An in-memory index over `items`, which counts reads as Firestore bills them. */
function createIndex(items, maxValuesPerQuery = 30) {
  const selectItems = ({ field, values }) =>
    items.filter((item) => values.includes(item[field])).sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    maxValuesPerQuery,
    readCount: 0,
    async countMatches(area) {
      this.readCount += 1;
      return Math.min(1000, selectItems(area).length);
    },
    async fetchMatches(area, { afterId = '', size = Infinity } = {}) {
      const page = selectItems(area)
        .filter(({ id }) => id > afterId)
        .slice(0, size);
      this.readCount += 1 + page.length;
      return page;
    },
  };
}

const createFinder = (index, zipCentroids, miles) =>
  createNearestFinder(index, { origin, miles, zipCentroids }, (item) => item.isListed);

test('D1: returns only what is inside the radius, nearest first and once each', async () => {
  const centroids = [
    { zip: 'A', lat: 40.14, lng: -75 },
    { zip: 'B', lat: 40.15, lng: -75 },
    { zip: 'C', lat: 40.13, lng: -75.17 },
    { zip: 'D', lat: 40, lng: -75.18 },
  ];
  const index = createIndex(centroids.map((centroid) => buildItem(centroid.zip, centroid)));

  const results = await createFinder(index, centroids, 10)(20);

  expect(results.map(({ id, miles }) => [id, miles.toFixed(2)])).toEqual([
    ['D', '9.53'],
    ['A', '9.67'],
  ]);
});

test('every page equals a brute-force search', async () => {
  const offset = fc.integer({ min: -16, max: 16 }).map((step) => step / 20);
  const scenario = fc.record({
    offsets: fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 150, size: 'max' }),
    placements: fc.array(fc.tuple(fc.nat(), fc.nat(9)), { maxLength: 600, size: 'max' }),
    miles: fc.constantFrom(5, 10, 25, 50),
    pageSize: fc.integer({ min: 1, max: 25 }),
    maxValuesPerQuery: fc.integer({ min: 7, max: 30 }),
  });

  const property = fc.asyncProperty(scenario, async (given) => {
    const centroids = given.offsets.map(([latOffset, lngOffset], index) => ({
      zip: String(10000 + index),
      lat: origin.lat + latOffset,
      lng: origin.lng + lngOffset,
    }));
    const items = given.placements.map(([zipIndex, expiry], index) => ({
      ...buildItem(`item${index}`, centroids[zipIndex % centroids.length]),
      isListed: expiry > 0,
    }));
    const expectedIds = items
      .map((item) => ({ ...item, miles: getDistanceMiles(origin, item) }))
      .filter((item) => item.isListed && item.miles <= given.miles)
      .sort((a, b) => a.miles - b.miles || (a.zip + a.id < b.zip + b.id ? -1 : 1))
      .map(({ id }) => id);
    const findNearest = createFinder(
      createIndex(items, given.maxValuesPerQuery),
      centroids,
      given.miles,
    );

    for (const count of [given.pageSize, 2 * given.pageSize, 3 * given.pageSize, 1000]) {
      const ids = (await findNearest(count)).map(({ id }) => id);
      expect(ids).toEqual(expectedIds.slice(0, count));
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});

test('reads at most two documents a result from a ZIP with thousands of listings', async () => {
  const centroids = [{ zip: '10000', ...origin }];
  const index = createIndex(range(3000).map((number) => buildItem(`item${number}`, centroids[0])));

  await createFinder(index, centroids, 25)(20);

  expect(index.readCount).toBeLessThanOrEqual(40);
});

test('makes no query when no ZIP is within the radius', async () => {
  const index = createIndex([]);

  const results = await createFinder(index, [{ zip: '90012', lat: 34, lng: -118 }], 50)(20);

  expect([results, index.readCount]).toEqual([[], 0]);
});
