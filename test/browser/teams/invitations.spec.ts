import { expect, test } from '../../support/browser';
import { freshEmail, newParent, newPro, password } from '../../support/people';
import { addNamedPlayer, invite, newTeam, readInvitationPath } from '../../support/teams';

test('an invitee signs up through the link and the roster shows active @check-12', async ({
  open,
}) => {
  const team = await newTeam();
  const email = freshEmail();
  const coach = await open(team.coach, { path: `/team/${team.id}` });
  await coach.tap('Add a player');
  await coach.fill({
    'First name': 'June',
    'Last initial': 'Pruitt',
    Jersey: '8',
    'Parent’s email': email,
  });
  await coach.audit('add-player');
  await coach.tap('Add to roster');
  await expect(coach.control('button', /June P\..*Invited/i)).toBeVisible();

  const path = await readInvitationPath(email);
  const parent = await open(null, { path });
  await parent.expectText('Casey Reed has invited you to join the team.');
  await parent.audit('invitation-signed-out');
  await parent.tap('Sign up to join');
  await expect(parent.control('textbox', 'Email')).toHaveValue(email);
  await parent.fill({ Password: password });
  await parent.tap('Continue');
  await parent.expectText('How will you use it?');
  // The link must survive an app restart in the middle of sign-up.
  await parent.page.goto('/');
  await parent.choose('Parent');
  await parent.tap('Continue');
  await parent.fill({ 'Your name': 'Alexis Pruitt', 'ZIP code': '78613' });
  await parent.choose('Soccer');
  await parent.tap('Save profile');

  await parent.tap('Add June to my family');
  await parent.choose(String(new Date().getUTCFullYear() - 9));
  await parent.audit('invitation-add-child');
  await parent.tap('Add child');
  await expect(parent.control('checkbox', 'June')).toBeChecked();
  await parent.audit('invitation-family');
  await parent.tap('Join the team');
  await parent.expectText('The coaches have no emergency contact for June yet.');

  await expect(coach.control('button', /June P\..*Alexis Pruitt.*Active/i)).toBeVisible();

  await parent.page.goto(path);
  await parent.expectText('This invitation has already been used.');
  await parent.audit('invitation-closed');
});

test('a coach invites several addresses, resends one and revokes another', async ({ open }) => {
  const team = await newTeam();
  const [resentEmail, revokedEmail] = [freshEmail(), freshEmail()];
  const coach = await open(team.coach, { path: `/team/${team.id}` });
  await coach.tap('Invite families');
  await coach.fill({ 'Email addresses': `${resentEmail}, pat.example.com` });
  await coach.tap('Send invitations');
  await coach.expectText('“pat.example.com” is not an email address.');
  await coach.audit('invite');
  await coach.fill({ 'Email addresses': `${resentEmail}\nPat Lee <${revokedEmail}>` });
  await coach.tap('Send invitations');
  await coach.expectText('2 invitations sent');

  const firstPath = await readInvitationPath(resentEmail);
  await coach.tap('Invitations');
  await coach.tap(`Resend to ${resentEmail}`);
  await coach.expectText('A new link was sent');
  expect(await readInvitationPath(resentEmail)).not.toBe(firstPath);
  await coach.audit('pending-invitations');

  await coach.tap(`Revoke for ${revokedEmail}`);
  await coach.tap('Revoke invitation');
  await coach.expectNoText(revokedEmail);
});

test('an assistant has the team, without its money tabs, until they are removed', async ({
  open,
}) => {
  const [team, alex] = await Promise.all([newTeam(), newPro('coach', { name: 'Alex Moss' })]);
  await addNamedPlayer(team, { firstName: 'Juniper' });
  const coach = await open(team.coach, { path: `/team/${team.id}` });
  await coach.tap('Coaches');
  await coach.tap('Invite an assistant');
  await coach.fill({ 'Email addresses': alex.email });
  await coach.tap('Send invitations');
  await coach.expectText('1 invitation sent');

  const assistant = await open(alex, { path: await readInvitationPath(alex.email) });
  await assistant.expectText('be an assistant coach');
  await assistant.audit('invitation-assistant');
  await assistant.tap('Join as an assistant');
  const tabs = assistant.control('tablist', 'Team sections').getByRole('tab');
  await expect(tabs).toHaveText(['Roster', 'Schedule', 'Attendance', 'Announcements']);

  const readStorage = () => assistant.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Juniper');
  // On another tab, no roster listener is open to notice the removal.
  await assistant.tab('Schedule');

  await coach.expectText('Alex Moss');
  await coach.audit('team-staff');
  await coach.tap('Remove Alex Moss');
  await coach.tap('Remove assistant');
  await assistant.expectText('You’re not on this team');
  await expect.poll(readStorage).not.toContain('Juniper');
});

test('a parent invited as an assistant is told that it needs a separate account', async ({
  open,
}) => {
  const [team, parent] = await Promise.all([newTeam(), newParent()]);
  const token = await invite(team, parent.email, { role: 'assistant' });
  const phone = await open(parent, { path: `/join/${token}` });
  await phone.expectText('Assisting needs a separate coach account');
  await expect(phone.control('button', 'Join as an assistant')).toBeDisabled();
  await phone.audit('invitation-assistant-parent');
});
