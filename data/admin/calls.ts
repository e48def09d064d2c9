import { z } from 'zod';
import { takes } from '../callSpec';
import { id, keyOf, text } from '../fields';

export const checkResultLabels = {
  clear: 'No records found',
  records: 'Records found',
  incomplete: 'Could not be completed',
} as const;

export const verificationDecisionLabels = { approve: 'Approve', reject: 'Reject' } as const;

export const verificationDecision = z
  .object({
    checkResult: keyOf(checkResultLabels, 'Record what the agency reported.'),
    decision: keyOf(verificationDecisionLabels, 'Choose approve or reject.'),
    reason: text(500).default(''),
  })
  .refine(({ decision, checkResult }) => decision === 'reject' || checkResult !== 'incomplete', {
    path: ['decision'],
    error: 'A pro cannot be approved without a completed check.',
  })
  .refine(
    ({ decision, checkResult, reason }) =>
      reason !== '' || (decision === 'approve' && checkResult === 'clear'),
    { path: ['reason'], error: 'Give the reason for this decision.' },
  );

export type VerificationDecision = z.output<typeof verificationDecision>;

export const adminCalls = {
  decideVerification: takes(verificationDecision.safeExtend({ proId: id })),
};
