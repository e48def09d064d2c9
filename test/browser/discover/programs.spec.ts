import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newProgram, newSignUp } from '../../support/discover';
import { fillCard } from '../../support/money';
import { addChild, newParent, newPro } from '../../support/people';
import { newTeam } from '../../support/teams';

let coach;

test.beforeAll(async () => {
  coach = await newPro('coach', { name: 'Casey Reed' });
});

const getIdFromUrl = (phone) => new URL(phone.page.url()).pathname.split('/').at(-1);

test('a camp goes from creation through the waitlist to payment', async ({ open }) => {
  const organizer = await open(coach);
  await organizer.tab('Profile');
  await organizer.tap('Listings');
  await organizer.tap('New listing');
  await organizer.expectText('A day or more of coaching');
  await organizer.audit('listing-types');
  await organizer.tap('Camp');
  await organizer.fill({ Name: 'Striker Camp', Description: 'Five mornings of finishing.' });
  await organizer.audit('listing-editor');
  await organizer.choose('U10');
  await organizer.pickDate('First day', getDayFromToday(3));
  await organizer.pickDate('Last day', getDayFromToday(7));
  await organizer.fill({
    Address: '1901 Sun Chase Blvd',
    'Fee for each child': '$150',
    Capacity: '1',
  });
  await organizer.tap('Publish');
  await organizer.expectText('Your listing', '1 spot left');
  const listingId = getIdFromUrl(organizer);

  const firstFamily = await newSignUp(listingId, { firstName: 'Ada' });
  await organizer.tap('Sign-ups');
  await organizer.expectText('Ada, age 9');
  await organizer.audit('sign-ups');
  await organizer.tap('Accept Ada');
  await organizer.expectText('Nothing to review');

  const secondFamily = await newParent({ name: 'Sam Ortiz' });
  await addChild(secondFamily, { firstName: 'Ben' });
  const waiting = await open(secondFamily, { path: `/listing/${listingId}` });
  await waiting.expectText('Waitlist only');
  await waiting.audit('listing-camp');
  await waiting.tap('Join the waitlist');
  await waiting.choose('Ben');
  await waiting.tap('Submit sign-up');
  await waiting.expectText('Ben is on the waitlist', 'Number 1 in line');

  const leaving = await open(firstFamily, { path: `/registration/${firstFamily.registrationId}` });
  await leaving.tap('Withdraw');
  await leaving.tap('Yes, withdraw');
  await leaving.expectText('Ada was withdrawn');

  await waiting.expectText('A spot opened for Ben', /^Invoice$/);
  await waiting.audit('registration');
  await waiting.tap('Casey Reed');
  await waiting.tap(/by card/);
  await fillCard(waiting);
  await waiting.tap('Pay $150.00');
  await waiting.expectText(/^Paid$/);

  await waiting.page.goto('/');
  await waiting.expectText('Striker Camp');
});

test('a parent registers two children, one of them outside the age groups', async ({ open }) => {
  const listingId = await newProgram(coach, { ageGroups: ['U9', 'U10'] });
  const parent = await newParent();
  await addChild(parent, { firstName: 'Robin', age: 9 });
  await addChild(parent, { firstName: 'Sky', age: 6 });
  const phone = await open(parent, { path: `/listing/${listingId}` });

  await phone.tap('Register');
  await phone.choose('Robin');
  await phone.choose('Sky');
  await phone.expectText('This is meant for U9–U10', '$300 in all');
  await phone.audit('register');
  await phone.tap('Submit sign-up');

  await expect(phone.control('heading', 'Registrations')).toBeVisible();
  await expect(phone.text('Submitted')).toHaveCount(2);
  await phone.audit('my-registrations');
});

test('a coach creates a tryout, and the accepted child joins the roster', async ({ open }) => {
  const team = await newTeam({ coach });
  const phone = await open(coach, { path: `/team/${team.id}?tab=tryouts` });
  await phone.tap('New tryout');
  await phone.pickDate('Date', getDayFromToday(5));
  await phone.pickTime('Starts', '16:00');
  await phone.pickTime('Ends', '17:30');
  await phone.fill({ Address: 'Milburn Park' });
  await phone.audit('tryout-editor');
  await phone.tap('Publish');
  await phone.expectText('0 signed up');
  await phone.audit('team-tryouts');
  await phone.tap('Maple Foxes Tryout');
  await phone.expectText('Nothing to review');
  await newSignUp(getIdFromUrl(phone), { firstName: 'Cy' });

  await phone.tap('Accept Cy');

  await phone.expectText('Cy is accepted');
  await phone.tap('Back');
  await phone.tab('Roster');
  await expect(phone.control('button', /Cy/)).toBeVisible();
});

test('a coach opens a team’s registration with a fee and a capacity', async ({ open }) => {
  const team = await newTeam({ coach });
  const phone = await open(coach, { path: `/team/${team.id}?tab=registration` });
  await phone.expectText('Registration is closed');
  await phone.audit('team-registration');

  await phone.tap('Fee and capacity');
  await phone.choose('Registration is open');
  await phone.fill({ 'Fee for each child': '180', Capacity: '14' });
  await phone.tap('Save');

  await phone.expectText('$180 a season · 14 spots');
  await expect(phone.control('switch', /0 of 14 signed up/)).toBeChecked();
});
