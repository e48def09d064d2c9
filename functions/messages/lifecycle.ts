import type { Lifecycle } from '../core/lifecycle';

export const messagesLifecycle: Lifecycle = {};
