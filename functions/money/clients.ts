import { FieldValue } from 'firebase-admin/firestore';
import { isProRole } from '../../data/account/records';
import { getClientId } from '../../data/money/records';
import { unique } from '../../domain/lists';
import { getChildFields } from '../../domain/money/family';
import type { Context } from '../core/context';
import { notFound, read, readByIds, ref } from '../core/store';

interface Parties {
  proId: string;
  parentId: string;
  childIds: readonly string[];
}

export async function readParties({ proId, parentId, childIds }: Parties) {
  const [pro, parent, children] = await Promise.all([
    read(ref('users', proId)),
    read(ref('users', parentId)),
    readByIds('children', unique(childIds)),
  ]);
  if (!pro || !isProRole(pro.role)) throw notFound('pro');
  if (!parent) throw notFound('family');
  return { proName: pro.name, proRole: pro.role, parentName: parent.name, children };
}

/** Notes that a pro and a family deal with each other, which allows invoices. Safe to repeat. */
export async function recordClient(_: Context, parties: Parties): Promise<void> {
  const { proId, parentId } = parties;
  // A coach's own child can be on the team.
  if (proId === parentId) return;
  const { children, ...names } = await readParties(parties);
  if (children.length === 0) return;
  const { childIds, childNames } = getChildFields(children);
  await ref('clients', getClientId(proId, parentId)).set(
    { proId, parentId, ...names, childNames, childIds: FieldValue.arrayUnion(...childIds) },
    { merge: true },
  );
}
