import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import type { AreaTabs } from '../types';
import { CalendarRoute } from './CalendarRoute';
import { HomeRoute } from './home/HomeRoute';

export const calendarTabs = {
  Calendar: { component: CalendarRoute, icon: CalendarDays },
  Home: { component: HomeRoute, icon: House },
} satisfies AreaTabs;
