import { makeAdmin } from '../../../functions/admin/makeAdmin';
import { spendAllowance } from '../../../functions/core/rateLimit';
import { auth, collection, readAll, ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import {
  callWith,
  decideCheck,
  endTrial,
  freshEmail,
  freshId,
  newAdmin,
  newParent,
  newPro,
  newSignIn,
} from '../../support/people';

const profile = { role: 'parent', name: 'Pat Lee', zip: '02134', sports: ['soccer'] };

test('the server starts a pro’s 21-day trial, whatever the app claims', async () => {
  const jo = await newSignIn();
  const claimed = {
    verifyStatus: 'clear',
    subStatus: 'active',
    trialEndsAt: '2099-01-01T00:00:00Z',
  };
  await jo.call('completeProfile', {
    ...profile,
    role: 'trainer',
    paymentMethods: { venmo: '@jo-park' },
    ...claimed,
  });
  const pro = await readStored('proProfiles', jo.uid);
  expect(pro).toMatchObject({
    verifyStatus: 'not_started',
    subStatus: 'trial',
    timeZone: 'America/New_York',
  });
  expect(pro.trialEndsAt - (await readStored('users', jo.uid)).createdAt).toBe(21 * 86_400_000);
});

test.each([
  [{ role: 'admin' }, 'role'],
  [{ role: 'child' }, 'role'],
  [{ name: '  ' }, 'name'],
  [{ zip: '00000' }, 'zip'],
  [{ sports: [] }, 'sports'],
  [{ role: 'trainer' }, 'paymentMethods'],
])('a profile with %j is refused, naming %s, and nothing is stored', async (change, field) => {
  const pat = await newSignIn();
  await expect(pat.call('completeProfile', { ...profile, ...change })).rejects.toMatchObject({
    field,
  });
  expect(await readStored('users', pat.uid)).toBeUndefined();
});

test('repeating the setup neither restarts the trial nor changes the role', async () => {
  const jo = await newPro('trainer');
  const before = await readStored('proProfiles', jo.uid);
  await jo.call('completeProfile', { ...profile, role: 'trainer', paymentMethods: { card: true } });
  await expectRefusal('not-allowed', jo.call('completeProfile', profile));
  expect(await readStored('proProfiles', jo.uid)).toEqual(before);
});

test('a call made while signed out, or by a sign-in that is gone, is refused', async () => {
  const gone = await newSignIn();
  await auth.deleteUser(gone.uid);
  await expectRefusal('signed-out', callWith(null)('completeProfile', profile));
  await expectRefusal('signed-out', gone.call('completeProfile', profile));
});

test('only an admin decides a check, only after consent, and the decision is recorded once', async () => {
  const jo = await newPro('trainer', { verifyStatus: 'not_started' });
  const approval = { proId: jo.uid, decision: 'approve', checkResult: 'clear' };
  await expectRefusal('no-consent', decideCheck(jo, 'approve'));
  await expectRefusal(
    'invalid-input',
    jo.call('requestVerification', { legalName: 'Jo Park', authorized: false }),
  );
  await jo.call('requestVerification', { legalName: 'Jo Park', authorized: true });
  await expectRefusal('not-allowed', jo.call('decideVerification', approval));
  await decideCheck(jo, 'approve');
  await decideCheck(jo, 'approve');
  expect((await readStored('proProfiles', jo.uid)).verifyStatus).toBe('clear');
  expect(await readAll(collection('adminDecisions').where('subjectId', '==', jo.uid))).toHaveLength(
    1,
  );
});

test('a pending check takes a corrected name and the current email address', async () => {
  const pro = await newPro('trainer', { verifyStatus: 'pending' });
  const expected = { legalName: 'Joanna Park', email: freshEmail() };
  const call = callAt(Date.now(), { ...pro, email: expected.email });

  await call('requestVerification', { legalName: expected.legalName, authorized: true });

  expect((await readStored('proProfiles', pro.uid)).checkConsent).toMatchObject(expected);
});

test('the approval of a lapsed pro tells them to subscribe', async () => {
  const pro = await newPro('trainer', { verifyStatus: 'pending' });
  await endTrial(pro);

  await decideCheck(pro, 'approve');

  expect(await readAll(collection('notices').where('userId', '==', pro.uid))).toContainEqual(
    expect.objectContaining({
      title: 'You’re verified',
      body: expect.stringContaining('Subscribe'),
    }),
  );
});

test('a rejection needs a reason, and the pro cannot start over', async () => {
  const [jo, admin] = await Promise.all([newPro('coach', { verifyStatus: 'pending' }), newAdmin()]);
  const rejection = { proId: jo.uid, decision: 'reject', checkResult: 'records' };
  await expect(admin.call('decideVerification', rejection)).rejects.toMatchObject({
    field: 'reason',
  });
  await admin.call('decideVerification', { ...rejection, reason: 'A disqualifying record.' });
  await expectRefusal(
    'already-decided',
    jo.call('requestVerification', { legalName: 'Jo', authorized: true }),
  );
  expect(await readStored('proProfiles', jo.uid)).toMatchObject({
    verifyStatus: 'rejected',
    rejectionReason: 'A disqualifying record.',
  });
});

test('rejecting again with another reason replaces the reason', async () => {
  const [pro, admin] = await Promise.all([
    newPro('coach', { verifyStatus: 'pending' }),
    newAdmin(),
  ]);
  const rejection = { proId: pro.uid, decision: 'reject', checkResult: 'records' };
  await admin.call('decideVerification', { ...rejection, reason: 'The first report.' });

  await admin.call('decideVerification', { ...rejection, reason: 'The corrected report.' });

  expect((await readStored('proProfiles', pro.uid)).rejectionReason).toBe('The corrected report.');
});

test('a rejection hides the listing of a trainer whose stored ZIP does not exist', async () => {
  const trainer = await newPro('trainer');
  await ref('users', trainer.uid).update({ zip: '00000' });

  await decideCheck(trainer, 'reject');

  expect((await readStored('listings', trainer.uid)).status).toBe('hidden');
});

test('the operator’s script makes an admin, and never promotes an existing account', async () => {
  const email = freshEmail();
  expect(await makeAdmin(` ${email.toUpperCase()} `, 'Avery', new Date())).toContain('oobCode=');
  expect((await readStored('users', (await auth.getUserByEmail(email)).uid)).role).toBe('admin');
  await expect(makeAdmin((await newParent()).email, 'Pat', new Date())).rejects.toThrow(
    'already has a Pinnie account',
  );
});

test('the operator’s script can run again after the profile write failed', async () => {
  const email = freshEmail();
  // Firestore rejects an undefined field.
  await expect(makeAdmin(email, undefined, new Date())).rejects.toThrow('undefined');

  expect(await makeAdmin(email, 'Avery', new Date())).toContain('oobCode=');
});

test('a rate limit refuses past its allowance, until the hour is over', async () => {
  const key = freshId();
  const spend = (minutes) =>
    spendAllowance({ now: new Date(Date.now() + minutes * 60_000) }, key, { perHour: 2 });
  await spend(0);
  await spend(1);
  await expectRefusal('rate-limited', spend(59));
  await spend(61);
});
