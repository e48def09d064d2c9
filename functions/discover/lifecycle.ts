import type { Lifecycle } from '../core/lifecycle';

export const discoverLifecycle: Lifecycle = {};
