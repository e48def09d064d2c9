import { getBookingThreadId } from '../../../data/messages/ids';
import { readStored } from '../../support/backend';
import { createRequestedBooking } from '../../support/booking';
import { readMessageBodies, startConversation, writeMessage } from '../../support/messages';
import { addChild, freshId, newParent, newPro } from '../../support/people';
import { createFamily, insertCompletedBooking } from '../media/fixtures';

let pro;

beforeAll(async () => {
  pro = await newPro('media');
});

/** Stores `text` as a message, a review and a report's note. Returns a function that reads all three. */
async function storeText(family, text) {
  const conversationId = await startConversation(family, pro);
  await writeMessage(conversationId, family, text);
  const { id: bookingId } = await insertCompletedBooking(pro, family);
  await family.call('submitReview', { bookingId, stars: 4, text });
  const reportId = freshId();
  const report = { reportId, kind: 'person', targetId: pro.uid, reason: 'other', note: text };
  await family.call('submitReport', report);
  return async () => ({
    message: (await readMessageBodies(conversationId))[0],
    review: (await readStored('reviews', bookingId)).text,
    report: (await readStored('reports', reportId)).note,
  });
}

const buildTexts = (text) => ({ message: text, review: text, report: text });

test.each([
  ['an ordinary word', ['Will'], 'Will says we will be late', '… says we will be late'],
  ['the name of a remaining child', ['Mia', 'Mia'], 'Mia has a cold', 'Mia has a cold'],
  ['the name of a guardian', ['Pat'], 'Thanks, Pat', 'Thanks, Pat'],
])('erasing a child keeps %s with the same spelling', async (_, firstNames, text, expected) => {
  const family = await createFamily(firstNames);
  const readTexts = await storeText(family, text);
  await family.call('eraseChild', { childId: family.childIds[0] });
  expect(await readTexts()).toEqual(buildTexts(expected));
});

test('erasing the last child with a name redacts it', async () => {
  const family = await createFamily(['Mia', 'Mia']);
  const readTexts = await storeText(family, 'Mia has a cold');
  for (const childId of family.childIds) await family.call('eraseChild', { childId });
  expect(await readTexts()).toEqual(buildTexts('… has a cold'));
});

test('deleting an account keeps an ordinary word with the spelling of the name', async () => {
  const family = await createFamily();
  const readTexts = await storeText(family, 'Wait in the lee of the gym. Pat Lee');
  await family.call('deleteAccount', {});
  expect(await readTexts()).toEqual(buildTexts('Wait in the lee of the gym. … …'));
});

describe('in the booking thread of an erased child', () => {
  let bodies;

  beforeAll(async () => {
    const parent = await newParent();
    const childId = await addChild(parent, { firstName: 'May' });
    const conversationId = getBookingThreadId(await createRequestedBooking(pro, parent, childId));
    await writeMessage(conversationId, parent, 'may has asthma');
    await writeMessage(conversationId, { uid: null }, 'Moved to Sat, May 8.');
    await parent.call('eraseChild', { childId });
    bodies = await readMessageBodies(conversationId);
  });

  test('a lowercase name is redacted', () => {
    expect(bodies).toContain('… has asthma');
  });

  test('a system message keeps its date', () => {
    expect(bodies).toContain('Moved to Sat, May 8.');
  });
});
