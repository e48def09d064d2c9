import { everyRole } from '../data/account/records';
import { accountRoutes } from './account/routes';
import { privacyRoutes } from './account/privacy/routes';
import { adminRoutes } from './admin/routes';
import { reportsRoutes } from './admin/reports/routes';
import { bookingRoutes } from './booking/routes';
import { reviewsRoutes } from './booking/reviews/routes';
import { discoverRoutes } from './discover/routes';
import { programsRoutes } from './discover/programs/routes';
import { familyRoutes } from './family/routes';
import { mediaRoutes } from './media/routes';
import { messagesRoutes } from './messages/routes';
import { moneyRoutes } from './money/routes';
import { teamsRoutes } from './teams/routes';
import { importRoutes } from './teams/import/routes';
import { scheduleRoutes } from './teams/schedule/routes';
import { TabsRoute } from './TabsRoute';
import type { RootParams, Routes } from './types';

export const routes: Routes<RootParams> = {
  Tabs: { component: TabsRoute, audience: everyRole },
  ...accountRoutes,
  ...privacyRoutes,
  ...adminRoutes,
  ...reportsRoutes,
  ...bookingRoutes,
  ...reviewsRoutes,
  ...discoverRoutes,
  ...programsRoutes,
  ...familyRoutes,
  ...mediaRoutes,
  ...messagesRoutes,
  ...moneyRoutes,
  ...teamsRoutes,
  ...importRoutes,
  ...scheduleRoutes,
};
