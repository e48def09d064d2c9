import { readMail } from '../../../dev/functions/mailbox';
import { createChildLogin, inviteGuardian, requestSignInCode } from '../../support/family';
import { addChild, freshEmail, newPro } from '../../support/people';
import { invite, newTeam } from '../../support/teams';

const nameWithLineBreaks = 'Pat\r\n\u2028\u0085\nForged';

let sender, childId;

beforeAll(async () => {
  sender = await newPro('coach', { name: nameWithLineBreaks });
  childId = await addChild(sender, { firstName: nameWithLineBreaks });
});

async function expectNamesOnOneLine(email) {
  const [{ subject, text }] = await readMail(email);
  expect(text).toContain('Pat Forged');
  expect(`${subject} ${text}`).not.toMatch(/(?<!Pat )Forged/);
}

test('a guardian invitation keeps names on one line', async () => {
  const email = freshEmail();
  await inviteGuardian(sender, email, [childId]);
  await expectNamesOnOneLine(email);
});

test('a sign-in code mail keeps names on one line', async () => {
  await createChildLogin(sender, childId);
  await requestSignInCode(sender, childId);
  await expectNamesOnOneLine(sender.email);
});

test('a team invitation keeps names on one line', async () => {
  const email = freshEmail();
  await invite(await newTeam({ coach: sender, name: nameWithLineBreaks }), email);
  await expectNamesOnOneLine(email);
});
