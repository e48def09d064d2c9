import { moneyDevActions, moneyServerStandIns } from '../../../dev/functions/money';
import { read, ref } from '../../../functions/core/store';
import { expect, test } from '../../support/browser';
import { createUniqueWord } from '../../support/discover';
import { newParent, newPro } from '../../support/people';

async function searchDiscover(phone, searchText) {
  await phone.page.goto('/');
  await phone.tab('Discover');
  await phone.fill({ Search: searchText });
}

/** A trigger updates the listing, and another user's search results are not live. */
const waitForListingStatus = (listingId, status) =>
  expect.poll(() => read(ref('listings', listingId))).toMatchObject({ status });

test('an ended trial hides the listing until the pro subscribes @check-6', async ({ open }) => {
  const lastName = createUniqueWord();
  const [trainer, family] = await Promise.all([
    newPro('trainer', { name: `Jo ${lastName}` }),
    newParent(),
  ]);
  const [pro, parent] = await Promise.all([open(trainer, { path: '/subscription' }), open(family)]);
  await searchDiscover(parent, lastName);
  await parent.expectText(trainer.name);

  await pro.expectText('21 days left');
  await pro.tap('Dev panel');
  await pro.choose('Tools');
  await pro.tap('End the trial and any plan');
  await waitForListingStatus(trainer.uid, 'hidden');
  await pro.audit('dev-money-tools');
  await pro.tap('Close');
  await pro.expectText('Your trial has ended', 'Lapsed');
  await searchDiscover(parent, lastName);
  await parent.expectText('Nothing within');
  await pro.audit('subscription-lapsed');

  await pro.tap('Subscribe for $29 a month');
  await pro.expectText('Your plan is active', 'It renews on');
  await pro.audit('subscription-active');
  await waitForListingStatus(trainer.uid, 'published');
  await searchDiscover(parent, lastName);
  await parent.expectText(trainer.name);
});

test('a new pro sees Subscription after Verification', async ({ open }) => {
  const trainer = await newPro('trainer', { verifyStatus: 'pending' });
  await ref('proProfiles', trainer.uid).update({ onboarded: false });
  const phone = await open(trainer);
  await phone.tap('Continue');
  await phone.expectText('21 days left', '$29 a month');
  await phone.audit('subscription-first');
  await phone.tap('Continue with the free trial');
  await expect(phone.control('tab', 'Bookings')).toBeVisible();
});

test('a plan stored only on the phone is neither shown nor restored', async ({ open }) => {
  const trainer = await newPro('trainer');
  await moneyDevActions.setPlan(trainer.uid, 'lapsed');
  const phone = await open(trainer, { path: '/subscription' });
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, JSON.stringify({ status: 'active', since: Date.now() })),
    `pinnie-dev/plan/${trainer.uid}`,
  );
  await phone.page.reload();
  await phone.tap('Restore a purchase');
  await phone.expectText('We found no current plan for this account.', 'Lapsed');
});

test('a plan bought on another phone is restored, and can be cancelled', async ({ open }) => {
  const trainer = await newPro('trainer');
  await moneyDevActions.startPlan(trainer.uid);
  const phone = await open(trainer, { path: '/subscription' });
  await phone.tap('Restore a purchase');
  await phone.expectText('It renews on');
  await phone.tap('Cancel my plan');
  await phone.tap('Stop renewing');
  await phone.expectText('It ends on', 'Turn renewal back on');
});

test('a suspended pro cancels their plan', async ({ open }) => {
  const trainer = await newPro('trainer');
  await moneyDevActions.setPlan(trainer.uid, 'active');
  await ref('users', trainer.uid).update({ suspendedAt: new Date() });
  const phone = await open(trainer);
  await phone.expectText('A suspension doesn’t cancel your monthly plan.');
  await phone.audit('suspended-with-plan');

  await phone.tap('Cancel my plan');
  await phone.tap('Stop renewing');

  await phone.expectText('Your plan will not renew.');
  expect(await moneyServerStandIns.plans.getPlan(trainer.uid)).toMatchObject({ renews: false });
});
