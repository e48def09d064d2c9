import Flag from 'lucide-react-native/icons/flag';
import { adultRoles } from '../../../data/account/records';
import type { AreaTabs, Routes } from '../../types';
import type { ReportsParams } from './params';
import { ReportQueueRoute, ReportReviewRoute, ReportRoute } from './reportRoutes';

export const reportsRoutes: Routes<ReportsParams> = {
  Report: { component: ReportRoute, audience: [...adultRoles, 'child'] },
  ReportReview: { component: ReportReviewRoute, audience: ['admin'] },
};

export const reportsTabs = {
  Reports: { component: ReportQueueRoute, icon: Flag },
} satisfies AreaTabs;
