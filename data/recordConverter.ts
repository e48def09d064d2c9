const isTimestamp = (value: object): value is { toDate: () => Date } =>
  'toDate' in value && typeof value.toDate === 'function';

function withDates(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, withDates(part)]));
}

interface Snapshot {
  id: string;
  data(options: { serverTimestamps: 'estimate' }): object | undefined;
}

/** For both Firestore SDKs: a record is its document plus its id, with instants as Dates. */
export const recordConverter = <Stored>() => ({
  toFirestore: (record: object) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => key !== 'id')),
  fromFirestore: (snapshot: Snapshot) =>
    withDates({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }) as Stored,
});
