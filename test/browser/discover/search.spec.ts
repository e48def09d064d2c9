import { range } from '../../../domain/lists';
import { expect, test } from '../../support/browser';
import { addWindow } from '../../support/booking';
import { getDayFromToday } from '../../support/dates';
import { createUniqueWord, newProgram } from '../../support/discover';
import { decideCheck, newParent, newPro } from '../../support/people';

let surname, parent, coach;

test.beforeAll(async () => {
  surname = createUniqueWord();
  [parent, coach] = await Promise.all([newParent(), newPro('coach', { name: `Casey ${surname}` })]);
  const programs = [
    { title: 'Fútbol Fundamentals', ageGroups: ['U8', 'U9', 'U10'], skill: 'beginner' },
    { title: 'Open Gym', type: 'facility', sport: 'basketball', feeCents: 0 },
    { title: 'Leander Little League', type: 'league', sport: 'baseball', zip: '78641' },
    { title: 'Round Rock Cup', type: 'tournament', zip: '78664', ageGroups: ['U14'] },
    { title: 'Lakeside Lacrosse', sport: 'lacrosse', zip: '76541' },
  ];
  for (const program of programs) await newProgram(coach, program);
});

async function openSearch(open, text, options) {
  const phone = await open(parent, options);
  await phone.tab('Discover');
  await phone.fill({ Search: text });
  return phone;
}

const getResultCards = (phone) => phone.page.getByRole('button', { name: / mi · / });

test('a pending trainer has no Book or Message button until the check clears @check-3', async ({
  open,
}) => {
  const name = `Jo ${createUniqueWord()}`;
  const trainer = await newPro('trainer', { name, verifyStatus: 'pending' });
  await addWindow(trainer, getDayFromToday(1));
  const phone = await openSearch(open, name);
  await expect(getResultCards(phone)).toHaveCount(1);

  await phone.tap(name);

  await phone.expectText('background check isn’t complete yet');
  await expect(phone.control('button', 'Book')).toHaveCount(0);
  await expect(phone.control('button', 'Message')).toHaveCount(0);
  await phone.expectNoText('Verified');
  await phone.audit('listing-pending');

  await decideCheck(trainer, 'approve');
  await expect(phone.control('button', 'Book')).toBeVisible();
  await expect(phone.control('button', 'Message')).toBeVisible();
  await phone.control('button', 'Report this listing').scrollIntoViewIfNeeded();
  await phone.audit('listing-location');
});

test('filters narrow the results, which are nearest first', async ({ open }) => {
  const phone = await openSearch(open, surname);
  await expect(getResultCards(phone)).toHaveText([
    /Under 1 mi/,
    /Under 1 mi/,
    /Leander/,
    /Round Rock/,
  ]);
  await phone.audit('discover');

  await phone.tap('Filters');
  await phone.choose('Soccer');
  await phone.audit('discover-filters');
  await phone.choose('U14');
  await phone.tap('Show results');

  await expect(getResultCards(phone)).toHaveText([/Round Rock Cup/]);
});

test('Show results closes the sheet when the filters change during the press', async ({ open }) => {
  const phone = await openSearch(open, surname);
  await phone.tap('Filters');
  await phone.control('button', 'Show results').hover();
  await phone.page.mouse.down();
  await phone.control('radio', 'Basketball').dispatchEvent('click');
  await expect(getResultCards(phone)).toHaveText([/Open Gym/]);
  await phone.page.mouse.up();

  await expect(phone.control('dialog', 'Filters')).toBeHidden();
});

test('the empty state widens the distance', async ({ open }) => {
  const phone = await openSearch(open, `${surname} lacrosse`);
  await phone.expectText('Nothing within 25 miles');
  await phone.audit('discover-empty');

  await phone.tap('Widen to 50 miles');

  await expect(getResultCards(phone)).toHaveText([/Lakeside Lacrosse/]);
});

test('distances are from the device when location permission is granted', async ({ open }) => {
  const killeen = { latitude: 31.1164, longitude: -97.7278 };
  const phone = await openSearch(open, surname, {
    geolocation: killeen,
    permissions: ['geolocation'],
  });

  await phone.expectText('Near you');
  await expect(getResultCards(phone)).toHaveText([/Lakeside Lacrosse.*Under 1 mi/]);
});

test('each listing that shares a pin can be opened from the map', async ({ open }) => {
  const phone = await openSearch(open, surname);
  await expect(getResultCards(phone)).toHaveCount(4);
  await phone.tap('Show map');
  await phone.tap('Pin: Round Rock Cup');
  await expect(getResultCards(phone)).toHaveText([/Round Rock Cup/]);
  await phone.audit('discover-map');

  await phone.tap('Pin: 2 listings in Cedar Park');
  await phone.expectText('1 of 2 in Cedar Park');
  const firstCard = await getResultCards(phone).textContent();
  await phone.tap('Next result');
  await phone.expectText('2 of 2 in Cedar Park');
  await expect(getResultCards(phone)).not.toHaveText(firstCard);
  await getResultCards(phone).click();

  await phone.expectText(`Run by Casey ${surname}`);
});

test('scrolling loads the results after the first page', async ({ open }) => {
  const word = createUniqueWord();
  for (const index of range(20))
    await newProgram(coach, { title: `${word} ${index}`, zip: '59801' });
  await newProgram(coach, { title: `Farthest ${word}`, zip: '59847' });
  const missoula = { latitude: 46.86, longitude: -114.02 };
  const phone = await openSearch(open, word, {
    geolocation: missoula,
    permissions: ['geolocation'],
  });
  await getResultCards(phone).filter({ hasText: word }).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.text(`Farthest ${word}`)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
