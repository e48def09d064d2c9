import type { ReportKind } from '../../../data/admin/reports/records';
import { reviewReportable } from '../../booking/reviews/reportable';
import type { Reportable } from '../../core/reportable';
import { listingReportable } from '../../discover/reportable';
import { mediaReportable } from '../../media/reportable';
import { messageReportable, personReportable } from '../../messages/reportable';
import { invoiceReportable } from '../../money/reportable';

export const reportables: Record<ReportKind, Reportable> = {
  message: messageReportable,
  person: personReportable,
  listing: listingReportable,
  review: reviewReportable,
  media: mediaReportable,
  invoice: invoiceReportable,
};
