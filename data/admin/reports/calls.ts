import { z } from 'zod';
import { takes } from '../../callSpec';
import { id, keyOf, requiredText, text } from '../../fields';
import { reportKindLabels, reportReasonLabels } from './records';

export const reportFields = z.object({
  reason: keyOf(reportReasonLabels, 'Pick what is wrong.'),
  note: text(1000).default(''),
});

export const reportOutcomeLabels = {
  dismissed: 'Dismiss',
  removed: 'Remove the content',
  suspended: 'Suspend the account',
} as const;

export const reportDecision = z.object({
  outcome: keyOf(reportOutcomeLabels, 'Choose what to do.'),
  note: requiredText(500, 'Give the reason for this decision.'),
});

export type ReportFields = z.output<typeof reportFields>;
export type ReportDecision = z.output<typeof reportDecision>;

export const reportsCalls = {
  submitReport: takes(
    reportFields.extend({
      reportId: id,
      kind: keyOf(reportKindLabels, 'That cannot be reported.'),
      targetId: id,
      conversationId: id.optional(),
    }),
  ),
  decideReport: takes(reportDecision.extend({ reportId: id })),
  liftSuspension: takes(z.object({ userId: id })),
};
