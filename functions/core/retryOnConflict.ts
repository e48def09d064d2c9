import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '../../data/refusal';
import { failedWith } from './store';

const maxAttempts = 40;
const backoffStepMs = 20;
const conflictStatuses = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/**
 * Optimistic concurrency for a contended document, whose transactions would abort one another.
 * `attempt` reads without locks and commits under a `lastUpdateTime` precondition. It is repeated
 * with random backoff while the precondition fails.
 */
export async function retryOnConflict<Result>(
  attempt: (attemptCount: number) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; attemptCount <= maxAttempts; attemptCount += 1) {
    try {
      return await attempt(attemptCount);
    } catch (error) {
      if (!failedWith(error, ...conflictStatuses)) throw error;
      await sleep(Math.random() * backoffStepMs * attemptCount);
    }
  }
  throw new Refusal('busy', 'Many people are doing this at once. Please try again.');
}
