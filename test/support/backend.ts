/** For function tests: the stored records, a chosen clock, the jobs, and waiting for triggers. */
import { setTimeout as pause } from 'node:timers/promises';
import { actAs } from '../../dev/actAs';
import { devServices } from '../../dev/functions/services';
import { jobs } from '../../functions/areas';
import { read, ref } from '../../functions/core/store';

export const stored = (path, id) => read(ref(path, id));

/** Calls made in this process at a chosen instant. The emulator runs one call at a time, so races use this too. */
export const at = (now, person, services = devServices) =>
  actAs(person.uid, { now: new Date(now), email: person.email, services });

/** Runs a job at a chosen instant, settling only this test's records among those that are due. */
export const runJob = (name, now, ids) =>
  jobs[name].run({ now: new Date(now), services: devServices }, (id) => ids.includes(id));

export const refusedFor = (reason, attempt) => expect(attempt).rejects.toMatchObject({ reason });

/** Repeats a check until it passes, for what a trigger does in its own time. */
export async function eventually(check) {
  const deadline = Date.now() + 45_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(150);
    }
  }
}
