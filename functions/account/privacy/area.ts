import type { privacyCalls } from '../../../data/account/privacy/calls';
import { later, minuteMs } from '../../../domain/time';
import type { Area } from '../../core/area';
import { sweep } from '../../core/job';
import { collection } from '../../core/store';
import { deleteAccount, listDeletionBlockers } from './deleteAccount';
import { eraseAccount } from './eraseAccount';
import { eraseChild, finishChildErasure } from './eraseChild';
import { exportData, listManagedChildren } from './exportData';

/** Longer than a call's timeout, so that a job resumes only work whose call has ended. */
const resumeDelayMs = 5 * minuteMs;

const finishAccountDeletions = sweep({
  schedule: 'every 15 minutes',
  due: (now) => collection('users').where('deletedAt', '<', later(now, -resumeDelayMs)),
  settle: eraseAccount,
});

const finishChildErasures = sweep({
  schedule: 'every 15 minutes',
  due: (now) => collection('childErasures').where('startedAt', '<', later(now, -resumeDelayMs)),
  settle: finishChildErasure,
});

export const privacyArea = {
  handlers: { listManagedChildren, exportData, eraseChild, listDeletionBlockers, deleteAccount },
  triggers: {},
  jobs: { finishAccountDeletions, finishChildErasures },
} satisfies Area<typeof privacyCalls>;
