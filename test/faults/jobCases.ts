/** For each job, a time and an optional `arrange` step that give it work on the access fixture. */
import { jobs } from '../../functions/areas';
import { ref } from '../../functions/core/store';
import { callAs, getInstant } from '../access/fixture/context';

/** By then, everything in the fixture that expires has expired. */
const defaultCase = { now: getInstant(400) };

const overridesByName = {
  finishAccountDeletions: {
    arrange: () => ref('users', 'stranger').update({ deletedAt: getInstant(0) }),
  },
  renewPlans: { arrange: () => callAs('trainer', 'confirmPlan', {}) },
  // 23 hours before the event `game`.
  sendEventReminders: { now: getInstant(5, '15:00') },
  retryTasks: {
    arrange: () =>
      callAs(
        'owner',
        'leaveTeam',
        { teamId: 'team', childId: 'child' },
        { now: getInstant(1), defersTasks: true },
      ),
  },
};

export const jobCases = Object.keys(jobs).map((name) => ({
  name,
  ...defaultCase,
  ...overridesByName[name],
}));
