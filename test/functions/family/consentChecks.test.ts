import { moneyDevActions } from '../../../dev/functions/money';
import { devServices } from '../../../dev/functions/services';
import { getDevMediaUrl } from '../../../dev/mediaUrl';
import { collection, readAll } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored, retryPendingTasks } from '../../support/backend';
import { confirmConsent, createChildLogin } from '../../support/family';
import { addChild, freshId, newAdmin, newParent } from '../../support/people';

const formUrl = getDevMediaUrl('consent/form.jpg');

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
  await parent.call('submitConsentForm', { formUrl });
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

test('a decision deletes the photo of the form', async () => {
  const remove = vi.fn();
  await submitAndDecideForm('reject', callAt(Date.now(), admin, { mediaStore: { remove } }));
  expect(remove).toHaveBeenCalledWith(`users/${parent.uid}/consent`);
  expect(await readStored('consentChecks', parent.uid)).toMatchObject({ formUrl: null });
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

  test('retryTasks deletes the photo', async () => {
    await retryPendingTasks();
    expect(remove).toHaveBeenCalledWith(`users/${parent.uid}/consent`);
  });

  test('retryTasks keeps the photo of a newer form', async () => {
    await parent.call('submitConsentForm', { formUrl: getDevMediaUrl('consent/second.jpg') });
    await retryPendingTasks();
    expect(remove).not.toHaveBeenCalledWith(`users/${parent.uid}/consent`);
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
  await parent.call('submitConsentForm', { formUrl });
  expect(await readStored('consentChecks', parent.uid)).toMatchObject({
    status: 'confirmed',
    method: 'card',
  });
});
