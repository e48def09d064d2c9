/** Every call, job and trigger: repeated, concurrent and out of order. They share one fixture. */
import { startOfSecond } from 'date-fns/startOfSecond';
import { noticeTopicLabels } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { dayIn, later, minuteMs } from '../../domain/time';
import { jobs, triggers } from '../../functions/areas';
import { notify } from '../../functions/core/notify';
import { collection, db, readAll, ref } from '../../functions/core/store';
import { runTask } from '../../functions/core/tasks';
import { discoverLifecycle } from '../../functions/discover/lifecycle';
import { programsLifecycle } from '../../functions/discover/programs/lifecycle';
import { propagateChild, propagatePro } from '../../functions/propagate';
import { callCases } from '../access/callCases';
import { clearDatabase } from '../access/database';
import { createPrunedFixture } from '../access/fixture';
import { callAs, services } from '../access/fixture/context';
import { teamFields } from '../access/fixture/team';
import { readStored } from '../support/backend';
import { testTimeZone } from '../support/dates';
import {
  hasRateCounter,
  listMailsAndNotices,
  normalizeChanges,
  omitField,
  omitRateCounters,
} from './changes';
import { listForeignUrlInputs, listInvalidInputs } from './invalidInputs';
import { jobCases } from './jobCases';
import { notifyingRequests } from './notifyingRequests';
import { deleteSandboxes, runInSandbox } from './sandbox';
import { taskSequences } from './taskSequences';
import { writesByTriggerName } from './triggerCases';

let ids, startTime;

beforeAll(async () => {
  ids = await createPrunedFixture();
  // A whole second, so that clocks a few milliseconds later are equal after `normalizeChanges`.
  startTime = later(startOfSecond(new Date()), 1000);
  // Some notices are sent once a day, so a repeat one minute later must be on the same day.
  const repeatTime = later(startTime, minuteMs);
  if (dayIn(repeatTime, testTimeZone) !== dayIn(startTime, testTimeZone)) startTime = repeatTime;
});

afterAll(async () => {
  await deleteSandboxes();
  await clearDatabase();
});

/** Returns a function that runs `compute` on its first call, and then returns the same result. */
function memoize(compute) {
  let result;
  return () => (result ??= compute());
}

const readPendingTasks = async () =>
  (await readAll(collection('tasks').orderBy('createdAt'))).filter(({ steps }) => steps.length > 0);

/** These are the only tasks that a call without deferral leaves stored. */
const readRepeatedErasures = async () =>
  (await readPendingTasks()).filter(({ id }) => id.includes('-erasure-'));

async function runTasks(tasks) {
  for (const task of tasks) await runTask({ services }, task);
}

describe.concurrent.each(callCases)(
  'call $title',
  ({ name, arrange, refusalOnRepeat, refreshedOnRepeat }) => {
    const expectedOutcomes = ['accepted', refusalOnRepeat ?? 'accepted'];

    /** Returns `accepted`, or the refusal's reason. */
    async function sendRequest({ uid, input }, now, { defersTasks = false } = {}) {
      try {
        await callAs(uid, name, input, { now, defersTasks });
        return 'accepted';
      } catch (error) {
        if (error instanceof Refusal) return error.reason;
        throw error;
      }
    }

    const runSequentially = memoize(() =>
      runInSandbox(async (readChanges) => {
        const request = await arrange(ids);
        const firstOutcome = await sendRequest(request, startTime, { defersTasks: true });
        const tasks = await readPendingTasks();
        await runTasks(tasks);
        const afterFirst = await readChanges();
        await runTasks(tasks);
        const secondOutcome = await sendRequest(request, later(startTime, minuteMs));
        const afterSecond = await readChanges();
        return {
          uid: request.uid,
          outcomes: [firstOutcome, secondOutcome],
          afterFirst,
          afterSecond,
        };
      }),
    );

    test('sent twice at once, takes effect once', async () => {
      const { afterFirst } = await runSequentially();
      await runInSandbox(async (readChanges) => {
        const request = await arrange(ids);
        const outcomes = await Promise.all([
          sendRequest(request, startTime),
          sendRequest(request, later(startTime, 1)),
        ]);
        expect(expectedOutcomes).toEqual(expect.arrayContaining(outcomes));
        await runTasks(await readRepeatedErasures());
        expect(normalizeChanges(await readChanges())).toEqual(normalizeChanges(afterFirst));
      });
    });

    test('repeated with its tasks, takes effect once', async () => {
      const { outcomes, afterFirst, afterSecond } = await runSequentially();
      expect(outcomes).toEqual(expectedOutcomes);
      const getEffects = (changes) => omitField(omitRateCounters(changes), refreshedOnRepeat);
      expect(getEffects(afterSecond)).toEqual(getEffects(afterFirst));
    });

    test('mails or notifies nobody else without a rate limit', async () => {
      const { uid, afterFirst } = await runSequentially();
      expect(hasRateCounter(afterFirst) ? [] : listMailsAndNotices(afterFirst, uid)).toEqual([]);
    });

    // __tests__/invalidInputs.test.ts checks every field against the schema, with no emulator.
    test('refuses an invalid field or a foreign media URL, and writes nothing', () =>
      runInSandbox(async (readChanges) => {
        const { uid, input: validInput } = await arrange(ids);
        const before = await readChanges();
        const invalidInputs = [
          listInvalidInputs(name, validInput).at(-1),
          ...listForeignUrlInputs(name, validInput),
        ];
        for (const { field, input } of invalidInputs) {
          await expect(callAs(uid, name, input)).rejects.toMatchObject({
            reason: 'invalid-input',
            field,
          });
        }
        expect(omitRateCounters(await readChanges())).toEqual(before);
      }));
  },
);

