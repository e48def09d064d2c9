import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../data/account/records';
import { read, ref } from '../../core/store';
import { readChildByPastLogin } from '../../family/pastLogins';

export interface Person {
  /** The current uid, or a past one for a child who has no login. */
  userId: string;
  name: string;
  /** Undefined for a child who has no login. */
  user: User | undefined;
  /** Null for an adult. */
  childId: string | null;
}

/** Resolves `userId` to a person. A child's uid changes with each login, so past uids resolve too. */
export async function readPerson(userId: string, tx?: Transaction): Promise<Person | undefined> {
  const user = await read(ref('users', userId), tx);
  if (user) return { userId, user, name: user.name, childId: user.child?.childId ?? null };

  const child = await readChildByPastLogin(userId, tx);
  if (!child) return undefined;
  const login = child.loginUserId ? await read(ref('users', child.loginUserId), tx) : undefined;
  return { userId: login?.id ?? userId, user: login, name: child.firstName, childId: child.id };
}
