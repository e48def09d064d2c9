import type { SubStatus } from '../data/account/records';

export interface StoredPlan {
  status: SubStatus;
  trialDaysLeft: number;
}

/**
 * Sells the signed-in pro their plan. Access never rests on what it says: the server asks the
 * vendor itself. A failure rejects with a Refusal.
 */
export interface SubscriptionService {
  /** What this phone last knew. */
  getStatus(): Promise<StoredPlan>;
  /** Starts the plan, or turns renewal back on. A repeat charges nothing more. */
  subscribe(): Promise<void>;
  /** Looks for a plan bought earlier or on another phone. */
  restore(): Promise<void>;
  /** Stops renewal. The plan runs to the end of the paid period. */
  cancel(): Promise<void>;
}
