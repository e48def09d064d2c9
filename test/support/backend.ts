/** Helpers for function tests: stored records, a fixed clock, scheduled jobs and polling. */
import { setTimeout as sleep } from 'node:timers/promises';
import { actAs } from '../../dev/actAs';
import { devServices } from '../../dev/functions/services';
import { hourMs, later } from '../../domain/time';
import { jobs } from '../../functions/areas';
import { read, ref } from '../../functions/core/store';

const pollTimeoutMs = 45_000;
const pollIntervalMs = 150;

export const readStored = (path, id) => read(ref(path, id));

/**
 * Returns a function that runs handlers in this process as `person`, with the clock at `now`.
 * The Functions emulator runs one call at a time, so concurrency tests use this too.
 */
export const callAt = (now, person, services = devServices) =>
  actAs(person.uid, { now: new Date(now), email: person.email, services });

/** Runs the job `name` with the clock at `now`, only on the due records listed in `ids`. */
export const runJob = (name, now, ids) =>
  jobs[name].run({ now: new Date(now), services: devServices }, (id) => ids.includes(id));

/** Runs `retryTasks` an hour from now, on every stored task. Not for the shared emulator project. */
export const retryPendingTasks = () =>
  jobs.retryTasks.run({ now: later(new Date(), hourMs), services: devServices });

export const expectRefusal = (reason, promise) => expect(promise).rejects.toMatchObject({ reason });

/** Polls `assertion` until it stops throwing. Use it for the effects of Firestore triggers. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + pollTimeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(pollIntervalMs);
    }
  }
}
