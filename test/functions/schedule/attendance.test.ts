import { expectRefusal, readStored } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { addChild } from '../../support/people';
import { addEvent, readNoticesByPath } from '../../support/schedule';
import { addNamedPlayer, invite, newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';

let team, coach, parent, otherParent;

beforeAll(async () => {
  team = await newTeam();
  coach = team.coach;
  parent = await newFamilyOn(team);
  otherParent = await newFamilyOn(team, { children: ['Sky'] });
});

const addPastEvent = () => addEvent(coach, team.id, { day: getDayFromToday(-1) });
const markPlayer = (eventId, playerId, mark) =>
  coach.call('markAttendance', { eventId, marks: [{ playerId, mark }] });

describe('answers', () => {
  test('concurrent answers of two families are both stored', async () => {
    const eventId = await addEvent(coach, team.id);
    await Promise.all([
      parent.call('answerEvent', { eventId, childId: parent.childId, answer: 'going' }),
      otherParent.call('answerEvent', { eventId, childId: otherParent.childId, answer: 'maybe' }),
    ]);
    expect((await readStored('events', eventId)).answers).toEqual({
      [parent.childId]: 'going',
      [otherParent.childId]: 'maybe',
    });
  });

  test('a parent cannot answer for another family’s child', async () => {
    const eventId = await addEvent(coach, team.id);
    await expectRefusal(
      'not-found',
      parent.call('answerEvent', { eventId, childId: otherParent.childId, answer: 'going' }),
    );
  });

  test('a past event takes no answer', async () => {
    const eventId = await addPastEvent();
    await expectRefusal(
      'event-closed',
      parent.call('answerEvent', { eventId, childId: parent.childId, answer: 'going' }),
    );
  });

  test('a repeated nudge reaches only the unanswered families, once', async () => {
    const eventId = await addEvent(coach, team.id);
    await parent.call('answerEvent', { eventId, childId: parent.childId, answer: 'going' });
    await coach.call('nudgeUnanswered', { eventId });
    await coach.call('nudgeUnanswered', { eventId });
    expect(await readNoticesByPath(parent, `/event/${eventId}`)).toHaveLength(0);
    expect(await readNoticesByPath(otherParent, `/event/${eventId}`)).toHaveLength(1);
  });
});

describe('marks', () => {
  let eventId, playerId;

  beforeEach(async () => {
    [eventId, playerId] = await Promise.all([addPastEvent(), addNamedPlayer(team)]);
    await markPlayer(eventId, playerId, 'present');
  });

  test.each([
    ['present', { present: 1, absent: 0, excused: 0 }],
    ['excused', { present: 0, absent: 0, excused: 1 }],
    [null, { present: 0, absent: 0, excused: 0 }],
  ])('marking again as %s replaces the first mark in the totals', async (mark, expected) => {
    await markPlayer(eventId, playerId, mark);
    expect(await readStored('attendanceTotals', playerId)).toMatchObject(expected);
  });

  test('deleting the event removes its marks from the totals', async () => {
    await coach.call('deleteEvent', { eventId });
    expect(await readStored('attendanceTotals', playerId)).toMatchObject({ present: 0 });
  });

  test('a mark from before the family joined becomes the child’s', async () => {
    const childId = await addChild(parent, { firstName: 'June' });
    const token = await invite(team, parent.email, { playerIds: [playerId] });
    await parent.call('acceptInvitation', { token, children: [{ childId, playerId }] });
    expect(await readStored('attendance', `${eventId}_${playerId}`)).toMatchObject({ childId });
  });

  test('a future event takes no marks', async () => {
    await expectRefusal(
      'no-attendance-yet',
      markPlayer(await addEvent(coach, team.id), playerId, 'present'),
    );
  });

  test('a player of another team cannot be marked', async () => {
    const otherTeam = await newTeam({ coach });
    const otherEventId = await addEvent(coach, otherTeam.id, { day: getDayFromToday(-1) });
    await expectRefusal('not-found', markPlayer(otherEventId, playerId, 'absent'));
  });
});

describe('a child with a roster entry who claims a named player', () => {
  let family, childId, entryId, namedPlayerId, eventId;

  beforeEach(async () => {
    family = await newFamilyOn(team, { children: ['Kit'] });
    childId = family.childId;
    entryId = `${team.id}_${childId}`;
    [eventId, namedPlayerId] = await Promise.all([addPastEvent(), addNamedPlayer(team)]);
  });

  async function claimNamedPlayer() {
    const token = await invite(team, family.email, { playerIds: [namedPlayerId] });
    await family.call('acceptInvitation', {
      token,
      children: [{ childId, playerId: namedPlayerId }],
    });
  }

  test('gets that player’s marks', async () => {
    await markPlayer(eventId, namedPlayerId, 'present');
    await claimNamedPlayer();
    expect(await readStored('attendance', `${eventId}_${entryId}`)).toMatchObject({
      childId,
      mark: 'present',
    });
  });

  test('leaves no attendance under that player’s id', async () => {
    await markPlayer(eventId, namedPlayerId, 'present');
    await claimNamedPlayer();
    expect(await readStored('attendance', `${eventId}_${namedPlayerId}`)).toBeUndefined();
    expect(await readStored('attendanceTotals', namedPlayerId)).toBeUndefined();
  });

  test('counts only their own mark for an event at which both were marked', async () => {
    await markPlayer(eventId, entryId, 'present');
    await markPlayer(eventId, namedPlayerId, 'absent');
    await markPlayer(await addPastEvent(), namedPlayerId, 'excused');
    await claimNamedPlayer();
    expect(await readStored('attendanceTotals', entryId)).toMatchObject({
      present: 1,
      absent: 0,
      excused: 1,
    });
  });

  test('keeps their marks from before a removal', async () => {
    await markPlayer(eventId, entryId, 'present');
    await removeFromTeam(team, childId);
    await claimNamedPlayer();
    expect(await readStored('attendance', `${eventId}_${namedPlayerId}`)).toMatchObject({
      childId,
      mark: 'present',
    });
  });
});

test('a mark for a deleted player does not block the other marks', async () => {
  const eventId = await addPastEvent();
  const playerId = await addNamedPlayer(team);
  const marks = [playerId, 'deleted-player'].map((id) => ({ playerId: id, mark: 'present' }));
  await coach.call('markAttendance', { eventId, marks });
  expect(await readStored('attendanceTotals', playerId)).toMatchObject({ present: 1 });
});
