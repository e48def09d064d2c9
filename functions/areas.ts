import type { calls } from '../data/calls';
import { accountArea } from './account/area';
import { privacyArea } from './account/privacy/area';
import { adminArea } from './admin/area';
import { reportsArea } from './admin/reports/area';
import { bookingArea } from './booking/area';
import { reviewsArea } from './booking/reviews/area';
import type { Area } from './core/area';
import { discoverArea } from './discover/area';
import { programsArea } from './discover/programs/area';
import { familyArea } from './family/area';
import { mediaArea } from './media/area';
import { messagesArea } from './messages/area';
import { moneyArea } from './money/area';
import { tasksArea } from './tasksArea';
import { teamsArea } from './teams/area';
import { importArea } from './teams/import/area';
import { scheduleArea } from './teams/schedule/area';

type Backend = Area<typeof calls>;

const areas: Area<object>[] = [
  accountArea,
  privacyArea,
  adminArea,
  reportsArea,
  bookingArea,
  reviewsArea,
  discoverArea,
  programsArea,
  familyArea,
  mediaArea,
  messagesArea,
  moneyArea,
  teamsArea,
  importArea,
  scheduleArea,
  tasksArea,
];

// Spread by name, so that a call without a handler does not compile.
export const handlers: Backend['handlers'] = {
  ...accountArea.handlers,
  ...privacyArea.handlers,
  ...adminArea.handlers,
  ...reportsArea.handlers,
  ...bookingArea.handlers,
  ...reviewsArea.handlers,
  ...discoverArea.handlers,
  ...programsArea.handlers,
  ...familyArea.handlers,
  ...mediaArea.handlers,
  ...messagesArea.handlers,
  ...moneyArea.handlers,
  ...teamsArea.handlers,
  ...importArea.handlers,
  ...scheduleArea.handlers,
};

export const triggers = Object.fromEntries(areas.flatMap((area) => Object.entries(area.triggers)));

export const jobs = Object.fromEntries(areas.flatMap((area) => Object.entries(area.jobs)));
