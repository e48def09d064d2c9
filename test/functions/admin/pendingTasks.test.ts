import { actAs } from '../../../dev/actAs';
import { readStored, retryPendingTasks } from '../../support/backend';
import { createPortfolioItem, isFileStored } from '../../support/media';
import { newAdmin, newParent, newPro } from '../../support/people';
import { submitReport } from '../media/fixtures';
import { readNoticeTitles } from '../money/helpers';

let admin, reporter;

beforeAll(async () => {
  [admin, reporter] = await Promise.all([newAdmin(), newParent()]);
});

describe('a takedown during which mediaStore.remove throws', () => {
  const services = { mediaStore: { remove: () => Promise.reject(new Error('Storage timeout')) } };
  let pro, item, reportId;

  beforeEach(async () => {
    pro = await newPro('media');
    item = await createPortfolioItem(pro);
    reportId = await submitReport(reporter, 'media', item.id);
  });

  const buildDecision = (outcome) => ({ reportId, outcome, note: 'Breaks the rules.' });

  const expectDecisionToFail = (outcome) =>
    expect(actAs(admin.uid, { services })('decideReport', buildDecision(outcome))).rejects.toThrow(
      'Storage timeout',
    );

  test('is completed by retryTasks', async () => {
    await expectDecisionToFail('removed');
    await retryPendingTasks();
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
    expect(isFileStored(item)).toBe(false);
  });

  test('is completed by a repeated call, before its reply', async () => {
    await expectDecisionToFail('removed');
    await actAs(admin.uid, { defersTasks: true })('decideReport', buildDecision('removed'));
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
  });

  test('still hides the listing of the suspended pro', async () => {
    await expectDecisionToFail('suspended');
    expect(await readStored('listings', pro.uid)).toMatchObject({ status: 'hidden' });
  });
});

test('the task of decideVerification notifies the pro', async () => {
  const pro = await newPro('trainer', { verifyStatus: 'pending' });
  const input = { proId: pro.uid, decision: 'approve', checkResult: 'clear', reason: '' };
  await actAs(admin.uid, { defersTasks: true })('decideVerification', input);
  expect(await readNoticeTitles(pro, '/verification')).toEqual([]);
  await retryPendingTasks();
  expect(await readNoticeTitles(pro, '/verification')).toEqual(['You’re verified']);
});
