import { readFile } from 'node:fs/promises';
import { read, ref } from '../../../../functions/core/store';
import { expect, test } from '../../../support/browser';
import {
  addChild,
  freshEmail,
  newChildLogin,
  newParent,
  openMailedLink,
  password,
} from '../../../support/people';

async function openSettings(open, person) {
  const phone = await open(person);
  await phone.tap('Settings');
  return phone;
}

test('muting a notification topic is stored on the server', async ({ open }) => {
  const parent = await newParent();
  const phone = await openSettings(open, parent);
  await phone.tap('Notifications');
  await phone.choose('Reminders');
  await expect(phone.control('switch', 'Reminders')).not.toBeChecked();
  await phone.audit('notification-settings');
  await expect
    .poll(() => read(ref('users', parent.uid)))
    .toMatchObject({ mutedTopics: ['reminders'] });
});

test('a test notice is shown in the app', async ({ open }) => {
  const phone = await openSettings(open, await newParent());
  await phone.tap('Notifications');
  await phone.tap('Send a test notice');
  await phone.expectText(/^Test notice/);
});

test('a changed password works at the next sign-in', async ({ open }) => {
  const parent = await newParent();
  const phone = await openSettings(open, parent);
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'wrong-password', 'New password': 'battery-staple' });
  await phone.tap('Save password');
  await phone.expectText('That’s not your current password.');
  await phone.audit('change-password');
  await phone.fill({ 'Current password': password });
  await phone.tap('Save password');

  await phone.tap('Sign out');
  await phone.tap('Sign in');
  await phone.fill({ Email: parent.email, Password: 'battery-staple' });
  await phone.tap('Sign in');
  await expect(phone.control('tab', 'Family')).toBeVisible();
});

test('a changed email works at the next sign-in, once its link is opened', async ({ open }) => {
  const newEmail = freshEmail();
  const phone = await openSettings(open, await newParent());
  await phone.tap('Change email');
  await phone.fill({ 'New email': newEmail, 'Current password': password });
  await phone.audit('change-email');
  await phone.tap('Send the link');
  await phone.expectText(`Open the link we sent to ${newEmail}`);
  await phone.audit('change-email-sent');
  await phone.tap('Done');
  await phone.tap('Sign out');
  await openMailedLink(newEmail);

  await phone.tap('Sign in');
  await phone.fill({ Email: newEmail, Password: password });
  await phone.tap('Sign in');
  await expect(phone.control('tab', 'Family')).toBeVisible();
});

test('the data export downloads the account and its children', async ({ open }) => {
  const parent = await newParent();
  await addChild(parent);
  const phone = await openSettings(open, parent);
  await phone.tap('Your data');
  await phone.expectText('Export Robin’s data');
  await phone.audit('your-data');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export everything'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: { email: parent.email },
    children: [{ profile: { firstName: 'Robin' } }],
  });
});

test('a child’s Settings offers only the privacy notice, the theme and signing out', async ({
  open,
}) => {
  const childId = await addChild(await newParent());
  const phone = await openSettings(open, await newChildLogin(childId, { calendar: true }));
  await phone.expectText('What you can do', 'Theme', 'Sign out');
  await phone.expectNoText(
    /Edit profile|Notifications|password|Blocked people|Your data|Delete account/,
  );
  await phone.audit('child-settings');
  await phone.tap('Privacy notice');
  await phone.expectText('How long it’s kept');
  await phone.audit('privacy-notice');
});
