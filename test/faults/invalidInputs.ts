/** Derives invalid inputs from a call's valid input, by changing one field at a time. */
import { z } from 'zod';
import { calls } from '../../data/calls';

const listAlternatives = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];

/** Returns the non-null alternative of `schema` whose discriminator, if any, matches `value`. */
const selectAlternative = (schema, value) =>
  listAlternatives(schema).find(
    ({ type, properties = {} }) =>
      type !== 'null' &&
      Object.entries(properties).every(
        ([key, property]) => !('const' in property) || property.const === value?.[key],
      ),
  );

/** Lists `value` and its descendants, including the optional fields that it omits. */
function listFields(unionSchema, value, path, isRequired) {
  const schema = selectAlternative(unionSchema, value);
  const field = { path, schema, value, isRequired };
  if (value === undefined || value === null) return [field];
  const { items, properties = {}, required = [] } = schema;
  if (items) return [field, ...listFields(items, value[0], [...path, 0], true)];
  const nestedFields = Object.entries(properties).flatMap(([key, property]) =>
    listFields(property, value[key], [...path, key], required.includes(key)),
  );
  return [field, ...nestedFields];
}

function listInputFields(callName, input) {
  const schema = z.toJSONSchema(calls[callName].input, { io: 'input' });
  const isInputRequired = Object.keys(input).length > 0;
  return listFields(schema, input, [], isInputRequired);
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

function getInvalidValuesByKind({ schema: { type }, value, isRequired }) {
  return {
    'wrong type': type === 'boolean' ? 'yes' : true,
    ...(isRequired && { missing: undefined }),
    ...(type === 'string' && { oversized: 'a'.repeat(100_000) }),
    ...(['integer', 'number'].includes(type) && { oversized: Number.MAX_SAFE_INTEGER }),
    ...(type === 'array' && value?.length > 0 && { oversized: Array(5001).fill(value[0]) }),
  };
}

/** Returns `{ kind, field, input }` for each invalid value of each field of `validInput`. */
export const listInvalidInputs = (callName, validInput) =>
  listInputFields(callName, validInput).flatMap((field) =>
    Object.entries(getInvalidValuesByKind(field)).map(([kind, value]) => ({
      kind,
      field: field.path.join('.'),
      input: replaceAtPath(validInput, field.path, value),
    })),
  );

/** Returns `{ field, input }` for each URL field, set to a URL outside the media store. */
export const listForeignUrlInputs = (callName, validInput) =>
  listInputFields(callName, validInput)
    .filter(({ path }) => /url$/i.test(path.join('.')))
    .map(({ path }) => ({
      field: path.join('.'),
      input: replaceAtPath(validInput, path, 'https://example.com/photo.jpg'),
    }));
