import { test } from '../../support/browser';
import { newProgram } from '../../support/discover';
import { freshId, newAdmin, newParent, newPro } from '../../support/people';

test('a parent reports a listing, and the admin suspends its owner', async ({ open }) => {
  const coachName = `Rory ${freshId().slice(0, 6)}`;
  const [coach, parent, admin] = await Promise.all([
    newPro('coach', { name: coachName }),
    newParent(),
    newAdmin(),
  ]);
  const listingId = await newProgram(coach, { title: 'Guaranteed Scholarship Camp' });

  const parentPhone = await open(parent, { path: `/listing/${listingId}` });
  await parentPhone.tap('Report');
  await parentPhone.tap('Send report');
  await parentPhone.expectText('Pick what is wrong.');
  await parentPhone.choose('It’s false, spam or a scam');
  await parentPhone.fill({ 'Tell us more': 'Nobody can promise that.' });
  await parentPhone.audit('report-form');
  await parentPhone.tap('Send report');
  await parentPhone.expectText('Thank you for telling us');

  const adminConsole = await open(admin, { viewport: { width: 1200, height: 800 } });
  await adminConsole.tab('Reports');
  await adminConsole.expectText(`Listing: ${coachName}`);
  await adminConsole.audit('report-queue');
  await adminConsole.tap(`Listing: ${coachName}`);
  await adminConsole.expectText('Nobody can promise that.', 'Guaranteed Scholarship Camp');
  await adminConsole.choose('Suspend the account');
  await adminConsole.fill({ Reason: 'False claims.' });
  await adminConsole.audit('report-review');
  await adminConsole.tap('Record decision');
  await adminConsole.expectText('archives their teams');
  await adminConsole.tap('Yes, suspend');
  await adminConsole.expectText('Decision recorded');

  const coachPhone = await open(coach);
  await coachPhone.expectText('This account is suspended', 'Write to privacy@example.com');
  await coachPhone.audit('suspended');
});
