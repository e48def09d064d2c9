import { getCountFromServer } from 'firebase/firestore';
import { noFilters } from '../../../data/discover/search';
import { fetchAll } from '../../store';
import { createSearchSources } from '../search';

// A query is the flat list of its filters and sort orders.
jest.mock('firebase/firestore', () => ({
  FieldPath: class {},
  documentId: () => '__name__',
  query: (...parts) => parts.flat(),
  where: (_field, operator, value) => ({ operator, value }),
  orderBy: () => ({ operator: 'orderBy' }),
  limit: () => [],
  startAfter: () => [],
  getCountFromServer: jest.fn(),
}));
jest.mock('../../store', () => ({ records: () => [], fetchAll: jest.fn() }));

const manhattan = { ...noFilters, origin: { lat: 40.75, lng: -73.99 }, miles: 50, text: '' };
const allFilters = { type: 'camp', sport: 'golf', ageGroup: 'U9', skill: 'elite' };

const readSource = (source) => new Promise((resolve, reject) => source.subscribe(resolve, reject));

beforeEach(() => {
  // The cells hold matches but the ZIPs do not, so the search queries every ZIP in the radius.
  getCountFromServer.mockReset().mockImplementation(async (filters) => {
    const isCellQuery = filters.at(-1).value[0].includes(',');
    return { data: () => ({ count: isCellQuery ? 500 : 0 }) };
  });
  fetchAll.mockReset().mockResolvedValue([]);
});

test.each([
  ['no filters', {}],
  ['two filters', { type: 'camp', sport: 'golf' }],
  ['every filter', allFilters],
  ['every filter and twelve words', { ...allFilters, text: 'aa bb cc dd ee ff gg hh ii jj kk ll' }],
])('a search with %s stays within 30 disjunctions and 100 filters', async (_title, filters) => {
  await readSource(createSearchSources({ ...manhattan, ...filters })(20));

  const queries = [...getCountFromServer.mock.calls, ...fetchAll.mock.calls].map(
    ([query]) => query,
  );
  expect(queries.length).toBeGreaterThan(30);
  for (const query of queries) {
    const disjunctionCount = query.find(({ operator }) => operator === 'in').value.length;
    expect(disjunctionCount).toBeLessThanOrEqual(30);
    expect(disjunctionCount * query.length).toBeLessThan(100);
  }
});

test('asking for more of a finished search makes no new query', async () => {
  const getSource = createSearchSources(manhattan);
  await readSource(getSource(20));
  fetchAll.mockClear();

  await readSource(getSource(40));

  expect(fetchAll).not.toHaveBeenCalled();
});

test('asking for the same count again repeats the search', async () => {
  const getSource = createSearchSources(manhattan);
  await readSource(getSource(20));
  const queryCount = fetchAll.mock.calls.length;

  await readSource(getSource(20));

  expect(fetchAll).toHaveBeenCalledTimes(2 * queryCount);
});

test('a search that failed starts over instead of returning partial results', async () => {
  const getSource = createSearchSources(manhattan);
  fetchAll.mockRejectedValueOnce(new Error('unavailable'));
  await expect(readSource(getSource(20))).rejects.toThrow('unavailable');
  fetchAll.mockClear();

  await readSource(getSource(40));

  expect(fetchAll).toHaveBeenCalled();
});
