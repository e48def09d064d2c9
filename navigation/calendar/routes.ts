import type { AreaTabs, Routes } from '../types';
import type { CalendarParams } from './params';

export const calendarRoutes: Routes<CalendarParams> = {};

export const calendarTabs: AreaTabs = {};
