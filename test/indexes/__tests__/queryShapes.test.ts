import { findUncoveredShapes, requiresIndex } from '../queryShapes';

const buildField = (fieldPath, order = 'ASCENDING') => ({ fieldPath, order });
const buildShape = (fields, queryScope = 'COLLECTION') => ({
  collectionGroup: 'bookings',
  queryScope,
  fields,
});

test('equality filters alone require no index', () => {
  expect(requiresIndex(buildShape([buildField('proId'), buildField('status')]))).toBe(false);
});

test('an equality filter with a sort requires an index', () => {
  expect(requiresIndex(buildShape([buildField('proId'), buildField('start')]))).toBe(true);
});

test('an ascending index does not cover a descending sort', () => {
  const declared = buildShape([buildField('proId'), buildField('start')]);
  const used = buildShape([buildField('proId'), buildField('start', 'DESCENDING')]);
  expect(
    findUncoveredShapes([declared, used], { indexes: [declared], fieldOverrides: [] }),
  ).toEqual([used]);
});

test('a field override covers a collection group query on one field', () => {
  const used = buildShape([buildField('proId')], 'COLLECTION_GROUP');
  const override = {
    collectionGroup: 'bookings',
    fieldPath: 'proId',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
  };
  expect(findUncoveredShapes([used], { indexes: [], fieldOverrides: [] })).toEqual([used]);
  expect(findUncoveredShapes([used], { indexes: [], fieldOverrides: [override] })).toEqual([]);
});
