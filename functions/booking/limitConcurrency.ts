/** Returns a function that runs at most `maxConcurrency` tasks at a time, in call order. */
export function createConcurrencyLimiter(maxConcurrency: number) {
  const queuedStarts: (() => void)[] = [];
  let activeCount = 0;

  return async function runLimited<Result>(task: () => Promise<Result>): Promise<Result> {
    if (activeCount < maxConcurrency) activeCount += 1;
    else await new Promise<void>((resolve) => queuedStarts.push(resolve));
    try {
      return await task();
    } finally {
      const startNext = queuedStarts.shift();
      if (startNext) startNext();
      else activeCount -= 1;
    }
  };
}
