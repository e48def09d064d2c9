import { proRoles } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { handler } from '../core/handler';
import { db, ref } from '../core/store';
import { readPro } from './standing';

export const requestVerification = handler(
  'requestVerification',
  { roles: proRoles },
  ({ caller, signIn, now }, { legalName }) =>
    db.runTransaction(async (tx) => {
      const { verifyStatus } = await readPro(caller.id, tx);
      if (verifyStatus === 'pending') return;
      if (verifyStatus !== 'not_started') {
        throw new Refusal('already-decided', 'Your background check has already been decided.');
      }
      tx.update(ref('proProfiles', caller.id), {
        verifyStatus: 'pending',
        checkConsent: { legalName, email: signIn.email, at: now },
      });
    }),
);
