/**
 * A call replies before its follow-up task has created a thread, an invoice or a listing, and the
 * rules deny a read of a missing document.
 */
import { isRefusal } from '../data/refusal';
import type { Source } from './source';

const maxTaskDelayMs = 10_000;
const retryDelayMs = 400;

let lastChangeTime = -Infinity;

/** Call after a change that may have a task: a call’s reply, or a record’s update by someone else. */
export function expectPendingTask(): void {
  lastChangeTime = Date.now();
}

/** Makes `source` retry, instead of failing, if it is denied before any data and soon after a change. */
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
      const mayBePending = !hasData && Date.now() - lastChangeTime < maxTaskDelayMs;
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
