import { createConcurrencyLimiter } from '../limitConcurrency';

test('starts no more than maxConcurrency tasks', () => {
  const runLimited = createConcurrencyLimiter(2);
  const pendingTask = jest.fn(() => new Promise(() => undefined));

  for (let index = 0; index < 3; index += 1) runLimited(pendingTask);

  expect(pendingTask).toHaveBeenCalledTimes(2);
});

test('runs a queued task after the active one rejects', async () => {
  const runLimited = createConcurrencyLimiter(1);

  const outcomes = await Promise.allSettled([
    runLimited(() => Promise.reject(new Error('Task failed.'))),
    runLimited(() => Promise.resolve()),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
