import { getAnnouncementsId } from '../../../data/messages/ids';
import { medicalNotesPath } from '../../../data/teams/records';
import { dayMs } from '../../../domain/time';
import { ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { freshId } from '../../support/people';
import { addNamedPlayer, newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';
import { medicalNote, readNoticeTitles, readRoster } from './fixtures';

let sourceTeam, coach, parent, playerIds;

beforeAll(async () => {
  sourceTeam = await newTeam();
  coach = sourceTeam.coach;
  parent = await newFamilyOn(sourceTeam, { children: ['Robin', 'Unselected', 'Removed'] });
  const playerId = `${sourceTeam.id}_${parent.childId}`;
  await addNamedPlayer(sourceTeam, { playerId, lastInitial: 'Q', jersey: '07' });
  await addNamedPlayer(sourceTeam, { firstName: 'June', lastInitial: 'P', jersey: '8' });
  await ref(medicalNotesPath(sourceTeam.id), parent.childId).set(medicalNote);
  await removeFromTeam(sourceTeam, parent.childIds[2]);
  const roster = await readRoster(sourceTeam);
  playerIds = roster.filter(({ firstName }) => firstName !== 'Unselected').map(({ id }) => id);
});

const buildInput = (team) => ({
  teamId: team.id,
  sourceTeamId: sourceTeam.id,
  name: 'Maple Foxes U11',
  season: 'Fall',
  playerIds,
});

describe('a new season, started by a repeated call', () => {
  const team = { id: freshId() };

  beforeAll(async () => {
    await coach.call('startSeason', buildInput(team));
    await coach.call('startSeason', buildInput(team));
  });

  test('has the selected current players, with their initials and jerseys', async () => {
    const roster = await readRoster(team);
    expect(roster.sort((a, b) => a.firstName.localeCompare(b.firstName))).toMatchObject([
      { firstName: 'June', lastInitial: 'P', jersey: '8', status: 'invited' },
      { firstName: 'Robin', lastInitial: 'Q', jersey: '07', status: 'active' },
    ]);
  });

  test('has the returning families in its announcements', async () => {
    const { memberIds } = await readStored('conversations', getAnnouncementsId(team.id));
    expect(memberIds).toContain(parent.uid);
  });

  test('has the returning players’ medical notes', async () => {
    expect(await readStored(medicalNotesPath(team.id), parent.childId)).toMatchObject(medicalNote);
  });

  test('notifies each returning family once', async () => {
    const titles = await readNoticeTitles(parent, `/team/${team.id}`);
    expect(titles).toEqual(['Robin is on Maple Foxes U11']);
  });
});

test.each(['Robin', 'June'])('a retry that omits the copied player %s is refused', async (name) => {
  const input = buildInput({ id: freshId() });
  await coach.call('startSeason', input);
  const omittedPlayer = (await readRoster(sourceTeam)).find(({ firstName }) => firstName === name);
  const editedInput = { ...input, playerIds: playerIds.filter((id) => id !== omittedPlayer.id) };
  await expectRefusal('already-created', coach.call('startSeason', editedInput));
});

test('a repeated call does not restore a family that left the new season', async () => {
  const team = { id: freshId() };
  await coach.call('startSeason', buildInput(team));
  await parent.call('leaveTeam', { teamId: team.id, childId: parent.childId });
  await coach.call('startSeason', buildInput(team));
  expect(await readStored('teams', team.id)).toMatchObject({ childIds: [], guardianIds: [] });
});

test('a lapsed coach is refused before a team is created', async () => {
  const team = { id: freshId() };
  const callAfterTrial = callAt(Date.now() + 30 * dayMs, coach);
  await expectRefusal('pro-lapsed', callAfterTrial('startSeason', buildInput(team)));
  expect(await readStored('teams', team.id)).toBeUndefined();
});
