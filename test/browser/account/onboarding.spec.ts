import { auth, read, ref } from '../../../functions/core/store';
import { expect, test } from '../../support/browser';
import {
  freshEmail,
  freshId,
  newAdmin,
  newParent,
  newPro,
  newSignIn,
  password,
} from '../../support/people';

test('a parent signs up, is interrupted, resumes, and adds a child', async ({ open }) => {
  const pat = await open();
  await pat.expectText('never miss a game');
  await pat.audit('welcome');
  await pat.tap('Create an account');
  await pat.fill({ Email: 'pat@', Password: 'short' });
  await pat.tap('Continue');
  await pat.expectText('Enter an email address like', 'Use at least 8 characters.');
  await pat.audit('sign-up');
  await pat.fill({ Email: ` ${freshEmail().toUpperCase()} `, Password: password });
  await pat.tap('Continue');
  await pat.expectText('How will you use it?');

  await pat.page.reload();
  await pat.choose('Parent');
  await pat.audit('role-picker');
  await pat.tap('Continue');
  await pat.fill({ 'Your name': 'Pat Lee', 'ZIP code': '00000' });
  await pat.choose('Soccer');
  await pat.upload('Add a photo', 'assets/icon.png');
  await pat.expectText('Change photo');
  await pat.tap('Save profile');
  await pat.expectText('We can’t find the ZIP code 00000.');
  await pat.audit('profile-setup');
  await pat.fill({ 'ZIP code': '78613' });
  await pat.tap('Save profile');

  await pat.tab('Family');
  await pat.tap('Add a child');
  await pat.fill({ 'First name': 'Robin' });
  await pat.tap('Back');
  await pat.expectText('Discard your changes?');
  await pat.audit('discard-question');
  await pat.tap('Keep editing');
  await pat.select('Birth year', String(new Date().getUTCFullYear() - 7));
  await pat.choose('Soccer');
  await pat.tap('Add child');
  await pat.expectText('Age 7 · Soccer');
  await expect(pat.page).not.toHaveURL(/AddChild/);
  await pat.page.reload();
  await pat.tab('Family');
  await pat.expectText('Age 7 · Soccer');
  await pat.audit('family');
});

test('a wrong password is explained, a forgotten one is reset, and the profile is edited', async ({
  open,
}) => {
  const { email } = await newParent();
  const pat = await open();
  await pat.tap('Sign in');
  await pat.fill({ Email: email, Password: 'not-the-one' });
  await pat.tap('Sign in');
  await pat.expectText('That email and password don’t match.');
  await pat.audit('sign-in');
  await pat.tap('Forgot your password?');
  await pat.tap('Send the link');
  await pat.expectText('Check your email');
  await pat.audit('password-reset-sent');

  await pat.tap('Dev panel');
  await pat.choose('Mailbox');
  const resetForm = pat.page.getByRole('form', { name: email });
  await pat.control('textbox', 'New password', resetForm).fill('a-new-password');
  await pat.control('button', 'Set the password', resetForm).click();
  await pat.expectText('Password changed');
  await pat.tap('Close');
  await pat.tap('Back to sign in');
  await pat.fill({ Password: 'a-new-password' });
  await pat.tap('Sign in');

  await pat.tab('Family');
  await pat.tap('Settings');
  await pat.tap('Edit profile');
  await pat.fill({ 'Your name': 'Pat Leigh' });
  await pat.tap('Save');
  await pat.expectText('Pat Leigh');
  await pat.audit('settings');
  await pat.tap('Sign out');
  await pat.expectText('never miss a game');
});

test('the role picker says that the role is permanent, and preselects none', async ({ open }) => {
  const phone = await open(await newSignIn());
  await phone.expectText('You can’t change this later.');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(phone.control('button', 'Continue')).toBeDisabled();
});

