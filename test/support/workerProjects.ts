import { projectId } from '../../dev/project';
import { range } from '../../domain/lists';

/** A worker mostly waits for the emulators, so this suits two cores too. */
export const workerCount = 3;

/** Each Vitest worker has a Firestore project of its own, where no trigger fires. */
export const workerProjectIds = range(workerCount).map((index) => `${projectId}-worker-${index}`);
