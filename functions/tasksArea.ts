import { later, minuteMs } from '../domain/time';
import type { Area } from './core/area';
import { sweep } from './core/job';
import { collection, read, ref } from './core/store';
import { runTask } from './core/tasks';
import { onCreate } from './core/trigger';

const retryDelayMs = 5 * minuteMs;

const onTaskCreated = onCreate('tasks', async (context, { id, isDeferred }) => {
  const pendingTask = isDeferred && (await read(ref('tasks', id)));
  if (pendingTask) await runTask(context, pendingTask);
});

const retryTasks = sweep({
  schedule: 'every 5 minutes',
  due: (now) => collection('tasks').where('createdAt', '<', later(now, -retryDelayMs)),
  settle: runTask,
});

export const tasksArea = {
  handlers: {},
  triggers: { onTaskCreated },
  jobs: { retryTasks },
} satisfies Area<object>;
