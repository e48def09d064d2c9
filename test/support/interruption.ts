import '../../dev/emulatorEnv';
import { db } from '../../functions/core/store';

/** Runs `action`, and makes it fail as soon as `transactionCount` transactions have committed. */
export async function interruptAfterCommit(action, transactionCount = 1) {
  const runTransaction = db.runTransaction.bind(db);
  let committedCount = 0;
  const spy = vi.spyOn(db, 'runTransaction').mockImplementation(async (...args) => {
    const result = await runTransaction(...args);
    committedCount += 1;
    if (committedCount === transactionCount) throw new Error('Interrupted');
    return result;
  });
  try {
    await expect(action()).rejects.toThrow('Interrupted');
  } finally {
    spy.mockRestore();
  }
}
