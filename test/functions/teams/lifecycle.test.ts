import { medicalNotesPath } from '../../../data/teams/records';
import { ref } from '../../../functions/core/store';
import { teamsLifecycle } from '../../../functions/teams/lifecycle';
import { readStored, waitUntil } from '../../support/backend';
import { addGuardian } from '../../support/family';
import { addChild, decideCheck, freshEmail, newParent } from '../../support/people';
import { addNamedPlayer, invite, joinTeam, newAssistantOn, newTeam } from '../../support/teams';
import { createCoach, readInvitations, readRoster } from './fixtures';

const medicalNote = { contactName: 'Sam Lee', contactPhone: '+15125550134', allergies: 'Peanuts' };

let coach;

beforeAll(async () => {
  coach = await createCoach();
});

describe('a family on a team', () => {
  let parent, childId, team;

  beforeEach(async () => {
    [parent, team] = await Promise.all([newParent(), newTeam({ coach })]);
    childId = await addChild(parent);
    await joinTeam(team, parent, [childId]);
    await ref(medicalNotesPath(team.id), childId).set(medicalNote);
  });

  test('a renamed parent is renamed on the roster', async () => {
    await ref('users', parent.uid).update({ name: 'Pat Ortiz' });
    const expected = [{ guardianNames: { [parent.uid]: 'Pat Ortiz' } }];
    await waitUntil(async () => expect(await readRoster(team)).toMatchObject(expected));
  });

  test('an added guardian joins the team', async () => {
    const guardian = await addGuardian(parent, [childId]);
    await waitUntil(async () =>
      expect((await readStored('teams', team.id)).guardianIds).toEqual([parent.uid, guardian.uid]),
    );
  });

  test('a removed guardian is neither a member nor the emergency contact', async () => {
    const guardian = await addGuardian(parent, [childId], { name: 'Sam Lee' });
    await waitUntil(async () => expect((await readRoster(team))[0].guardianIds).toHaveLength(2));
    await parent.call('removeGuardian', { childId, guardianId: guardian.uid });
    expect((await readStored('teams', team.id)).guardianIds).toEqual([parent.uid]);
    expect(await readStored(medicalNotesPath(team.id), childId)).toMatchObject({
      contactName: '',
      contactPhone: '',
      allergies: 'Peanuts',
    });
  });

  test('the medical note is copied to the child’s next team', async () => {
    const nextTeam = await newTeam({ coach });
    await joinTeam(nextTeam, parent, [childId]);
    expect(await readStored(medicalNotesPath(nextTeam.id), childId)).toMatchObject(medicalNote);
  });

  test('the child’s export includes the team and the medical note', async () => {
    const sections = await teamsLifecycle.exportChild(await readStored('children', childId));
    expect(sections.teams).toMatchObject([{ team: 'Maple Foxes', allergies: 'Peanuts' }]);
  });

  test('erasing the child leaves no team record of them', async () => {
    await parent.call('eraseChild', { childId });
    expect(await readRoster(team)).toEqual([]);
    expect(await readStored(medicalNotesPath(team.id), childId)).toBeUndefined();
    expect(await readStored('teams', team.id)).toMatchObject({ childIds: [], guardianIds: [] });
  });

  test('deleting the parent’s account deletes the invitation with their address', async () => {
    await parent.call('deleteAccount', {});
    expect(await readInvitations(team)).toEqual([]);
  });
});

describe('staff', () => {
  test('a renamed coach is renamed on the team', async () => {
    const team = await newTeam({ coach: await createCoach() });
    await ref('users', team.coach.uid).update({ name: 'Casey Ortiz' });
    const expected = { staffNames: { [team.coach.uid]: 'Casey Ortiz' } };
    await waitUntil(async () => expect(await readStored('teams', team.id)).toMatchObject(expected));
  });

  test('a rejected head coach’s team is archived', async () => {
    const team = await newTeam({ coach: await createCoach() });
    await decideCheck(team.coach, 'reject');
    expect((await readStored('teams', team.id)).archivedAt).not.toBeNull();
  });

  test('a rejected assistant leaves the staff of a team that keeps running', async () => {
    const team = await newTeam({ coach });
    await decideCheck(await newAssistantOn(team), 'reject');
    const expected = { staffIds: [coach.uid], archivedAt: null };
    expect(await readStored('teams', team.id)).toMatchObject(expected);
  });

  test('a deleted head coach leaves no name, invitation or unclaimed player', async () => {
    const team = await newTeam({ coach: await createCoach() });
    await invite(team, freshEmail(), { playerIds: [await addNamedPlayer(team)] });
    await team.coach.call('deleteAccount', {});
    expect((await readStored('teams', team.id)).staffNames).toEqual({});
    expect(await readInvitations(team)).toEqual([]);
    expect(await readRoster(team)).toEqual([]);
  });
});
