import type { Child } from '../../data/family/records';
import { excludeSharedWords, withoutName, type Redactor } from '../../domain/withoutName';
import { firstNameOf } from '../../domain/words';
import { readAll } from '../core/store';
import { queryGuardedChildren } from './guardianship';

/**
 * Returns the redactor for text of `guardianId` that is not tied to `erasedChild`. It keeps a name
 * that the child shares with a guardian, or with another child of `guardianId`.
 */
export async function createGuardianRedactor(
  guardianId: string,
  erasedChild: Child,
): Promise<Redactor> {
  const remainingChildren = await readAll(queryGuardedChildren(guardianId));
  const name = excludeSharedWords(erasedChild.firstName, [
    ...remainingChildren.map(({ firstName }) => firstName),
    ...Object.values(erasedChild.guardianNames).map(firstNameOf),
  ]);
  return (text) => withoutName(text, name);
}
