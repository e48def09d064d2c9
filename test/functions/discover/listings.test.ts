import { dayMs, later } from '../../../domain/time';
import { ref } from '../../../functions/core/store';
import { listingReportable } from '../../../functions/discover/reportable';
import { callAt, expectRefusal, readStored, runJob, waitUntil } from '../../support/backend';
import { addWindow } from '../../support/booking';
import { getDayFromToday } from '../../support/dates';
import { buildCampInput, newProgram } from '../../support/discover';
import { endTrial, newParent, newPro } from '../../support/people';

let coach, otherCoach, trainer, parent;

beforeAll(async () => {
  [coach, otherCoach, trainer, parent] = await Promise.all([
    newPro('coach'),
    newPro('coach'),
    newPro('trainer'),
    newParent(),
  ]);
});

const callAs = (person) => callAt(new Date(), person);

const waitForFields = (listingId, expected) =>
  waitUntil(async () => expect(await readStored('listings', listingId)).toMatchObject(expected));

describe('a pro’s own listing', () => {
  test('is published from the profile', () =>
    waitForFields(trainer.uid, {
      type: 'trainer',
      title: 'Jo Park',
      feeCents: 6000,
      town: 'Cedar Park, TX',
      status: 'published',
      verified: true,
    }));

  test('follows the prices of the weekly windows', async () => {
    const pro = await newPro('trainer');
    await addWindow(pro, getDayFromToday(1), { priceCents: 10000 });
    const windowId = await addWindow(pro, getDayFromToday(2), { priceCents: 2000 });
    await waitForFields(pro.uid, { windowPricesCents: [2000, 10000] });

    await ref('availability', windowId).delete();

    await waitForFields(pro.uid, { windowPricesCents: [10000] });
  });

  test('contains no payment handle', async () => {
    expect(JSON.stringify(await readStored('listings', trainer.uid))).not.toMatch(
      /jo-park|jopark|jo@example/,
    );
  });

  test('has no badge while the check is pending', async () => {
    const pro = await newPro('media', { verifyStatus: 'pending' });
    await waitForFields(pro.uid, { type: 'media', status: 'published', verified: false });
  });

  test('is hidden when the check is rejected', async () => {
    const pro = await newPro('trainer', { verifyStatus: 'rejected' });
    await waitForFields(pro.uid, { status: 'hidden', hiddenReason: 'barred' });
  });

  test('follows a change of name and ZIP', async () => {
    const pro = await newPro('trainer', { verifyStatus: 'not_started' });
    await ref('users', pro.uid).update({ name: 'Jo Rivera', zip: '02134' });
    await waitForFields(pro.uid, { title: 'Jo Rivera', town: 'Allston, MA' });
  });

  test('cannot be deleted', async () => {
    await expectRefusal(
      'not-allowed',
      callAs(trainer)('deleteListing', { listingId: trainer.uid }),
    );
  });
});

describe('saveListing', () => {
  test('creates a draft unless publish is true', async () => {
    await waitForFields(await newProgram(coach, { publish: false }), {
      status: 'draft',
      visibleUntil: null,
    });
  });

  test('ignores the fields that only the server writes', async () => {
    const listingId = await newProgram(coach, {
      ratingAvg: 5,
      ownerId: parent.uid,
      enrolledCount: 7,
    });
    await waitForFields(listingId, { ratingAvg: 0, ownerId: coach.uid, enrolledCount: 0 });
  });

  test('refuses a program from a parent or a trainer', async () => {
    await expectRefusal('not-allowed', newProgram(parent));
    await expectRefusal('not-allowed', newProgram(trainer));
  });

  test('D2: refuses the ZIP 00000 and stores nothing', async () => {
    const input = buildCampInput({ zip: '00000' });
    await expect(callAs(coach)('saveListing', input)).rejects.toMatchObject({ field: 'zip' });
    expect(await readStored('listings', input.listingId)).toBeUndefined();
  });

  test('refuses dates in the past', () => {
    const dates = { startDate: getDayFromToday(-5), endDate: getDayFromToday(-2) };
    return expectRefusal('in-the-past', newProgram(coach, dates));
  });
});

test.each([
  ['saveListing', buildCampInput()],
  ['setListingStatus', { status: 'hidden' }],
  ['setRegistrationTerms', { registrationOpen: false }],
  ['deleteListing', {}],
])('%s refuses another coach’s listing', async (name, input) => {
  const listingId = await newProgram(coach);
  await expectRefusal('not-found', callAs(otherCoach)(name, { ...input, listingId }));
});

test('the sweep hides a program that has finished', async () => {
  const tomorrow = getDayFromToday(1);
  const listingId = await newProgram(coach, { startDate: tomorrow, endDate: tomorrow });

  await runJob('hideExpiredListings', later(new Date(), 3 * dayMs), [listingId]);

  await waitForFields(listingId, { status: 'hidden', hiddenReason: 'finished' });
});

test('the sweep hides a listing when its owner’s trial ends', async () => {
  const listingId = await newProgram(coach);

  await runJob('hideExpiredListings', later(new Date(), 22 * dayMs), [listingId]);

  await waitForFields(listingId, { status: 'hidden', hiddenReason: 'lapsed' });
});

test('subscribing restores what the lapse hid, but not what the owner hid', async () => {
  const owner = await newPro('coach');
  const [publishedId, hiddenId] = [await newProgram(owner), await newProgram(owner)];
  await callAs(owner)('setListingStatus', { listingId: hiddenId, status: 'hidden' });
  await endTrial(owner);
  await waitForFields(publishedId, { hiddenReason: 'lapsed' });

  await ref('proProfiles', owner.uid).update({ planEndsAt: later(new Date(), 30 * dayMs) });

  await waitForFields(publishedId, { status: 'published' });
  await waitForFields(hiddenId, { status: 'hidden', hiddenReason: 'owner' });
});

test('the owner cannot publish a listing that an admin removed', async () => {
  const listingId = await newProgram(coach);
  await listingReportable.remove({ now: new Date(), services: {} }, { targetId: listingId });

  await expectRefusal(
    'taken-down',
    callAs(coach)('setListingStatus', { listingId, status: 'published' }),
  );
});
