import { readdirSync, readFileSync } from 'node:fs';
import { findUncoveredShapes, queriesField } from '../queryShapes';

const exemption = { collectionGroup: 'bookings', fieldPath: 'status', indexes: [] };

const listSourcePaths = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => `${directory}/${path}`);

test('equality filters on an exempted field are uncovered', () => {
  const fields = ['proId', 'status'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  const used = { collectionGroup: 'bookings', queryScope: 'COLLECTION', fields };
  expect(findUncoveredShapes([used], { indexes: [], fieldOverrides: [exemption] })).toEqual([used]);
});

test('a single-field query is found in source text', () => {
  expect(queriesField("collection('bookings').where('status', '==', status)", exemption)).toBe(
    true,
  );
});

test('no source file queries a field that firestore.indexes.json exempts', () => {
  const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const exemptions = fieldOverrides.filter(({ indexes }) => indexes.length === 0);
  const offendingPaths = ['api', 'functions']
    .flatMap(listSourcePaths)
    .filter((path) => exemptions.some((field) => queriesField(readFileSync(path, 'utf8'), field)));
  expect(offendingPaths).toEqual([]);
});
