/**
 * Like `Promise.all`, but waits for every promise, and then rejects with the first error in array
 * order. So the refusal does not depend on timing, and no read's lock outlives a rollback.
 */
export async function waitForAll<const Promises extends readonly unknown[]>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
