import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Source } from '../api/source';
import type { Loadable } from '../data/loadable';
import { isRefusal, offlineRefusal, sentenceFor } from '../data/refusal';
import { follow, type Reading } from '../stores/follow';
import { useIdentity } from '../stores/identity';
import { useNetwork } from '../stores/network';

export interface LiveState<Data> extends Loadable<Data> {
  /** False while `data` is undefined or is the stored copy. */
  isFromServer: boolean;
  /** True when `error` is a read that the rules denied. */
  isDenied: boolean;
}

/** Follows a source for as long as its key stays the same. Null waits, without loading anything. */
export function useLive<Data>(source: Source<Data> | null): LiveState<Data> {
  const uid = useIdentity((state) => state.identity?.uid ?? '');
  const online = useNetwork((state) => state.online);
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<Reading<Data> & { key: string }>();

  const key = source && `${uid}/${source.key}`;
  // A reading of another key or account is never shown, even for one frame.
  const {
    data,
    error,
    isFromServer = false,
  } = latest?.key === key ? latest : ({} as Reading<Data>);

  const start = useEffectEvent(() =>
    source && key ? follow(uid, source, (reading) => setLatest({ ...reading, key })) : undefined,
  );
  useEffect(() => start(), [key, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const failed = Boolean(error);
  useEffect(
    () => (failed ? useNetwork.subscribe((network) => network.online && retry()) : undefined),
    [failed, retry],
  );

  return useMemo(() => {
    const waiting = key !== null && data === undefined;
    const problem = error ?? (waiting && !online ? offlineRefusal() : null);
    return {
      data,
      loading: waiting && !problem,
      error: problem ? sentenceFor(problem) : null,
      retry,
      isFromServer,
      isDenied: isRefusal(error, 'not-allowed'),
    };
  }, [key, data, error, isFromServer, online, retry]);
}
