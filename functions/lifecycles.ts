import { accountLifecycle } from './account/lifecycle';
import { reportsLifecycle } from './admin/reports/lifecycle';
import { bookingLifecycle } from './booking/lifecycle';
import { reviewsLifecycle } from './booking/reviews/lifecycle';
import { discoverLifecycle } from './discover/lifecycle';
import { programsLifecycle } from './discover/programs/lifecycle';
import { familyLifecycle } from './family/lifecycle';
import { mediaLifecycle } from './media/lifecycle';
import { messagesLifecycle } from './messages/lifecycle';
import { moneyLifecycle } from './money/lifecycle';
import { teamsLifecycle } from './teams/lifecycle';
import { scheduleLifecycle } from './teams/schedule/lifecycle';
import type { Lifecycle } from './core/lifecycle';

/** In the order that they run: areas that cancel things come before the invoices and messages that they touch. */
export const lifecycles = (): Lifecycle[] => [
  discoverLifecycle,
  bookingLifecycle,
  reviewsLifecycle,
  programsLifecycle,
  scheduleLifecycle,
  teamsLifecycle,
  mediaLifecycle,
  moneyLifecycle,
  messagesLifecycle,
  reportsLifecycle,
  familyLifecycle,
  // Last, because the areas above send notices.
  accountLifecycle,
];
