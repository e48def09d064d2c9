import { Refusal } from '../../data/refusal';
import { expectPendingTask, refetchAfterPendingTask, waitForPendingTask } from '../pendingTasks';

const denial = new Refusal('not-allowed', 'Denied.');

function subscribe(wrapSource) {
  const listeners = [];
  const source = {
    key: 'invoice',
    subscribe(onData, onError) {
      listeners.push({ onData, onError });
      return () => undefined;
    },
  };
  const [onData, onError] = [jest.fn(), jest.fn()];
  const unsubscribe = wrapSource(source).subscribe(onData, onError);
  return { listeners, onData, onError, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  expectPendingTask();
});

describe('waitForPendingTask', () => {
  test('a denial right after a call is retried until the document exists', () => {
    const { listeners, onData, onError } = subscribe(waitForPendingTask);
    listeners[0].onError(denial);
    jest.runAllTimers();
    listeners[1].onData('invoice');
    expect([onData.mock.calls, onError.mock.calls]).toEqual([[['invoice']], []]);
  });

  test('a denial 10 seconds after the last call is reported', () => {
    jest.advanceTimersByTime(10_000);
    const { listeners, onError } = subscribe(waitForPendingTask);
    listeners[0].onError(denial);
    expect(onError).toHaveBeenCalledWith(denial);
  });

  test('a denial after data is reported at once', () => {
    const { listeners, onError } = subscribe(waitForPendingTask);
    listeners[0].onData('invoice');
    listeners[0].onError(denial);
    expect(onError).toHaveBeenCalledWith(denial);
  });

  test('another error is reported at once', () => {
    const { listeners, onError } = subscribe(waitForPendingTask);
    const error = new Error('Unavailable');
    listeners[0].onError(error);
    expect(onError).toHaveBeenCalledWith(error);
  });

  test('unsubscribing cancels the retry', () => {
    const { listeners, unsubscribe } = subscribe(waitForPendingTask);
    listeners[0].onError(denial);
    unsubscribe();
    jest.runAllTimers();
    expect(listeners).toHaveLength(1);
  });
});

describe('refetchAfterPendingTask', () => {
  test('fetches once more after a recent change', () => {
    const { listeners, onData } = subscribe(refetchAfterPendingTask);
    listeners[0].onData('stale');
    jest.runAllTimers();
    listeners[1].onData('current');
    expect([listeners.length, onData.mock.calls]).toEqual([2, [['stale'], ['current']]]);
  });

  test('does not replace a first fetch that is in flight', () => {
    const { listeners } = subscribe(refetchAfterPendingTask);
    jest.runAllTimers();
    expect(listeners).toHaveLength(1);
  });

  test('fetches only once 10 seconds after the last change', () => {
    jest.advanceTimersByTime(10_000);
    const { listeners } = subscribe(refetchAfterPendingTask);
    listeners[0].onData('current');
    jest.runAllTimers();
    expect(listeners).toHaveLength(1);
  });

  test('unsubscribing cancels the second fetch', () => {
    const { listeners, unsubscribe } = subscribe(refetchAfterPendingTask);
    listeners[0].onData('stale');
    unsubscribe();
    jest.runAllTimers();
    expect(listeners).toHaveLength(1);
  });
});
