import type { Lifecycle } from '../core/lifecycle';

export const moneyLifecycle: Lifecycle = {};
