import { jobs } from '../../functions/areas';
import { bookingDevActions } from './booking';
import { readMail } from './mailbox';
import { moneyDevActions } from './money';
import { devServices } from './services';
import { tokenFor } from './testLogins';

/** The emulator ignores schedules, so the dev ticker calls this. */
async function runJobs(): Promise<void> {
  for (const job of Object.values(jobs)) await job.run({ now: new Date(), services: devServices });
}

/** Arguments and results are JSON. */
export const devActions = { readMail, runJobs, tokenFor, ...bookingDevActions, ...moneyDevActions };

export type DevActions = typeof devActions;
