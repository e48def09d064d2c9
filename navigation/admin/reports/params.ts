import type { ReportKind } from '../../../data/admin/reports/records';

export interface ReportsParams {
  Report: { kind: ReportKind; targetId: string; conversationId?: string };
  ReportReview: { reportId: string };
}
