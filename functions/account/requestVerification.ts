import { proRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { handler } from '../core/handler';
import { db, ref } from '../core/store';
import { readPro } from './standing';

/** While the check is pending, a new name or email address replaces the earlier authorization. */
export const requestVerification = handler(
  'requestVerification',
  { roles: proRoles },
  ({ caller, signIn, now }, { legalName }) =>
    db.runTransaction(async (tx) => {
      const { verifyStatus, checkConsent } = await readPro(caller.id, tx);
      if (verifyStatus === 'clear' || verifyStatus === 'rejected') {
        throw new Refusal('already-decided', 'Your background check has already been decided.');
      }
      if (
        checkConsent?.legalName === legalName &&
        checkConsent.email === signIn.email &&
        verifyStatus === 'pending'
      )
        return;
      tx.update(ref('proProfiles', caller.id), {
        verifyStatus: 'pending',
        checkConsent: { legalName, email: signIn.email, at: now },
      });
    }),
);
