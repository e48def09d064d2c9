/** Searches every document in the Firestore emulator, subcollections included. */
import '../../dev/emulatorEnv';
import { projectId } from '../../dev/project';

const documentsRoot = `projects/${projectId}/databases/(default)/documents`;

/** The mail stand-in's collection represents the recipients' own inboxes, not Pinnie's data. */
const mailboxPrefix = 'devMail/';

/** The Admin SDK has no public query across all collections, so this uses the REST API. */
async function readAllDocuments() {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${documentsRoot}:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok)
    throw new Error(`runQuery returned ${response.status}: ${await response.text()}`);
  const rows = await response.json();
  return rows
    .filter((row) => row.document)
    .map(({ document }) => ({
      path: document.name.slice(documentsRoot.length + 1),
      fields: document.fields ?? {},
    }))
    .filter(({ path }) => !path.startsWith(mailboxPrefix));
}

/**
 * Returns `{ path, fieldNames }` for each document whose path, keys or values contain any of
 * `terms`, ignoring case. `fieldNames` lists the top-level fields that match.
 */
export async function findDocuments(terms) {
  const lowerCaseTerms = terms.map((term) => term.toLowerCase());
  function containsTerm(value) {
    const json = JSON.stringify(value).toLowerCase();
    return lowerCaseTerms.some((term) => json.includes(term));
  }
  const documents = await readAllDocuments();
  return documents.filter(containsTerm).map(({ path, fields }) => ({
    path,
    fieldNames: Object.keys(fields).filter((name) => containsTerm(fields[name])),
  }));
}

/** Returns the distinct collection names of `documents`, such as `messages` for a subcollection. */
export const getCollectionNames = (documents) => [
  ...new Set(documents.map(({ path }) => path.split('/').at(-2))),
];
