import { permissionLabels } from '../../../data/family/records';
import { expect, test } from '../../support/browser';
import { createChildLogin, readSignInCode } from '../../support/family';
import { fillCard } from '../../support/money';
import {
  addChild,
  freshEmail,
  freshId,
  newAdmin,
  newParent,
  openMailedLink,
  password,
} from '../../support/people';

async function openLoginScreen(open, profile = {}) {
  const parent = await newParent(profile);
  const childId = await addChild(parent);
  const login = { uid: await createChildLogin(parent, childId), email: '' };
  const parentPhone = await open(parent, { path: `/child/${childId}` });
  await parentPhone.tap('Robin’s login');
  return { parentPhone, login };
}

test('a new parent creates a login for a 7-year-old, who signs in with the mailed code @check-1', async ({
  open,
}) => {
  const email = freshEmail();
  const parentPhone = await open();
  await parentPhone.tap('Create an account');
  await parentPhone.fill({ Email: email, Password: password });
  await parentPhone.tap('Continue');
  await parentPhone.choose('Parent');
  await parentPhone.tap('Continue');
  await parentPhone.fill({ 'Your name': 'Pat Lee', 'ZIP code': '78613' });
  await parentPhone.choose('Soccer');
  await parentPhone.tap('Save profile');

  await parentPhone.tab('Family');
  await parentPhone.tap('Add a child');
  await parentPhone.fill({ 'First name': 'Robin' });
  await parentPhone.select('Birth year', String(new Date().getUTCFullYear() - 7));
  await parentPhone.choose('Soccer');
  await parentPhone.tap('Add child');

  await parentPhone.tap('Create a login');
  await parentPhone.tap('Create login');
  await parentPhone.expectText('A login can’t be created without your consent.');
  await parentPhone.choose('I’m Robin’s parent or legal guardian');
  await parentPhone.audit('login-consent');
  await parentPhone.tap('Create login');
  await parentPhone.expectText(`first open the link we emailed to ${email}`);
  await parentPhone.audit('child-login-unverified');
  await openMailedLink(email);
  await parentPhone.tap('I’ve opened it');
  await parentPhone.expectText(`We emailed a code to ${email}`);
  for (const label of Object.values(permissionLabels)) {
    await expect(parentPhone.control('switch', label)).not.toBeChecked();
  }
  await parentPhone.audit('child-login');
  await parentPhone.tap('Back');
  await parentPhone.expectText('Age 7 · Soccer', 'All permissions off');

  const childPhone = await open();
  await childPhone.tap('I’m a kid with a code');
  await childPhone.fill({ 'Your code': 'AAA-AAA-AAA' });
  await childPhone.tap('Let’s go');
  await childPhone.expectText('That code didn’t work.');
  await childPhone.audit('child-sign-in');
  await childPhone.fill({ 'Your code': (await readSignInCode({ email })).toLowerCase() });
  await childPhone.tap('Let’s go');
  await childPhone.tab('Calendar');
  await childPhone.expectText('Ask your parent');
});

test('a permission change reaches the child’s open screen', async ({ open }) => {
  const { parentPhone, login } = await openLoginScreen(open);
  const childPhone = await open(login);
  await childPhone.tab('Calendar');
  await childPhone.expectText('Ask your parent');
  await parentPhone.choose('View calendar');
  await childPhone.expectNoText('Ask your parent');
  const calendarSwitch = parentPhone.control('switch', 'View calendar');
  await expect(calendarSwitch).toBeChecked();
  await expect(calendarSwitch).toHaveAttribute('aria-busy', 'false');
  await parentPhone.choose('View calendar');
  await childPhone.expectText('Ask your parent');
});

for (const { action, confirmLabel } of [
  { action: 'Sign out everywhere', confirmLabel: 'Sign Robin out' },
  { action: 'Remove login', confirmLabel: 'Remove the login' },
]) {
  test(`“${action}” returns the child’s device to Welcome`, async ({ open }) => {
    const { parentPhone, login } = await openLoginScreen(open);
    const childPhone = await open(login);
    await childPhone.tab('Calendar');
    await parentPhone.tap(action);
    await parentPhone.tap(confirmLabel);
    await childPhone.expectText('never miss a game');
  });
}

test('a card check confirms consent and enables the messaging permission', async ({ open }) => {
  const { parentPhone } = await openLoginScreen(open);
  await parentPhone.choose('Message coaches');
  await parentPhone.expectText('With a signed form');
  await parentPhone.audit('confirm-consent');
  await parentPhone.tap('Confirm with a card');
  await fillCard(parentPhone);
  await parentPhone.tap('Check my card');
  await expect(parentPhone.control('switch', 'Message coaches')).toBeChecked();
});

test('a signed form allows messaging once an admin approves it', async ({ open }) => {
  const name = `Pat Lee ${freshId().slice(0, 4)}`;
  const { parentPhone } = await openLoginScreen(open, { name });
  await parentPhone.choose('Message teammates');
  await parentPhone.upload('Send a photo of the form', 'assets/icon.png');
  await parentPhone.expectText('We’re reviewing your signed form.');

  const adminConsole = await open(await newAdmin(), { viewport: { width: 1200, height: 800 } });
  await adminConsole.tab('Consents');
  await adminConsole.expectText(name);
  await adminConsole.audit('consent-queue');
  await adminConsole.text(name).click();
  await adminConsole.choose('Approve');
  await adminConsole.audit('consent-review');
  await adminConsole.tap('Record decision');
  await adminConsole.tab('Approved');
  await adminConsole.expectText(name);

  await parentPhone.expectNoText('We’re reviewing your signed form.');
  await parentPhone.choose('Message teammates');
  await expect(parentPhone.control('switch', 'Message teammates')).toBeChecked();
});
