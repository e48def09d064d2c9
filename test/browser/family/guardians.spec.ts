import { devAction } from '../../../dev/devAction';
import { expect, test } from '../../support/browser';
import { addGuardian } from '../../support/family';
import { addChild, freshEmail, newParent, password } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

test('an invited guardian signs up through the link and sees only the chosen child', async ({
  open,
}) => {
  const parent = await newParent();
  const childId = await addChild(parent);
  await addChild(parent, { firstName: 'Jules', age: 4 });
  const email = freshEmail();

  const parentPhone = await open(parent, { path: `/child/${childId}` });
  await parentPhone.tap('Invite a guardian');
  await parentPhone.fill({ 'Their email': ` ${email.toUpperCase()} ` });
  await parentPhone.audit('invite-guardian');
  await parentPhone.tap('Send invitation');
  await parentPhone.expectText('Invited until');

  const [mail] = await devAction('readMail', email);
  const guardianPhone = await open(null, { path: mail.text.match(/\/guardian\/\w+/)[0] });
  await guardianPhone.expectText('Be a guardian of Robin');
  await guardianPhone.audit('guardian-invitation');
  await guardianPhone.tap('Create a free account');
  await guardianPhone.fill({ Password: password });
  await guardianPhone.tap('Continue');
  await guardianPhone.choose('Parent');
  await guardianPhone.tap('Continue');
  await guardianPhone.fill({ 'Your name': 'Sam Lee', 'ZIP code': '78613' });
  await guardianPhone.choose('Soccer');
  await guardianPhone.tap('Save profile');
  await guardianPhone.tap('Accept');
  await guardianPhone.expectText('Sam Lee (you)');

  await guardianPhone.tap('Back');
  await guardianPhone.tab('Family');
  await guardianPhone.expectText('Robin');
  await guardianPhone.expectNoText('Jules');
  await expect(parentPhone.control('button', 'Remove Sam Lee')).toBeVisible();
});

test('removing a guardian clears the child’s page on their device', async ({ open }) => {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  await addEvent(team.coach, team.id);
  const guardian = await addGuardian(parent, [parent.childId], {
    name: 'Samantha Featherstonehaugh-Lee',
  });
  const path = `/child/${parent.childId}`;

  const guardianPhone = await open(guardian, { path });
  await guardianPhone.expectText(
    'Maple Foxes',
    'Río Rovers',
    'Attendance',
    'Photos and videos',
    'Spending this year',
  );

  const parentPhone = await open(parent, { path });
  await parentPhone.expectText('Río Rovers');
  await parentPhone.audit('child-page');
  await parentPhone.control('button', 'Erase Robin’s data').scrollIntoViewIfNeeded();
  await parentPhone.audit('child-page-guardians');
  await parentPhone.tap(`Remove ${guardian.name}`);
  await parentPhone.tap('Remove guardian');

  await guardianPhone.expectText('This is no longer here');
  await guardianPhone.tap('Back');
  await guardianPhone.expectNoText(/Robin|Río Rovers/);
});

test('an invitation that finishes after Back does not close the child’s page', async ({ open }) => {
  const parent = await newParent();
  const phone = await open(parent, { path: `/child/${await addChild(parent)}` });
  let heldRoute;
  await phone.page.route('**/inviteGuardian', (route) => void (heldRoute = route));
  await phone.tap('Invite a guardian');
  await phone.fill({ 'Their email': freshEmail() });
  await phone.tap('Send invitation');
  await expect.poll(() => Boolean(heldRoute)).toBe(true);
  await phone.tap('Back');

  await heldRoute.continue();

  await phone.expectText('Invitation sent', 'Invited until');
});
