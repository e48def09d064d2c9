/**
 * After a lock timeout, production reports "transaction has expired", which the Admin SDK retries.
 * The emulator reports the same state with a message that the SDK does not recognize.
 */
import { db } from '../../functions/core/store';

const maxAttempts = 5;
const runSdkTransaction = db.runTransaction.bind(db);

db.runTransaction = async (updateFunction, options) => {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runSdkTransaction(updateFunction, options);
    } catch (error) {
      const isClosed = String(error).includes('Transaction is invalid or closed');
      if (!isClosed || attempt === maxAttempts) throw error;
    }
  }
};
