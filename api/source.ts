/** Sources describe a data need; `useLive` subscribes to them. */
import {
  documentId,
  onSnapshot,
  query as buildQuery,
  where,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { isRefusal } from '../data/refusal';
import { asRefusal } from './refusals';

export interface Source<Data> {
  /** Names the data and everything that selects it: equal keys mean the same data. */
  key: string;
  /** Keeps a copy on the phone, shown offline and while the server answers. */
  stored?: boolean;
  /** The copy's name, where it should outlive the key: yesterday's agenda still serves today. */
  storedAs?: string;
  subscribe(onData: (data: Data) => void, onError: (error: unknown) => void): () => void;
}

type Options = Pick<Source<unknown>, 'stored' | 'storedAs'>;

// Offline, Firestore answers from an empty cache. Only the server's word may replace what is shown.
const withMetadata = { includeMetadataChanges: true };

/** One document, live. Null when it does not exist. */
export const liveRecord = <Stored>(
  document: DocumentReference<Stored>,
  options?: Options,
): Source<Stored | null> => ({
  ...options,
  key: document.path,
  subscribe: (onData, onError) =>
    onSnapshot(
      document,
      withMetadata,
      (snapshot) => !snapshot.metadata.fromCache && onData(snapshot.data() ?? null),
      (error) => onError(asRefusal(error)),
    ),
});

/** Makes `source` report null, not an error, when the rules deny the read. */
export const mapDeniedToNull = <Data>(source: Source<Data | null>): Source<Data | null> => ({
  ...source,
  subscribe: (onData, onError) =>
    source.subscribe(onData, (error) =>
      isRefusal(error, 'not-allowed') ? onData(null) : onError(error),
    ),
});

export const liveList = <Stored>(
  key: string,
  query: Query<Stored>,
  options?: Options,
): Source<Stored[]> => ({
  ...options,
  key,
  subscribe: (onData, onError) =>
    onSnapshot(
      query,
      withMetadata,
      ({ metadata, docs }) => !metadata.fromCache && onData(docs.map((one) => one.data())),
      (error) => onError(asRefusal(error)),
    ),
});

/**
 * Like `liveRecord`, for a document that may be created later. It listens with a query, and so needs
 * a `list` rule, because on the emulator a document listener can miss the creation.
 */
export function watchOptionalRecord<Stored>(
  document: DocumentReference<Stored>,
  options?: Options,
): Source<Stored | null> {
  const byId = buildQuery(document.parent, where(documentId(), '==', document.id));
  const matches = liveList(document.path, byId, options);
  return {
    ...matches,
    subscribe: (onData, onError) => matches.subscribe(([match]) => onData(match ?? null), onError),
  };
}

/** Data that is asked for once, and again on retry. */
export const fetched = <Data>(
  key: string,
  fetch: () => Promise<Data>,
  options?: Options,
): Source<Data> => ({
  ...options,
  key,
  subscribe(onData, onError) {
    let isSubscribed = true;
    fetch().then(
      (data) => isSubscribed && onData(data),
      (error: unknown) => isSubscribed && onError(asRefusal(error)),
    );
    return () => {
      isSubscribed = false;
    };
  },
});

/** Data known without asking, such as the events of no teams. */
export const known = <Data>(key: string, data: Data): Source<Data> => ({
  key,
  subscribe(onData) {
    onData(data);
    return () => undefined;
  },
});

/** Several lists as one, which answers once all of them have. */
export const merged = <Item>(parts: Source<Item[]>[], options?: Options): Source<Item[]> => ({
  ...options,
  key: `[${parts.map((part) => part.key).join()}]`,
  subscribe(onData, onError) {
    const answers = new Map<Source<Item[]>, Item[]>();
    const report = () =>
      answers.size === parts.length && onData(parts.flatMap((part) => answers.get(part) ?? []));
    if (parts.length === 0) report();
    const stops = parts.map((part) =>
      part.subscribe((items) => {
        answers.set(part, items);
        report();
      }, onError),
    );
    return () => stops.forEach((stop) => stop());
  },
});
