import type { familyCalls } from '../../data/family/calls';
import type { Area } from '../core/area';
import { sweep } from '../core/job';
import { collection, db, read, ref } from '../core/store';
import { mailChildCode, signInChild } from './childCodes';
import {
  createChildLogin,
  removeChildLogin,
  setChildPermission,
  signOutChild,
} from './childLogins';
import { addChild, updateChild } from './children';
import { confirmConsentByCard, decideConsentForm, submitConsentForm } from './consentChecks';
import { acceptGuardianInvitation, previewGuardianInvitation } from './guardianAcceptance';
import { inviteGuardian, revokeGuardianInvitation } from './guardianInvitations';
import { removeGuardian } from './removeGuardian';

const createExpiryJob = (path: 'childCodes' | 'guardianInvitations') =>
  sweep({
    schedule: 'every 24 hours',
    due: (now) => collection(path).where('expiresAt', '<', now),
    settle: ({ now }, { id }) =>
      db.runTransaction(async (tx) => {
        // A new code may have replaced the expired one under the same id.
        const current = await read(ref(path, id), tx);
        if (current && current.expiresAt < now) tx.delete(ref(path, id));
      }),
  });

export const familyArea = {
  handlers: {
    addChild,
    updateChild,
    createChildLogin,
    mailChildCode,
    signInChild,
    setChildPermission,
    signOutChild,
    removeChildLogin,
    confirmConsentByCard,
    submitConsentForm,
    decideConsentForm,
    inviteGuardian,
    revokeGuardianInvitation,
    previewGuardianInvitation,
    acceptGuardianInvitation,
    removeGuardian,
  },
  triggers: {},
  jobs: {
    clearChildCodes: createExpiryJob('childCodes'),
    clearGuardianInvitations: createExpiryJob('guardianInvitations'),
  },
} satisfies Area<typeof familyCalls>;
