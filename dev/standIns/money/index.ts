import type { Services } from '../../../services';
import { localCardPayments } from './cardPayments';
import { localSubscriptions } from './subscriptions';

export const moneyStandIns: Services = {
  cardPayments: localCardPayments,
  subscriptions: localSubscriptions,
};
