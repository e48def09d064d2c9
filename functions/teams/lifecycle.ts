import type { Lifecycle } from '../core/lifecycle';

export const teamsLifecycle: Lifecycle = {};
