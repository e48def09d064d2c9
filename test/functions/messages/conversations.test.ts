import {
  getAnnouncementsId,
  getBlockId,
  getBookingThreadId,
  getTeamChatId,
} from '../../../data/messages/ids';
import { ref } from '../../../functions/core/store';
import { postBookingUpdate } from '../../../functions/messages/bookingThread';
import { propagatePro } from '../../../functions/propagate';
import { callAt, expectRefusal, readStored, waitUntil } from '../../support/backend';
import { createConfirmedBooking } from '../../support/booking';
import {
  readConversation,
  readMessageBodies,
  startConversation,
  writeBlock,
} from '../../support/messages';
import {
  addChild,
  endTrial,
  freshId,
  newChildLogin,
  newParent,
  newPro,
} from '../../support/people';
import { newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';

let team, pat, sam, stranger, trainer;

const readMemberIds = async (id) => new Set((await readConversation(id)).memberIds);
const toUidSet = (...people) => new Set(people.map(({ uid }) => uid));

beforeAll(async () => {
  [team, stranger, trainer] = await Promise.all([newTeam(), newParent(), newPro('trainer')]);
  pat = await newFamilyOn(team);
  sam = await newFamilyOn(team, { name: 'Sam Ortiz' });
});

describe('direct conversations', () => {
  test('concurrent starts from both sides return one conversation', async () => {
    const [first, second] = await Promise.all([
      callAt(Date.now(), pat)('startConversation', { userId: sam.uid }),
      callAt(Date.now(), sam)('startConversation', { userId: pat.uid }),
    ]);
    expect(second).toEqual(first);
    expect(await readMemberIds(first.conversationId)).toEqual(toUidSet(pat, sam));
  });

  test('any parent can start one with a cleared pro', async () => {
    expect(await readMemberIds(await startConversation(stranger, trainer))).toEqual(
      toUidSet(stranger, trainer),
    );
  });

  test('nobody can start one with an unrelated parent', async () => {
    await expectRefusal('not-found', startConversation(pat, stranger));
    await expectRefusal('not-found', startConversation(team.coach, stranger));
  });

  test('a pending pro cannot be messaged', async () => {
    const pendingPro = await newPro('trainer', { verifyStatus: 'pending' });
    await expectRefusal('pro-unavailable', startConversation(pat, pendingPro));
  });

  test('a lapsed pro can start one only as a parent', async () => {
    const lapsedPro = await newPro('coach');
    await endTrial(lapsedPro);
    await expectRefusal('pro-lapsed', startConversation(lapsedPro, trainer));
    await addChild(lapsedPro);
    const conversation = await readConversation(await startConversation(lapsedPro, trainer));
    expect(conversation.members[lapsedPro.uid].role).toBe('family');
  });

  test('a rejected pro is removed until cleared again', async () => {
    const pro = await newPro('trainer');
    const conversationId = await startConversation(stranger, pro);
    async function setVerifyStatus(verifyStatus) {
      await ref('proProfiles', pro.uid).update({ verifyStatus });
      await propagatePro({ now: new Date(), services: {} }, pro.uid);
    }
    await setVerifyStatus('rejected');
    expect(await readConversation(conversationId)).toMatchObject({
      memberIds: [stranger.uid],
      closedReason: 'ended',
    });
    await setVerifyStatus('clear');
    expect(await readMemberIds(conversationId)).toEqual(toUidSet(stranger, pro));
  });
});

describe('contacts', () => {
  test('a parent’s contacts are the team’s staff and other parents', async () => {
    expect(await sam.call('listContacts', {})).toMatchObject([
      { id: team.coach.uid, description: 'Coach, Maple Foxes' },
      { id: pat.uid, description: 'Parent, Maple Foxes' },
    ]);
  });

  test('a parent with no team or booking has none', async () => {
    expect(await stranger.call('listContacts', {})).toEqual([]);
  });
});

describe('blocks', () => {
  test('a block closes the direct conversation until it is deleted', async () => {
    const parent = await newParent();
    const conversationId = await startConversation(parent, trainer);
    const waitForClosedReason = (expected) =>
      waitUntil(async () =>
        expect((await readConversation(conversationId)).closedReason).toBe(expected),
      );
    await writeBlock(parent, trainer);
    await waitForClosedReason('blocked');
    await ref('blocks', getBlockId(parent.uid, trainer.uid)).delete();
    await waitForClosedReason(null);
  });

  test('a blocked user cannot start a conversation', async () => {
    const parent = await newParent();
    await writeBlock(trainer, parent);
    await expectRefusal('blocked', startConversation(parent, trainer));
  });
});

describe('groups', () => {
  const createGroup = async (userIds, fields = {}) =>
    (await pat.call('createGroup', { groupId: freshId(), title: 'Carpool', userIds, ...fields }))
      .conversationId;

  test('repeating createGroup does not undo a rename', async () => {
    const groupId = freshId();
    const conversationId = await createGroup([sam.uid], { groupId });
    await sam.call('renameGroup', { conversationId, title: ' Rides ' });
    await expectRefusal('already-created', createGroup([sam.uid], { groupId }));
    expect((await readConversation(conversationId)).title).toBe('Rides');
  });

  test('a member adds a contact', async () => {
    const conversationId = await createGroup([sam.uid]);
    await sam.call('addToGroup', { conversationId, userIds: [team.coach.uid] });
    expect(await readMemberIds(conversationId)).toEqual(toUidSet(pat, sam, team.coach));
  });

  test('leaveGroup is idempotent', async () => {
    const conversationId = await createGroup([sam.uid]);
    await sam.call('leaveGroup', { conversationId });
    await sam.call('leaveGroup', { conversationId });
    expect(await readMemberIds(conversationId)).toEqual(toUidSet(pat));
  });

  test('createGroup resent without one of the members is refused', async () => {
    const groupId = freshId();
    await createGroup([sam.uid, team.coach.uid], { groupId });
    await expectRefusal('already-created', createGroup([sam.uid], { groupId }));
  });

  test('createGroup resent with another title is refused', async () => {
    const groupId = freshId();
    await createGroup([sam.uid], { groupId });
    await expectRefusal('already-created', createGroup([sam.uid], { groupId, title: 'Rides' }));
  });

  test('an unrelated user cannot be added', () =>
    expectRefusal('not-found', createGroup([stranger.uid])));

  test('a child cannot be added, even by their coach', async () => {
    const child = await newChildLogin(pat.childId, { msgCoaches: true });
    const input = { groupId: freshId(), title: 'Goalies', userIds: [child.uid] };
    await expectRefusal('not-found', team.coach.call('createGroup', input));
  });

  test('a blank title is refused', () =>
    expectRefusal('invalid-input', createGroup([sam.uid], { title: ' ' })));

  test('a non-member cannot change a group', async () => {
    const conversationId = await createGroup([sam.uid]);
    await expectRefusal(
      'not-found',
      team.coach.call('renameGroup', { conversationId, title: 'Mine' }),
    );
    await expectRefusal(
      'not-found',
      team.coach.call('addToGroup', { conversationId, userIds: [sam.uid] }),
    );
  });
});

describe('team conversations', () => {
  test('the team chat holds only the adults', async () => {
    await newChildLogin(sam.childId, { announcements: true, msgTeammates: true, msgCoaches: true });
    expect(await readMemberIds(getTeamChatId(team.id))).toEqual(toUidSet(team.coach, pat, sam));
  });

  test('the team chat cannot be left', () =>
    expectRefusal(
      'not-a-group',
      pat.call('leaveGroup', { conversationId: getTeamChatId(team.id) }),
    ));

  test('a removed family leaves the chat and the announcements', async () => {
    const family = await newFamilyOn(team);
    const conversationIds = [getTeamChatId(team.id), getAnnouncementsId(team.id)];
    for (const id of conversationIds) expect(await readMemberIds(id)).toContain(family.uid);
    await removeFromTeam(team, family.childId);
    for (const id of conversationIds) expect(await readMemberIds(id)).not.toContain(family.uid);
  });
});

describe('booking threads', () => {
  let bookingId;

  beforeAll(async () => {
    bookingId = await createConfirmedBooking(trainer, pat, [pat.childId]);
  });

  test('the thread records the request and its result', () =>
    waitUntil(async () =>
      expect(await readMessageBodies(getBookingThreadId(bookingId))).toEqual([
        expect.stringMatching(/request/i),
        expect.stringMatching(/confirmed/i),
      ]),
    ));

  test('postBookingUpdate writes one message per key', async () => {
    const booking = { ...(await readStored('bookings', bookingId)), id: freshId() };
    const postUpdate = () =>
      postBookingUpdate({ now: new Date(), services: {} }, booking, 'key', 'Moved.');
    await Promise.all([postUpdate(), postUpdate()]);
    expect(await readMessageBodies(getBookingThreadId(booking.id))).toEqual(['Moved.']);
  });
});
