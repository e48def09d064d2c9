/** Whole-database operations through the Firestore emulator's REST API. */
import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { host, ports, projectId } from '../../dev/project';
import { unique } from '../../domain/lists';

/** One project for each process, because test files run in parallel. */
export const accessProjectId = `${projectId}-access-${process.pid}`;

const getDocumentsRoot = (project) => `projects/${project}/databases/(default)/documents`;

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

export const clearDatabase = (project = accessProjectId) =>
  sendRequest('DELETE', `emulator/v1/${getDocumentsRoot(project)}`);

const indexByPath = (root, documents) =>
  new Map(documents.map((document) => [document.name.slice(root.length + 1), document]));

/** Returns the documents of every collection in `project`, keyed by path. */
async function listDocuments(project, select) {
  const root = getDocumentsRoot(project);
  const structuredQuery = { from: [{ allDescendants: true }], select };
  const results = await sendRequest('POST', `v1/${root}:runQuery`, { structuredQuery });
  const documents = results.flatMap(({ document }) => document ?? []);
  return indexByPath(root, documents);
}

/** Returns the documents that exist among `paths`, keyed by path. */
async function readDocuments(project, paths) {
  if (paths.length === 0) return new Map();
  const root = getDocumentsRoot(project);
  const documents = paths.map((path) => `${root}/${path}`);
  const results = await sendRequest('POST', `v1/${root}:batchGet`, { documents });
  return indexByPath(
    root,
    results.flatMap(({ found }) => found ?? []),
  );
}

/** Sets each of `paths` to its entry in `documents`, or deletes it if it has none. */
async function writeDocuments(project, paths, documents) {
  const root = getDocumentsRoot(project);
  const writes = paths.map((path) =>
    documents.has(path)
      ? { update: { name: `${root}/${path}`, fields: documents.get(path).fields } }
      : { delete: `${root}/${path}` },
  );
  return (await sendRequest('POST', `v1/${root}:commit`, { writes })).writeResults;
}

export async function copyDatabase(sourceProject, targetProject) {
  const documents = await listDocuments(sourceProject);
  await writeDocuments(targetProject, [...documents.keys()], documents);
}

const getUpdateTimes = (documents) =>
  new Map([...documents].map(([path, { updateTime }]) => [path, updateTime]));

/** Saves the database of `project`, so that later writes can be read and undone. */
export async function saveCheckpoint(project = accessProjectId) {
  const saved = await listDocuments(project);
  const expectedTimes = getUpdateTimes(saved);

  async function listChangedPaths(candidatePaths) {
    const documents = candidatePaths
      ? await readDocuments(project, candidatePaths)
      : await listDocuments(project, namesOnly);
    const paths = candidatePaths ?? unique([...saved.keys(), ...documents.keys()]);
    return paths.filter((path) => expectedTimes.get(path) !== documents.get(path)?.updateTime);
  }

  /** Returns `{ path, fields }` for each of `paths` whose content changed. Deleted: null `fields`. */
  async function readChanges(paths) {
    const documents = await readDocuments(project, paths);
    return paths
      .map((path) => ({ path, fields: documents.get(path)?.fields ?? null }))
      .filter(({ path, fields }) => !isDeepStrictEqual(fields, saved.get(path)?.fields ?? null));
  }

  /**
   * Undoes the writes since the checkpoint, and returns the paths that they changed.
   * `candidatePaths` limits it to those documents, which is faster than listing the database.
   */
  async function restore(candidatePaths) {
    const paths = await listChangedPaths(candidatePaths);
    if (paths.length === 0) return [];
    const writeResults = await writeDocuments(project, paths, saved);
    for (const [index, path] of paths.entries()) {
      if (saved.has(path)) expectedTimes.set(path, writeResults[index].updateTime);
    }
    return paths;
  }

  return { readChanges, restore };
}
