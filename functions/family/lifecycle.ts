import type { Lifecycle } from '../core/lifecycle';

export const familyLifecycle: Lifecycle = {};
