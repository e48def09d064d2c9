import { range } from '../../../domain/lists';
import { listingReportable } from '../../../functions/discover/reportable';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { newProgram, registerChild } from '../../support/discover';
import { newPro } from '../../support/people';
import {
  createFamilies,
  decideRegistration,
  readInvoice,
  readStatuses,
  registerFamilies,
  withdrawRegistration,
} from './programFixtures';

let coach, families;

beforeAll(async () => {
  coach = await newPro('coach');
  families = await createFamilies(['Ada', 'Ben', 'Cy']);
});

/** A camp that all three families have signed up for, in order. */
async function createFullCamp(capacity = 1) {
  const listingId = await newProgram(coach, { capacity });
  return { listingId, ids: await registerFamilies(families, listingId) };
}

const setCapacity = (listingId, capacity) =>
  callAt(new Date(), coach)('setRegistrationTerms', { listingId, feeCents: 15000, capacity });

test('sign-ups beyond the capacity are waitlisted in order', async () => {
  const { listingId, ids } = await createFullCamp();
  expect(await readStored('listings', listingId)).toMatchObject({
    enrolledCount: 1,
    waitlist: ids.slice(1),
  });
});

test('B3: the spot passes from A to B to C, and B’s unpaid invoice is void', async () => {
  const { listingId, ids } = await createFullCamp();
  await decideRegistration(coach, ids[0], 'accept');

  await withdrawRegistration(families[0], ids[0]);
  expect(await readStatuses(ids)).toEqual(['withdrawn', 'accepted', 'waitlisted']);
  await withdrawRegistration(families[1], ids[1]);

  expect(await readStatuses(ids)).toEqual(['withdrawn', 'withdrawn', 'accepted']);
  expect((await readInvoice(ids[1])).status).toBe('void');
  expect((await readInvoice(ids[2])).status).toBe('open');
  expect(await readStored('listings', listingId)).toMatchObject({ enrolledCount: 1, waitlist: [] });
});

test('withdrawing twice at once promotes one child', async () => {
  const { ids } = await createFullCamp();
  const withdraw = () => withdrawRegistration(families[0], ids[0]);

  await Promise.all([withdraw(), withdraw()]);

  expect(await readStatuses(ids)).toEqual(['withdrawn', 'accepted', 'waitlisted']);
});

test('raising the capacity promotes the head of the waitlist', async () => {
  const { listingId, ids } = await createFullCamp();

  await setCapacity(listingId, 2);

  expect(await readStatuses(ids)).toEqual(['submitted', 'accepted', 'waitlisted']);
});

test('a listing that an admin removed accepts nobody automatically', async () => {
  const { listingId, ids } = await createFullCamp();
  await listingReportable.remove({ now: new Date(), services: {} }, { targetId: listingId });

  await withdrawRegistration(families[0], ids[0]);

  expect(await readStatuses(ids)).toEqual(['withdrawn', 'submitted', 'waitlisted']);
});

test('after the capacity goes below the spots taken, a freed spot promotes nobody', async () => {
  const { listingId, ids } = await createFullCamp(2);
  await setCapacity(listingId, 1);

  await decideRegistration(coach, ids[1], 'waitlist');

  expect(await readStatuses(ids)).toEqual(['submitted', 'waitlisted', 'waitlisted']);
});

test('the organizer cannot accept beyond the capacity', async () => {
  const { ids } = await createFullCamp();
  await expectRefusal('program-full', decideRegistration(coach, ids[2], 'accept'));
});

test('a child who signs up again goes to the end of the waitlist', async () => {
  const { listingId, ids } = await createFullCamp();
  await withdrawRegistration(families[1], ids[1]);

  await registerFamilies([families[1]], listingId);

  expect((await readStored('listings', listingId)).waitlist).toEqual([ids[2], ids[1]]);
});

test('a child whom the organizer waitlisted is not promoted while spots are open', async () => {
  const ids = await registerFamilies(families, await newProgram(coach, { capacity: 10 }));
  await decideRegistration(coach, ids[0], 'waitlist');

  await withdrawRegistration(families[1], ids[1]);

  expect(await readStatuses(ids)).toEqual(['waitlisted', 'withdrawn', 'submitted']);
});

test('twenty simultaneous sign-ups fill exactly the capacity, and the rest are waitlisted', async () => {
  const listingId = await newProgram(coach, { capacity: 8 });
  const parents = await createFamilies(range(20).map(() => 'Robin'));

  const ids = await Promise.all(
    parents.map((parent) => registerChild(parent, listingId, parent.childId)),
  );

  expect((await readStatuses(ids)).filter((status) => status === 'submitted')).toHaveLength(8);
  expect((await readStored('listings', listingId)).waitlist).toHaveLength(12);
});
