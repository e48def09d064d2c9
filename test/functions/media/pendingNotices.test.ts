/** No trigger fires in this project, so a deferred task stays stored, as after an interruption. */
import { actAs } from '../../../dev/actAs';
import { retryPendingTasks } from '../../support/backend';
import { prepareDeliveryInput } from '../../support/media';
import { newPro } from '../../support/people';
import { readNoticeTitles } from '../booking/helpers';
import { createFamily, insertCompletedBooking } from './fixtures';

let pro, family, bookingId;

beforeAll(async () => {
  [pro, family] = await Promise.all([newPro('media'), createFamily()]);
});

beforeEach(async () => {
  bookingId = (await insertCompletedBooking(pro, family)).id;
});

const callDeferred = (name, input) => actAs(pro.uid, { defersTasks: true })(name, input);

test('the task of deliverFile notifies the family', async () => {
  await callDeferred('deliverFile', await prepareDeliveryInput(pro, bookingId));
  expect(await readNoticeTitles(family, bookingId)).toEqual([]);
  await retryPendingTasks();
  expect(await readNoticeTitles(family, bookingId)).toEqual(['Jo Park delivered new files']);
});

test('the task of replyToReview notifies the author', async () => {
  await family.call('submitReview', { bookingId, stars: 5 });
  await callDeferred('replyToReview', { bookingId, reply: 'Thank you.' });
  expect(await readNoticeTitles(family, bookingId)).toEqual([]);
  await retryPendingTasks();
  expect(await readNoticeTitles(family, bookingId)).toEqual(['Your review has a reply']);
});
