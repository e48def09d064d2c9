import { getAnnouncementsId, getTeamChatId } from '../../../data/messages/ids';
import { medicalNotesPath } from '../../../data/teams/records';
import { range } from '../../../domain/lists';
import { ref } from '../../../functions/core/store';
import { savePlayers } from '../../../functions/teams/players';
import { expectRefusal, readStored } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { newProgram, registerChild } from '../../support/discover';
import { addChild, freshEmail, freshId, newParent } from '../../support/people';
import { addEvent, buildGameFields } from '../../support/schedule';
import {
  addNamedPlayer,
  freshToken,
  invite,
  joinTeam,
  newTeam,
  removeFromTeam,
} from '../../support/teams';
import {
  createCoach,
  medicalNote,
  readInvitations,
  readNoticeTitles,
  readRoster,
} from './fixtures';

let coach, otherCoach, parent, childId, siblingId, team;

beforeAll(async () => {
  [coach, otherCoach, parent] = await Promise.all([
    createCoach(),
    createCoach({ name: 'Alex Moss' }),
    newParent(),
  ]);
  childId = await addChild(parent);
  siblingId = await addChild(parent, { firstName: 'Kit' });
});

async function createTeam() {
  team = await newTeam({ coach });
}

async function acceptAssistantInvitation(person) {
  const token = await invite(team, person.email, { role: 'assistant' });
  await person.call('acceptInvitation', { token });
}

describe('adding players', () => {
  beforeEach(createTeam);

  test('keeps only the initial of a last name and the digits of a jersey', async () => {
    await addNamedPlayer(team, { lastInitial: ' ávila', jersey: '#07' });
    expect(await readRoster(team)).toMatchObject([{ lastInitial: 'Á', jersey: '07' }]);
  });

  test('refuses the 251st player', async () => {
    const fields = { firstName: 'Sam', lastInitial: '', jersey: '' };
    await savePlayers(
      team,
      range(250).map(() => ({ playerId: freshId(), ...fields })),
    );
    await expectRefusal('roster-full', addNamedPlayer(team));
  });

  test('adds a child who registered with the coach', async () => {
    await registerChild(parent, await newProgram(coach), childId);
    await coach.call('addChildToTeam', { teamId: team.id, childId });
    expect(await readRoster(team)).toMatchObject([{ childId, status: 'active' }]);
  });

  test('adding a registrant does not reveal the medical note on another coach’s team', async () => {
    const registrantId = await addChild(parent, { firstName: 'Wren' });
    const otherTeam = await newTeam({ coach: otherCoach });
    await joinTeam(otherTeam, parent, [registrantId]);
    await ref(medicalNotesPath(otherTeam.id), registrantId).set(medicalNote);
    await registerChild(parent, await newProgram(coach), registrantId);
    await coach.call('addChildToTeam', { teamId: team.id, childId: registrantId });
    expect(await readStored(medicalNotesPath(team.id), registrantId)).toBeUndefined();
  });

  test('refuses a child who never registered with the coach', async () => {
    const input = { teamId: team.id, childId: siblingId };
    await expectRefusal('not-found', coach.call('addChildToTeam', input));
  });

  test('a joining child replaces the one named player who matches', async () => {
    const playerId = await addNamedPlayer(team, { firstName: 'robin', lastInitial: 'L' });
    await joinTeam(team, parent, [childId]);
    expect(await readRoster(team)).toMatchObject([{ id: playerId, childId }]);
  });
});

describe('removing players', () => {
  beforeEach(createTeam);

  test('removes the family from the team’s conversations before the call returns', async () => {
    await joinTeam(team, parent, [childId]);
    await removeFromTeam(team, childId);
    for (const conversationId of [getTeamChatId(team.id), getAnnouncementsId(team.id)]) {
      expect((await readStored('conversations', conversationId)).memberIds).toEqual([coach.uid]);
    }
  });

  test('deletes the family’s notices about the team’s events', async () => {
    await joinTeam(team, parent, [childId]);
    const eventId = freshId();
    await coach.call('createEvent', { eventId, teamId: team.id, event: buildGameFields() });
    expect(await readNoticeTitles(parent, `/event/${eventId}`)).toHaveLength(1);
    await removeFromTeam(team, childId);
    expect(await readNoticeTitles(parent, `/event/${eventId}`)).toEqual([]);
  });

  test('keeps the guardian while a sibling remains', async () => {
    await joinTeam(team, parent, [childId, siblingId]);
    await removeFromTeam(team, childId);
    const expected = { guardianIds: [parent.uid], childIds: [siblingId] };
    expect(await readStored('teams', team.id)).toMatchObject(expected);
  });

  test('deletes the player’s medical note', async () => {
    await joinTeam(team, parent, [childId]);
    await ref(medicalNotesPath(team.id), childId).set(medicalNote);
    await removeFromTeam(team, childId);
    expect(await readStored(medicalNotesPath(team.id), childId)).toBeUndefined();
  });

  test('notifies the coach when a parent takes a child off the team', async () => {
    await joinTeam(team, parent, [childId]);
    await parent.call('leaveTeam', { teamId: team.id, childId });
    const titles = await readNoticeTitles(coach, `/team/${team.id}`);
    expect(titles).toContain('Robin has left Maple Foxes');
  });
});

