import { parseInput } from '../../../functions/core/handler';
import { callRows, formatRowTitle, resolveField } from '../../access/rows';
import { listForeignUrlInputs, listInvalidInputs } from '../invalidInputs';

/** Stands in for the fixture's generated ids. The value is a valid id and a valid sign-in code. */
const ids = new Proxy({}, { get: () => 'AAA-AAA-AAA' });

const validRequests = callRows
  .filter(({ allowed }) => allowed.length > 0)
  .map((row) => ({
    title: formatRowTitle(row),
    name: row.name,
    validInput: resolveField(row.input, { uid: 'owner', ids }),
  }));

function getOutcome(name, input) {
  try {
    parseInput(name, input);
    return 'accepted';
  } catch ({ reason, field }) {
    return `${reason} at ${field}`;
  }
}

describe.each(validRequests)('$title', ({ name, validInput }) => {
  test('accepts the valid input', () => {
    expect(getOutcome(name, validInput)).toBe('accepted');
  });

  test('names each field that is missing, oversized or of the wrong type', () => {
    const mismatches = listInvalidInputs(name, validInput)
      .map(({ kind, field, input }) => ({ kind, field, outcome: getOutcome(name, input) }))
      .filter(({ field, outcome }) => outcome !== `invalid-input at ${field}`);
    expect(mismatches).toEqual([]);
  });
});

test('a nested field gets every kind of invalid value', () => {
  const { name, validInput } = validRequests.find(({ title }) => title === 'createInvoice');
  const inputs = listInvalidInputs(name, validInput).filter(
    ({ field }) => field === 'items.0.label',
  );
  expect(inputs.map(({ kind }) => kind)).toEqual(['wrong type', 'missing', 'oversized']);
});

test('an omitted URL field gets a foreign URL', () => {
  expect(listForeignUrlInputs('completeProfile', {})).toMatchObject([{ field: 'photoUrl' }]);
});
