import type { Lifecycle } from '../../core/lifecycle';

export const programsLifecycle: Lifecycle = {};
