import type { Query } from 'firebase-admin/firestore';
import { chunked } from '../../domain/lists';
import type { Context } from './context';
import { pagesOf } from './store';

const settledAtOnce = 20;

export interface Job {
  schedule: string;
  /** `only` narrows a run to some of the due records. */
  run(context: Context, only?: (id: string) => boolean): Promise<void>;
}

interface Sweep<Stored> {
  /** In Cloud Scheduler's words, such as `every 15 minutes`. */
  schedule: string;
  due(now: Date): Query<Stored>;
  /** Must be safe to repeat, and must expect the record to have changed since it was read. */
  settle(context: Context, record: Stored): Promise<unknown>;
}

/** A scheduled job that pages through what is due. One bad record does not hold up the rest. */
export function sweep<Stored extends { id: string }>(job: Sweep<Stored>): Job {
  return {
    schedule: job.schedule,
    async run(context, only = () => true) {
      const failures: unknown[] = [];
      const settle = (record: Stored) =>
        job.settle(context, record).catch((error: unknown) => failures.push(error));
      for await (const page of pagesOf(job.due(context.now))) {
        const records = page.filter((record) => only(record.id));
        for (const some of chunked(records, settledAtOnce)) await Promise.all(some.map(settle));
      }
      if (failures.length > 0) throw new AggregateError(failures, 'Some records were not settled.');
    },
  };
}
