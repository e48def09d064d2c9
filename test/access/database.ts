/** Whole-database operations through the Firestore emulator's REST API. */
import { readFile } from 'node:fs/promises';
import { host, ports, projectId } from '../../dev/project';
import { unique } from '../../domain/lists';

export const accessProjectId = `${projectId}-access`;

const documentsRoot = `projects/${accessProjectId}/databases/(default)/documents`;

const namesOnly = { fields: [{ fieldPath: '__name__' }] };

async function sendRequest(method, path, body) {
  const response = await fetch(`http://${host}:${ports.firestore}/${path}`, {
    method,
    // The emulator's documented token for admin access.
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.json();
}

export const readRules = () => readFile('firestore.rules', 'utf8');

export const loadRules = (content) =>
  sendRequest('PUT', `emulator/v1/projects/${accessProjectId}:securityRules`, {
    rules: { files: [{ content }] },
  });

export const clearDatabase = () => sendRequest('DELETE', `emulator/v1/${documentsRoot}`);

/** Returns the documents of every collection, keyed by resource name. */
async function listDocuments(select) {
  const structuredQuery = { from: [{ allDescendants: true }], select };
  const results = await sendRequest('POST', `v1/${documentsRoot}:runQuery`, { structuredQuery });
  const documents = results.flatMap(({ document }) => document ?? []);
  return new Map(documents.map((document) => [document.name, document]));
}

const getUpdateTimes = (documents) =>
  new Map([...documents].map(([name, { updateTime }]) => [name, updateTime]));

/** Saves the database. `restore` undoes all later writes and returns the paths that they changed. */
export async function saveCheckpoint() {
  const saved = await listDocuments();
  const expectedTimes = getUpdateTimes(saved);

  const buildRestoreWrite = (name) =>
    saved.has(name) ? { update: { name, fields: saved.get(name).fields } } : { delete: name };

  async function restore() {
    const actualTimes = getUpdateTimes(await listDocuments(namesOnly));
    const changedNames = unique([...expectedTimes.keys(), ...actualTimes.keys()]).filter(
      (name) => expectedTimes.get(name) !== actualTimes.get(name),
    );
    if (changedNames.length === 0) return [];
    const writes = changedNames.map(buildRestoreWrite);
    const { writeResults } = await sendRequest('POST', `v1/${documentsRoot}:commit`, { writes });
    for (const [index, name] of changedNames.entries()) {
      if (saved.has(name)) expectedTimes.set(name, writeResults[index].updateTime);
    }
    return changedNames.map((name) => name.slice(documentsRoot.length + 1));
  }

  return { restore };
}
