import { grouped } from '../../lists';

interface MatchRule<Row, Stored> {
  /** A null key never matches. */
  getRowKey(row: Row): string | null;
  getRecordKey(record: Stored): string | null;
}

/**
 * Adds to `matches` each unmatched row that has the key of an unmatched record. Rows and records
 * that share a key are paired in order.
 */
export function addMatches<Row, Stored>(
  matches: Map<Row, Stored>,
  rows: readonly Row[],
  records: readonly Stored[],
  { getRowKey, getRecordKey }: MatchRule<Row, Stored>,
): void {
  const recordsByKey = grouped(getUnmatchedRecords(matches, records), getRecordKey);
  recordsByKey.delete(null);
  if (recordsByKey.size === 0) return;
  for (const row of rows) {
    if (matches.has(row)) continue;
    const record = recordsByKey.get(getRowKey(row))?.shift();
    if (record) matches.set(row, record);
  }
}

export function getUnmatchedRecords<Stored>(
  matches: ReadonlyMap<unknown, Stored>,
  records: readonly Stored[],
): Stored[] {
  const matchedRecords = new Set(matches.values());
  return records.filter((record) => !matchedRecords.has(record));
}
