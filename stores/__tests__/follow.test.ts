import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '../../data/refusal';
import { follow } from '../follow';
import { keepOnlyCopiesOf, readCopy, writeCopy } from '../storedCopies';

const games = [{ id: 'a', start: new Date('2027-03-13T15:00:00Z') }];

function following() {
  const listeners = [];
  const readings = [];
  const subscribe = (onData, onError) => {
    listeners.push({ onData, onError });
    return () => undefined;
  };
  const stop = follow('pat', { key: 'games', stored: true, subscribe }, (one) =>
    readings.push(one),
  );
  return { listeners, readings, stop };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await keepOnlyCopiesOf('pat');
  await writeCopy('pat', 'games', games);
});

test('shows the stored copy, dates and all, while the server is silent', async () => {
  const { readings } = following();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(readings).toEqual([{ data: games }]);
});

test('without a stored copy, a server that does not answer is reported as offline', async () => {
  await AsyncStorage.clear();
  const { readings } = following();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(readings).toMatchObject([{ error: { reason: 'offline' } }]);
});

test('a stored copy that is slow to read never replaces the server’s answer', async () => {
  const { listeners, readings } = following();
  listeners[0].onData([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(readings).toEqual([{ data: [], isFromServer: true }]);
});

test('after an error it keeps the data and resubscribes with backoff, until stopped', async () => {
  const { listeners, readings, stop } = following();
  const error = new Error('broken');
  listeners[0].onError(error);
  await jest.advanceTimersByTimeAsync(1000);
  expect(readings.at(-1)).toEqual({ data: games, error });
  listeners[1].onError(error);
  await jest.advanceTimersByTimeAsync(1999);
  expect(listeners).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  listeners[2].onError(error);
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listeners).toHaveLength(3);
});

test('losing access clears the screen and the stored copy', async () => {
  const { listeners, readings } = following();
  await jest.advanceTimersByTimeAsync(0);
  listeners[0].onError(new Refusal('not-allowed', 'No.'));
  expect(readings.at(-1).data).toBeUndefined();
  expect(await readCopy('pat', 'games')).toBeUndefined();
});

test('signing out removes the account’s copies, and a late answer leaves none', async () => {
  const { listeners } = following();
  await keepOnlyCopiesOf(null);
  listeners[0].onData(games);
  await jest.advanceTimersByTimeAsync(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
