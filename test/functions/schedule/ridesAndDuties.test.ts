import { ref } from '../../../functions/core/store';
import { propagateUser } from '../../../functions/propagate';
import { expectRefusal, readStored } from '../../support/backend';
import { addChild, newParent, newPro } from '../../support/people';
import { addEvent, readNoticesByPath } from '../../support/schedule';
import { joinTeam, newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';

const dutyId = 'snacks';
let team, coach, driver, parent, otherParent, eventId;

const addFamily = (children) => newFamilyOn(team, { children });
const readEvent = () => readStored('events', eventId);
const takeSeat = (guardian, childId = guardian.childId) =>
  guardian.call('takeSeat', { eventId, driverId: driver.uid, childId });

beforeAll(async () => {
  team = await newTeam();
  coach = team.coach;
  driver = await addFamily(['Drew']);
  parent = await addFamily(['Robin', 'Ada', 'Ben', 'Cy']);
  otherParent = await addFamily(['Sky', 'Eve', 'Finn', 'Gia']);
});

beforeEach(async () => {
  eventId = await addEvent(coach, team.id);
  await driver.call('offerRide', { eventId, seats: 1 });
  await coach.call('addDuty', { eventId, dutyId, label: 'Snacks' });
});

test('of eight concurrent requests for the last seat, one succeeds and seven are told it is full', async () => {
  const requests = [parent, otherParent].flatMap((guardian) =>
    guardian.childIds.map((childId) => takeSeat(guardian, childId)),
  );
  const rejections = (await Promise.allSettled(requests)).filter(
    ({ status }) => status === 'rejected',
  );
  expect(rejections.map(({ reason }) => reason.reason)).toEqual(Array(7).fill('ride-full'));
  expect((await readEvent()).rides[0].childIds).toHaveLength(1);
});

test('a repeated request for a seat notifies the driver once', async () => {
  await takeSeat(parent);
  await takeSeat(parent);
  expect(await readNoticesByPath(driver, `/event/${eventId}`)).toMatchObject([
    { title: 'Robin is riding with you' },
  ]);
});

test('only a child’s guardian can take a seat for them', async () => {
  await expectRefusal('not-found', takeSeat(driver, parent.childId));
  await expectRefusal('not-found', takeSeat(coach, parent.childId));
});

test('an adult outside the team cannot offer a ride', async () => {
  const stranger = await newParent();
  await expectRefusal('not-found', stranger.call('offerRide', { eventId, seats: 2 }));
});

test('an offer cannot drop below the seats that are taken', async () => {
  await driver.call('offerRide', { eventId, seats: 2 });
  await takeSeat(parent);
  await takeSeat(otherParent);
  await expectRefusal('seats-taken', driver.call('offerRide', { eventId, seats: 1 }));
});

test('answering "not going" releases the seat', async () => {
  await takeSeat(parent);
  await parent.call('answerEvent', { eventId, childId: parent.childId, answer: 'notGoing' });
  expect((await readEvent()).rides[0].childIds).toEqual([]);
});

test('a released seat can be taken by another child', async () => {
  await takeSeat(parent);
  await parent.call('leaveSeat', { eventId, childId: parent.childId });
  await takeSeat(otherParent);
  expect((await readEvent()).rides[0].childIds).toEqual([otherParent.childId]);
});

test('withdrawing a ride notifies the rider’s family', async () => {
  await takeSeat(parent);
  await driver.call('withdrawRide', { eventId });
  expect(await readNoticesByPath(parent, `/event/${eventId}`)).toMatchObject([
    { title: 'Robin’s ride is no longer available' },
  ]);
});

test('of two concurrent claims of a duty, one is refused', async () => {
  const claims = [parent, otherParent].map((guardian) =>
    guardian.call('claimDuty', { eventId, dutyId }),
  );
  const rejections = (await Promise.allSettled(claims)).filter(
    ({ status }) => status === 'rejected',
  );
  expect(rejections).toMatchObject([{ reason: { reason: 'duty-taken' } }]);
});

test('a parent cannot release another parent’s duty', async () => {
  await parent.call('claimDuty', { eventId, dutyId });
  await expectRefusal('not-found', otherParent.call('releaseDuty', { eventId, dutyId }));
});

test('removing a duty notifies its volunteer', async () => {
  await parent.call('claimDuty', { eventId, dutyId });
  await coach.call('removeDuty', { eventId, dutyId });
  expect(await readNoticesByPath(parent, `/event/${eventId}`)).toMatchObject([
    { title: 'You’re no longer signed up for “Snacks”' },
  ]);
});

test('cancelling the event releases rides and duties', async () => {
  await takeSeat(parent);
  await parent.call('claimDuty', { eventId, dutyId });
  await coach.call('cancelEvent', { eventId });
  expect(await readEvent()).toMatchObject({ rides: [], duties: [{ volunteerId: null }] });
});

test('removing a family releases its seat and duty', async () => {
  const removedParent = await addFamily(['Lou']);
  await takeSeat(removedParent);
  await removedParent.call('claimDuty', { eventId, dutyId });
  await removeFromTeam(team, removedParent.childId);
  expect(await readEvent()).toMatchObject({
    rides: [{ childIds: [] }],
    duties: [{ volunteerId: null }],
  });
});

describe('suspending a guardian', () => {
  async function suspendUser({ uid }, now = new Date()) {
    await ref('users', uid).update({ suspendedAt: now });
    await propagateUser({ now, services: {} }, uid);
  }

  afterEach(() => ref('users', driver.uid).update({ suspendedAt: null }));

  test('ends their ride and duty', async () => {
    await driver.call('claimDuty', { eventId, dutyId });
    await suspendUser(driver);
    expect(await readEvent()).toMatchObject({ rides: [], duties: [{ volunteerId: null }] });
  });

  test('notifies their rider’s family', async () => {
    await takeSeat(parent);
    await suspendUser(driver);
    expect(await readNoticesByPath(parent, `/event/${eventId}`)).toMatchObject([
      { title: 'Robin’s ride is no longer available' },
    ]);
  });

  test('ends the ride of one with a coach account', async () => {
    const guardian = await newPro('coach');
    await joinTeam(team, guardian, [await addChild(guardian)]);
    await guardian.call('offerRide', { eventId, seats: 1 });
    await suspendUser(guardian);
    expect((await readEvent()).rides).toMatchObject([{ driverId: driver.uid }]);
  });

  test('keeps their ride on an event that has ended', async () => {
    await suspendUser(driver, (await readEvent()).end);
    expect((await readEvent()).rides).toMatchObject([{ driverId: driver.uid }]);
  });
});

test('a duty resent with another label is refused', () =>
  expectRefusal('already-created', coach.call('addDuty', { eventId, dutyId, label: 'Water' })));
