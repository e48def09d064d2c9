import { getDayFromToday } from '../../support/dates';
import { readIssuedInvoices, sendInvoice } from '../../support/money';
import { freshId } from '../../support/people';
import { newAssistantOn, newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';
import { callAs, expectRefusalWithoutChange, readTotals } from './helpers';

let team, coach, family, twinsFamily;

beforeAll(async () => {
  team = await newTeam();
  coach = team.coach;
  family = await newFamilyOn(team, { children: ['Robin', 'Quinn'] });
  twinsFamily = await newFamilyOn(team, { children: ['Ash', 'Sky'] });
  await removeFromTeam(team, family.childIds[1]);
});

function buildInput(overrides = {}) {
  const billingId = freshId();
  return {
    billingId,
    teamId: team.id,
    items: [{ label: billingId, amountCents: 4500 }],
    dueDate: getDayFromToday(14),
    methods: ['venmo'],
    ...overrides,
  };
}

async function readBilledNames({ billingId }) {
  const invoices = await readIssuedInvoices(coach);
  return invoices
    .filter(({ items }) => items[0].label === billingId)
    .map(({ childNames }) => Object.values(childNames).join())
    .sort();
}

test('each active player gets one invoice', async () => {
  const input = buildInput();
  expect(await callAs(coach, 'billRoster', input)).toEqual({ invoiceCount: 3 });
  expect(await readBilledNames(input)).toEqual(['Ash', 'Robin', 'Sky']);
});

test('childIds limits the billing to those players', async () => {
  const input = buildInput({ childIds: twinsFamily.childIds });
  await callAs(coach, 'billRoster', input);
  expect(await readBilledNames(input)).toEqual(['Ash', 'Sky']);
});

test('retries of one billingId bill each player once', async () => {
  const before = await readTotals(coach, { teamId: team.id });
  const input = buildInput();
  await callAs(coach, 'billRoster', { ...input, childIds: [family.childId] });
  await Promise.all([callAs(coach, 'billRoster', input), callAs(coach, 'billRoster', input)]);
  const after = await readTotals(coach, { teamId: team.id });
  expect(after.outstandingCents - before.outstandingCents).toBe(3 * 4500);
});

test('a retry that deselects a billed player is refused', async () => {
  const input = buildInput();
  await callAs(coach, 'billRoster', input);
  await expectRefusalWithoutChange(coach, 'already-sent', () =>
    callAs(coach, 'billRoster', { ...input, childIds: twinsFamily.childIds }),
  );
});

test('an invoice without a teamId is not in the team’s totals', async () => {
  const before = await readTotals(coach, { teamId: team.id });
  await sendInvoice(coach, family);
  expect(await readTotals(coach, { teamId: team.id })).toEqual(before);
});

test('billing only a removed player is refused', async () => {
  const input = buildInput({ childIds: [family.childIds[1]] });
  await expectRefusalWithoutChange(coach, 'nobody-to-bill', () =>
    callAs(coach, 'billRoster', input),
  );
});

test('an assistant coach cannot bill the roster', async () => {
  const assistant = await newAssistantOn(team);
  await expectRefusalWithoutChange(coach, 'not-allowed', () =>
    callAs(assistant, 'billRoster', buildInput()),
  );
});
