import { actAs } from '../../../dev/actAs';
import { hourMs, later } from '../../../domain/time';
import { jobs } from '../../../functions/areas';
import { freshId } from '../../support/people';
import { addEvent, buildGameFields, readNoticesByPath } from '../../support/schedule';
import { newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';

let team, parent, eventId;

beforeAll(async () => {
  team = await newTeam();
  parent = await newFamilyOn(team);
});

beforeEach(async () => {
  eventId = await addEvent(team.coach, team.id);
});

const readNoticeTitles = async () =>
  (await readNoticesByPath(parent, `/event/${eventId}`)).map(({ title }) => title);

/** Makes the call `name` with no trigger to run its task. */
const callDeferred = (caller, name, input) => actAs(caller.uid, { defersTasks: true })(name, input);

const retryTasks = () => jobs.retryTasks.run({ now: later(new Date(), hourMs), services: {} });

async function callAndRetryTasks(name, input) {
  await callDeferred(team.coach, name, input);
  await retryTasks();
}

/** Runs the stored tasks, and returns the titles of the notices that they create for `recipient`. */
async function deliverPendingNotices(recipient, path = `/event/${eventId}`) {
  const earlierIds = (await readNoticesByPath(recipient, path)).map(({ id }) => id);
  await retryTasks();
  const notices = await readNoticesByPath(recipient, path);
  return notices.filter(({ id }) => !earlierIds.includes(id)).map(({ title }) => title);
}

test('the retried task of updateEvent notifies families', async () => {
  await callAndRetryTasks('updateEvent', { eventId, event: buildGameFields({ location: 'Gym' }) });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: schedule change']);
});

test('the retried task of cancelEvent notifies families', async () => {
  await callAndRetryTasks('cancelEvent', { eventId });
  expect(await readNoticeTitles()).toEqual(['Maple Foxes: cancelled']);
});

test('the retried task of restoreEvent notifies families', async () => {
  await team.coach.call('cancelEvent', { eventId });
  await callAndRetryTasks('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toContain('Maple Foxes: back on');
});

test('restoring an event that was never cancelled notifies nobody', async () => {
  await team.coach.call('restoreEvent', { eventId });
  expect(await readNoticeTitles()).toEqual([]);
});

test('the task of createEvent notifies families', async () => {
  eventId = freshId();
  await callDeferred(team.coach, 'createEvent', {
    eventId,
    teamId: team.id,
    event: buildGameFields(),
  });
  expect(await deliverPendingNotices(parent)).toEqual(['Maple Foxes: new on the schedule']);
});

describe('rides, duties and answers', () => {
  const dutyId = 'snacks';
  const buildSeatInput = ({ childId }) => ({ eventId, childId, driverId: team.coach.uid });

  beforeEach(() => team.coach.call('offerRide', { eventId, seats: 1 }));

  test('the task of takeSeat notifies the driver', async () => {
    await callDeferred(parent, 'takeSeat', buildSeatInput(parent));
    expect(await deliverPendingNotices(team.coach)).toEqual(['Robin is riding with you']);
  });

  test('the task of leaveSeat notifies the driver', async () => {
    await parent.call('takeSeat', buildSeatInput(parent));
    await callDeferred(parent, 'leaveSeat', { eventId, childId: parent.childId });
    expect(await deliverPendingNotices(team.coach)).toEqual([
      'Robin no longer needs a seat in your car',
    ]);
  });

  test('the task of withdrawRide notifies the rider’s family', async () => {
    await parent.call('takeSeat', buildSeatInput(parent));
    await callDeferred(team.coach, 'withdrawRide', { eventId });
    expect(await deliverPendingNotices(parent)).toEqual(['Robin’s ride is no longer available']);
  });

  test('the task of answerEvent notifies the staff', async () => {
    const player = { eventId, childId: parent.childId };
    await parent.call('answerEvent', { ...player, answer: 'going' });
    await callDeferred(parent, 'answerEvent', { ...player, answer: 'notGoing' });
    expect(await deliverPendingNotices(team.coach)).toEqual(['Robin is no longer going']);
  });

  test.each(['removeDuty', 'releaseDuty'])(
    'the task of %s notifies the volunteer',
    async (name) => {
      await team.coach.call('addDuty', { eventId, dutyId, label: 'Snacks' });
      await parent.call('claimDuty', { eventId, dutyId });
      await callDeferred(team.coach, name, { eventId, dutyId });
      expect(await deliverPendingNotices(parent)).toEqual([
        'You’re no longer signed up for “Snacks”',
      ]);
    },
  );

  test('a late task does not notify a family that was removed from the team', async () => {
    const removedParent = await newFamilyOn(team);
    await removedParent.call('takeSeat', buildSeatInput(removedParent));
    await callDeferred(team.coach, 'withdrawRide', { eventId });
    await removeFromTeam(team, removedParent.childId);
    expect(await deliverPendingNotices(removedParent)).toEqual([]);
  });
});
