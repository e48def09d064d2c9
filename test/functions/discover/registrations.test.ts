import { dayMs, later } from '../../../domain/time';
import { collection, readAll } from '../../../functions/core/store';
import { transitionRegistration } from '../../../functions/discover/programs/enrollment';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { buildCampInput, newProgram, newSignUp, registerChild } from '../../support/discover';
import { writeBlock } from '../../support/messages';
import { addChild, newPro } from '../../support/people';
import {
  createFamilies,
  decideRegistration,
  readInvoice,
  withdrawRegistration,
} from './programFixtures';

let coach, family, otherFamily;

beforeAll(async () => {
  coach = await newPro('coach');
  [family, otherFamily] = await createFamilies(['Ada', 'Ben']);
});

const signUp = (listingId) => registerChild(family, listingId, family.childId);

async function createAcceptedRegistration(programFields) {
  const listingId = await newProgram(coach, programFields);
  const registrationId = await signUp(listingId);
  await decideRegistration(coach, registrationId, 'accept');
  return { listingId, registrationId };
}

const readInvoices = (registrationId) =>
  readAll(collection('invoices').where('registrationId', '==', registrationId));

async function readNoticeTitles(person, path) {
  const notices = await readAll(collection('notices').where('userId', '==', person.uid));
  return notices.filter((notice) => notice.path === path).map(({ title }) => title);
}

describe('registerChildren', () => {
  test('refuses a parent whom the organizer has blocked', async () => {
    const organizer = await newPro('coach');
    await writeBlock(organizer, family);
    await expectRefusal('blocked', signUp(await newProgram(organizer)));
  });

  test('takes one spot when it is sent twice at once', async () => {
    const listingId = await newProgram(coach);

    await Promise.all([signUp(listingId), signUp(listingId)]);

    expect((await readStored('listings', listingId)).enrolledCount).toBe(1);
  });

  test('is refused when it is resent with another note', async () => {
    const listingId = await newProgram(coach);
    await signUp(listingId);

    const input = { listingId, childIds: [family.childId], note: 'Ada has asthma.' };

    await expectRefusal('already-registered', family.call('registerChildren', input));
  });

  test('notifies the organizer', async () => {
    const listingId = await newProgram(coach);

    await signUp(listingId);

    expect(await readNoticeTitles(coach, `/sign-ups/${listingId}`)).toEqual(['Ada signed up']);
  });

  test('lets the organizer message the family before deciding', async () => {
    const { uid } = await newSignUp(await newProgram(coach));

    const { conversationId } = await coach.call('startConversation', { userId: uid });

    expect((await readStored('conversations', conversationId)).memberIds).toContain(uid);
  });

  test('sets no fee for the organizer’s own child', async () => {
    const registrationId = await registerChild(
      coach,
      await newProgram(coach),
      await addChild(coach),
    );
    expect((await readStored('registrations', registrationId)).feeCents).toBe(0);
  });

  test('refuses when registration is closed', async () => {
    await expectRefusal(
      'registration-closed',
      signUp(await newProgram(coach, { registrationOpen: false })),
    );
  });

  test('refuses a draft', async () => {
    await expectRefusal('not-found', signUp(await newProgram(coach, { publish: false })));
  });

  test('refuses an organizer whose check is pending', async () => {
    const pendingCoach = await newPro('coach', { verifyStatus: 'pending' });
    await expectRefusal('pro-unavailable', signUp(await newProgram(pendingCoach)));
  });

  test('refuses another family’s child', async () => {
    await expectRefusal(
      'not-found',
      registerChild(family, await newProgram(coach), otherFamily.childId),
    );
  });
});

