import type { accountCalls } from '../../data/account/calls';
import type { Area } from '../core/area';
import { sweep } from '../core/job';
import { collection, ref } from '../core/store';
import { completeProfile } from './completeProfile';
import { onChildWritten, onProWritten, onUserWritten } from './peopleTriggers';
import { requestVerification } from './requestVerification';

const clearRateLimits = sweep({
  schedule: 'every 24 hours',
  due: (now) => collection('rateLimits').where('expiresAt', '<', now),
  settle: (_, { id }) => ref('rateLimits', id).delete(),
});

export const accountArea = {
  handlers: { completeProfile, requestVerification },
  triggers: { onUserWritten, onProWritten, onChildWritten },
  jobs: { clearRateLimits },
} satisfies Area<typeof accountCalls>;
