import type { Transaction } from 'firebase-admin/firestore';
import { checkResultLabels } from '../../data/admin/calls';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import { standingExplanations, standingOf } from '../../domain/account/standing';
import { readPro } from '../account/standing';
import { handler } from '../core/handler';
import { notify } from '../core/notify';
import { collection, readAll, ref } from '../core/store';
import { defineStep, runTransactionWithTask } from '../core/tasks';
import { propagatePro } from '../propagate';
import { recordDecision } from './recordDecision';

async function readLatestDecision(proId: string, tx: Transaction) {
  const decisions = await readAll(collection('adminDecisions').where('subjectId', '==', proId), tx);
  return decisions
    .filter(({ queue }) => queue === 'verification')
    .sort((a, b) => +b.decidedAt - +a.decidedAt)[0];
}

async function describeApproval(proId: string, now: Date): Promise<string> {
  const standing = standingOf(await readPro(proId), now);
  return standing === 'good'
    ? 'Families can now book and message you.'
    : standingExplanations[standing];
}

const notifyDecisionStep = defineStep(
  'notifyVerificationDecision',
  async (context, { proId, approved }: { proId: string; approved: boolean }) =>
    notify(context, [proId], {
      key: `verification/${context.now.toISOString()}`,
      topic: 'account',
      title: approved ? 'You’re verified' : 'Your background check was not approved',
      body: approved
        ? await describeApproval(proId, context.now)
        : 'See why, and how to dispute it.',
      path: pathTo('Verification'),
      aboutIds: [],
    }),
);

export const decideVerification = handler(
  'decideVerification',
  { roles: ['admin'], limit: { perHour: 1000 } },
  async (context, { proId, decision, checkResult, reason }) => {
    const approved = decision === 'approve';
    const verifyStatus = approved ? 'clear' : 'rejected';
    const note = `${checkResultLabels[checkResult]}. ${reason}`.trim();

    // A decision can be reversed: after a dispute, or when the agency reports something new.
    await runTransactionWithTask(context, async (tx) => {
      const pro = await readPro(proId, tx);
      if (!pro.checkConsent) {
        throw new Refusal('no-consent', 'This pro has not authorized a background check.');
      }
      if (pro.verifyStatus === verifyStatus) {
        const latest = await readLatestDecision(proId, tx);
        if (latest?.note === note) return [];
      }
      tx.update(ref('proProfiles', proId), {
        verifyStatus,
        verifiedAt: approved ? context.now : null,
        rejectionReason: approved ? null : reason,
      });
      recordDecision(context, tx, {
        queue: 'verification',
        subjectId: proId,
        outcome: verifyStatus,
        note,
      });
      return [notifyDecisionStep({ proId, approved })];
    });

    if (!approved) await propagatePro(context, proId);
  },
);
