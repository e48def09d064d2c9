import { ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { newTryout } from '../../support/discover';
import { newPro } from '../../support/people';
import { joinTeam, newTeam, removeFromTeam } from '../../support/teams';
import {
  createFamilies,
  decideRegistration,
  readStatuses,
  registerFamilies,
  withdrawRegistration,
} from './programFixtures';

let coach, families, team;

beforeAll(async () => {
  coach = await newPro('coach');
  families = await createFamilies(['Ada', 'Ben']);
});

beforeEach(async () => {
  team = await newTeam({ coach });
});

const readRosterChildIds = async () => (await readStored('teams', team.id)).childIds;

/** Opens one spot on the team, signs both children up and accepts the first. */
async function fillTeam() {
  const call = callAt(new Date(), coach);
  await call('setRegistrationTerms', { listingId: team.listingId, capacity: 1, feeCents: 18000 });
  await call('setListingStatus', { listingId: team.listingId, status: 'published' });
  const ids = await registerFamilies(families, team.listingId);
  await decideRegistration(coach, ids[0], 'accept');
  return ids;
}

test('a child accepted to a team joins its roster', async () => {
  await fillTeam();
  expect(await readRosterChildIds()).toEqual([families[0].childId]);
});

test('a child accepted at a tryout joins the roster', async () => {
  const ids = await registerFamilies(families, await newTryout(coach, team.id));

  await decideRegistration(coach, ids[1], 'accept');

  expect(await readRosterChildIds()).toEqual([families[1].childId]);
});

test('withdrawing removes the child from the roster', async () => {
  const ids = await fillTeam();

  await withdrawRegistration(families[0], ids[0]);

  expect(await readRosterChildIds()).toEqual([]);
});

test('withdrawing from a tryout keeps a child who was already on the roster', async () => {
  const [family] = families;
  await joinTeam(team, family, [family.childId]);
  const [registrationId] = await registerFamilies([family], await newTryout(coach, team.id));
  await decideRegistration(coach, registrationId, 'accept');

  await withdrawRegistration(family, registrationId);

  expect(await readRosterChildIds()).toEqual([family.childId]);
});

describe('a child accepted both to a team and at its tryout', () => {
  let teamRegistrationId, tryoutRegistrationId;

  beforeEach(async () => {
    [teamRegistrationId] = await fillTeam();
    [tryoutRegistrationId] = await registerFamilies([families[0]], await newTryout(coach, team.id));
    await decideRegistration(coach, tryoutRegistrationId, 'accept');
  });

  test('stays on the roster after one withdrawal', async () => {
    await withdrawRegistration(families[0], teamRegistrationId);
    expect(await readRosterChildIds()).toEqual([families[0].childId]);
  });

  test('leaves the roster after both withdrawals', async () => {
    await withdrawRegistration(families[0], teamRegistrationId);
    await withdrawRegistration(families[0], tryoutRegistrationId);
    expect(await readRosterChildIds()).toEqual([]);
  });
});

test('an acceptance that the roster refuses is rolled back', async () => {
  const ids = await registerFamilies([families[0]], await newTryout(coach, team.id));
  // The state during `archiveTeam`: the team is archived, but its listings are still published.
  await ref('teams', team.id).update({ archivedAt: new Date() });

  await expectRefusal('team-archived', decideRegistration(coach, ids[0], 'accept'));

  expect(await readStatuses(ids)).toEqual(['submitted']);
});

test('removing a player passes the spot to the waitlist, for the coach to decide', async () => {
  const ids = await fillTeam();

  await removeFromTeam(team, families[0].childId);

  expect(await readStatuses(ids)).toEqual(['withdrawn', 'submitted']);
});

test('a coach cannot create a tryout for another coach’s team', async () => {
  await expectRefusal('not-found', newTryout(await newPro('coach'), team.id));
});