test.each(notifyingRequests)(
  'call $name has a rate limit when it mails or notifies',
  ({ name, uid, input }) =>
    runInSandbox(async (readChanges) => {
      await callAs(uid, name, input);
      const changes = await readChanges();
      expect(listMailsAndNotices(changes, uid)).not.toEqual([]);
      expect(hasRateCounter(changes)).toBe(true);
    }),
);

describe.concurrent.each(jobCases)('job $name', ({ name, now, arrange }) => {
  const runJob = (offsetMs) => jobs[name].run({ now: later(now, offsetMs), services });

  const runSequentially = memoize(() =>
    runInSandbox(async (readChanges) => {
      await arrange?.(ids);
      const beforeFirst = await readChanges();
      await runJob(0);
      const afterFirst = await readChanges();
      await runJob(minuteMs);
      const afterSecond = await readChanges();
      await runJob(-minuteMs);
      return { beforeFirst, afterFirst, afterSecond, afterDelayed: await readChanges() };
    }),
  );

  test('run twice at once, takes effect once', async () => {
    const { afterFirst } = await runSequentially();
    await runInSandbox(async (readChanges) => {
      await arrange?.(ids);
      await Promise.all([runJob(0), runJob(1)]);
      expect(normalizeChanges(await readChanges())).toEqual(normalizeChanges(afterFirst));
    });
  });

  test('has work to do in its jobCases.ts entry', async () => {
    const { beforeFirst, afterFirst } = await runSequentially();
    expect(afterFirst).not.toEqual(beforeFirst);
  });

  test('run again, changes nothing', async () => {
    const { afterFirst, afterSecond } = await runSequentially();
    expect(afterSecond).toEqual(afterFirst);
  });

  test('run again with an earlier clock, changes nothing', async () => {
    const { afterSecond, afterDelayed } = await runSequentially();
    expect(afterDelayed).toEqual(afterSecond);
  });
});

/** Returns the `{ before, after }` snapshots of the write, as a trigger receives them. */
async function applyWrite([path, fields]) {
  const document = db.doc(path);
  const before = await document.get();
  await (fields ? document.set(fields, { merge: true }) : document.delete());
  return { before, after: await document.get() };
}

/** Returns the values in `path` of the `{name}` wildcards in `pattern`. */
function getPathParams(pattern, path) {
  const expression = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return path.match(expression).groups;
}

describe.concurrent.each(Object.keys(triggers))('trigger %s', (name) => {
  const trigger = triggers[name];

  /** Applies the trigger's writes, then delivers their events in the order `orderEvents` returns. */
  const deliverEvents = (orderEvents) =>
    runInSandbox(async (readChanges) => {
      const events = [];
      for (const write of writesByTriggerName[name](ids)) events.push(await applyWrite(write));
      for (const [index, event] of orderEvents(events).entries()) {
        const params = getPathParams(trigger.document, event.after.ref.path);
        await trigger.run({ now: later(startTime, index), services }, event, params);
      }
      return normalizeChanges(await readChanges());
    });

  const deliverInOrder = memoize(() => deliverEvents((events) => events));

  test('has work to do in its triggerCases.ts entry', async () => {
    expect(await deliverEvents(() => [])).not.toEqual(await deliverInOrder());
  });

  test('gives the same result when each event is delivered twice', async () => {
    expect(await deliverEvents((events) => [...events, ...events])).toEqual(await deliverInOrder());
  });

  test('gives the same result when events are delivered in reverse', async () => {
    expect(await deliverEvents((events) => events.toReversed())).toEqual(await deliverInOrder());
  });
});

