import { readdirSync, readFileSync } from 'node:fs';
import { calls } from '../../data/calls';
import { unique } from '../../domain/lists';
import { everyone } from './actors';
import { operations } from './attempts';
import { readRules } from './database';
import { callRows, collectionRows } from './rows';

const getCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

const getCollectionName = (documentPath) => documentPath.split('/').at(-2);

/** The keys of every `…Collections` interface in data/. */
function listTypedCollections() {
  const paths = readdirSync('data', { recursive: true }).filter((path) => path.endsWith('.ts'));
  const source = paths.map((path) => readFileSync(`data/${path}`, 'utf8')).join('\n');
  const interfaceBodies = getCaptures(source, /^export interface \w+Collections \{$(.*?)^\}/gms);
  return getCaptures(interfaceBodies.join('\n'), /^ {2}(\w+):/gm);
}

async function listRuleCollections() {
  const paths = getCaptures(await readRules(), /match (\/(?!databases\/)\S+)/g);
  return paths.map(getCollectionName);
}

test('every collection in data/ or firestore.rules has a row', async () => {
  const expected = unique([...listTypedCollections(), ...(await listRuleCollections())]);
  const covered = unique(collectionRows.map(({ path }) => getCollectionName(path)));
  expect(covered.sort()).toEqual(expected.sort());
});

test('every call has a row that allows at least one actor', () => {
  const rows = callRows.filter(({ allowed }) => allowed.length > 0);
  expect(unique(rows.map(({ name }) => name)).sort()).toEqual(Object.keys(calls).sort());
});

test('every actor that a row names exists', () => {
  const actorFields = ['allowed', 'read', ...Object.keys(operations)];
  const names = [...callRows, ...collectionRows].flatMap((row) =>
    actorFields.flatMap((field) => row[field] ?? []),
  );
  expect(unique(names).sort()).toEqual([...everyone].sort());
});
