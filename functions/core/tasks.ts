/**
 * A transactional outbox. A change and its follow-up steps are stored in one commit, so a call can
 * reply before the steps run, and an interruption cannot lose them.
 */
import type { DocumentReference, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { isRefusal } from '../../data/refusal';
import type { Task, TaskStep } from '../../data/tasks';
import { attemptEach } from './attemptEach';
import type { Context } from './context';
import { db, newId, ref } from './store';

type StepRunner<Payload> = (context: Context, payload: Payload) => Promise<unknown>;

/** A transaction or a write batch. */
interface TaskWriter {
  create(document: DocumentReference<Task, Task>, task: Task): unknown;
}

const runnersByName = new Map<string, StepRunner<unknown>>();

/**
 * Registers `run` under `name`, and returns a function that builds the step from its payload.
 * `run` must be idempotent and read the current records, because tasks run in any order.
 */
export function defineStep<Payload>(name: string, run: StepRunner<Payload>) {
  if (runnersByName.has(name)) throw new Error(`The step "${name}" is already defined.`);
  runnersByName.set(name, run as StepRunner<unknown>);
  return (payload: Payload): TaskStep => ({ name, payload });
}

/** True if a record that the step needs was erased after the commit, so a retry cannot succeed. */
const isSubjectErased = (error: unknown): boolean =>
  error instanceof AggregateError
    ? error.errors.every(isSubjectErased)
    : isRefusal(error, 'not-found');

async function runStep(context: Context, { name, payload }: TaskStep): Promise<void> {
  const run = runnersByName.get(name);
  if (!run) throw new Error(`The step "${name}" is not defined.`);
  try {
    await run(context, payload);
  } catch (error) {
    if (!isSubjectErased(error)) throw error;
  }
}

/** Runs the steps in order, with the clock of their commit. A failure leaves the task stored. */
export async function runTask(
  { services }: Context,
  { id, steps, createdAt }: Task,
): Promise<void> {
  await attemptEach(steps, (step) => runStep({ services, now: createdAt }, step));
  await ref('tasks', id).delete();
}

/** Adds a task to the commit of `writer`, unless `steps` is empty. Pass the result to `startTask`. */
export function stageTask(context: Context, writer: TaskWriter, steps: TaskStep[]): Task | null {
  if (steps.length === 0) return null;
  const isDeferred = context.defersTasks ?? false;
  const task = { id: newId(), steps, isDeferred, createdAt: context.now };
  writer.create(ref('tasks', task.id), task);
  return task;
}

/** Call after the commit. Runs `task` now unless it is deferred. */
export async function startTask(context: Context, task: Task | null): Promise<void> {
  if (task && !task.isDeferred) await runTask(context, task);
}

/** Runs `update` in a transaction, and returns its `result`. Its `steps` follow the commit. */
export async function runTransactionWithResult<Result>(
  context: Context,
  update: (tx: Transaction) => Promise<{ result: Result; steps: TaskStep[] }>,
): Promise<Result> {
  const committed = await db.runTransaction(async (tx) => {
    const { result, steps } = await update(tx);
    return { result, task: stageTask(context, tx, steps) };
  });
  await startTask(context, committed.task);
  return committed.result;
}

/** Runs `update` in a transaction. The steps that it returns follow the commit. */
export const runTransactionWithTask = (
  context: Context,
  update: (tx: Transaction) => Promise<TaskStep[]>,
): Promise<void> =>
  runTransactionWithResult(context, async (tx) => ({ result: undefined, steps: await update(tx) }));

/** Commits `batch`. `steps` follow the commit. */
export async function commitWithTask(
  context: Context,
  batch: WriteBatch,
  steps: TaskStep[],
): Promise<void> {
  const task = stageTask(context, batch, steps);
  await batch.commit();
  await startTask(context, task);
}

/** Stores a task that nothing starts, so `retryTasks` runs it a few minutes after `createdAt`. */
export async function storeDelayedTask(task: Omit<Task, 'isDeferred'>): Promise<void> {
  await ref('tasks', task.id).set({ ...task, isDeferred: false });
}

/** For a sequence of changes in which a later one depends on the steps of an earlier one. */
export const disableDeferral = (context: Context): Context => ({ ...context, defersTasks: false });
