import type { CardPayments } from './CardPayments';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { SubscriptionService } from './SubscriptionService';

/** Vendors' services. Where one is absent the app does not offer it, or says so plainly. */
export interface Services {
  cardPayments?: CardPayments;
  mediaStore?: MediaStore;
  push?: PushService;
  subscriptions?: SubscriptionService;
}
