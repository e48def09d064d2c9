/** The app's search API against the emulators, signed in as a parent. */
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import NodeXMLHttpRequest from 'xhr2';
import { connection } from '../../../api/connection';
import { createListingFinder } from '../../../api/discover/search';
import { noFilters } from '../../../data/discover/search';
import { connectToEmulators } from '../../../dev/connectToEmulators';
import { placeOfZip } from '../../../domain/zips';
import { ref } from '../../../functions/core/store';
import { createUniqueWord, newProgram } from '../../support/discover';
import { newParent, newPro, password } from '../../support/people';

// The SDK's WebChannel build sends aggregate queries with XMLHttpRequest.
globalThis.XMLHttpRequest = NodeXMLHttpRequest;

const ownerName = createUniqueWord();
let coach;

beforeAll(async () => {
  const parent = await newParent();
  coach = await newPro('coach', { name: ownerName });
  connectToEmulators(inMemoryPersistence);
  await signInWithEmailAndPassword(connection().auth, parent.email, password);

  await newProgram(coach, {
    title: 'Fútbol Week',
    zip: '78641',
    ageGroups: ['U8'],
    skill: 'beginner',
  });
  await newProgram(coach, { title: 'Hoops', type: 'league', sport: 'basketball', zip: '78613' });
  await newProgram(coach, { title: 'Downtown', zip: '78701', ageGroups: ['U14'], skill: 'elite' });
  await newProgram(coach, { title: 'Unpublished', publish: false });
  await newProgram(coach, { title: 'Boston', zip: '02134' });
});

afterAll(() => deleteApp(connection().auth.app));

async function searchTitles({ text = '', ...filters } = {}) {
  const origin = await placeOfZip('78613');
  const search = { ...noFilters, ...filters, origin, text: `${ownerName} ${text}` };
  const findNearest = await createListingFinder(search);
  return (await findNearest(20)).map(({ title }) => title);
}

test('returns the published listings within the distance, nearest first', async () => {
  expect(await searchTitles()).toEqual(['Hoops', 'Fútbol Week', 'Downtown']);
});

test.each([
  [{ miles: 10 }, ['Hoops', 'Fútbol Week']],
  [{ type: 'league' }, ['Hoops']],
  [{ sport: 'soccer' }, ['Fútbol Week', 'Downtown']],
  [{ ageGroup: 'U14' }, ['Hoops', 'Downtown']],
  [{ skill: 'beginner' }, ['Hoops', 'Fútbol Week']],
  [{ sport: 'golf' }, []],
])('the filter %j returns %j', async (filters, expected) => {
  expect(await searchTitles(filters)).toEqual(expected);
});

test.each(['FUTBOL', ' fútbol ', 'fut', 'week, futbol!', 'leander'])(
  'D2: the text "%s" finds Fútbol Week',
  async (text) => {
    expect(await searchTitles({ text })).toEqual(['Fútbol Week']);
  },
);

test('stop words in the text are ignored', async () => {
  expect(await searchTitles({ text: 'basketball leagues near me' })).toEqual(['Hoops']);
});

test.each(['U14', 'u-14', '14U'])('the text "%s" matches like the U14 filter', async (text) => {
  expect(await searchTitles({ text })).toEqual(['Hoops', 'Downtown']);
});

test('leaves out a listing past visibleUntil before the sweep hides it', async () => {
  const listingId = await newProgram(coach, { title: 'Expired' });
  await ref('listings', listingId).update({ visibleUntil: new Date(Date.now() - 1000) });

  expect(await searchTitles({ text: 'expired' })).toEqual([]);
});
