import { weekdayOf } from '../../../domain/time';
import { formatDay } from '../../../domain/timeLabels';
import { getDayFromToday } from '../../support/dates';

/** The first Monday that is at least three days from today. */
export const getUpcomingMonday = () =>
  getDayFromToday(3 + ((8 - weekdayOf(getDayFromToday(3))) % 7));

/** From the first step of the booking flow, with the only child preselected, to the slots of `day`. */
export async function openDay(phone, day) {
  await phone.tap('Continue');
  await phone.choose(formatDay(day));
}
