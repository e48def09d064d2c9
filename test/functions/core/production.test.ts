import { calls } from '../../../data/calls';
import * as productionFunctions from '../../../functions';
import { freshEmail, addChild, newParent } from '../../support/people';
import { freshToken, newTeam } from '../../support/teams';

let team;
let parent;
let childId;

beforeAll(async () => {
  [team, parent] = await Promise.all([newTeam(), newParent()]);
  childId = await addChild(parent);
});

function callProduction(person, callName, data) {
  const token = { email: person.email, auth_time: Date.now() / 1000 };
  const rawRequest = { header: () => undefined, ip: '127.0.0.1' };
  return productionFunctions[callName].run({ data, auth: { uid: person.uid, token }, rawRequest });
}

const expectUnavailable = (promise, feature) =>
  expect(promise).rejects.toMatchObject({
    message: `${feature} is not available yet.`,
    details: { reason: 'service-unavailable' },
  });

test('the only HTTP endpoints are the declared calls', () => {
  const endpointNames = Object.entries(productionFunctions)
    .filter(([, { __endpoint }]) => __endpoint?.callableTrigger ?? __endpoint?.httpsTrigger)
    .map(([name]) => name);
  expect(endpointNames.sort()).toEqual(Object.keys(calls).sort());
});

test('a call that needs no vendor works', async () => {
  const input = { firstName: 'Sasha', birthYear: new Date().getFullYear() - 8, sports: ['soccer'] };
  expect(await callProduction(parent, 'addChild', input)).toEqual({ childId: expect.any(String) });
});

test('an invitation is refused without a mailer', async () => {
  const input = {
    teamId: team.id,
    invitees: [{ email: freshEmail(), token: freshToken(), playerIds: [] }],
  };
  await expectUnavailable(callProduction(team.coach, 'sendInvitation', input), 'Email');
});

test('a child login is refused without a mailer', async () => {
  await expectUnavailable(
    callProduction(parent, 'createChildLogin', { childId, consented: true }),
    'Signing in as a child',
  );
});

test('a subscription is refused without a plan service', async () => {
  await expectUnavailable(callProduction(team.coach, 'confirmPlan', {}), 'Subscribing');
});