describe('assistants', () => {
  beforeEach(createTeam);

  test('a coach with a pending check cannot accept', async () => {
    const pendingCoach = await createCoach({ verifyStatus: 'pending' });
    await expectRefusal('pro-unverified', acceptAssistantInvitation(pendingCoach));
  });

  test('a parent cannot accept', async () => {
    await expectRefusal('not-a-coach', acceptAssistantInvitation(parent));
  });

  test('an assistant can schedule an event', async () => {
    await acceptAssistantInvitation(otherCoach);
    const eventId = await addEvent(otherCoach, team.id);
    expect(await readStored('events', eventId)).toMatchObject({ teamId: team.id });
  });

  test('a removed assistant cannot schedule an event', async () => {
    await acceptAssistantInvitation(otherCoach);
    await coach.call('removeAssistant', { teamId: team.id, userId: otherCoach.uid });
    await expectRefusal('not-found', addEvent(otherCoach, team.id));
  });
});

describe('calls reserved for the head coach', () => {
  const inputsByCall = Object.entries({
    updateTeam: { name: 'Renamed', season: 'Fall', sport: 'soccer', timeZone: 'America/Denver' },
    archiveTeam: {},
    reopenTeam: {},
    savePlayer: { playerId: freshId(), firstName: 'June', lastInitial: '', jersey: '' },
    addChildToTeam: { childId: freshId() },
    removePlayer: { playerId: freshId() },
    removeAssistant: { userId: freshId() },
    sendInvitation: { invitees: [{ email: freshEmail(), token: freshToken() }] },
    resendInvitation: { invitationId: freshId(), token: freshToken() },
    revokeInvitation: { invitationId: freshId() },
  });
  let unrelatedTeam;

  beforeAll(async () => {
    unrelatedTeam = await newTeam({ coach });
    await createTeam();
    await acceptAssistantInvitation(otherCoach);
  });

  test.each(inputsByCall)('%s refuses another team’s coach', (name, input) =>
    expectRefusal('not-found', otherCoach.call(name, { ...input, teamId: unrelatedTeam.id })),
  );

  test.each(inputsByCall)('%s refuses an assistant', (name, input) =>
    expectRefusal('not-allowed', otherCoach.call(name, { ...input, teamId: team.id })),
  );

  test('savePlayer refuses the id of another team’s player', async () => {
    const playerId = await addNamedPlayer(unrelatedTeam);
    await expectRefusal('not-found', addNamedPlayer(team, { playerId }));
  });
});

describe('an archived season', () => {
  let eventId, playedEventId;

  beforeAll(async () => {
    await createTeam();
    await joinTeam(team, parent, [childId]);
    await ref(medicalNotesPath(team.id), childId).set(medicalNote);
    await invite(team, freshEmail());
    eventId = await addEvent(coach, team.id);
    const untilTomorrow = { day: getDayFromToday(-1), lastDay: getDayFromToday(1) };
    playedEventId = await addEvent(coach, team.id, untilTomorrow);
    await coach.call('recordResult', { eventId: playedEventId, result: { us: 3, them: 1 } });
    await coach.call('archiveTeam', { teamId: team.id });
  });

  test('keeps a game whose result was recorded before its scheduled end', async () => {
    expect(await readStored('events', playedEventId)).toMatchObject({ status: 'scheduled' });
  });

  test('sends its families one notice', async () => {
    const titles = await readNoticeTitles(parent, `/team/${team.id}`);
    expect(titles).toEqual(['The season is over for Maple Foxes']);
  });

  test('has its future events cancelled', async () => {
    expect(await readStored('events', eventId)).toMatchObject({ status: 'cancelled' });
  });

  test('has its open invitations revoked', async () => {
    const statuses = (await readInvitations(team)).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['accepted', 'revoked']);
  });

  test('keeps no medical notes', async () => {
    expect(await readStored(medicalNotesPath(team.id), childId)).toBeUndefined();
  });

  test('accepts new players only after it is reopened', async () => {
    await expectRefusal('team-archived', addNamedPlayer(team));
    await coach.call('reopenTeam', { teamId: team.id });
    await addNamedPlayer(team);
    expect(await readRoster(team)).toHaveLength(2);
  });
});
