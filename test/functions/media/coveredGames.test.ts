import { devServices } from '../../../dev/functions/services';
import { collection, db, readAll } from '../../../functions/core/store';
import { onCoveredGameChanged } from '../../../functions/media/coveredGames';
import { readStored } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { freshId, newPro } from '../../support/people';
import { addEvent, buildGameFields } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

let pro, team, family;
let nextDayOffset = 5;

beforeAll(async () => {
  [pro, team] = await Promise.all([newPro('media'), newTeam()]);
  family = await newFamilyOn(team);
});

/** Creates a game on an unused day, with a gig requested for it. */
async function createCoveredGame() {
  const day = getDayFromToday(nextDayOffset++);
  const eventId = await addEvent(team.coach, team.id, { day });
  const { start, end } = await readStored('events', eventId);
  const bookingId = freshId();
  await family.call('createBooking', {
    bookingId,
    eventId,
    proId: pro.uid,
    kind: 'media',
    childIds: family.childIds,
    start: start.toISOString(),
    end: end.toISOString(),
  });
  return { day, eventId, bookingId };
}

/** Makes the call `name` as the coach, and returns the event's snapshots around it. */
async function changeGame({ eventId }, name, input = {}) {
  const before = await db.doc(`events/${eventId}`).get();
  await team.coach.call(name, { eventId, ...input });
  return { before, after: await db.doc(`events/${eventId}`).get() };
}

const updateGame = (game, fields) =>
  changeGame(game, 'updateEvent', { event: buildGameFields({ day: game.day, ...fields }) });

const runTrigger = (snapshots) =>
  onCoveredGameChanged.run({ now: new Date(), services: devServices }, snapshots, {});

async function readGameNotices({ bookingId }, person) {
  const notices = await readAll(collection('notices').where('path', '==', `/booking/${bookingId}`));
  return notices.filter(
    ({ userId, title }) => userId === person.uid && title.startsWith('A covered game'),
  );
}

test('moving the game notifies the pro and the family of the new time', async () => {
  const game = await createCoveredGame();
  await runTrigger(await updateGame(game, { startTime: '14:00', endTime: '15:00' }));
  const expected = [
    { title: 'A covered game has moved', body: expect.stringContaining('2:00 PM') },
  ];
  expect(await readGameNotices(game, pro)).toMatchObject(expected);
  expect(await readGameNotices(game, family)).toMatchObject(expected);
});

test('cancelling the game notifies the pro and the family', async () => {
  const game = await createCoveredGame();
  await runTrigger(await changeGame(game, 'cancelEvent'));
  const expected = [{ title: 'A covered game was cancelled' }];
  expect(await readGameNotices(game, pro)).toMatchObject(expected);
  expect(await readGameNotices(game, family)).toMatchObject(expected);
});

test('running the trigger twice sends one notice', async () => {
  const game = await createCoveredGame();
  const snapshots = await updateGame(game, { location: 'Elm Park' });
  await runTrigger(snapshots);
  await runTrigger(snapshots);
  expect(await readGameNotices(game, pro)).toHaveLength(1);
});

test('a trigger that runs out of order does not announce the outdated location last', async () => {
  const game = await createCoveredGame();
  const firstChange = await updateGame(game, { location: 'Elm Park' });
  const secondChange = await updateGame(game, { location: 'Pine Park' });
  await runTrigger(secondChange);
  await runTrigger(firstChange);
  const notices = await readGameNotices(game, pro);
  const [latestNotice] = notices.sort((a, b) => b.createdAt - a.createdAt);
  expect(latestNotice.body).toContain('Pine Park');
});

test('changing the uniform sends no notice', async () => {
  const game = await createCoveredGame();
  await runTrigger(await updateGame(game, { uniform: 'White' }));
  expect(await readGameNotices(game, pro)).toEqual([]);
});

test('a declined gig gets no notice', async () => {
  const game = await createCoveredGame();
  await pro.call('respondBooking', { bookingId: game.bookingId, decision: 'decline' });
  await runTrigger(await changeGame(game, 'cancelEvent'));
  expect(await readGameNotices(game, pro)).toEqual([]);
});

test('another team’s event with a deleted game’s id sends no notice', async () => {
  const game = await createCoveredGame();
  await changeGame(game, 'cancelEvent');
  await changeGame(game, 'deleteEvent');
  const otherTeam = await newTeam({ coach: team.coach });
  await changeGame(game, 'createEvent', { teamId: otherTeam.id, event: buildGameFields() });
  // The first revision has the same notice key as the cancellation.
  await updateGame(game, { location: 'Elm Park' });
  await runTrigger(await updateGame(game, { location: 'Pine Park' }));
  const titles = (await readGameNotices(game, family)).map(({ title }) => title);
  expect(titles).not.toContain('A covered game has moved');
});
