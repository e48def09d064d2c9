import { actAs } from '../../../dev/actAs';
import { range } from '../../../domain/lists';
import { dayMs, later } from '../../../domain/time';
import { collection, readAll } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { endTrial, newChildLogin, newParent, newPro } from '../../support/people';
import {
  createFamily,
  insertCompletedBooking,
  removeReportedContent,
  submitReport,
} from './fixtures';

let pro, family, stranger;

beforeAll(async () => {
  [pro, family, stranger] = await Promise.all([newPro('media'), createFamily(), newParent()]);
});

/** Returns the id shared by the new booking and its review. */
async function createReview({ reviewedPro = pro, author = family, stars = 4, text = '' } = {}) {
  const { id: bookingId } = await insertCompletedBooking(reviewedPro, author);
  await author.call('submitReview', { bookingId, stars, text });
  return bookingId;
}

describe('submitReview', () => {
  test('stores the review with an abbreviated author name', async () => {
    const reviewId = await createReview({ text: '  Patient and kind.  ' });
    expect(await readStored('reviews', reviewId)).toMatchObject({
      proId: pro.uid,
      authorName: 'Pat L.',
      stars: 4,
      text: 'Patient and kind.',
      reply: null,
    });
  });

  test('updates the listing’s rating before its task runs', async () => {
    const reviewedPro = await newPro('media');
    const { id: bookingId } = await insertCompletedBooking(reviewedPro, family);
    await actAs(family.uid, { defersTasks: true })('submitReview', { bookingId, stars: 4 });
    expect(await readStored('listings', reviewedPro.uid)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });

  test('rejects a second review and keeps the first', async () => {
    const bookingId = await createReview({ stars: 4 });
    await expectRefusal('already-reviewed', family.call('submitReview', { bookingId, stars: 1 }));
    expect((await readStored('reviews', bookingId)).stars).toBe(4);
  });

  test('accepts one of two guardians who review the same booking concurrently', async () => {
    const guardianIds = [family.uid, stranger.uid];
    const { id: bookingId } = await insertCompletedBooking(pro, family, { guardianIds });
    const results = await Promise.allSettled([
      family.call('submitReview', { bookingId, stars: 5 }),
      stranger.call('submitReview', { bookingId, stars: 1 }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('accepts a review exactly 30 days after the end', async () => {
    const { id: bookingId, end } = await insertCompletedBooking(pro, family);
    await callAt(later(end, 30 * dayMs), family)('submitReview', { bookingId, stars: 5 });
    expect(await readStored('reviews', bookingId)).toBeDefined();
  });

  test('rejects a review after 30 days', async () => {
    const { id: bookingId, end } = await insertCompletedBooking(pro, family);
    const call = callAt(later(end, 30 * dayMs + 1), family);
    await expectRefusal('review-window-closed', call('submitReview', { bookingId, stars: 5 }));
  });

  test('rejects a review of a cancelled booking', async () => {
    const { id: bookingId } = await insertCompletedBooking(pro, family, { status: 'cancelled' });
    await expectRefusal('not-completed', family.call('submitReview', { bookingId, stars: 5 }));
  });

  test.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['fractional stars', { stars: 4.5 }],
    ['501 characters', { stars: 5, text: 'x'.repeat(501) }],
  ])('rejects %s', async (_, fields) => {
    const { id: bookingId } = await insertCompletedBooking(pro, family);
    await expectRefusal('invalid-input', family.call('submitReview', { bookingId, ...fields }));
  });

  test('rejects an adult from another family', async () => {
    const { id: bookingId } = await insertCompletedBooking(pro, family);
    await expectRefusal('not-found', stranger.call('submitReview', { bookingId, stars: 1 }));
  });

  test('rejects the pro, even as a guardian of the child', async () => {
    const guardianIds = [family.uid, pro.uid];
    const { id: bookingId } = await insertCompletedBooking(pro, family, { guardianIds });
    await expectRefusal('not-found', pro.call('submitReview', { bookingId, stars: 5 }));
  });

  test('rejects a child', async () => {
    const { id: bookingId } = await insertCompletedBooking(pro, family);
    const child = await newChildLogin((await createFamily()).childIds[0]);
    await expectRefusal('not-allowed', child.call('submitReview', { bookingId, stars: 5 }));
  });
});

describe('concurrent reviews', () => {
  const starsByFamily = [5, 4, 3, 5, 1, 2, 5, 5];
  let reviewedPro;

  beforeAll(async () => {
    reviewedPro = await newPro('media');
    const authors = await Promise.all(range(starsByFamily.length).map(() => createFamily([])));
    await Promise.all(
      authors.map((author, index) =>
        createReview({ reviewedPro, author, stars: starsByFamily[index] }),
      ),
    );
  });

  test.each(['proProfiles', 'listings'])('produce the exact rating in %s', async (path) => {
    expect(await readStored(path, reviewedPro.uid)).toMatchObject({
      ratingAvg: 3.75,
      ratingCount: 8,
    });
  });

  test('notify the pro once each', async () => {
    const notices = await readAll(collection('notices').where('userId', '==', reviewedPro.uid));
    expect(notices.filter(({ title }) => title === 'You have a new review')).toHaveLength(8);
  });
});

describe('replyToReview', () => {
  test('treats a repeated identical reply as a success', async () => {
    const bookingId = await createReview();
    await pro.call('replyToReview', { bookingId, reply: 'Thank you!' });
    await pro.call('replyToReview', { bookingId, reply: 'Thank you!' });
    expect((await readStored('reviews', bookingId)).reply).toBe('Thank you!');
  });

  test('rejects a second, different reply', async () => {
    const bookingId = await createReview();
    await pro.call('replyToReview', { bookingId, reply: 'Thank you!' });
    const secondReply = pro.call('replyToReview', { bookingId, reply: 'One more thing' });
    await expectRefusal('already-replied', secondReply);
  });

  test('rejects another pro', async () => {
    const [bookingId, otherPro] = await Promise.all([createReview(), newPro('trainer')]);
    await expectRefusal('not-found', otherPro.call('replyToReview', { bookingId, reply: 'Hi' }));
  });

  test('rejects a lapsed pro', async () => {
    const reviewedPro = await newPro('media');
    const bookingId = await createReview({ reviewedPro });
    await endTrial(reviewedPro);
    const reply = reviewedPro.call('replyToReview', { bookingId, reply: 'Hi' });
    await expectRefusal('pro-lapsed', reply);
  });
});

describe('a review removed after a report', () => {
  let reviewedPro, bookingId;

  beforeAll(async () => {
    reviewedPro = await newPro('media');
    await createReview({ reviewedPro, stars: 5 });
    bookingId = await createReview({ reviewedPro, stars: 1, text: 'Rude words' });
    await removeReportedContent(await submitReport(reviewedPro, 'review', bookingId));
  });

  test('loses its text', async () => {
    expect(await readStored('reviews', bookingId)).toMatchObject({ removed: true, text: '' });
  });

  test('is excluded from the rating', async () => {
    const listing = await readStored('listings', reviewedPro.uid);
    expect(listing).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('cannot be submitted again', async () => {
    await expectRefusal('already-reviewed', family.call('submitReview', { bookingId, stars: 1 }));
  });
});

describe('a reply removed after a report by the author of the review', () => {
  let bookingId;

  beforeAll(async () => {
    bookingId = await createReview({ stars: 2, text: 'Arrived late.' });
    await pro.call('replyToReview', { bookingId, reply: 'Rude words' });
    await removeReportedContent(await submitReport(family, 'review', bookingId));
  });

  test('leaves the review published', async () => {
    const review = await readStored('reviews', bookingId);
    expect(review).toMatchObject({ removed: false, text: 'Arrived late.', reply: '' });
  });

  test('cannot be posted again', async () => {
    const reply = pro.call('replyToReview', { bookingId, reply: 'Rude words' });
    await expectRefusal('already-replied', reply);
  });
});

test('deleting the account of an author anonymizes the review and keeps its stars', async () => {
  const author = await createFamily();
  const bookingId = await createReview({ author, stars: 3, text: 'Robin loved it. Pat' });
  await author.call('deleteAccount', {});
  expect(await readStored('reviews', bookingId)).toMatchObject({
    authorName: 'Former member',
    text: '… loved it. …',
    stars: 3,
  });
});
