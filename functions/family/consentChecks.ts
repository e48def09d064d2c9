/** Verifiable consent, required once of each parent before a messaging permission is enabled. */
import { adultRoles } from '../../data/account/records';
import { consentFormDirectory, getConsentUploadDirectory } from '../../data/family/records';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import { recordDecision } from '../admin/recordDecision';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { notify } from '../core/notify';
import { notFound, read, readAll, ref } from '../core/store';
import { defineStep, runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { requireMediaUrls } from '../media/mediaUrls';
import { requireCardCheck } from '../money/cardCheck';
import { queryManagedChildren } from './guardianship';

type Submission =
  | { method: 'card'; status: 'confirmed'; formUrl: null }
  | { method: 'form'; status: 'pending'; formUrl: string; rejectionCount: number };

const submissionOptions = { roles: adultRoles, limit: { perHour: 20 } };

const deleteFormPhotosStep = defineStep(
  'deleteConsentFormPhotos',
  async ({ services }, parentId: string) => {
    const check = await read(ref('consentChecks', parentId));
    if (!check) return;
    const directories =
      check.status === 'confirmed'
        ? [consentFormDirectory]
        : Array.from({ length: check.rejectionCount }, (_, index) =>
            getConsentUploadDirectory(index),
          );
    for (const directory of directories) {
      await services.mediaStore?.remove(`users/${parentId}/${directory}`);
    }
  },
);

/** A confirmed check is final: a later submission does not replace it. */
async function saveSubmission(context: CallContext, submission: Submission): Promise<void> {
  const { caller, now } = context;
  await runTransactionWithTask(context, async (tx) => {
    const checkRef = ref('consentChecks', caller.id);
    const [existing] = await waitForAll([
      read(checkRef, tx),
      requireMediaUrls({ formUrl: submission.formUrl }, tx),
    ]);
    if (existing?.status === 'confirmed') return [deleteFormPhotosStep(caller.id)];
    if (existing?.formUrl && existing.formUrl === submission.formUrl) return [];
    const rejectionCount = existing?.rejectionCount ?? 0;
    if (submission.method === 'form' && submission.rejectionCount !== rejectionCount) {
      throw new Refusal(
        'already-decided',
        'Your last form was just reviewed. Send this photo again.',
      );
    }
    tx.set(checkRef, {
      ...submission,
      id: caller.id,
      parentName: caller.name,
      rejectionReason: null,
      rejectionCount,
      submittedAt: now,
    });
    return submission.status === 'confirmed' ? [deleteFormPhotosStep(caller.id)] : [];
  });
}

export const confirmConsentByCard = handler(
  'confirmConsentByCard',
  submissionOptions,
  async (context, { cardCheckId }) => {
    await requireCardCheck(context, cardCheckId);
    await saveSubmission(context, { method: 'card', status: 'confirmed', formUrl: null });
  },
);

export const submitConsentForm = handler('submitConsentForm', submissionOptions, (context, form) =>
  saveSubmission(context, { ...form, method: 'form', status: 'pending' }),
);

const notifyDecisionStep = defineStep(
  'notifyConsentDecision',
  async (context, parentId: string) => {
    const check = await read(ref('consentChecks', parentId));
    if (check?.method !== 'form' || check.status === 'pending') return;
    const children = await readAll(queryManagedChildren(parentId));
    const child = children.find(({ loginUserId }) => loginUserId) ?? children[0];
    if (!child) return;
    const isApproved = check.status === 'confirmed';
    await notify(context, [check.id], {
      key: `consent/${check.submittedAt.toISOString()}`,
      topic: 'account',
      title: isApproved ? 'Your consent form was approved' : 'Your consent form needs another try',
      body: check.rejectionReason ?? 'You can now turn on messaging for your child.',
      path: pathTo('Child', child.id),
      aboutIds: [],
    });
  },
);

export const decideConsentForm = handler(
  'decideConsentForm',
  { roles: ['admin'], limit: { perHour: 1000 } },
  async (context, { parentId, decision, reason }) => {
    const status = decision === 'approve' ? 'confirmed' : 'rejected';
    const rejectionReason = decision === 'approve' ? null : reason;

    await runTransactionWithTask(context, async (tx) => {
      const checkRef = ref('consentChecks', parentId);
      const check = await read(checkRef, tx);
      if (!check) throw notFound('form');
      const isRetry = check.status === status && check.method === 'form';
      if (isRetry) return [];
      if (check.status !== 'pending') {
        throw new Refusal('already-decided', 'This consent has already been decided.');
      }
      const rejectionCount = check.rejectionCount + (status === 'rejected' ? 1 : 0);
      tx.update(checkRef, { status, rejectionReason, rejectionCount, formUrl: null });
      recordDecision(context, tx, {
        queue: 'consent',
        subjectId: parentId,
        outcome: status,
        note: reason,
      });
      return [deleteFormPhotosStep(parentId), notifyDecisionStep(parentId)];
    });
  },
);
