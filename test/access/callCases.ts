/** One successful request for each allowed call row. test/faults and the calls benchmark send them. */
import { actors } from './actors';
import { callRows, formatRowTitle, resolveField } from './rows';

function buildCallCase(row) {
  const sender = actors[row.sender ?? row.allowed[0]];
  return {
    name: row.name,
    title: formatRowTitle(row),
    refusalOnRepeat: row.refusalOnRepeat,
    refreshedOnRepeat: row.refreshedOnRepeat,
    /** Puts the sender's account in its state, and returns the request. `uid` is null if signed out. */
    async arrange(ids) {
      await sender.arrange?.(ids);
      const uid = sender.getUid(row, ids);
      return { uid, input: resolveField(row.input, { uid, ids }) };
    },
  };
}

export const callCases = callRows.filter(({ allowed }) => allowed.length > 0).map(buildCallCase);
