import { createCompletedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { createUniqueWord } from '../../support/discover';
import { addChild, newParent, newPro } from '../../support/people';

async function createCompletedSession() {
  const lastName = createUniqueWord();
  const [trainer, parent] = await Promise.all([
    newPro('trainer', { name: `Jo ${lastName}` }),
    newParent(),
  ]);
  const bookingId = await createCompletedBooking(trainer, parent, await addChild(parent));
  return { trainer, lastName, parent, bookingId };
}

test('a 4-star review shows as 4.0 (1) and a second is rejected @check-9', async ({ open }) => {
  const { trainer, lastName, parent, bookingId } = await createCompletedSession();
  const prompt = `How did it go with ${trainer.name}?`;
  const phone = await open(parent);
  await phone.tap(prompt);
  await phone.choose('4 stars');
  await phone.fill({ 'What should other families know?': 'Patient and well prepared.' });
  await phone.audit('write-review');
  await phone.tap('Post review');
  await phone.expectText('Thanks for your review');
  await phone.tap('Done');
  await phone.expectNoText(prompt);

  await phone.tab('Discover');
  await phone.fill({ Search: lastName });
  await expect(phone.control('button', new RegExp(trainer.name))).toContainText('4.0 (1)');
  await phone.tap(new RegExp(trainer.name));
  await phone.expectText('Patient and well prepared.', '4.0 (1)');

  await phone.page.goto(`/review/${bookingId}`);
  await phone.expectText('Each booking gets one review');
  await expect(phone.control('button', 'Post review')).toBeHidden();
  await expect(parent.call('submitReview', { bookingId, stars: 1 })).rejects.toMatchObject({
    reason: 'already-reviewed',
  });
});

test('a trainer replies to a review once', async ({ open }) => {
  const { trainer, parent, bookingId } = await createCompletedSession();
  await parent.call('submitReview', { bookingId, stars: 4, text: 'Patient and well prepared.' });
  const phone = await open(trainer);
  await phone.tab('Profile');
  await phone.tap('Reviews');
  await phone.tap('Reply to Pat L.');
  await phone.fill({ 'Your reply': 'Thank you, see you next week!' });
  await phone.tap('Post reply');
  await phone.expectText(`Reply from ${trainer.name}`, 'Thank you, see you next week!');
  await expect(phone.control('button', /reply/i)).toBeHidden();
  await phone.audit('reviews');
});
