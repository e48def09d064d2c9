import type { Source } from '../api/source';
import { isRefusal, offlineRefusal } from '../data/refusal';
import { readCopy, removeCopy, writeCopy } from './storedCopies';

export interface Reading<Data> {
  data?: Data;
  /** Unset while `data` is the stored copy. */
  isFromServer?: boolean;
  error?: unknown;
}

// With a connection but no signal, a listener neither answers nor fails.
const firstDataTimeoutMs = 15_000;

const backoffMs = (failures: number) => Math.min(1000 * 2 ** failures, 60_000);

/**
 * Follows a source until stopped: the stored copy first, then the server's answers. After an
 * error the last data stays, and it subscribes again with backoff.
 */
export function follow<Data>(
  uid: string,
  source: Source<Data>,
  onReading: (reading: Reading<Data>) => void,
): () => void {
  const copyKey = source.storedAs ?? source.key;
  let reading: Reading<Data> = {};
  let wantsCopy = source.stored;
  let failures = 0;
  let unsubscribe: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const show = (next: Reading<Data>) => onReading((reading = next));
  // A full disk costs the offline copy, not the live screen.
  const spare = (storing: Promise<void>) => storing.catch(console.warn);

  function onData(data: Data) {
    wantsCopy = false;
    failures = 0;
    clearTimeout(firstDataTimer);
    show({ data, isFromServer: true });
    if (source.stored) void spare(writeCopy(uid, copyKey, data));
  }

  function onError(error: unknown) {
    // Access was taken away, so what was read with it goes too.
    const denied = isRefusal(error, 'not-allowed');
    if (denied) {
      wantsCopy = false;
      void spare(removeCopy(uid, copyKey));
    }
    show(denied ? { error } : { ...reading, error });
    clearTimeout(timer);
    timer = setTimeout(subscribe, backoffMs(failures++));
  }

  function subscribe() {
    unsubscribe?.();
    unsubscribe = source.subscribe(onData, onError);
  }

  async function showCopy() {
    const data = await readCopy<Data>(uid, copyKey);
    if (wantsCopy && data !== undefined) show({ ...reading, data });
  }

  function reportTimeout() {
    if (reading.data === undefined && !reading.error) show({ error: offlineRefusal() });
  }

  const firstDataTimer = setTimeout(reportTimeout, firstDataTimeoutMs);
  if (wantsCopy) void spare(showCopy());
  subscribe();
  return () => {
    wantsCopy = false;
    clearTimeout(firstDataTimer);
    clearTimeout(timer);
    unsubscribe?.();
  };
}
