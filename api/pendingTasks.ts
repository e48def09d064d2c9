/** A call replies before its follow-up task has run. These keep a read from showing that gap. */
import { isRefusal } from '../data/refusal';
import type { Source } from './source';

const maxTaskDelayMs = 10_000;
const retryDelayMs = 400;

let lastChangeTime = -Infinity;

/** Call after a change that may have a task or a trigger: a call, a write, or someone else’s update. */
export function expectPendingTask(): void {
  lastChangeTime = Date.now();
}

const getRemainingDelayMs = () => lastChangeTime + maxTaskDelayMs - Date.now();

/**
 * Makes `source` retry if it is denied before any data and soon after a change. The rules deny a
 * read of a document that the task has not created yet.
 */
export const waitForPendingTask = <Data>(source: Source<Data>): Source<Data> => ({
  ...source,
  subscribe(onData, onError) {
    let hasData = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe = source.subscribe(handleData, handleError);

    function handleData(data: Data) {
      hasData = true;
      onData(data);
    }

    function handleError(error: unknown) {
      const mayBePending = !hasData && getRemainingDelayMs() > 0;
      if (!mayBePending || !isRefusal(error, 'not-allowed')) return onError(error);
      retryTimer = setTimeout(() => {
        unsubscribe();
        unsubscribe = source.subscribe(handleData, handleError);
      }, retryDelayMs);
    }

    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  },
});

/** Makes a `fetched` source that starts soon after a change fetch once more, after the task has run. */
export const refetchAfterPendingTask = <Data>(source: Source<Data>): Source<Data> => ({
  ...source,
  subscribe(onData, onError) {
    const delayMs = getRemainingDelayMs();
    if (delayMs <= 0) return source.subscribe(onData, onError);

    let refetchTimer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe = source.subscribe(handleFirstData, onError);

    function handleFirstData(data: Data) {
      onData(data);
      refetchTimer = setTimeout(() => {
        unsubscribe = source.subscribe(onData, onError);
      }, delayMs);
    }

    return () => {
      clearTimeout(refetchTimer);
      unsubscribe();
    };
  },
});
