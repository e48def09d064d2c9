import { Refusal } from '../../data/refusal';
import { expectPendingTask, waitForPendingTask } from '../pendingTasks';

const denial = new Refusal('not-allowed', 'Denied.');

function subscribe() {
  const listeners = [];
  const source = {
    key: 'invoice',
    subscribe(onData, onError) {
      listeners.push({ onData, onError });
      return () => undefined;
    },
  };
  const [onData, onError] = [jest.fn(), jest.fn()];
  const unsubscribe = waitForPendingTask(source).subscribe(onData, onError);
  return { listeners, onData, onError, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  expectPendingTask();
});

test('a denial right after a call is retried until the document exists', () => {
  const { listeners, onData, onError } = subscribe();
  listeners[0].onError(denial);
  jest.runAllTimers();
  listeners[1].onData('invoice');
  expect([onData.mock.calls, onError.mock.calls]).toEqual([[['invoice']], []]);
});

test('a denial 10 seconds after the last call is reported', () => {
  jest.advanceTimersByTime(10_000);
  const { listeners, onError } = subscribe();
  listeners[0].onError(denial);
  expect(onError).toHaveBeenCalledWith(denial);
});

test('a denial after data is reported at once', () => {
  const { listeners, onError } = subscribe();
  listeners[0].onData('invoice');
  listeners[0].onError(denial);
  expect(onError).toHaveBeenCalledWith(denial);
});

test('another error is reported at once', () => {
  const { listeners, onError } = subscribe();
  const error = new Error('Unavailable');
  listeners[0].onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});

test('unsubscribing cancels the retry', () => {
  const { listeners, unsubscribe } = subscribe();
  listeners[0].onError(denial);
  unsubscribe();
  jest.runAllTimers();
  expect(listeners).toHaveLength(1);
});
