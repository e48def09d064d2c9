import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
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

const getItemRef = (person, itemId) => doc(getFirestoreAs(person), `mediaItems/${itemId}`);

const listItems = (person, bookingId) =>
  getDocs(
    query(
      collection(getFirestoreAs(person), 'mediaItems'),
      where('ownerId', '==', pro.uid),
      where('bookingId', '==', bookingId),
    ),
  );

function createItem(person, overrides = {}) {
  const { id, ...fields } = portfolioItem;
  const item = { ...fields, ownerId: person.uid, createdAt: serverTimestamp(), ...overrides };
  return setDoc(getItemRef(person, freshId()), item);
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
    await assertSucceeds(updateDoc(getItemRef(pro, portfolioItem.id), change));
    await assertFails(updateDoc(getItemRef(people['another media pro'], portfolioItem.id), change));
  });

  test('can have an item deleted only by its owner', async () => {
    const { id } = await createPortfolioItem(pro);
    await assertFails(deleteDoc(getItemRef(people['another media pro'], id)));
    await assertSucceeds(deleteDoc(getItemRef(pro, id)));
  });
});

describe('a delivery', () => {
  const getDeliveryRef = (person) => doc(getFirestoreAs(person), `deliveries/${gig.id}`);

  test.each(['the pro', 'the parent', 'the child with the media permission'])(
    'can be read by %s',
    async (name) => {
      await assertSucceeds(getDoc(getDeliveryRef(people[name])));
      await assertSucceeds(listItems(people[name], gig.id));
      await assertSucceeds(getDoc(getItemRef(people[name], deliveredItemId)));
    },
  );

  test.each([
    'a signed-out user',
    'another parent',
    'another media pro',
    'the child without the media permission',
    'a child who was not in the gig',
  ])('cannot be read by %s', async (name) => {
    await assertFails(getDoc(getDeliveryRef(people[name])));
    await assertFails(listItems(people[name], gig.id));
    await assertFails(getDoc(getItemRef(people[name], deliveredItemId)));
  });

  test('cannot be read through a query that omits bookingId', async () => {
    const items = collection(getFirestoreAs(people['another parent']), 'mediaItems');
    await assertFails(getDocs(query(items, where('ownerId', '==', pro.uid))));
  });

  test('cannot be read by its pro after a rejected background check', async () => {
    const rejectedPro = await newPro('media');
    const { id: bookingId } = await insertCompletedBooking(rejectedPro, family);
    await rejectedPro.call('deliverFile', await prepareDeliveryInput(rejectedPro, bookingId));
    await ref('proProfiles', rejectedPro.uid).update({ verifyStatus: 'rejected' });
    await assertFails(getDoc(doc(getFirestoreAs(rejectedPro), `deliveries/${bookingId}`)));
  });

  test.each(['the pro', 'the parent'])('cannot be written directly by %s', async (name) => {
    await assertFails(updateDoc(getDeliveryRef(people[name]), { guardianIds: ['someone'] }));
    await assertFails(createItem(people[name], { bookingId: gig.id }));
    await assertFails(deleteDoc(getItemRef(people[name], deliveredItemId)));
  });

  test('cannot have a file moved into the portfolio', async () => {
    await assertFails(updateDoc(getItemRef(pro, deliveredItemId), { bookingId: null }));
  });
});

describe('a review', () => {
  const getReviewRef = (person) => doc(getFirestoreAs(person), `reviews/${gig.id}`);

  test('can be read by any adult', async () => {
    await assertSucceeds(getDoc(getReviewRef(people['another parent'])));
  });

  test.each(['a signed-out user', 'the child with the media permission'])(
    'cannot be read by %s',
    (name) => assertFails(getDoc(getReviewRef(people[name]))),
  );

  test.each(['the pro', 'the parent'])('cannot be written directly by %s', async (name) => {
    await assertFails(updateDoc(getReviewRef(people[name]), { stars: 5 }));
    await assertFails(deleteDoc(getReviewRef(people[name])));
    await assertFails(addDoc(collection(getFirestoreAs(people[name]), 'reviews'), { stars: 5 }));
  });
});

test.each(['proProfiles', 'listings'])('a pro cannot write their own rating in %s', (path) =>
  assertFails(updateDoc(doc(getFirestoreAs(pro), `${path}/${pro.uid}`), { ratingAvg: 5 })),
);
