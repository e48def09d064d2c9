/** Compares the query shapes that the Firestore emulator has served with the declared indexes. */

/**
 * The emulator reports `a == x && b == y` and `a == x orderBy b` as the same shape, with equality
 * fields first. These fields are never sorted or range-filtered, so a shape that ends with one has
 * only equality filters. Any other last field requires a composite index.
 */
const equalityOnlyFields = [
  /Id$/,
  /^(status|verifyStatus|subStatus|kind|type|role|sport|skill|zip|cell|email|settled|topic)$/,
  /^tags\./,
];

/** Converts one `indexUsage` report to the format of firestore.indexes.json. */
export function parseUsageReport({ index }) {
  return {
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  };
}

/** Firestore serves equality-only queries on one collection by merging its automatic indexes. */
export function requiresIndex({ queryScope, fields }) {
  if (queryScope === 'COLLECTION_GROUP') return true;
  const { fieldPath, order, arrayConfig } = fields.at(-1);
  if (arrayConfig) return false;
  return order === 'DESCENDING' || !equalityOnlyFields.some((pattern) => pattern.test(fieldPath));
}

function formatShape({ collectionGroup, queryScope, fields }) {
  const fieldList = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(', ')}`;
}

/** Returns the composite indexes of `indexConfig`, and its field overrides as one-field shapes. */
function listDeclaredShapes({ indexes, fieldOverrides }) {
  const singleFieldShapes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexes, ...singleFieldShapes];
}

/** A field override replaces the field's automatic indexes. */
const usesOverriddenField = ({ collectionGroup, fields }, { fieldOverrides }) =>
  fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup &&
      fields.some(({ fieldPath }) => fieldPath === override.fieldPath),
  );

/** The emulator does not report single-field queries, so these are found in `sourceText`. */
export function queriesField(sourceText, { collectionGroup, fieldPath }) {
  const fieldUses = [`where('${fieldPath}'`, `orderBy('${fieldPath}'`];
  return (
    sourceText.includes(`'${collectionGroup}'`) && fieldUses.some((use) => sourceText.includes(use))
  );
}

export function findUncoveredShapes(usedShapes, indexConfig) {
  const declaredShapes = new Set(listDeclaredShapes(indexConfig).map(formatShape));
  return usedShapes.filter(
    (shape) =>
      (requiresIndex(shape) || usesOverriddenField(shape, indexConfig)) &&
      !declaredShapes.has(formatShape(shape)),
  );
}
