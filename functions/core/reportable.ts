import type { Evidence, Report } from '../../data/admin/reports/records';
import type { CallContext, Context } from './context';

export type ReportTarget = Pick<Report, 'targetId' | 'conversationId'>;

/** How an area lets one kind of its content be reported and taken down. */
export interface Reportable {
  /** Refuses with `notFound` unless the caller can see the target. */
  inspect(
    context: CallContext,
    target: ReportTarget,
  ): Promise<{ accusedId: string; evidence: Evidence[] }>;
  /** Safe to repeat, and its owner cannot undo it. Absent where there is nothing to remove. */
  remove?(context: Context, report: ReportTarget & Pick<Report, 'accusedId'>): Promise<void>;
}
