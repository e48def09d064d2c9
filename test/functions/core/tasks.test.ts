import { getAnnouncementsId } from '../../../data/messages/ids';
import { minuteMs } from '../../../domain/time';
import { collection, db, notFound, readAll } from '../../../functions/core/store';
import { commitWithTask, defineStep, runTransactionWithTask } from '../../../functions/core/tasks';
import { readStored, runJob, waitUntil } from '../../support/backend';
import { testTimeZone } from '../../support/dates';
import { freshId, newPro } from '../../support/people';

const context = { now: new Date(), services: {} };
const runStep = vi.fn();
const buildStep = defineStep('test', runStep);

const readTasks = (step) => readAll(collection('tasks').where('steps', 'array-contains', step));

async function storeFailedTask() {
  const step = buildStep(freshId());
  runStep.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(commitWithTask(context, db.batch(), [step])).rejects.toThrow('Interrupted');
  const [task] = await readTasks(step);
  return task;
}

beforeEach(() => {
  runStep.mockReset();
});

test('a completed task is deleted', async () => {
  const step = buildStep(freshId());
  await runTransactionWithTask(context, async () => [step]);
  expect(runStep.mock.calls).toEqual([[context, step.payload]]);
  expect(await readTasks(step)).toEqual([]);
});

test('a failing step does not stop the later steps', async () => {
  runStep.mockRejectedValueOnce(new Error('Interrupted'));
  const steps = [buildStep('first'), buildStep('second')];
  await expect(commitWithTask(context, db.batch(), steps)).rejects.toThrow('Interrupted');
  expect(runStep).toHaveBeenLastCalledWith(context, 'second');
});

test.each([
  ['subject was', notFound('child')],
  ['subjects were', new AggregateError([notFound('child'), notFound('pro')])],
])('a step whose %s erased is not retried', async (_, error) => {
  const step = buildStep(freshId());
  runStep.mockRejectedValueOnce(error);
  await commitWithTask(context, db.batch(), [step]);
  expect(await readTasks(step)).toEqual([]);
});

test('retryTasks completes a failed task, with the clock of its commit', async () => {
  const task = await storeFailedTask();
  await runJob('retryTasks', +context.now + 6 * minuteMs, [task.id]);
  expect(runStep).toHaveBeenNthCalledWith(
    2,
    expect.objectContaining({ now: context.now }),
    task.steps[0].payload,
  );
  expect(await readStored('tasks', task.id)).toBeUndefined();
});

test('retryTasks skips a task that may still be running', async () => {
  const task = await storeFailedTask();
  await runJob('retryTasks', +context.now + minuteMs, [task.id]);
  expect(runStep).toHaveBeenCalledTimes(1);
});

test('the task of a call through the Functions emulator runs in its trigger', async () => {
  const coach = await newPro('coach');
  const teamId = freshId();
  const fields = { name: 'Maple Foxes', season: 'Spring', sport: 'soccer', timeZone: testTimeZone };
  await coach.callOverHttp('createTeam', { ...fields, teamId });
  await waitUntil(async () =>
    expect(await readStored('conversations', getAnnouncementsId(teamId))).toMatchObject({
      memberIds: [coach.uid],
    }),
  );
});
