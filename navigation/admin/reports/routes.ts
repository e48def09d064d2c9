import type { AreaTabs, Routes } from '../../types';
import type { ReportsParams } from './params';

export const reportsRoutes: Routes<ReportsParams> = {};

export const reportsTabs: AreaTabs = {};
