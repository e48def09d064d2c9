import type { Lifecycle } from '../../core/lifecycle';

export const reviewsLifecycle: Lifecycle = {};
