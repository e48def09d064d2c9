import type { AreaTabs, Routes } from '../types';
import type { DiscoverParams } from './params';

export const discoverRoutes: Routes<DiscoverParams> = {};

export const discoverTabs: AreaTabs = {};
