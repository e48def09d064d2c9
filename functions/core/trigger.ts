import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CollectionPath, RecordAt } from '../../data/collections';
import { recordConverter } from '../../data/recordConverter';
import type { Context } from './context';

export interface Change<Stored> {
  /** Undefined when the record was created. */
  before: Stored | undefined;
  /** Undefined when the record was deleted. */
  after: Stored | undefined;
  id: string;
  /** The wildcards of a subcollection's path. */
  params: Record<string, string>;
}

export interface Trigger {
  document: string;
  event: 'created' | 'written';
  run(
    context: Context,
    snapshots: { before?: DocumentSnapshot; after: DocumentSnapshot },
    params: Record<string, string>,
  ): Promise<void>;
}

const toRecord = <Stored>(snapshot?: DocumentSnapshot) =>
  snapshot?.exists ? recordConverter<Stored>().fromFirestore(snapshot) : undefined;

/**
 * Reacts to every write in a collection. Triggers run at least once and in any order, so a
 * reaction uses the change only to see whether it matters, and then reads the current record.
 */
export function onWrite<Path extends CollectionPath>(
  path: Path,
  react: (context: Context, change: Change<RecordAt<Path>>) => Promise<void>,
): Trigger {
  return {
    document: `${path}/{id}`,
    event: 'written',
    run: (context, { before, after }, params) =>
      react(context, { before: toRecord(before), after: toRecord(after), id: after.id, params }),
  };
}

/** Like `onWrite`, but is not invoked for updates and deletions. */
export function onCreate<Path extends CollectionPath>(
  path: Path,
  react: (context: Context, record: RecordAt<Path>) => Promise<void>,
): Trigger {
  const trigger = onWrite(path, async (context, { after }) => after && react(context, after));
  return { ...trigger, event: 'created' };
}