describe('decideRegistration', () => {
  test('accepting invoices the fee that applied at sign-up', async () => {
    const listingId = await newProgram(coach, { feeCents: 15000 });
    const registrationId = await signUp(listingId);
    await newProgram(coach, { listingId, feeCents: 20000 });

    await decideRegistration(coach, registrationId, 'accept');

    expect(await readInvoice(registrationId)).toMatchObject({
      totalCents: 15000,
      payerId: family.uid,
      status: 'open',
    });
  });

  test('accepting twice at once issues one invoice', async () => {
    const registrationId = await signUp(await newProgram(coach));
    const accept = () => decideRegistration(coach, registrationId, 'accept');

    await Promise.all([accept(), accept()]);

    expect(await readInvoices(registrationId)).toHaveLength(1);
  });

  test('accepting into a free program issues no invoice', async () => {
    const { registrationId } = await createAcceptedRegistration({ feeCents: 0 });
    expect(await readInvoices(registrationId)).toEqual([]);
  });

  test('declining an accepted registration voids its invoice', async () => {
    const { registrationId } = await createAcceptedRegistration();

    await decideRegistration(coach, registrationId, 'decline');

    expect((await readInvoice(registrationId)).status).toBe('void');
  });

  test('accepting again before the task of a decline has run leaves one open invoice', async () => {
    const { registrationId } = await createAcceptedRegistration();
    const context = { now: new Date(), services: {}, defersTasks: true };
    await transitionRegistration(context, registrationId, () => ({
      status: 'declined',
      cause: 'organizer',
    }));

    await decideRegistration(coach, registrationId, 'accept');

    const invoices = await readInvoices(registrationId);
    expect(invoices.map(({ status }) => status).sort()).toEqual(['open', 'void']);
  });

  test('refuses to accept a waitlisted child after the program has finished', async () => {
    const tomorrow = getDayFromToday(1);
    const listingId = await newProgram(coach, { startDate: tomorrow, endDate: tomorrow });
    const registrationId = await signUp(listingId);
    await decideRegistration(coach, registrationId, 'waitlist');
    const afterProgram = later(new Date(), 3 * dayMs);

    await expectRefusal(
      'finished',
      decideRegistration(coach, registrationId, 'accept', afterProgram),
    );
  });

  test('a declined child cannot sign up again', async () => {
    const listingId = await newProgram(coach);
    await decideRegistration(coach, await signUp(listingId), 'decline');

    await expectRefusal('already-declined', signUp(listingId));
  });

  test('refuses another organizer', async () => {
    const registrationId = await signUp(await newProgram(coach));
    await expectRefusal(
      'not-found',
      decideRegistration(await newPro('coach'), registrationId, 'accept'),
    );
  });

  test('a lapsed organizer cannot accept', async () => {
    const registrationId = await signUp(await newProgram(coach));
    const afterTrial = later(new Date(), 22 * dayMs);

    await expectRefusal(
      'pro-lapsed',
      decideRegistration(coach, registrationId, 'accept', afterTrial),
    );
  });

  test('refuses a withdrawn registration', async () => {
    const registrationId = await signUp(await newProgram(coach));
    await withdrawRegistration(family, registrationId);

    await expectRefusal('withdrawn', decideRegistration(coach, registrationId, 'accept'));
  });
});

describe('withdrawRegistration', () => {
  test('refuses another family', async () => {
    const registrationId = await signUp(await newProgram(coach));
    await expectRefusal('not-found', withdrawRegistration(otherFamily, registrationId));
  });

  test.each([
    ['camp', 29, 'void'],
    ['camp', 31, 'open'],
    ['facility', 13, 'void'],
    ['facility', 15, 'open'],
  ])('from a %s after %i days leaves the invoice %s', async (type, dayCount, expected) => {
    const withdrawalTime = `${getDayFromToday(dayCount)}T18:00:00Z`;
    const { registrationId } = await createAcceptedRegistration({ type });
    const { id: invoiceId } = await readInvoice(registrationId);

    await withdrawRegistration(family, registrationId, withdrawalTime);

    expect((await readStored('invoices', invoiceId)).status).toBe(expected);
  });
});

describe('changing a program', () => {
  test('new dates reach its registrations', async () => {
    const { listingId, registrationId } = await createAcceptedRegistration();
    const endDate = getDayFromToday(36);

    await newProgram(coach, { listingId, endDate });

    expect((await readStored('registrations', registrationId)).program.endDate).toBe(endDate);
  });

  test('a new address notifies each family once', async () => {
    const listingId = await newProgram(coach);
    const registrationId = await signUp(listingId);

    const input = buildCampInput({ listingId, address: '5 Elm St' });
    await coach.call('saveListing', input);
    await coach.call('saveListing', input);

    expect(await readNoticeTitles(family, `/registration/${registrationId}`)).toEqual([
      'Summer Skills Camp has changed',
    ]);
  });

  test('deleting it cancels its registrations and their invoices', async () => {
    const { listingId, registrationId } = await createAcceptedRegistration();

    await callAt(new Date(), coach)('deleteListing', { listingId });

    expect((await readStored('registrations', registrationId)).cause).toBe('cancellation');
    expect((await readInvoice(registrationId)).status).toBe('void');
  });
});
