import { adultRoles } from '../../data/account/records';
import { noPermissions } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import { profileBirthYears } from '../../domain/family/age';
import { handler } from '../core/handler';
import { collection, db, newId, notFound, read, readAll, ref } from '../core/store';
import { readOwnChild } from './guardianship';

const maxChildren = 15;

function requireChildhood(birthYear: number, now: Date): void {
  if (!profileBirthYears(now).includes(birthYear)) {
    throw new Refusal('invalid-input', 'A child’s profile is for ages up to 18.', 'birthYear');
  }
}

export const addChild = handler(
  'addChild',
  { roles: adultRoles },
  async ({ caller, now }, { childId = newId(), ...fields }) => {
    requireChildhood(fields.birthYear, now);
    await db.runTransaction(async (tx) => {
      const existing = await read(ref('children', childId), tx);
      if (existing?.parentId === caller.id) return;
      if (existing) throw notFound('child');
      const own = await readAll(collection('children').where('parentId', '==', caller.id), tx);
      if (own.length >= maxChildren) {
        throw new Refusal('too-many-children', `An account holds up to ${maxChildren} children.`);
      }
      tx.create(ref('children', childId), {
        ...fields,
        id: childId,
        parentId: caller.id,
        guardianIds: [caller.id],
        loginUserId: null,
        permissions: noPermissions,
        createdAt: now,
      });
    });
    return { childId };
  },
);

export const updateChild = handler(
  'updateChild',
  { roles: adultRoles },
  async (context, { childId, ...fields }) => {
    const child = await readOwnChild(context, childId);
    if (child.parentId !== context.caller.id) {
      throw new Refusal('not-allowed', 'Only the parent who added this child can change that.');
    }
    if (fields.birthYear !== child.birthYear) requireChildhood(fields.birthYear, context.now);
    await ref('children', childId).update(fields);
  },
);
