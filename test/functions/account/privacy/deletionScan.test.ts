import { noPermissions } from '../../../../data/family/records';
import { devServices } from '../../../../dev/functions/services';
import { hourMs } from '../../../../domain/time';
import { readAuthEmail } from '../../../../functions/account/privacy/authAccounts';
import { collection, readAll, ref } from '../../../../functions/core/store';
import { callAt, expectRefusal, readStored, runJob } from '../../../support/backend';
import { findDocuments, getCollectionNames } from '../../../support/databaseScan';
import { addGuardian } from '../../../support/family';
import {
  addHistory,
  createAdults,
  createChild,
  createLateNotice,
  getPersonalTerms,
  settleInvoices,
} from '../../../support/history';

async function readNoticesSince(person, since) {
  const notices = await readAll(collection('notices').where('userId', '==', person.uid));
  return notices.filter(({ createdAt }) => createdAt >= since);
}

describe('after a parent deletes their account', () => {
  let parent, trainer, guardian, erasedChild, sharedChild, erasedHistory, sharedHistory;
  let terms, initialMatches, deletedAt;

  beforeAll(async () => {
    const adults = await createAdults();
    ({ parent, trainer } = adults);
    erasedChild = await createChild(parent);
    sharedChild = await createChild(parent);
    guardian = await addGuardian(parent, [sharedChild.id]);
    erasedHistory = await addHistory(adults, erasedChild);
    sharedHistory = await addHistory(adults, sharedChild);
    await settleInvoices([adults.coach, trainer, adults.mediaPro]);

    terms = [...getPersonalTerms(parent), erasedChild.name];
    initialMatches = await findDocuments(terms);
    deletedAt = new Date();
    await parent.call('deleteAccount', {});
  });

  test('the scan had found their data in collections and subcollections', () => {
    expect(getCollectionNames(initialMatches)).toEqual(
      expect.arrayContaining(['users', 'invoices', 'invitations', 'messages', 'medicalNotes']),
    );
  });

  test('no document contains their name or email, or the erased child’s name', async () => {
    expect(await findDocuments(terms)).toEqual([]);
  });

  test('the Auth account is deleted', async () => {
    expect(await readAuthEmail(parent.uid)).toBeNull();
  });

  test('both child logins are deleted', async () => {
    expect(await readStored('users', erasedHistory.loginUserId)).toBeUndefined();
    expect(await readStored('users', sharedHistory.loginUserId)).toBeUndefined();
  });

  test('a child with another guardian passes to that guardian', async () => {
    expect(await readStored('children', sharedChild.id)).toMatchObject({
      parentId: guardian.uid,
      guardianIds: [guardian.uid],
      loginUserId: null,
      permissions: noPermissions,
    });
  });

  test('the future booking is cancelled and the trainer is notified', async () => {
    const bookingId = erasedHistory.futureBookingId;
    expect(await readStored('bookings', bookingId)).toMatchObject({ status: 'cancelled' });
    expect(await readNoticesSince(trainer, deletedAt)).toContainEqual(
      expect.objectContaining({ path: `/booking/${bookingId}` }),
    );
  });

  test('their reviews still count in the trainer’s rating', async () => {
    expect(await readStored('proProfiles', trainer.uid)).toMatchObject({ ratingCount: 2 });
  });

  test('the repeated erasure removes a name that a late trigger wrote back', async () => {
    await ref('bookings', sharedHistory.futureBookingId).update({ parentName: parent.name });
    await runJob('retryTasks', Date.now() + hourMs, [`user-erasure-${parent.uid}`]);
    expect(await findDocuments(terms)).toEqual([]);
  });
});

describe('after pros delete their accounts', () => {
  let adults, history, deletedAt;

  beforeAll(async () => {
    adults = await createAdults();
    const { parent, coach, trainer, mediaPro } = adults;
    history = await addHistory(adults, await createChild(parent));
    await settleInvoices([coach, trainer, mediaPro]);
    deletedAt = new Date();
    await coach.call('deleteAccount', {});
    await trainer.call('deleteAccount', {});
  });

  test.each(['coach', 'trainer'])(
    'no document contains the %s’s name, email or handles',
    async (role) => {
      expect(await findDocuments(getPersonalTerms(adults[role]))).toEqual([]);
    },
  );

  test.each(['coach', 'trainer'])(
    'the repeated erasure removes a late notice about the %s',
    async (role) => {
      const { uid, name } = adults[role];
      await createLateNotice(adults.parent, { id: uid, name });
      await runJob('retryTasks', Date.now() + hourMs, [`user-erasure-${uid}`]);
      expect(await findDocuments([name])).toEqual([]);
    },
  );

  test('the future booking is cancelled and the family is notified', async () => {
    const bookingId = history.futureBookingId;
    expect(await readStored('bookings', bookingId)).toMatchObject({ status: 'cancelled' });
    expect(await readNoticesSince(adults.parent, deletedAt)).toContainEqual(
      expect.objectContaining({ path: `/booking/${bookingId}` }),
    );
  });

  test('the future event is cancelled and the family is notified', async () => {
    expect(await readStored('events', history.eventId)).toMatchObject({ status: 'cancelled' });
    expect(await readNoticesSince(adults.parent, deletedAt)).toContainEqual(
      expect.objectContaining({ path: expect.stringContaining(history.teamId) }),
    );
  });

  describe('when a deletion is interrupted', () => {
    beforeAll(async () => {
      const mediaStore = { remove: () => Promise.reject(new Error('Storage timeout')) };
      const call = callAt(Date.now(), adults.mediaPro, { ...devServices, mediaStore });
      await expect(call('deleteAccount', {})).rejects.toThrow('Storage timeout');
    });

    test('the account has already lost access', () =>
      expectRefusal('signed-out', adults.mediaPro.call('exportData', {})));

    test('finishAccountDeletions completes it', async () => {
      await runJob('finishAccountDeletions', Date.now() + hourMs, [adults.mediaPro.uid]);
      expect(await findDocuments(getPersonalTerms(adults.mediaPro))).toEqual([]);
    });
  });
});
