import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { AreaTabs, Routes } from '../types';
import { CalendarRoute } from './CalendarRoute';
import type { CalendarParams } from './params';

export const calendarRoutes: Routes<CalendarParams> = {};

export const calendarTabs: AreaTabs = {
  Calendar: { component: CalendarRoute, icon: CalendarDays },
};
