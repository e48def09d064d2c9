/** Calls that stop right after their commit. No trigger fires here, so only the task can finish them. */
import { hourMs } from '../../../domain/time';
import { notify } from '../../../functions/core/notify';
import { auth, collection, readAll } from '../../../functions/core/store';
import { callAt, retryPendingTasks, runJob, waitUntil } from '../../support/backend';
import { addGuardian, inviteGuardian } from '../../support/family';
import { interruptAfterCommit } from '../../support/interruption';
import { addChild, freshEmail, newChildLogin, newParent } from '../../support/people';
import { freshToken } from '../../support/teams';

let parent, childId;

beforeEach(async () => {
  parent = await newParent();
  childId = await addChild(parent);
});

async function readNoticeTitles({ uid }) {
  const notices = await readAll(collection('notices').where('userId', '==', uid));
  return notices.map(({ title }) => title);
}

describe('inviteGuardian', () => {
  const inviteWithMailer = (send) =>
    callAt(Date.now(), parent, { mailer: { send } })('inviteGuardian', {
      token: freshToken(),
      email: freshEmail(),
      childIds: [childId],
    });

  test('notifies the parent if the send never finishes', async () => {
    const send = vi.fn(() => new Promise(() => {}));
    void inviteWithMailer(send);
    await waitUntil(() => expect(send).toHaveBeenCalled());
    await retryPendingTasks();
    expect(await readNoticeTitles(parent)).toEqual(['Your invitation may not have been sent']);
  });

  test('sends no notice after a successful send', async () => {
    await inviteWithMailer(vi.fn());
    await retryPendingTasks();
    expect(await readNoticeTitles(parent)).toEqual([]);
  });

  test('deletes the invitation after a failed send', async () => {
    const send = () => Promise.reject(new Error('Mail timeout'));
    await expect(inviteWithMailer(send)).rejects.toThrow('Mail timeout');
    const invitations = collection('guardianInvitations').where('parentId', '==', parent.uid);
    expect(await readAll(invitations)).toEqual([]);
  });
});

test('an interrupted acceptGuardianInvitation notifies the parent', async () => {
  const invitee = await newParent({ name: 'Sam Lee' });
  const token = await inviteGuardian(parent, invitee.email, [childId]);
  await interruptAfterCommit(() => invitee.call('acceptGuardianInvitation', { token }));
  await retryPendingTasks();
  expect(await readNoticeTitles(parent)).toEqual(['Sam Lee is now Robin’s guardian']);
});

describe('an interrupted removeGuardian', () => {
  const title = 'Robin’s game has moved';
  let guardian;

  beforeEach(async () => {
    guardian = await addGuardian(parent, [childId]);
    const notice = { key: 'game', topic: 'teams', title, body: '', path: '/', aboutIds: [childId] };
    await notify({ now: new Date() }, [guardian.uid], notice);
    const input = { childId, guardianId: guardian.uid };
    await interruptAfterCommit(() => parent.call('removeGuardian', input));
  });

  test('deletes the guardian’s notices about the child', async () => {
    await retryPendingTasks();
    expect(await readNoticeTitles(guardian)).toEqual([]);
  });

  test('keeps the notices of a guardian who was added again', async () => {
    const token = await inviteGuardian(parent, guardian.email, [childId]);
    await guardian.call('acceptGuardianInvitation', { token });
    await retryPendingTasks();
    expect(await readNoticeTitles(guardian)).toEqual([title]);
  });
});

describe('a deleteAccount interrupted after it transfers a child', () => {
  let successor, login;

  beforeEach(async () => {
    successor = await addGuardian(parent, [childId]);
    login = await newChildLogin(childId);
    // The first transaction sets `deletedAt`, and the second transfers the child.
    await interruptAfterCommit(() => parent.call('deleteAccount', {}), 2);
    await runJob('finishAccountDeletions', Date.now() + hourMs, [parent.uid]);
    await retryPendingTasks();
  });

  test('notifies the successor', async () => {
    expect(await readNoticeTitles(successor)).toEqual(['You now manage Robin’s profile']);
  });

  test('deletes the child’s Auth account', () =>
    expect(auth.getUser(login.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' }));
});
