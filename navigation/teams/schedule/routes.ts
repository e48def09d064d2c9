import type { Routes } from '../../types';
import type { ScheduleParams } from './params';

export const scheduleRoutes: Routes<ScheduleParams> = {};
