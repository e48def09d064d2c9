import { readStored, waitUntil } from '../../support/backend';
import { createChildLogin } from '../../support/family';
import {
  readConversation,
  startConversation,
  writeBlock,
  writeMessage,
} from '../../support/messages';
import { freshId, newAdmin, newChildLogin } from '../../support/people';
import { newFamilyOn, newTeam } from '../../support/teams';

let admin, team, recipient, sender, conversationId, message;

async function createPlayer(firstName) {
  const parent = await newFamilyOn(team, { children: [firstName] });
  return { ...(await newChildLogin(parent.childId, { msgTeammates: true })), parent };
}

beforeAll(async () => {
  [admin, team] = await Promise.all([newAdmin(), newTeam()]);
  recipient = await createPlayer('Robin');
});

beforeEach(async () => {
  sender = await createPlayer('Kai');
  conversationId = await startConversation(sender, recipient);
  message = await writeMessage(conversationId, sender, 'Nobody likes you');
});

/** Returns the report's id. */
async function submitReport(kind, targetId) {
  const reportId = freshId();
  const report = { reportId, kind, targetId, conversationId, reason: 'unkind' };
  await recipient.call('submitReport', report);
  return reportId;
}

const suspendAccused = (reportId) =>
  admin.call('decideReport', { reportId, outcome: 'suspended', note: 'Checked.' });

/** Returns the sender's new uid. */
async function signOutSender() {
  await sender.parent.call('signOutChild', { childId: sender.childId, loginUserId: sender.uid });
  return (await readStored('children', sender.childId)).loginUserId;
}

const removeSenderLogin = () => sender.parent.call('removeChildLogin', { childId: sender.childId });

const readSuspendedAt = async (uid) => (await readStored('users', uid)).suspendedAt;

const readClosedReason = async () => (await readConversation(conversationId)).closedReason;

describe('a report against a child', () => {
  test('filed after a new login suspends the new uid', async () => {
    const uid = await signOutSender();
    await suspendAccused(await submitReport('message', message.id));
    expect(await readSuspendedAt(uid)).not.toBeNull();
  });

  test('follows the child to a new login', async () => {
    const reportId = await submitReport('message', message.id);
    const uid = await signOutSender();
    await waitUntil(async () =>
      expect((await readStored('reports', reportId)).accusedId).toBe(uid),
    );
  });

  test('decided while the login is removed suspends the next login', async () => {
    const reportId = await submitReport('message', message.id);
    await removeSenderLogin();
    await suspendAccused(reportId);
    const uid = await createChildLogin(sender.parent, sender.childId);
    expect(await readSuspendedAt(uid)).not.toBeNull();
  });
});

describe('a child’s suspension', () => {
  beforeEach(async () => suspendAccused(await submitReport('message', message.id)));

  test('applies to a new login', async () => {
    expect(await readSuspendedAt(await signOutSender())).not.toBeNull();
  });

  test('does not apply to a new login once it is lifted', async () => {
    await admin.call('liftSuspension', { userId: sender.uid });
    expect(await readSuspendedAt(await signOutSender())).toBeNull();
  });
});

describe('a block on a child', () => {
  test('applies to a new login', async () => {
    await writeBlock(recipient.parent, sender);
    await signOutSender();
    expect(await readClosedReason()).toBe('blocked');
  });

  test('that names a past uid closes the conversation', async () => {
    await signOutSender();
    await writeBlock(recipient.parent, sender);
    await waitUntil(async () => expect(await readClosedReason()).toBe('blocked'));
  });
});

test('a child’s conversation is closed while their only guardian is suspended', async () => {
  await suspendAccused(await submitReport('person', sender.parent.uid));
  expect(await readClosedReason()).toBe('ended');
  await admin.call('liftSuspension', { userId: sender.parent.uid });
  await waitUntil(async () => expect(await readClosedReason()).toBeNull());
});
