import type { Role } from '../data/account/records';
import { accountTabs } from './account/routes';
import { adminTabs } from './admin/routes';
import { reportsTabs } from './admin/reports/routes';
import { bookingTabs } from './booking/routes';
import { calendarTabs } from './calendar/routes';
import { discoverTabs } from './discover/routes';
import { familyTabs } from './family/routes';
import { mediaTabs } from './media/routes';
import { messagesTabs } from './messages/routes';
import { teamsTabs } from './teams/routes';
import type { TabName, TabSpec } from './types';

const specsByName: Record<TabName, TabSpec> = {
  ...accountTabs,
  ...adminTabs,
  ...reportsTabs,
  ...bookingTabs,
  ...calendarTabs,
  ...discoverTabs,
  ...familyTabs,
  ...mediaTabs,
  ...messagesTabs,
  ...teamsTabs,
};

const namesByRole: Record<Role, TabName[]> = {
  parent: ['Discover', 'Calendar', 'Home', 'Messages', 'Family'],
  coach: ['Teams', 'Calendar', 'Home', 'Messages', 'Profile'],
  trainer: ['Bookings', 'Calendar', 'Home', 'Messages', 'Profile'],
  media: ['Bookings', 'Calendar', 'Home', 'Messages', 'Profile'],
  child: ['Calendar', 'Home', 'Messages', 'Media'],
  admin: ['Checks', 'Consents', 'Reports', 'Account'],
};

export const getTabs = (role: Role) =>
  namesByRole[role].map((name) => ({ name, ...specsByName[name] }));
