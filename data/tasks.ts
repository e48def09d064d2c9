/** `payload` holds no names, so erasure need not edit it. */
export interface TaskStep {
  name: string;
  payload: unknown;
}

/** Work that follows a commit. It is stored by that commit, and deleted once every step has run. */
export interface Task {
  id: string;
  steps: TaskStep[];
  /** True if `onTaskCreated` runs it, false if the function that stored it or `retryTasks` does. */
  isDeferred: boolean;
  createdAt: Date;
}

export interface TaskCollections {
  tasks: Task;
}
