/**
 * A child's login is a user document with its own uid. An ID token stays valid for up to an hour
 * after revocation, so a login is revoked by deleting that document, which rules and calls read.
 */
import type { Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { Child, ChildPermission } from '../../data/family/records';
import { noticeVersion } from '../../data/family/texts';
import { available, Refusal } from '../../data/refusal';
import {
  buildLoginReset,
  getLoginIds,
  isLoginAge,
  loginAgeMessage,
  requiresConsentCheck,
} from '../../domain/family/login';
import { newUser } from '../account/newUser';
import { deleteSignIn } from '../account/privacy/cleanup';
import type { Context } from '../core/context';
import { handler } from '../core/handler';
import { db, newId, read, ref } from '../core/store';
import { defineStep, runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { syncChildLogin, syncChildPermission } from '../messages/childChanges';
import { readChildAsParent, requireLogin } from './guardianship';

const rateLimitedOptions = { roles: adultRoles, limit: { perHour: 30 } };

/** Returns the new login's uid. */
function createLoginUser(tx: Transaction, child: Child, now: Date): string {
  const user = newUser({
    id: newId(),
    role: 'child',
    name: child.firstName,
    child: { childId: child.id, permissions: child.permissions },
    suspendedAt: child.loginSuspendedAt ?? null,
    createdAt: now,
  });
  tx.create(ref('users', user.id), user);
  return user.id;
}

export function deleteLoginUser(tx: Transaction, { loginUserId }: Child): void {
  if (loginUserId) tx.delete(ref('users', loginUserId));
}

/** Call after a transaction that ran `deleteLoginUser`. Idempotent. */
async function finishLoginRemoval(context: Context, childId: string): Promise<void> {
  const child = await read(ref('children', childId));
  if (!child) return;
  await syncChildLogin(context, child);
  await Promise.all(child.pastLoginIds.map(deleteSignIn));
}

export const finishLoginRemovalStep = defineStep('finishLoginRemoval', finishLoginRemoval);

const syncPermissionStep = defineStep(
  'syncChildPermission',
  (context, { childId, permission }: { childId: string; permission: ChildPermission }) =>
    syncChildPermission(context, childId, permission),
);

export const createChildLogin = handler(
  'createChildLogin',
  rateLimitedOptions,
  async (context, { childId }) => {
    const { caller, now, services } = context;
    available(services.mailer, 'Signing in as a child');
    await db.runTransaction(async (tx) => {
      const child = await readChildAsParent(context, childId, tx);
      if (child.loginUserId) return;
      if (!isLoginAge(child.birthYear, now)) throw new Refusal('login-age', loginAgeMessage);
      tx.update(ref('children', childId), {
        loginUserId: createLoginUser(tx, child, now),
        consent: { parentId: caller.id, at: now, noticeVersion },
      });
    });
  },
);

export const setChildPermission = handler(
  'setChildPermission',
  { roles: adultRoles },
  async (context, { childId, permission, allowed }) => {
    await runTransactionWithTask(context, async (tx) => {
      const [child, consentCheck] = await waitForAll([
        readChildAsParent(context, childId, tx),
        read(ref('consentChecks', context.caller.id), tx),
      ]);
      const loginUserId = requireLogin(child);
      if (allowed && requiresConsentCheck(permission, consentCheck)) {
        throw new Refusal('consent-needed', 'Confirm your consent before turning on messaging.');
      }
      const permissions = { ...child.permissions, [permission]: allowed };
      tx.update(ref('children', childId), { permissions });
      tx.update(ref('users', loginUserId), { child: { childId, permissions } });
      return [syncPermissionStep({ childId, permission })];
    });
  },
);

/** Moves the login to a new uid, which invalidates every token and code of the old one. */
export const signOutChild = handler(
  'signOutChild',
  rateLimitedOptions,
  async (context, { childId, loginUserId }) => {
    await runTransactionWithTask(context, async (tx) => {
      const child = await readChildAsParent(context, childId, tx);
      if (child.loginUserId !== loginUserId) return [];
      deleteLoginUser(tx, child);
      tx.update(ref('children', childId), {
        pastLoginIds: getLoginIds(child),
        loginUserId: createLoginUser(tx, child, context.now),
      });
      return [finishLoginRemovalStep(childId)];
    });
  },
);

/** Withdraws consent, so it has no rate limit. */
export const removeChildLogin = handler(
  'removeChildLogin',
  { roles: adultRoles },
  async (context, { childId }) => {
    await runTransactionWithTask(context, async (tx) => {
      const child = await readChildAsParent(context, childId, tx);
      deleteLoginUser(tx, child);
      tx.update(ref('children', childId), buildLoginReset(child));
      return [finishLoginRemovalStep(childId)];
    });
  },
);
