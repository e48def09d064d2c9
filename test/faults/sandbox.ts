/**
 * A sandbox is a copy of the access fixture in its own emulator project. Conflicting transactions
 * wait seconds for the emulator's lock timeout, so the tests run concurrently, one in each sandbox.
 */
import { Firestore } from 'firebase-admin/firestore';
import { startWriteLog } from '../../dev/writeLog';
import { accessProjectId, clearDatabase, copyDatabase, saveCheckpoint } from '../access/database';
import { runWithClient } from './databaseRouting';

const idleSandboxes = [];
let sandboxCount = 0;

async function createSandbox() {
  sandboxCount += 1;
  const projectId = `${accessProjectId}-${sandboxCount}`;
  await copyDatabase(accessProjectId, projectId);
  const checkpoint = await saveCheckpoint(projectId);
  return { projectId, checkpoint, client: new Firestore({ projectId }) };
}

/** Runs `work(readChanges)` on an unchanged copy of the fixture, and returns its result. */
export async function runInSandbox(work) {
  const sandbox = idleSandboxes.pop() ?? (await createSandbox());
  const listWrittenPaths = startWriteLog(sandbox.client);
  const readChanges = () => sandbox.checkpoint.readChanges(listWrittenPaths().sort());
  try {
    return await runWithClient(sandbox.client, () => work(readChanges));
  } finally {
    await sandbox.checkpoint.restore(listWrittenPaths());
    idleSandboxes.push(sandbox);
  }
}

export async function deleteSandboxes() {
  for (const { projectId, checkpoint, client } of idleSandboxes.splice(0)) {
    const unloggedPaths = await checkpoint.restore();
    expect(unloggedPaths).toEqual([]);
    await clearDatabase(projectId);
    await client.terminate();
  }
}
