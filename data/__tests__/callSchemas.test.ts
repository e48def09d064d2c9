import { z } from 'zod';
import { calls } from '../calls';

/** Returns the paths of the strings, arrays and maps in `jsonSchema` that have no size limit. */
function findUnboundedPaths(jsonSchema, path) {
  const { type, properties = {}, items, additionalProperties } = jsonSchema;
  const alternatives = jsonSchema.anyOf ?? jsonSchema.oneOf ?? jsonSchema.allOf ?? [];
  const nestedPaths = [
    ...alternatives.flatMap((alternative) => findUnboundedPaths(alternative, path)),
    ...Object.entries(properties).flatMap(([key, property]) =>
      findUnboundedPaths(property, `${path}.${key}`),
    ),
    ...(items ? findUnboundedPaths(items, `${path}[]`) : []),
  ];
  const hasAnyKeyword = (...keywords) => keywords.some((keyword) => keyword in jsonSchema);
  const isUnbounded =
    (type === 'string' && !hasAnyKeyword('maxLength', 'enum', 'const', 'pattern', 'allOf')) ||
    (type === 'array' && !hasAnyKeyword('maxItems')) ||
    (type === 'object' && Boolean(additionalProperties) && !jsonSchema.propertyNames?.enum);
  return isUnbounded ? [path, ...nestedPaths] : nestedPaths;
}

const convertToJsonSchema = (schema) => z.toJSONSchema(schema, { unrepresentable: 'any' });

test('findUnboundedPaths reports a string and an array with no maximum', () => {
  const schema = z.object({ names: z.array(z.string()), note: z.string().max(10) });
  expect(findUnboundedPaths(convertToJsonSchema(schema), 'input')).toEqual([
    'input.names',
    'input.names[]',
  ]);
});

test('every string and array that a call accepts has a size limit', () => {
  const unboundedPaths = Object.entries(calls).flatMap(([name, { input }]) =>
    findUnboundedPaths(convertToJsonSchema(input), name),
  );
  expect(unboundedPaths).toEqual([]);
});
