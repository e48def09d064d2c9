import type { AreaTabs, Routes } from '../types';
import type { MediaParams } from './params';

export const mediaRoutes: Routes<MediaParams> = {};

export const mediaTabs: AreaTabs = {};
