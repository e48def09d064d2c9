import { trialDays } from '../account/standing';
import { dayMs } from '../time';

/** The one setting for what a pro pays each month. */
export const planPriceCents = 2900;

export const trialReminderDays = 3;

/** A day that has begun counts, so a trial shows 21 days at first and 1 on its last. */
export const getTrialDaysLeft = (trialEndsAt: Date, now: Date): number =>
  Math.min(trialDays, Math.max(0, Math.ceil((+trialEndsAt - +now) / dayMs)));
