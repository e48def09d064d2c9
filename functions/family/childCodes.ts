/** A child's sign-in code is mailed to the parent, stored as a digest, and valid for one use. */
import { randomInt } from 'node:crypto';
import { adultRoles } from '../../data/account/records';
import { available, Refusal } from '../../data/refusal';
import { codeLifetimeMinutes, formatCode, generateCode } from '../../domain/family/signInCode';
import { later, minuteMs } from '../../domain/time';
import type { Mail } from '../core/context';
import { digest } from '../core/digest';
import { handler, openHandler } from '../core/handler';
import { buildMail } from '../core/mail';
import { spendAllowance } from '../core/rateLimit';
import { auth, collection, db, read, readAll, ref } from '../core/store';
import { readChildAsParent, requireLogin } from './guardianship';

/** Per IP address. High enough for a whole team that signs in on one Wi-Fi network. */
const attemptLimit = { perHour: 30 };

const buildCodeMail = (to: string, firstName: string, code: string): Mail =>
  buildMail({
    to,
    subject: 'Your child’s Pinnie sign-in code',
    paragraphs: [
      `${firstName}’s code is ${formatCode(code)}`,
      `Open Pinnie on ${firstName}’s phone or tablet, tap “I’m a kid with a code” and type it in. It works once, for the next ${codeLifetimeMinutes} minutes.`,
      'If you didn’t ask for this code, change your Pinnie password.',
    ],
  });

export const mailChildCode = handler(
  'mailChildCode',
  { roles: adultRoles, limit: { perHour: 20 } },
  async (context, { childId, requestId }) => {
    const mailer = available(context.services.mailer, 'Signing in as a child');
    const child = await readChildAsParent(context, childId);
    const loginUserId = requireLogin(child);
    // A mistyped address would give the code to a stranger.
    if (!context.signIn.isEmailVerified) {
      throw new Refusal('email-unverified', 'Open the link in our email first.');
    }
    const code = generateCode(randomInt);
    const codeRef = ref('childCodes', childId);

    const isNewRequest = await db.runTransaction(async (tx) => {
      const existing = await read(codeRef, tx);
      if (existing?.requestId === requestId) return false;
      const expiresAt = later(context.now, codeLifetimeMinutes * minuteMs);
      tx.set(codeRef, { id: childId, codeDigest: digest(code), loginUserId, requestId, expiresAt });
      return true;
    });
    if (!isNewRequest) return;

    try {
      await mailer.send(buildCodeMail(context.signIn.email, child.firstName, code));
    } catch (error) {
      // Roll back, or a retry with the same `requestId` would send nothing.
      await codeRef.delete();
      throw error;
    }
  },
);

export const signInChild = openHandler('signInChild', async (context, { code }) => {
  await spendAllowance(context, `signInChild/${context.address}`, attemptLimit);
  return db.runTransaction(async (tx) => {
    const query = collection('childCodes').where('codeDigest', '==', digest(code)).limit(1);
    const [storedCode] = await readAll(query, tx);
    const login = storedCode && (await read(ref('users', storedCode.loginUserId), tx));
    if (!storedCode || !login || storedCode.expiresAt <= context.now) {
      const message = 'That code didn’t work. Check it, or ask your parent for a new one.';
      throw new Refusal('wrong-code', message, 'code');
    }
    tx.delete(ref('childCodes', storedCode.id));
    // Signed before the commit, so that a signing failure does not consume the code.
    return { customToken: await auth.createCustomToken(login.id) };
  });
});
