import { z } from 'zod';
import { calls } from '../../../data/calls';
import { callAt } from '../../support/backend';
import { newAdmin, newParent, newPro } from '../../support/people';

let callers;

beforeAll(async () => {
  callers = await Promise.all([
    newParent(),
    newPro('coach'),
    newPro('trainer'),
    newPro('media'),
    newAdmin(),
  ]);
});

/** Sends `input` as each role, and returns the distinct outcomes for the roles that may call. */
async function collectOutcomes(callName, input) {
  const outcomes = await Promise.all(
    callers.map((caller) =>
      callAt(Date.now(), caller)(callName, input).then(
        () => 'accepted',
        (error) => error.reason ?? error.message,
      ),
    ),
  );
  return [...new Set(outcomes)].filter((outcome) => outcome !== 'not-allowed');
}

function listPropertyNames({ properties = {}, allOf = [], oneOf = [], anyOf = [] }) {
  return [...Object.keys(properties), ...[...allOf, ...oneOf, ...anyOf].flatMap(listPropertyNames)];
}

const listFieldNames = (schema) =>
  listPropertyNames(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));

const fillEveryField = (callName, value) =>
  Object.fromEntries(listFieldNames(calls[callName].input).map((fieldName) => [fieldName, value]));

const callNamesWithFields = Object.keys(calls).filter(
  (name) => listFieldNames(calls[name].input).length > 0,
);

test.each(callNamesWithFields)('%s refuses a missing input', async (callName) => {
  expect(await collectOutcomes(callName, null)).toEqual(['invalid-input']);
});

test.each(callNamesWithFields)('%s refuses fields of the wrong type', async (callName) => {
  const input = fillEveryField(callName, [[{ nested: true }]]);
  expect(await collectOutcomes(callName, input)).toEqual(['invalid-input']);
});

test.each(callNamesWithFields)('%s refuses a 100,000-character value', async (callName) => {
  const input = fillEveryField(callName, 'a'.repeat(100_000));
  expect(await collectOutcomes(callName, input)).toEqual(['invalid-input']);
});
