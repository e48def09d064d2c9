import { ref } from '../../../functions/core/store';
import { updateListing } from '../../../functions/discover/listingStore';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newProgram, newSignUp } from '../../support/discover';
import { freshEmail, newParent, newPro, password } from '../../support/people';

let coach;

test.beforeAll(async () => {
  coach = await newPro('coach');
});

test('a media pro previews and saves a photo and a description', async ({ open }) => {
  const pro = await newPro('media', { name: 'Maximiliana Featherstonehaugh-Villanueva' });
  const phone = await open(pro);
  await phone.tab('Profile');
  await phone.tap('Listings');
  await phone.expectText('Published');
  await phone.audit('my-listings');
  await phone.tap(pro.name);
  await phone.tap('Edit');
  await phone.upload('Add a photo', 'assets/icon.png');
  await phone.expectText('Change photo');
  await phone.fill({ Description: 'Team portraits too.' });

  await phone.tap('Preview');
  await phone.expectText('In search results');
  await phone.audit('listing-preview');
  await phone.tap('Close');
  await phone.tap('Save');

  await phone.expectText('Your listing', 'Team portraits too.');
  await expect(phone.page.getByAltText('Listing photo').last()).toBeVisible();
  await phone.audit('own-listing');
});

test('an unknown ZIP is reported at its field, and the typed text is kept', async ({ open }) => {
  const phone = await open(coach, { path: `/listing/${await newProgram(coach)}` });
  await phone.tap('Edit');
  await phone.fill({ Name: 'Renamed Camp', 'ZIP code': '00000' });

  await phone.tap('Save');

  await phone.expectText('We can’t find the ZIP code 00000.');
  await expect(phone.control('textbox', 'Name')).toHaveValue('Renamed Camp');
});

test('an owner publishes a draft and hides it again', async ({ open }) => {
  const listingId = await newProgram(coach, { publish: false });
  const phone = await open(coach, { path: `/listing/${listingId}` });
  await phone.expectText('This listing is a draft');

  await phone.tap('Publish');
  await phone.tap('Hide from Discover');

  await phone.expectText('You hid this listing');
});

/** Returns the id of a camp with one spot and one sign-up, which ended yesterday. */
async function createFinishedCamp() {
  const id = await newProgram(coach, { capacity: 1 });
  await newSignUp(id);
  const yesterday = getDayFromToday(-1);
  await ref('listings', id).update({ startDate: yesterday, endDate: yesterday });
  await updateListing({ now: new Date() }, { id, ownerId: coach.uid });
  return id;
}

async function pickFutureDates(phone) {
  await phone.pickDate('First day', getDayFromToday(3));
  await phone.pickDate('Last day', getDayFromToday(7));
}

test('running a finished camp again creates a listing with no sign-ups', async ({ open }) => {
  const phone = await open(coach, { path: `/listing/${await createFinishedCamp()}` });
  await phone.tap('Run it again');
  await pickFutureDates(phone);

  await phone.tap('Publish');

  await phone.expectText('Summer Skills Camp', '1 spot left');
});

test('new dates for a finished camp move its sign-ups only if confirmed', async ({ open }) => {
  const listingId = await createFinishedCamp();
  const phone = await open(coach, { path: `/listing/${listingId}` });
  await phone.tap('Edit');
  await pickFutureDates(phone);

  await phone.tap('Save');
  await phone.tap(/^No$/);
  await phone.expectText('To start with no sign-ups');
  await phone.tap('Save');
  await phone.tap('Yes, move the sign-ups');

  await phone.expectText('Hide from Discover', 'Waitlist only');
});

test('a shared link opens the listing after signing up', async ({ open }) => {
  const path = `/listing/${await newProgram(coach, { title: 'Shared Camp' })}`;
  const sender = await open(coach, { path, permissions: ['clipboard-read', 'clipboard-write'] });
  await sender.tap('Share link');
  await sender.expectText('Link copied');
  expect(await sender.page.evaluate(() => navigator.clipboard.readText())).toContain(path);

  const recipient = await open(null, { path });
  await recipient.tap('Create an account');
  await recipient.fill({ Email: freshEmail(), Password: password });
  await recipient.tap('Continue');
  await recipient.choose('Parent');
  await recipient.tap('Continue');
  await recipient.fill({ 'Your name': 'Pat Lee', 'ZIP code': '78613' });
  await recipient.choose('Soccer');
  await recipient.tap('Save profile');

  await recipient.expectText('Shared Camp');
});

test('a shared link opens the listing after signing in', async ({ open }) => {
  const path = `/listing/${await newProgram(coach, { title: 'Shared Camp' })}`;
  const recipient = await open(null, { path });

  await recipient.tap('Sign in');
  await recipient.fill({ Email: (await newParent()).email, Password: password });
  await recipient.tap('Sign in');

  await recipient.expectText('Shared Camp');
});
