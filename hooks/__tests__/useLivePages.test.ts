import { act, renderHook } from '@testing-library/react-native';
import { Refusal } from '../../data/refusal';
import { useIdentity } from '../../stores/identity';
import { keepOnlyCopiesOf, readCopy } from '../../stores/storedCopies';
import { useLivePages } from '../useLivePages';

jest.mock('../../api/network', () => ({}));
jest.mock('../../api/account/signIn', () => ({}));

const pageSize = 2;
const listenersByCount = new Map();

const getSource = (count) => ({
  key: `letters?limit=${count}`,
  stored: true,
  subscribe(onData, onError) {
    listenersByCount.set(count, { onData, onError });
    return () => listenersByCount.delete(count);
  },
});

const emitItems = (items) =>
  act(async () => listenersByCount.forEach(({ onData }, count) => onData(items.slice(0, count))));

const emitError = (error) =>
  act(async () => listenersByCount.forEach(({ onError }) => onError(error)));

let result;

beforeEach(async () => {
  useIdentity.setState({ identity: { uid: 'pat', email: 'pat@example.com' } });
  await keepOnlyCopiesOf('pat');
  ({ result } = renderHook(() => useLivePages(getSource, pageSize)));
  await emitItems(['b', 'c', 'd']);
  await act(async () => result.current.loadMore());
});

test('the first page stays visible while the second loads', () => {
  expect(result.current).toMatchObject({ data: ['b', 'c'], loading: true });
});

test('the stored copy stays current after the second page loads', async () => {
  await emitItems(['a', 'b', 'c', 'd']);
  expect(await readCopy('pat', 'letters?limit=2')).toEqual(['a', 'b']);
});

test('a denied read clears every page', async () => {
  await emitError(new Refusal('not-allowed', 'Denied.'));
  expect(result.current.data).toBeUndefined();
});
