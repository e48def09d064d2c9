/** A `clients` document links a pro to a family. It is required for invoicing that family. */
import { FieldValue } from 'firebase-admin/firestore';
import { isProRole } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { getClientId, type Client } from '../../data/money/records';
import { unique } from '../../domain/lists';
import { getChildFields } from '../../domain/money/family';
import type { Context } from '../core/context';
import { db, notFound, read, readByIds, ref } from '../core/store';

interface ClientLink {
  proId: string;
  parentId: string;
  childIds: readonly string[];
}

/** Creates the client document, or adds `childIds` to it. Idempotent. */
export async function recordClient(_: Context, link: ClientLink): Promise<void> {
  const { proId, parentId } = link;
  // A coach's own child can be on the coach's team.
  if (proId === parentId) return;
  const [pro, parent, children] = await Promise.all([
    read(ref('users', proId)),
    read(ref('users', parentId)),
    readByIds('children', unique(link.childIds)),
  ]);
  if (!pro || !isProRole(pro.role)) throw notFound('pro');
  if (!parent) throw notFound('family');
  if (children.length === 0) return;
  const { childIds, childNames } = getChildFields(children);
  await ref('clients', getClientId(proId, parentId)).set(
    {
      proId,
      proName: pro.name,
      proRole: pro.role,
      parentId,
      parentName: parent.name,
      childNames,
      childIds: FieldValue.arrayUnion(...childIds),
    },
    { merge: true },
  );
}

/**
 * Copies the children's current names, and drops any child that was erased or that the parent no
 * longer guards. Deletes the document when no child remains.
 */
export const refreshClient = (clientId: string): Promise<void> =>
  db.runTransaction(async (tx) => {
    const document = ref('clients', clientId);
    const client = await read(document, tx);
    if (!client) return;
    const children = (await readByIds('children', client.childIds, tx)).filter(({ guardianIds }) =>
      guardianIds.includes(client.parentId),
    );
    if (children.length === 0) tx.delete(document);
    else tx.set(document, { ...client, ...getChildFields(children) });
  });

/** If `client.parentId` no longer guards `child`, the link moves to the child's owning parent. */
export async function syncClientWithChild(
  context: Context,
  client: Client,
  child: Child,
): Promise<void> {
  const { parentId, guardianIds } = child;
  const isStillGuardian = guardianIds.includes(client.parentId);
  if (isStillGuardian && client.childNames[child.id] === child.firstName) return;
  if (!isStillGuardian && guardianIds.includes(parentId)) {
    await recordClient(context, { proId: client.proId, parentId, childIds: [child.id] });
  }
  await refreshClient(client.id);
}
