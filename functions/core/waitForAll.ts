/**
 * Like `Promise.all`, but rejects only once every promise has settled. A transaction must not roll
 * back while one of its reads is in flight, because that read's lock would outlive it.
 */
export async function waitForAll<const Promises extends readonly unknown[]>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
