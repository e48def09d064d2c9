import type { Lifecycle } from '../core/lifecycle';

export const mediaLifecycle: Lifecycle = {};
