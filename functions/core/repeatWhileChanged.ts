import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { readSnapshot } from './batchedReads';

type SourceReader = <Stored>(document: DocumentReference<Stored>) => Promise<Stored | undefined>;

async function hasChanged({ ref, updateTime }: DocumentSnapshot<unknown>): Promise<boolean> {
  if (!updateTime) return false;
  return !(await readSnapshot(ref)).updateTime?.isEqual(updateTime);
}

/**
 * Runs `writeCopies` again if an existing document that it read through `readSource` changed
 * during the run, so that a slow run never leaves stale copies in place of a newer run's.
 */
export async function repeatWhileChanged(
  writeCopies: (readSource: SourceReader) => Promise<void>,
): Promise<void> {
  const sources: DocumentSnapshot<unknown>[] = [];
  const readSource: SourceReader = async (document) => {
    const snapshot = await readSnapshot(document);
    sources.push(snapshot);
    return snapshot.data();
  };
  // A failed run may also have written stale copies, so its error waits for the comparison.
  const [result] = await Promise.allSettled([writeCopies(readSource)]);
  const isStale = (await Promise.all(sources.map(hasChanged))).includes(true);
  if (isStale) return repeatWhileChanged(writeCopies);
  if (result.status === 'rejected') throw result.reason;
}
