import type { Lifecycle } from '../../core/lifecycle';

export const reportsLifecycle: Lifecycle = {};
