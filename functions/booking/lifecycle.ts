import type { Lifecycle } from '../core/lifecycle';

export const bookingLifecycle: Lifecycle = {};
