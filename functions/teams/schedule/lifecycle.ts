import type { Lifecycle } from '../../core/lifecycle';

export const scheduleLifecycle: Lifecycle = {};
