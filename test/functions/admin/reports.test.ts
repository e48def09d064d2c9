import { collection, readAll } from '../../../functions/core/store';
import { expectRefusal, readStored, waitUntil } from '../../support/backend';
import { newProgram } from '../../support/discover';
import { freshId, newAdmin, newParent, newPro } from '../../support/people';

let admin;
let reporter;

beforeAll(async () => {
  [admin, reporter] = await Promise.all([newAdmin(), newParent()]);
});

async function createListingReport() {
  const coach = await newPro('coach');
  const listingId = await newProgram(coach, { title: 'Guaranteed Scholarship Camp' });
  const input = { reportId: freshId(), kind: 'listing', targetId: listingId, reason: 'misleading' };
  await reporter.call('submitReport', input);
  return { coach, listingId, input, reportId: input.reportId };
}

const decideReport = (reportId, outcome) =>
  admin.call('decideReport', { reportId, outcome, note: 'Checked.' });

const readDecisions = (subjectId) =>
  readAll(collection('adminDecisions').where('subjectId', '==', subjectId));

describe('an open report', () => {
  let report;

  beforeAll(async () => {
    report = await createListingReport();
  });

  test('stores a copy of the reported content', async () => {
    expect(await readStored('reports', report.reportId)).toMatchObject({
      status: 'open',
      accusedId: report.coach.uid,
      evidence: [{ reported: true, text: expect.stringContaining('Guaranteed Scholarship Camp') }],
    });
  });

  test('cannot be resent with another note', () =>
    expectRefusal(
      'already-sent',
      reporter.call('submitReport', { ...report.input, note: 'More.' }),
    ));

  test('cannot be filed by the owner of the content', async () => {
    await expectRefusal(
      'own-content',
      report.coach.call('submitReport', { ...report.input, reportId: freshId() }),
    );
  });
});

describe('a dismissed report', () => {
  let report;

  beforeAll(async () => {
    report = await createListingReport();
    await decideReport(report.reportId, 'dismissed');
  });

  test('leaves the listing published', async () => {
    expect(await readStored('listings', report.listingId)).toMatchObject({ status: 'published' });
  });

  test('has one recorded decision after a retry', async () => {
    await decideReport(report.reportId, 'dismissed');
    expect(await readDecisions(report.reportId)).toMatchObject([
      { adminId: admin.uid, outcome: 'dismissed' },
    ]);
  });

  test('refuses a different decision', async () => {
    await expectRefusal('already-decided', decideReport(report.reportId, 'removed'));
  });
});

test('removing the content unpublishes the listing', async () => {
  const { reportId, listingId } = await createListingReport();
  await decideReport(reportId, 'removed');
  expect(await readStored('listings', listingId)).toMatchObject({ status: 'hidden' });
});

test('a suspended account cannot make calls with its existing token', async () => {
  const { reportId, coach } = await createListingReport();
  await decideReport(reportId, 'suspended');
  await expectRefusal('suspended', newProgram(coach));
});

test('lifting a suspension restores only the listings that were not reported', async () => {
  const { reportId, coach, listingId } = await createListingReport();
  const otherListingId = await newProgram(coach);
  await decideReport(reportId, 'suspended');

  await admin.call('liftSuspension', { userId: coach.uid });

  await waitUntil(async () =>
    expect(await readStored('listings', otherListingId)).toMatchObject({ status: 'published' }),
  );
  expect(await readStored('listings', listingId)).toMatchObject({ status: 'hidden' });
});