test('a new trainer needs a rate and a payment method to reach Verification', async ({ open }) => {
  const phone = await open(await newSignIn());
  await phone.choose('Trainer');
  await phone.tap('Continue');
  await phone.fill({ 'Your name': 'Jo Park', 'ZIP code': '78613' });
  await phone.choose('Soccer');
  await phone.tap('Save profile');
  await phone.expectText('Enter an amount like', 'Add at least one way for families to pay you.');
  await phone.audit('pro-setup');

  await phone.fill({ 'Rate per session': '$60', 'Cash App': '$jopark' });
  await phone.expectNoText('Add at least one way');
  await phone.tap('Save profile');

  await phone.expectText('Background check disclosure');
});

test('a pro edits their profile and payment handles', async ({ open }) => {
  const trainer = await newPro('trainer');
  const phone = await open(trainer);
  await phone.tab('Profile');
  await phone.tap('Settings');
  await phone.tap('Edit profile');
  await phone.fill({ 'Rate per session': '72.50' });
  await phone.audit('edit-profile');
  await phone.tap('Save');
  await phone.tap('Payment handles');
  await phone.fill({ Venmo: '@jo-park-soccer' });
  await phone.audit('payment-handles');
  await phone.tap('Save');

  await expect
    .poll(() => read(ref('proProfiles', trainer.uid)))
    .toMatchObject({ ratesCents: 7250, paymentMethods: { venmo: 'jo-park-soccer' } });
});

test('saving the profile keeps a handle that changed on another device', async ({ open }) => {
  const trainer = await newPro('trainer');
  const profileRef = ref('proProfiles', trainer.uid);
  const phone = await open(trainer);
  await phone.tap('Settings');
  await phone.tap('Edit profile');
  await phone.fill({ 'Rate per session': '80' });
  await profileRef.update({ 'paymentMethods.venmo': 'jo-corrected' });

  await phone.tap('Save');

  await expect
    .poll(() => read(profileRef))
    .toMatchObject({ ratesCents: 8000, paymentMethods: { venmo: 'jo-corrected' } });
});

test('a call made after the sign-in was deleted returns to Welcome', async ({ open }) => {
  const person = await newSignIn();
  const phone = await open(person);
  await phone.choose('Parent');
  await phone.tap('Continue');
  await phone.fill({ 'Your name': 'Pat Lee', 'ZIP code': '78613' });
  await phone.choose('Soccer');
  await auth.deleteUser(person.uid);

  await phone.tap('Save profile');

  await phone.expectText('never miss a game');
});

test('a pro authorizes a check, and reads the admin’s reason for rejecting it', async ({
  open,
}) => {
  const legalName = `Joanna Park ${freshId().slice(0, 4)}`;
  const trainer = await newPro('trainer', { verifyStatus: 'not_started' });
  const jo = await open(trainer);
  await jo.tab('Profile');
  await jo.audit('pro-profile');
  await jo.tap('Verification');
  await jo.tap('Start my check');
  await jo.expectText('The check cannot start without your authorization.');
  await jo.audit('check-consent');
  await jo.choose('I have read the disclosure');
  await jo.tap('Start my check');
  await jo.tap('Correct my details');
  await jo.fill({ 'Full legal name': legalName });
  await jo.choose('I have read the disclosure');
  await jo.tap('Update my details');
  await jo.expectText('Your check is under way', legalName, trainer.email);
  await jo.audit('check-pending');

  const admin = await open(await newAdmin(), {
    viewport: { width: 1200, height: 800 },
    path: `/admin/check/${trainer.uid}`,
  });
  await admin.expectText(legalName);
  await admin.choose('Records found');
  await admin.choose('Reject');
  await admin.fill({ Reason: 'The report lists a disqualifying offense.' });
  await admin.audit('admin-review');
  await admin.tap('Record decision');
  await admin.expectText('archives their teams');
  await admin.audit('admin-reject-confirmation');
  await admin.tap('Yes, reject');
  await admin.tab('Rejected');
  await admin.tap(new RegExp(legalName));
  await admin.expectText('Records found. The report lists');
  await jo.expectText('The report lists a disqualifying offense.', 'If this is wrong');
  await jo.audit('check-rejected');
});
