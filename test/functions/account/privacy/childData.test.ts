import { devServices } from '../../../../dev/functions/services';
import { getChildSpending } from '../../../../domain/money/spending';
import { hourMs } from '../../../../domain/time';
import { ref } from '../../../../functions/core/store';
import { callAt, expectRefusal, readStored, runJob } from '../../../support/backend';
import { createConfirmedBooking, createFamily } from '../../../support/booking';
import { findDocuments } from '../../../support/databaseScan';
import { addGuardian, createChildLogin } from '../../../support/family';
import { addHistory, createAdults, createChild, createLateNotice } from '../../../support/history';
import { addChild, newParent, newPro } from '../../../support/people';

let adults, child, sibling, history;

beforeAll(async () => {
  adults = await createAdults();
  child = await createChild(adults.parent);
  sibling = await createChild(adults.parent);
  history = await addHistory(adults, child);
});

describe('exportData', () => {
  const exportAs = async (person, input) => (await person.call('exportData', input)).json;

  test('an account export includes the profile and every managed child', async () => {
    const { profile, children } = JSON.parse(await exportAs(adults.parent, {}));
    expect(profile).toMatchObject({ name: adults.parent.name, email: adults.parent.email });
    const childNames = children.map((exported) => exported.profile.firstName);
    expect(childNames.sort()).toEqual([child.name, sibling.name].sort());
  });

  test.each([
    ['teams', 'carries an EpiPen'],
    ['schedule', 'Río Rovers'],
    ['programs', 'Summer Skills Camp'],
    ['booking', 'Milburn Park'],
    ['money', 'Dues for'],
    ['media', '/deliveries/'],
    ['messages', 'This is'],
  ])('a child export includes the %s area', async (_, expectedText) => {
    expect(await exportAs(adults.parent, { childId: child.id })).toContain(expectedText);
  });

  test.each(['coach', 'trainer', 'mediaPro'])(
    'a %s export includes the payment handles',
    async (role) => {
      const { proProfile } = JSON.parse(await exportAs(adults[role], {}));
      expect(Object.values(proProfile.paymentMethods)).toEqual(
        expect.arrayContaining(adults[role].handles),
      );
    },
  );

  test('a child export omits siblings', async () => {
    expect(await exportAs(adults.parent, { childId: sibling.id })).not.toContain(child.name);
  });

  test('the child’s coach cannot export the child', () =>
    expectRefusal('not-found', exportAs(adults.coach, { childId: child.id })));
});

describe('eraseChild, with invoices open', () => {
  beforeAll(() => adults.parent.call('eraseChild', { childId: child.id }));

  test('leaves the child’s name in no document', async () => {
    expect(await findDocuments([child.name])).toEqual([]);
  });

  test('repeats later, which removes a late notice about the child', async () => {
    await createLateNotice(adults.coach, child);
    await runJob('retryTasks', Date.now() + hourMs, [`child-erasure-${child.id}`]);
    expect(await findDocuments([child.name])).toEqual([]);
  });

  test('deletes the login', async () => {
    expect(await readStored('users', history.loginUserId)).toBeUndefined();
  });

  test('cancels future bookings', async () => {
    expect(await readStored('bookings', history.futureBookingId)).toMatchObject({
      status: 'cancelled',
    });
  });

  test('keeps siblings', async () => {
    expect(await readStored('children', sibling.id)).toMatchObject({ firstName: sibling.name });
  });
});

describe('a suspended parent', () => {
  let parent, childId;

  beforeAll(async () => {
    parent = await newParent();
    childId = await addChild(parent);
    await ref('users', parent.uid).update({ suspendedAt: new Date() });
  });

  test('can export a child', async () => {
    const { json } = await parent.call('exportData', { childId });
    expect(JSON.parse(json).profile).toMatchObject({ firstName: 'Robin' });
  });

  test('cannot export the account', () =>
    expectRefusal('suspended', parent.call('exportData', {})));

  test('can erase a child', async () => {
    await parent.call('eraseChild', { childId });
    expect(await readStored('children', childId)).toBeUndefined();
  });
});

test('finishChildErasures completes an interrupted erasure', async () => {
  const { id: childId, name } = await createChild(adults.parent);
  await createChildLogin(adults.parent, childId);
  const mediaStore = { remove: () => Promise.reject(new Error('Storage timeout')) };
  const call = callAt(Date.now(), adults.parent, { ...devServices, mediaStore });
  await expect(call('eraseChild', { childId })).rejects.toThrow('Storage timeout');

  await runJob('finishChildErasures', Date.now() + hourMs, [childId]);
  expect(await findDocuments([name])).toEqual([]);
});

describe('after one of two children on a $120 booking is erased', () => {
  let parent, guardian, bookingId;

  beforeAll(async () => {
    parent = await createFamily('Pat Lee', ['Maya', 'Leo']);
    guardian = await addGuardian(parent, [parent.childId]);
    bookingId = await createConfirmedBooking(await newPro('trainer'), parent, parent.childIds);
    await parent.call('eraseChild', { childId: parent.childIds[1] });
  });

  test('a guardian of only the remaining child can read the booking', async () => {
    expect((await readStored('bookings', bookingId)).guardianIds).toContain(guardian.uid);
  });

  test('the remaining child’s spending counts $60 of its invoice', async () => {
    const invoice = await readStored('invoices', `booking-${bookingId}`);
    expect(getChildSpending(parent.childId, [invoice]).trainer).toBe(6000);
  });
});
