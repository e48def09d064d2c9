/** Who can do what: every row in rows/ against every actor in actors.ts. */
import { startWriteLog } from '../../dev/writeLog';
import { grouped } from '../../domain/lists';
import { ref } from '../../functions/core/store';
import { actors } from './actors';
import { attemptCall, attemptOperation, loadCollectionRow, operations } from './attempts';
import { clearDatabase, loadRules, readRules, saveCheckpoint } from './database';
import { createPrunedFixture } from './fixture';
import { fileFields } from './fixture/bookings';
import { callAs } from './fixture/context';
import { restoreAuthUsers } from './fixture/people';
import { callRows, collectionRows, formatRowTitle } from './rows';

let ids, documentRows, fixtureCheckpoint;

beforeAll(async () => {
  await loadRules(await readRules());
  await clearDatabase();
  ids = await createPrunedFixture();
  documentRows = await Promise.all(collectionRows.map((row) => loadCollectionRow(row, ids)));
  fixtureCheckpoint = await saveCheckpoint();
});

afterEach(() => fixtureCheckpoint.restore());
afterAll(() => clearDatabase());

const getScope = (actorName, row) => ({ uid: actors[actorName].getUid(row, ids), ids });

const selectRows = (rows, actorName) => rows.filter((row) => !row.skipped?.includes(actorName));

const formatMismatch = (title, wasAllowed) =>
  `${title}: ${wasAllowed ? 'allowed, expected denied' : 'denied, expected allowed'}`;

async function findRuleMismatches(actorName) {
  const mismatches = [];
  for (const operation of Object.keys(operations)) {
    const isRead = operation === 'get' || operation === 'list';
    const attempts = selectRows(documentRows, actorName).map(async (row) => {
      const allowedActors = row[operation] ?? (isRead ? row.read : undefined) ?? [];
      const wasAllowed = await attemptOperation(operation, row, getScope(actorName, row));
      if (wasAllowed === allowedActors.includes(actorName)) return;
      mismatches.push(formatMismatch(`${operation} ${row.title}`, wasAllowed));
    });
    await Promise.all(attempts);
  }
  return mismatches;
}

/** Rows with the same name run sequentially, because they contend for one rate-limit document. */
async function attemptCalls(actorName, rows) {
  const results = [];
  const rowGroups = [...grouped(rows, (row) => row.name).values()];
  await Promise.all(
    rowGroups.map(async (group) => {
      for (const row of group) results.push(await attemptCall(row, getScope(actorName, row)));
    }),
  );
  return results;
}

/** Runs `rows`, undoes their writes, and returns whether any replied with data or wrote. */
async function isAnyCallAllowed(actorName, rows, checkpoint) {
  const listWrittenPaths = startWriteLog();
  const results = await attemptCalls(actorName, rows);
  const changedPaths = await checkpoint.restore(listWrittenPaths());
  if (changedPaths.some((path) => path.startsWith('users/'))) await restoreAuthUsers();
  return results.includes(true) || changedPaths.some((path) => !path.startsWith('rateLimits/'));
}

async function findCallMismatches(actorName) {
  const checkpoint = await saveCheckpoint();
  const rows = selectRows(callRows, actorName);
  const allowedRows = rows.filter((row) => row.allowed.includes(actorName));
  const deniedRows = rows.filter((row) => !allowedRows.includes(row));
  // Denied calls change nothing, so they run together. They run singly only to locate a failure.
  const hasLeak = await isAnyCallAllowed(actorName, deniedRows, checkpoint);

  const mismatches = [];
  for (const row of hasLeak ? rows : allowedRows) {
    const wasAllowed = await isAnyCallAllowed(actorName, [row], checkpoint);
    if (wasAllowed === allowedRows.includes(row)) continue;
    mismatches.push(formatMismatch(formatRowTitle(row), wasAllowed));
  }
  const unloggedPaths = await checkpoint.restore();
  return [...mismatches, ...unloggedPaths.map((path) => `${path}: missing from the write log`)];
}

describe.each(Object.keys(actors))('%s', (actorName) => {
  beforeEach(async () => {
    await actors[actorName].arrange?.(ids);
  });

  test('has exactly the listed access to collections', async () => {
    expect(await findRuleMismatches(actorName)).toEqual([]);
  });

  test('can make exactly the listed calls', async () => {
    expect(await findCallMismatches(actorName)).toEqual([]);
  });
});

test('a rejection ends the pro’s access to every conversation', async () => {
  const rejection = { checkResult: 'records', decision: 'reject', reason: 'See the report.' };
  for (const proId of ['coach', 'trainer'])
    await callAs('moderator', 'decideVerification', { ...rejection, proId });
  const rows = documentRows.filter(({ path }) => path.startsWith('conversations/'));
  const results = await Promise.all(
    rows.map((row) => attemptOperation('get', row, getScope('rejectedPro', row))),
  );
  expect(new Set(results)).toEqual(new Set([false]));
});

describe('with no media store configured', () => {
  beforeEach(() => ref('settings', 'media').delete());

  test('the rules deny only the writes that contain a media URL', async () => {
    expect(await findRuleMismatches('clearPro')).toEqual([
      'create mediaItems/portfolio: denied, expected allowed',
      'update mediaItems/portfolio: denied, expected allowed',
    ]);
  });

  test('a call with a media URL is refused', async () => {
    const request = callAs('owner', 'submitConsentForm', {
      formUrl: fileFields.url,
      rejectionCount: 0,
    });
    await expect(request).rejects.toMatchObject({ reason: 'service-unavailable' });
  });
});

describe('with a loosened rule', () => {
  afterEach(async () => loadRules(await readRules()));

  test.each(Object.keys(operations))('an extra %s permission is detected', async (operation) => {
    const matchLine = 'match /invoices/{invoiceId} {';
    const loosenedLine = `${matchLine} allow ${operation}: if isAdult();`;
    await loadRules((await readRules()).replace(matchLine, loosenedLine));
    expect(await findRuleMismatches('stranger')).toEqual([
      `${operation} invoices/open: allowed, expected denied`,
    ]);
  });
});
