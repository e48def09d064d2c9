import { dayIn, shiftDay } from '../../domain/time';

/** The time zone of the default test ZIP code and of the Playwright browser contexts. */
export const testTimeZone = 'America/Chicago';

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days from today in `testTimeZone`. */
export const getDayFromToday = (dayOffset) => shiftDay(dayIn(new Date(), testTimeZone), dayOffset);
