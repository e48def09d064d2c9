import { isDeepStrictEqual } from 'node:util';
import { adultRoles } from '../../data/account/records';
import type { ChildFields } from '../../data/family/calls';
import { noPermissions, type Child } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import { profileBirthYears } from '../../domain/family/age';
import { maxChildren } from '../../domain/family/guardians';
import { handler } from '../core/handler';
import { db, newId, notFound, read, readAll, ref } from '../core/store';
import { queryManagedChildren, readChildAsParent } from './guardianship';

function requireChildhood(birthYear: number, now: Date): void {
  if (!profileBirthYears(now).includes(birthYear)) {
    throw new Refusal('invalid-input', 'A child’s profile is for ages up to 18.', 'birthYear');
  }
}

/**
 * A form that was edited after a lost reply reuses its id. `fields` may describe a sibling, so they
 * must not overwrite `stored`.
 */
function requireSameFields(stored: Child, fields: ChildFields): void {
  if (isDeepStrictEqual(stored, { ...stored, ...fields })) return;
  const message = `${stored.firstName} was added before your last edits. Go back to edit their profile or add another child.`;
  throw new Refusal('already-added', message);
}

export const addChild = handler(
  'addChild',
  { roles: adultRoles },
  async ({ caller, now }, { childId = newId(), ...fields }) => {
    requireChildhood(fields.birthYear, now);
    // `maxChildren` is a soft limit, so this query stays outside the transaction and takes no locks.
    const managedChildren = await readAll(queryManagedChildren(caller.id));
    await db.runTransaction(async (tx) => {
      // A notice's `aboutIds` mixes child, user and team ids, and erasure deletes notices by it.
      const [existing, ...conflicts] = await Promise.all([
        read(ref('children', childId), tx),
        read(ref('erasedChildren', childId), tx),
        read(ref('users', childId), tx),
        read(ref('teams', childId), tx),
      ]);
      if (existing?.parentId === caller.id) return requireSameFields(existing, fields);
      if (existing || conflicts.some(Boolean)) throw notFound('child');
      if (managedChildren.length >= maxChildren) {
        throw new Refusal('too-many-children', `An account holds up to ${maxChildren} children.`);
      }
      tx.create(ref('children', childId), {
        ...fields,
        id: childId,
        parentId: caller.id,
        guardianIds: [caller.id],
        guardianNames: { [caller.id]: caller.name },
        loginUserId: null,
        pastLoginIds: [],
        consent: null,
        permissions: noPermissions,
        createdAt: now,
      });
    });
    return { childId };
  },
);

/** Changes nobody's access, so `onChildWritten` updates the copies after the reply. */
export const updateChild = handler(
  'updateChild',
  { roles: adultRoles },
  async (context, { childId, ...fields }) => {
    await db.runTransaction(async (tx) => {
      const child = await readChildAsParent(context, childId, tx);
      if (fields.birthYear !== child.birthYear) requireChildhood(fields.birthYear, context.now);
      tx.update(ref('children', childId), fields);
      if (child.loginUserId) tx.update(ref('users', child.loginUserId), { name: fields.firstName });
    });
  },
);
