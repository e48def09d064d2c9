import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { noPermissions } from '../../data/family/records';
import { messagingPermissions } from '../../data/messages/records';
import { getDevMediaUrl } from '../../dev/mediaUrl';
import { newUser } from '../../functions/account/newUser';
import { ref } from '../../functions/core/store';
import { endTrial, freshId, newAdmin, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

async function createUser(fields) {
  const uid = freshId();
  await ref('users', uid).create(
    newUser({ id: uid, name: 'Pat Lee', createdAt: new Date(), ...fields }),
  );
  return { uid };
}

const createParent = () => createUser({ role: 'parent' });

function createChild(grantedPermissions) {
  const granted = Object.fromEntries(grantedPermissions.map((permission) => [permission, true]));
  const permissions = { ...noPermissions, ...granted };
  return createUser({ role: 'child', child: { childId: freshId(), permissions } });
}

/** Writes a conversation directly, so that only the rules stand between a member and its data. */
async function createConversation(peopleByRole, fields = {}) {
  const id = freshId();
  const members = Object.fromEntries(
    Object.entries(peopleByRole).map(([role, { uid }]) => [
      uid,
      { name: 'Pat Lee', photoUrl: null, childId: null, role },
    ]),
  );
  await ref('conversations', id).create({
    kind: 'direct',
    refId: null,
    title: '',
    members,
    memberIds: Object.keys(members),
    barredIds: [],
    childIds: [],
    referencedIds: [],
    permission: null,
    closedReason: null,
    lastMessage: null,
    activeAt: new Date(),
    ...fields,
  });
  return id;
}

const getMessageRef = (person, conversationId, messageId) =>
  doc(getFirestoreAs(person), `conversations/${conversationId}/messages/${messageId}`);

const sendMessage = (person, conversationId, { id = freshId(), ...fields } = {}) =>
  setDoc(getMessageRef(person, conversationId, id), {
    conversationId,
    senderId: person.uid,
    body: 'Hello',
    mediaUrl: null,
    sentAt: serverTimestamp(),
    ...fields,
  });

const getConversation = (person, id) => getDoc(doc(getFirestoreAs(person), `conversations/${id}`));

const listMessages = (person, id) =>
  getDocs(collection(getFirestoreAs(person), `conversations/${id}/messages`));

const queryByMember = (person, member) =>
  query(
    collection(getFirestoreAs(person), 'conversations'),
    where('memberIds', 'array-contains', member.uid),
  );

let parent, stranger, coach, admin, directId, announcementsId;

beforeAll(async () => {
  [parent, stranger, coach, admin] = await Promise.all([
    createParent(),
    createParent(),
    newPro('coach'),
    newAdmin(),
  ]);
  directId = await createConversation({ family: parent, pro: coach });
  announcementsId = await createConversation(
    { family: parent, pro: coach },
    { kind: 'announcement', permission: 'announcements' },
  );
});

describe('conversations', () => {
  test.each([
    ['conversation', getConversation],
    ['messages', listMessages],
  ])('only a member reads the %s', async (_, readAs) => {
    await assertSucceeds(readAs(parent, directId));
    for (const person of [stranger, admin, null]) await assertFails(readAs(person, directId));
  });

  test('a user lists only their own conversations', async () => {
    await assertSucceeds(getDocs(queryByMember(parent, parent)));
    await assertFails(getDocs(queryByMember(stranger, parent)));
  });

  test('no client creates, updates or deletes a conversation', async () => {
    const conversations = collection(getFirestoreAs(parent), 'conversations');
    await assertFails(setDoc(doc(conversations, freshId()), { memberIds: [parent.uid] }));
    await assertFails(updateDoc(doc(conversations, directId), { title: 'Renamed' }));
    await assertFails(deleteDoc(doc(conversations, directId)));
  });
});

describe('sending', () => {
  test('only a member sends', async () => {
    await assertSucceeds(sendMessage(parent, directId));
    await assertFails(sendMessage(stranger, directId));
  });

  test('a forged senderId is denied', async () => {
    await assertFails(sendMessage(parent, directId, { senderId: coach.uid }));
    await assertFails(sendMessage(parent, directId, { senderId: null }));
  });

  test.each([
    ['a 4,000-character body', { body: 'é'.repeat(4000) }],
    ['a photo without text', { body: '', mediaUrl: getDevMediaUrl('photo.jpg') }],
  ])('%s is allowed', (_, fields) => assertSucceeds(sendMessage(parent, directId, fields)));

  test.each([
    ['an empty message', { body: '' }],
    ['a 4,001-character body', { body: 'a'.repeat(4001) }],
    ['a numeric body', { body: 7 }],
    ['a client-chosen sentAt', { sentAt: new Date(0) }],
    ['an unknown field', { pinned: true }],
    ['a mismatched conversationId', { conversationId: 'other' }],
    ['a mediaUrl that is not a URL', { mediaUrl: 'photo' }],
    ['a mediaUrl on another host', { mediaUrl: 'https://example.com/photo.jpg' }],
    ['a mediaUrl with a dot segment', { mediaUrl: getDevMediaUrl('../photo.jpg') }],
    [
      'a mediaUrl that only ends with an allowed URL',
      { mediaUrl: `https://example.com/?${getDevMediaUrl('photo.jpg')}` },
    ],
  ])('%s is denied', (_, fields) => assertFails(sendMessage(parent, directId, fields)));

  test('a sender is denied until messagingPausedUntil', async () => {
    const sender = await createUser({
      role: 'parent',
      messagingPausedUntil: new Date('2100-01-01'),
    });
    const conversationId = await createConversation({ family: sender, pro: coach });
    await assertFails(sendMessage(sender, conversationId));
    await ref('users', sender.uid).update({ messagingPausedUntil: new Date(0) });
    await assertSucceeds(sendMessage(sender, conversationId));
  });

  test('a sent message is immutable', async () => {
    const id = freshId();
    await sendMessage(parent, directId, { id });
    await assertFails(sendMessage(parent, directId, { id }));
    await assertFails(deleteDoc(getMessageRef(parent, directId, id)));
  });

  test('a removed member can get only a message that they sent', async () => {
    const conversationId = await createConversation({ family: parent, pro: coach });
    const id = freshId();
    await sendMessage(parent, conversationId, { id });
    await ref('conversations', conversationId).update({ memberIds: [] });
    await assertSucceeds(getDoc(getMessageRef(parent, conversationId, id)));
    await assertFails(getDoc(getMessageRef(coach, conversationId, id)));
  });

  test('only staff send announcements', async () => {
    await assertSucceeds(sendMessage(coach, announcementsId));
    await assertFails(sendMessage(parent, announcementsId));
  });

  test.each(['ended', 'blocked'])(
    'a conversation closed as "%s" is read-only',
    async (closedReason) => {
      const conversationId = await createConversation({ family: parent }, { closedReason });
      await assertSucceeds(listMessages(parent, conversationId));
      await assertFails(sendMessage(parent, conversationId));
    },
  );

  test.each(['suspendedAt', 'deletedAt'])('a user with %s set has no access', async (field) => {
    const member = await createUser({ role: 'parent', [field]: new Date() });
    const conversationId = await createConversation({ family: member });
    await assertFails(listMessages(member, conversationId));
    await assertFails(sendMessage(member, conversationId));
  });
});

describe('a pro’s standing', () => {
  let lapsedPro, pendingPro;

  beforeAll(async () => {
    [lapsedPro, pendingPro] = await Promise.all([
      newPro('trainer'),
      newPro('trainer', { verifyStatus: 'pending' }),
    ]);
    await endTrial(lapsedPro);
  });

  test('a lapsed pro reads but cannot send', async () => {
    const conversationId = await createConversation({ pro: lapsedPro });
    await assertSucceeds(listMessages(lapsedPro, conversationId));
    await assertFails(sendMessage(lapsedPro, conversationId));
  });

  test('a lapsed pro sends in the family role', async () => {
    await assertSucceeds(sendMessage(lapsedPro, await createConversation({ family: lapsedPro })));
  });

  test('a pending pro cannot send', async () => {
    await assertFails(sendMessage(pendingPro, await createConversation({ pro: pendingPro })));
  });

  test('a rejected pro cannot read messages', async () => {
    const rejectedPro = await newPro('trainer', { verifyStatus: 'rejected' });
    await assertFails(listMessages(rejectedPro, await createConversation({ pro: rejectedPro })));
  });
});

describe.each(messagingPermissions)('the %s permission', (permission) => {
  const kind = permission === 'announcements' ? 'announcement' : 'direct';

  async function createChildMember(grantedPermissions) {
    const child = await createChild(grantedPermissions);
    const conversationId = await createConversation({ child }, { kind, permission });
    const listConversations = () =>
      getDocs(
        query(
          queryByMember(child, child),
          where('permission', 'in', [permission]),
          orderBy('activeAt', 'desc'),
        ),
      );
    return { child, conversationId, listConversations };
  }

  test('when on, the child reads', async () => {
    const { child, conversationId, listConversations } = await createChildMember([permission]);
    await assertSucceeds(listConversations());
    await assertSucceeds(getConversation(child, conversationId));
    await assertSucceeds(listMessages(child, conversationId));
  });

  test(`when on, the child ${kind === 'direct' ? 'sends' : 'cannot send'}`, async () => {
    const { child, conversationId } = await createChildMember([permission]);
    const assertResult = kind === 'direct' ? assertSucceeds : assertFails;
    await assertResult(sendMessage(child, conversationId));
  });

  test('when off, the other permissions give no access', async () => {
    const otherPermissions = messagingPermissions.filter((other) => other !== permission);
    const { child, conversationId, listConversations } = await createChildMember(otherPermissions);
    await assertFails(listConversations());
    await assertFails(getConversation(child, conversationId));
    await assertFails(listMessages(child, conversationId));
    await assertFails(sendMessage(child, conversationId));
  });

  test('a revoked login with a valid token has no access', async () => {
    const { child, conversationId } = await createChildMember([permission]);
    await ref('users', child.uid).delete();
    await assertFails(getConversation(child, conversationId));
    await assertFails(listMessages(child, conversationId));
    await assertFails(sendMessage(child, conversationId));
  });
});

describe('children and guardians', () => {
  test('a child cannot read an adult conversation, even as a member', async () => {
    const child = await createChild(messagingPermissions);
    await assertFails(listMessages(child, await createConversation({ child }, { kind: 'group' })));
  });

  test('a guardian only reads between teammates', async () => {
    const conversationId = await createConversation(
      { guardian: parent },
      { permission: 'msgTeammates' },
    );
    await assertSucceeds(listMessages(parent, conversationId));
    await assertFails(sendMessage(parent, conversationId));
  });

  test('a guardian sends in a conversation with the coach', async () => {
    const conversationId = await createConversation(
      { guardian: parent },
      { permission: 'msgCoaches' },
    );
    await assertSucceeds(sendMessage(parent, conversationId));
  });
});

describe('read marks', () => {
  const getReadMarks = (person, conversationId = announcementsId) =>
    collection(getFirestoreAs(person), `conversations/${conversationId}/readMarks`);

  test('a member writes only their own mark', async () => {
    const mark = { readAt: serverTimestamp() };
    await assertSucceeds(setDoc(doc(getReadMarks(parent), parent.uid), mark));
    await assertFails(setDoc(doc(getReadMarks(coach), parent.uid), mark));
    await assertFails(setDoc(doc(getReadMarks(stranger), stranger.uid), mark));
  });

  test('readAt must be the server time', () =>
    assertFails(setDoc(doc(getReadMarks(parent), parent.uid), { readAt: new Date(0) })));

  test('only staff list marks, and only on announcements', async () => {
    await assertSucceeds(getDocs(getReadMarks(coach)));
    await assertFails(getDocs(getReadMarks(parent)));
    await assertFails(getDocs(getReadMarks(coach, directId)));
  });
});

describe('inboxes', () => {
  const entry = { conversationId: 'any', sentAt: new Date() };
  const getInbox = (person) => doc(getFirestoreAs(person), `inboxes/${stranger.uid}`);

  beforeEach(() => ref('inboxes', stranger.uid).set({ unread: { first: entry } }));

  test('only the owner reads an inbox', async () => {
    await assertSucceeds(getDoc(getInbox(stranger)));
    await assertFails(getDoc(getInbox(parent)));
  });

  test('a query returns only the caller’s own inbox', async () => {
    const inboxes = collection(getFirestoreAs(parent), 'inboxes');
    await assertSucceeds(getDocs(query(inboxes, where('__name__', '==', parent.uid))));
    await assertFails(getDocs(query(inboxes, where('__name__', '==', stranger.uid))));
    await assertFails(getDocs(inboxes));
  });

  test('only the owner mutes', async () => {
    await assertSucceeds(updateDoc(getInbox(stranger), { mutedIds: ['any'] }));
    await assertFails(updateDoc(getInbox(parent), { mutedIds: ['any'] }));
  });

  test('the owner removes unread entries but cannot add them', async () => {
    await assertFails(updateDoc(getInbox(stranger), { 'unread.second': entry }));
    await assertSucceeds(updateDoc(getInbox(stranger), { 'unread.first': deleteField() }));
  });
});

describe('blocks', () => {
  const getBlock = (person, owner) =>
    doc(getFirestoreAs(person), `blocks/${owner.uid}_${stranger.uid}`);
  const createBlock = (person, owner) =>
    setDoc(getBlock(person, owner), {
      ownerId: owner.uid,
      blockedId: stranger.uid,
      name: 'Pat Lee',
    });

  test('an adult creates only their own block', async () => {
    await assertFails(createBlock(coach, parent));
    await assertSucceeds(createBlock(parent, parent));
  });

  test.each([
    ['get', getDoc],
    ['delete', deleteDoc],
  ])('only the owner can %s a block', async (_, operation) => {
    await createBlock(parent, parent);
    await assertFails(operation(getBlock(stranger, parent)));
    await assertSucceeds(operation(getBlock(parent, parent)));
  });

  test('a child cannot block', async () => {
    const child = await createChild(messagingPermissions);
    await assertFails(createBlock(child, child));
  });
});

describe('notices', () => {
  const noticeId = freshId();
  const getNotice = (person, id = noticeId) => doc(getFirestoreAs(person), `notices/${id}`);

  beforeAll(() =>
    ref('notices', noticeId).create({ userId: parent.uid, title: 'Hello', readAt: null }),
  );

  test('only the recipient reads a notice', async () => {
    await assertSucceeds(getDoc(getNotice(parent)));
    await assertFails(getDoc(getNotice(stranger)));
  });

  test('only the recipient marks a notice read', async () => {
    await assertSucceeds(updateDoc(getNotice(parent), { readAt: serverTimestamp() }));
    await assertFails(updateDoc(getNotice(stranger), { readAt: serverTimestamp() }));
  });

  test('no client creates or edits a notice', async () => {
    await assertFails(setDoc(getNotice(parent, freshId()), { userId: parent.uid, title: 'Hello' }));
    await assertFails(updateDoc(getNotice(parent), { title: 'Edited', readAt: serverTimestamp() }));
  });
});
