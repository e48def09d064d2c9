import type { Services } from '../../../services';

export const moneyStandIns: Services = {};
