import type { Report } from '../../../data/admin/reports/records';
import { Refusal } from '../../../data/refusal';
import type { TaskStep } from '../../../data/tasks';
import { handler } from '../../core/handler';
import { notFound, read, ref } from '../../core/store';
import { defineStep, disableDeferral, runTransactionWithTask } from '../../core/tasks';
import { removeUnlessReportedStep } from '../../media/reportedFiles';
import { recordDecision } from '../recordDecision';
import { readPerson } from './people';
import { reportables } from './reportables';
import { propagateSuspensionStep, setSuspension } from './suspension';

type ReportedContent = Pick<Report, 'kind' | 'targetId' | 'conversationId' | 'accusedId'>;

const removeContentStep = defineStep(
  'removeReportedContent',
  async (context, content: ReportedContent) => reportables[content.kind].remove?.(context, content),
);

function listOutcomeSteps(report: Report, outcome: Report['status']): TaskStep[] {
  if (outcome === 'dismissed') return [];
  const { kind, targetId, conversationId, accusedId } = report;
  const removal = removeContentStep({ kind, targetId, conversationId, accusedId });
  return outcome === 'suspended' ? [removal, propagateSuspensionStep(accusedId)] : [removal];
}

/** The steps run before the reply. If one fails, the call fails and `retryTasks` repeats them. */
export const decideReport = handler(
  'decideReport',
  { roles: ['admin'], limit: { perHour: 1000 } },
  (context, { reportId, outcome, note }) =>
    runTransactionWithTask(disableDeferral(context), async (tx) => {
      const report = await read(ref('reports', reportId), tx);
      if (!report) throw notFound('report');
      const fileSteps = (report.retainedFiles ?? []).map(removeUnlessReportedStep);
      const steps = [...listOutcomeSteps(report, outcome), ...fileSteps];
      if (report.status === outcome) return steps;
      if (report.status !== 'open')
        throw new Refusal('already-decided', 'This report has already been decided.');
      if (outcome === 'removed' && !reportables[report.kind].remove) {
        throw new Refusal('nothing-to-remove', 'There is no content to remove here.', 'outcome');
      }
      if (outcome === 'suspended') {
        const accused = await readPerson(report.accusedId, tx);
        if (accused) setSuspension(tx, accused, accused.user?.suspendedAt ?? context.now);
      }
      tx.update(ref('reports', reportId), { status: outcome });
      recordDecision(context, tx, { queue: 'report', subjectId: reportId, outcome, note });
      return steps;
    }),
);
