import type { accountCalls } from '../../data/account/calls';
import type { Area } from '../core/area';
import { completeProfile } from './completeProfile';
import { onChildWritten, onProWritten, onUserWritten } from './peopleTriggers';
import { requestVerification } from './requestVerification';

export const accountArea = {
  handlers: { completeProfile, requestVerification },
  triggers: { onUserWritten, onProWritten, onChildWritten },
  jobs: {},
} satisfies Area<typeof accountCalls>;