describe('before its task has run', () => {
  const teamId = 'team';
  const callDeferred = (uid, name, input) => callAs(uid, name, input, { defersTasks: true });

  /** The open conversations of `userId` that exist because of the team. */
  async function readOpenTeamConversations(userId) {
    const query = collection('conversations').where('memberIds', 'array-contains', userId);
    return (await readAll(query)).filter(
      ({ refId, permission, closedReason }) => (refId === teamId || permission) && !closedReason,
    );
  }

  test.each([
    ['coach', 'removePlayer', { teamId, playerId: 'team_child' }],
    ['owner', 'leaveTeam', { teamId, childId: 'child' }],
  ])('%s’s %s has ended the family’s messaging', (uid, name, input) =>
    runInSandbox(async () => {
      const readFamilyConversations = () =>
        Promise.all(['owner', 'guardian', ids.childLogin].map(readOpenTeamConversations));
      expect(await readFamilyConversations()).not.toContainEqual([]);
      await callDeferred(uid, name, input);
      expect(await readFamilyConversations()).toEqual([[], [], []]);
    }),
  );

  test('removeAssistant has ended the assistant’s messaging', () =>
    runInSandbox(async () => {
      await callAs('assistant', 'startConversation', { userId: ids.childLogin });
      await callDeferred('coach', 'removeAssistant', { teamId, userId: 'assistant' });
      const query = collection('conversations').where('memberIds', 'array-contains', 'assistant');
      expect(await readAll(query)).toEqual([]);
    }));

  test('removePlayer has kept a child’s conversation with a coach who shares another team', () =>
    runInSandbox(async () => {
      const season = {
        ...teamFields,
        teamId: 'new',
        sourceTeamId: teamId,
        playerIds: ['team_child'],
      };
      await callAs('coach', 'startSeason', season);
      await callDeferred('coach', 'removePlayer', { teamId, playerId: 'team_child' });
      expect(await readOpenTeamConversations(ids.childLogin)).toContainEqual(
        expect.objectContaining({ kind: 'direct', refId: 'coach' }),
      );
    }));

  test('eraseChild has completed, and leaves only the task that repeats it', () =>
    runInSandbox(async () => {
      await callDeferred('owner', 'eraseChild', { childId: 'child' });
      expect(await readStored('childErasures', 'child')).toBeUndefined();
      expect(await readPendingTasks()).toMatchObject([{ id: 'child-erasure-child' }]);
    }));
});

describe.concurrent.each(taskSequences)(
  'tasks of $title',
  ({ listRequests, readResult, expected }) => {
    test.each([
      ['in order', (tasks) => tasks],
      ['in reverse', (tasks) => tasks.toReversed()],
    ])('run late and %s, give the right result', (_, orderTasks) =>
      runInSandbox(async () => {
        for (const [index, [uid, name, input]] of listRequests(ids).entries()) {
          await callAs(uid, name, input, { now: later(startTime, index), defersTasks: true });
        }
        await runTasks(orderTasks(await readPendingTasks()));
        expect(await readResult(ids)).toEqual(expected);
      }),
    );
  },
);

describe('propagation', () => {
  const getContext = () => ({ now: startTime, services });
  const readNotices = (uid) => readAll(collection('notices').where('userId', '==', uid));

  async function rejectPro(proId) {
    await ref('proProfiles', proId).update({ verifyStatus: 'rejected' });
    await propagatePro(getContext(), proId);
  }

  afterEach(() => vi.restoreAllMocks());

  test('a failing hook does not stop the later hooks', () =>
    runInSandbox(async () => {
      const error = new Error('Hook failed');
      vi.spyOn(discoverLifecycle, 'proChanged').mockRejectedValue(error);
      await expect(rejectPro('coach')).rejects.toMatchObject({ errors: [error] });
      expect(await readStored('teams', 'team')).toMatchObject({ archivedAt: startTime });
    }));

  test('a team with no listing is archived although its coach has an unknown ZIP code', () =>
    runInSandbox(async () => {
      await ref('listings', 'team-team').delete();
      await ref('users', 'coach').update({ zip: '00000' });
      await rejectPro('coach');
      expect(await readStored('teams', 'team')).toMatchObject({ archivedAt: startTime });
    }));

  test('a hook with a stale child does not restore a removed guardian', () =>
    runInSandbox(async () => {
      const staleChild = await readStored('children', 'child');
      await callAs('owner', 'removeGuardian', { childId: 'child', guardianId: 'guardian' });
      await programsLifecycle.childChanged(getContext(), staleChild);
      expect((await readStored('registrations', ids.registration)).guardianIds).toEqual(['owner']);
    }));

  test('the hooks run again if the child changes meanwhile', () =>
    runInSandbox(async () => {
      const childChanged = vi
        .spyOn(programsLifecycle, 'childChanged')
        .mockImplementationOnce(() => ref('children', 'child').update({ firstName: 'Ada' }));
      await propagateChild(getContext(), 'child');
      expect(childChanged.mock.lastCall[1].firstName).toBe('Ada');
    }));

  test('a barred pro keeps only the notices about their account', () =>
    runInSandbox(async () => {
      for (const topic of ['account', ...Object.keys(noticeTopicLabels)]) {
        const content = { title: 'Title', body: 'For Robin.', path: '/', aboutIds: [] };
        await notify(getContext(), ['trainer'], { ...content, key: topic, topic });
      }
      await rejectPro('trainer');
      expect(await readNotices('trainer')).toMatchObject([{ topic: 'account' }]);
    }));
});
