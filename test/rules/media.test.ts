import { serverTimestamp } from 'firebase/firestore';
import { maxCaptionLength, portfolioFileLimit } from '../../data/media/limits';
import { ref } from '../../functions/core/store';
import { createFamily, insertCompletedBooking } from '../functions/media/fixtures';
import { createPortfolioItem, prepareDeliveryInput } from '../support/media';
import { freshId, newChildLogin, newParent, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

const people = { 'a signed-out user': null };
let pro, family, gig, portfolioItem, deliveredItemId;

beforeAll(async () => {
  [pro, family] = await Promise.all([newPro('media'), createFamily(['Robin', 'Sky', 'Wren'])]);
  const [robinId, skyId, wrenId] = family.childIds;
  Object.assign(people, {
    'the pro': pro,
    'the parent': family,
    'another parent': await newParent(),
    'another media pro': await newPro('media', { verifyStatus: 'not_started' }),
    'the child with the media permission': await newChildLogin(robinId, { media: true }),
    'the child without the media permission': await newChildLogin(skyId, { calendar: true }),
    'a child who was not in the gig': await newChildLogin(wrenId, { media: true }),
  });

  portfolioItem = await createPortfolioItem(pro);
  gig = await insertCompletedBooking(pro, family, { childIds: [robinId, skyId] });
  const input = await prepareDeliveryInput(pro, gig.id);
  deliveredItemId = input.itemId;
  await pro.call('deliverFile', input);
  await family.call('submitReview', { bookingId: gig.id, stars: 4 });
});

const getItemRef = (person, itemId) => getFirestoreAs(person).doc(`mediaItems/${itemId}`);

const listItems = (person, bookingId) =>
  getFirestoreAs(person)
    .collection('mediaItems')
    .where('ownerId', '==', pro.uid)
    .where('bookingId', '==', bookingId)
    .get();

function createItem(person, overrides = {}) {
  const { id, ...fields } = portfolioItem;
  const item = { ...fields, ownerId: person.uid, createdAt: serverTimestamp(), ...overrides };
  return getItemRef(person, freshId()).set(item);
}

describe('a portfolio', () => {
  test('can be listed by any adult', async () => {
    await assertSucceeds(listItems(people['another parent'], null));
  });

  test.each(['a signed-out user', 'the child with the media permission'])(
    'cannot be listed by %s',
    (name) => assertFails(listItems(people[name], null)),
  );

  test('accepts an item at the size and caption limits from its owner', async () => {
    const caption = 'x'.repeat(maxCaptionLength);
    await assertSucceeds(createItem(pro, { bytes: portfolioFileLimit.maxBytes, caption }));
  });

  test.each([
    ['an oversized file', { bytes: portfolioFileLimit.maxBytes + 1 }],
    ['an oversized caption', { caption: 'x'.repeat(maxCaptionLength + 1) }],
    ['an unknown type', { type: 'audio' }],
    ['an unknown field', { featured: true }],
    ['a malformed URL', { url: 'goal.jpg' }],
    ['a url on another host', { url: 'https://example.com/goal.jpg' }],
    ['a thumbnailUrl on another host', { thumbnailUrl: 'https://example.com/goal.jpg' }],
    ['a client-side timestamp', { createdAt: new Date('2099-01-01') }],
  ])('rejects %s', (_, overrides) => assertFails(createItem(pro, overrides)));

  test('rejects an item from another media pro', async () => {
    await assertFails(createItem(people['another media pro'], { ownerId: pro.uid }));
  });

  test('cannot be created by a parent', async () => {
    await assertFails(createItem(family));
  });

  test('can be captioned only by its owner', async () => {
    const change = { caption: 'The winner' };
    await assertSucceeds(getItemRef(pro, portfolioItem.id).update(change));
    await assertFails(getItemRef(people['another media pro'], portfolioItem.id).update(change));
  });

  test('can have an item deleted only by its owner', async () => {
    const { id } = await createPortfolioItem(pro);
    await assertFails(getItemRef(people['another media pro'], id).delete());
    await assertSucceeds(getItemRef(pro, id).delete());
  });
});

describe('a delivery', () => {
  const getDeliveryRef = (person) => getFirestoreAs(person).doc(`deliveries/${gig.id}`);

  test.each(['the pro', 'the parent', 'the child with the media permission'])(
    'can be read by %s',
    async (name) => {
      await assertSucceeds(getDeliveryRef(people[name]).get());
      await assertSucceeds(listItems(people[name], gig.id));
      await assertSucceeds(getItemRef(people[name], deliveredItemId).get());
    },
  );

  test.each([
    'a signed-out user',
    'another parent',
    'another media pro',
    'the child without the media permission',
    'a child who was not in the gig',
  ])('cannot be read by %s', async (name) => {
    await assertFails(getDeliveryRef(people[name]).get());
    await assertFails(listItems(people[name], gig.id));
    await assertFails(getItemRef(people[name], deliveredItemId).get());
  });

  test('cannot be read through a query that omits bookingId', async () => {
    const items = getFirestoreAs(people['another parent']).collection('mediaItems');
    await assertFails(items.where('ownerId', '==', pro.uid).get());
  });

  test('cannot be read by its pro after a rejected background check', async () => {
    const rejectedPro = await newPro('media');
    const { id: bookingId } = await insertCompletedBooking(rejectedPro, family);
    await rejectedPro.call('deliverFile', await prepareDeliveryInput(rejectedPro, bookingId));
    await ref('proProfiles', rejectedPro.uid).update({ verifyStatus: 'rejected' });
    await assertFails(getFirestoreAs(rejectedPro).doc(`deliveries/${bookingId}`).get());
  });

  test.each(['the pro', 'the parent'])('cannot be written directly by %s', async (name) => {
    await assertFails(getDeliveryRef(people[name]).update({ guardianIds: ['someone'] }));
    await assertFails(createItem(people[name], { bookingId: gig.id }));
    await assertFails(getItemRef(people[name], deliveredItemId).delete());
  });

  test('cannot have a file moved into the portfolio', async () => {
    await assertFails(getItemRef(pro, deliveredItemId).update({ bookingId: null }));
  });
});

describe('a review', () => {
  const getReviewRef = (person) => getFirestoreAs(person).doc(`reviews/${gig.id}`);

  test('can be read by any adult', async () => {
    await assertSucceeds(getReviewRef(people['another parent']).get());
  });

  test.each(['a signed-out user', 'the child with the media permission'])(
    'cannot be read by %s',
    (name) => assertFails(getReviewRef(people[name]).get()),
  );

  test.each(['the pro', 'the parent'])('cannot be written directly by %s', async (name) => {
    await assertFails(getReviewRef(people[name]).update({ stars: 5 }));
    await assertFails(getReviewRef(people[name]).delete());
    await assertFails(getFirestoreAs(people[name]).collection('reviews').add({ stars: 5 }));
  });
});

test.each(['proProfiles', 'listings'])('a pro cannot write their own rating in %s', (path) =>
  assertFails(getFirestoreAs(pro).doc(`${path}/${pro.uid}`).update({ ratingAvg: 5 })),
);
