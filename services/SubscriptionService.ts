export type SubscriptionService = object;
