import { chunked, range } from '../../../domain/lists';
import { sweep } from '../../../functions/core/job';
import { collection, db } from '../../../functions/core/store';
import { freshId } from '../../support/people';

const context = { now: new Date(), services: {} };

async function createDueRecords(recordCount) {
  const records = collection(`jobTests/${freshId()}/dueRecords`);
  // Equal `dueAt` values check that the page cursor does not skip ties.
  const dueAt = new Date(0);
  for (const indexes of chunked(range(recordCount), 500)) {
    const batch = db.batch();
    for (const index of indexes) batch.set(records.doc(`record-${index}`), { dueAt });
    await batch.commit();
  }
  return records;
}

const buildJob = (records, settle) =>
  sweep({ schedule: 'every 15 minutes', due: (now) => records.where('dueAt', '<=', now), settle });

test('a job processes each of 5,000 due records exactly once', async () => {
  const processedIds = [];
  const job = buildJob(await createDueRecords(5000), async (_, record) =>
    processedIds.push(record.id),
  );

  await job.run(context);

  expect(processedIds).toHaveLength(5000);
  expect(new Set(processedIds).size).toBe(5000);
});

test('a job skips no record when processing removes records from its query', async () => {
  const records = await createDueRecords(450);

  await buildJob(records, (_, record) => records.doc(record.id).delete()).run(context);

  expect((await records.count().get()).data().count).toBe(0);
});

test('a job processes the other records before it reports a failed one', async () => {
  const processedIds = [];
  const job = buildJob(await createDueRecords(30), async (_, record) => {
    if (record.id === 'record-0') throw new Error('Simulated failure for record-0.');
    processedIds.push(record.id);
  });

  await expect(job.run(context)).rejects.toThrow(AggregateError);
  expect(processedIds).toHaveLength(29);
});
