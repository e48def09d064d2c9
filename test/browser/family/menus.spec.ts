import { expect, test } from '../../support/browser';
import { newParent, newPro } from '../../support/people';

async function expectRowsToOpenScreens(phone, rowTitles) {
  for (const title of rowTitles) {
    await phone.tap(title);
    await expect(phone.control('button', 'Back'), `${title} opens a screen`).toBeVisible();
    await phone.tap('Back');
  }
}

test('every row of the Family menu opens a screen', async ({ open }) => {
  const phone = await open(await newParent());
  await phone.tab('Family');
  await expectRowsToOpenScreens(phone, [
    'Bookings',
    'Registrations',
    'Payments',
    'Photos and videos',
    'Past seasons',
    'Settings',
  ]);
});

test('every row of a media pro’s Profile menu opens a screen', async ({ open }) => {
  const phone = await open(await newPro('media'));
  await phone.tab('Profile');
  await expectRowsToOpenScreens(phone, [
    'Listings',
    'Portfolio',
    'Deliveries',
    'Blocked dates',
    'Reviews',
    'Finances',
    'Verification',
    'Subscription',
    'My family',
    'Settings',
  ]);
});
