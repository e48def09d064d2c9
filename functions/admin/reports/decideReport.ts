import { Refusal } from '../../../data/refusal';
import { handler } from '../../core/handler';
import { db, notFound, read, ref } from '../../core/store';
import { recordDecision } from '../recordDecision';
import { readPerson } from './people';
import { reportables } from './reportables';
import { propagateSuspension, setSuspension } from './suspension';

export const decideReport = handler(
  'decideReport',
  { roles: ['admin'], limit: { perHour: 1000 } },
  async (context, { reportId, outcome, note }) => {
    const decided = await db.runTransaction(async (tx) => {
      const report = await read(ref('reports', reportId), tx);
      if (!report) throw notFound('report');
      if (report.status === outcome) return report;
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
      return report;
    });

    // These run again on a retry, so that an interrupted decision is still carried out.
    if (outcome !== 'dismissed') await reportables[decided.kind].remove?.(context, decided);
    if (outcome === 'suspended') await propagateSuspension(context, decided.accusedId);
  },
);
