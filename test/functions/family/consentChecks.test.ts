import { moneyDevActions } from '../../../dev/functions/money';
import { devServices } from '../../../dev/functions/services';
import { getDevMediaUrl } from '../../../dev/mediaUrl';
import { collection, readAll } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored, retryPendingTasks } from '../../support/backend';
import { confirmConsent, createChildLogin } from '../../support/family';
import { addChild, freshId, newAdmin, newParent } from '../../support/people';

const formUrl = getDevMediaUrl('consent/form.jpg');
const secondFormUrl = getDevMediaUrl('consent/second.jpg');

let admin, parent, childId, loginUserId;

beforeAll(async () => {
  admin = await newAdmin();
});

beforeEach(async () => {
  parent = await newParent();
  childId = await addChild(parent);
  loginUserId = await createChildLogin(parent, childId);
});

const enableMessaging = () =>
  parent.call('setChildPermission', { childId, permission: 'msgCoaches', allowed: true });

async function expectMessagingEnabled() {
  const login = await readStored('users', loginUserId);
  expect(login.child.permissions.msgCoaches).toBe(true);
}

async function submitAndDecideForm(decision, call = admin.call) {
  await parent.call('submitConsentForm', { formUrl, rejectionCount: 0 });
  await call('decideConsentForm', { parentId: parent.uid, decision, reason: 'It is not dated.' });
}

test('messaging is refused before consent is confirmed', () =>
  expectRefusal('consent-needed', enableMessaging()));

test('a card check allows messaging', async () => {
  await confirmConsent(parent);
  await enableMessaging();
  await expectMessagingEnabled();
});

test('another user’s card check is refused', async () => {
  const cardCheckId = await moneyDevActions.approveCardCheck(freshId());
  await expectRefusal('card-unconfirmed', parent.call('confirmConsentByCard', { cardCheckId }));
});

test('an approved form allows messaging', async () => {
  await submitAndDecideForm('approve');
  await enableMessaging();
  await expectMessagingEnabled();
});

test('a parent cannot approve their own form', () =>
  expectRefusal('not-allowed', submitAndDecideForm('approve', parent.call)));

test('a rejection notifies the parent of the reason', async () => {
  await submitAndDecideForm('reject');
  const notices = await readAll(collection('notices').where('userId', '==', parent.uid));
  expect(notices).toMatchObject([{ body: 'It is not dated.' }]);
});

test.each([
  ['approve', 'consent'],
  ['reject', 'consent/0'],
])('the decision to %s deletes the directory %s', async (decision, directory) => {
  const remove = vi.fn();
  await submitAndDecideForm(decision, callAt(Date.now(), admin, { mediaStore: { remove } }));
  expect(remove.mock.calls).toEqual([[`users/${parent.uid}/${directory}`]]);
  expect(await readStored('consentChecks', parent.uid)).toMatchObject({ formUrl: null });
});

describe('after a rejection', () => {
  beforeEach(() => submitAndDecideForm('reject'));

  test('a new form is pending', async () => {
    await parent.call('submitConsentForm', { formUrl: secondFormUrl, rejectionCount: 1 });
    expect(await readStored('consentChecks', parent.uid)).toMatchObject({
      status: 'pending',
      formUrl: secondFormUrl,
      rejectionCount: 1,
    });
  });

  test('a form that was uploaded before the rejection is refused', () => {
    const input = { formUrl: secondFormUrl, rejectionCount: 0 };
    return expectRefusal('already-decided', parent.call('submitConsentForm', input));
  });
});

describe('after a decision fails to delete the photo', () => {
  let remove;

  beforeEach(async () => {
    const mediaStore = { remove: () => Promise.reject(new Error('Storage timeout')) };
    const decision = submitAndDecideForm('reject', callAt(Date.now(), admin, { mediaStore }));
    await expect(decision).rejects.toThrow('Storage timeout');
    remove = vi.spyOn(devServices.mediaStore, 'remove');
  });

  afterEach(() => remove.mockRestore());

  test('the parent is notified', async () => {
    const notices = await readAll(collection('notices').where('userId', '==', parent.uid));
    expect(notices).toMatchObject([{ body: 'It is not dated.' }]);
  });

  const listRemovedPaths = () =>
    remove.mock.calls.flat().filter((path) => path.includes(parent.uid));

  test('retryTasks deletes only the rejected form’s directory', async () => {
    await retryPendingTasks();
    expect(listRemovedPaths()).toEqual([`users/${parent.uid}/consent/0`]);
  });

  test('retryTasks deletes the rejected form while a newer one is pending', async () => {
    await parent.call('submitConsentForm', { formUrl: secondFormUrl, rejectionCount: 1 });
    await retryPendingTasks();
    expect(listRemovedPaths()).toEqual([`users/${parent.uid}/consent/0`]);
  });
});

test('a repeated decision is recorded once', async () => {
  await submitAndDecideForm('approve');
  await admin.call('decideConsentForm', { parentId: parent.uid, decision: 'approve' });
  const decisions = await readAll(
    collection('adminDecisions').where('subjectId', '==', parent.uid),
  );
  expect(decisions).toMatchObject([{ queue: 'consent', outcome: 'confirmed', adminId: admin.uid }]);
});

test('a later form does not replace confirmed consent', async () => {
  await confirmConsent(parent);
  await parent.call('submitConsentForm', { formUrl, rejectionCount: 0 });
  expect(await readStored('consentChecks', parent.uid)).toMatchObject({
    status: 'confirmed',
    method: 'card',
  });
});
