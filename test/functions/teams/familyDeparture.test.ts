import { expectRefusal, readStored } from '../../support/backend';
import { newProgram, newSignUp, newTryout, registerChild } from '../../support/discover';
import { freshId } from '../../support/people';
import { joinTeam, newTeam } from '../../support/teams';

let coach, team, otherTeam, campId, tryoutId, family;

beforeAll(async () => {
  team = await newTeam();
  coach = team.coach;
  otherTeam = await newTeam({ coach });
  campId = await newProgram(coach);
  tryoutId = await newTryout(coach, team.id);
});

beforeEach(async () => {
  family = await newSignUp(campId);
});

const addFromSignUps = (target) =>
  target.coach.call('addChildToTeam', { teamId: target.id, childId: family.childId });

const acceptRegistration = (registrationId) =>
  coach.call('decideRegistration', { registrationId, decision: 'accept' });

const readChildIds = async ({ id }) => (await readStored('teams', id)).childIds;

async function joinAndLeave() {
  await addFromSignUps(team);
  await family.call('leaveTeam', { teamId: team.id, childId: family.childId });
}

describe('after a family leaves, the coach cannot', () => {
  test('add the child to any team from an earlier sign-up', async () => {
    await joinAndLeave();
    await expectRefusal('family-left', addFromSignUps(team));
    await expectRefusal('family-left', addFromSignUps(otherTeam));
  });

  test('accept an earlier tryout registration', async () => {
    const registrationId = await registerChild(family, tryoutId, family.childId);
    await joinAndLeave();
    await expectRefusal('family-left', acceptRegistration(registrationId));
    expect(await readStored('registrations', registrationId)).toMatchObject({
      status: 'submitted',
    });
  });

  test('copy the child from another season', async () => {
    await addFromSignUps(otherTeam);
    await joinAndLeave();
    const season = { teamId: freshId(), sourceTeamId: otherTeam.id, name: 'Foxes', season: 'Fall' };
    const playerIds = [`${otherTeam.id}_${family.childId}`];
    await expectRefusal('family-left', coach.call('startSeason', { ...season, playerIds }));
    expect(await readStored('teams', season.teamId)).toBeUndefined();
  });
});

test('withdrawing an accepted registration counts as leaving', async () => {
  const registrationId = await registerChild(family, tryoutId, family.childId);
  await acceptRegistration(registrationId);
  await family.call('withdrawRegistration', { registrationId });
  await expectRefusal('family-left', addFromSignUps(team));
});

test('a new sign-up lets the coach add the child again', async () => {
  await joinAndLeave();
  await registerChild(family, tryoutId, family.childId);
  await addFromSignUps(team);
  expect(await readChildIds(team)).toContain(family.childId);
});

test('an accepted invitation to any of the coach’s teams lets them add the child again', async () => {
  await joinAndLeave();
  await joinTeam(otherTeam, family, [family.childId]);
  await addFromSignUps(team);
  expect(await readChildIds(team)).toContain(family.childId);
});

test('leaving does not affect another coach', async () => {
  const unrelatedTeam = await newTeam();
  await registerChild(family, await newProgram(unrelatedTeam.coach), family.childId);
  await joinAndLeave();
  await addFromSignUps(unrelatedTeam);
  expect(await readChildIds(unrelatedTeam)).toContain(family.childId);
});
