import type { AreaTabs, Routes } from '../types';
import type { MessagesParams } from './params';

export const messagesRoutes: Routes<MessagesParams> = {};

export const messagesTabs: AreaTabs = {};
