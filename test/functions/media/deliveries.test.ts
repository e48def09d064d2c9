import { deliveryFileLimit, maxFilesInDelivery } from '../../../data/media/limits';
import { devServices } from '../../../dev/functions/services';
import { hourMs, later } from '../../../domain/time';
import { bookingLifecycle } from '../../../functions/booking/lifecycle';
import { collection, readAll, ref } from '../../../functions/core/store';
import { mediaLifecycle } from '../../../functions/media/lifecycle';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { addGuardian } from '../../support/family';
import { createPortfolioItem, isFileStored, prepareDeliveryInput } from '../../support/media';
import { endTrial, newParent, newPro } from '../../support/people';
import {
  createFamily,
  insertCompletedBooking,
  removeReportedContent,
  submitReport,
} from './fixtures';

let pro, lapsedPro, family;

beforeAll(async () => {
  [pro, lapsedPro, family] = await Promise.all([newPro('media'), newPro('media'), createFamily()]);
  await endTrial(lapsedPro);
});

/** Returns the stored `mediaItems` record. */
async function deliverFile(gig, overrides = {}, caller = pro) {
  const input = await prepareDeliveryInput(caller, gig.id, overrides);
  await caller.call('deliverFile', input);
  return readStored('mediaItems', input.itemId);
}

describe('deliverFile', () => {
  test('creates a delivery for the family with the first file as its cover', async () => {
    const gig = await insertCompletedBooking(pro, family);
    const firstItem = await deliverFile(gig);
    await deliverFile(gig, { type: 'video', mimeType: 'video/mp4', seconds: 12 });
    expect(await readStored('deliveries', gig.id)).toMatchObject({
      guardianIds: [family.uid],
      childIds: family.childIds,
      counts: { photo: 1, video: 1 },
      coverUrl: firstItem.thumbnailUrl,
    });
  });

  test('counts a file once when the same call is sent twice concurrently', async () => {
    const gig = await insertCompletedBooking(pro, family);
    const input = await prepareDeliveryInput(pro, gig.id);
    await Promise.all([pro.call('deliverFile', input), pro.call('deliverFile', input)]);
    expect((await readStored('deliveries', gig.id)).counts).toEqual({ photo: 1, video: 0 });
  });

  test('counts every file of a concurrent batch', async () => {
    const gig = await insertCompletedBooking(pro, family);
    await Promise.all([deliverFile(gig), deliverFile(gig), deliverFile(gig)]);
    expect((await readStored('deliveries', gig.id)).counts).toEqual({ photo: 3, video: 0 });
  });

  test('sends one notice for the files of one day', async () => {
    const gig = await insertCompletedBooking(pro, family);
    const call = callAt(new Date(), pro);
    await call('deliverFile', await prepareDeliveryInput(pro, gig.id));
    await call('deliverFile', await prepareDeliveryInput(pro, gig.id));
    const notices = await readAll(collection('notices').where('path', '==', `/delivery/${gig.id}`));
    expect(notices).toMatchObject([{ userId: family.uid, title: 'Jo Park delivered new files' }]);
  });

  test('accepts a lapsed pro', async () => {
    const gig = await insertCompletedBooking(lapsedPro, family);
    expect(await deliverFile(gig, {}, lapsedPro)).toMatchObject({ bookingId: gig.id });
  });

  test('rejects a pro whose background check was rejected', async () => {
    const rejectedPro = await newPro('media', { verifyStatus: 'rejected' });
    const gig = await insertCompletedBooking(rejectedPro, family);
    await expectRefusal('pro-barred', deliverFile(gig, {}, rejectedPro));
  });

  test('rejects a gig that has not ended', async () => {
    const inProgress = { status: 'confirmed', end: later(new Date(), hourMs) };
    const gig = await insertCompletedBooking(pro, family, inProgress);
    await expectRefusal('not-completed', deliverFile(gig));
  });

  test('rejects the gig of another pro', async () => {
    const gig = await insertCompletedBooking(lapsedPro, family);
    await expectRefusal('not-found', deliverFile(gig));
  });

  test('rejects an item id that belongs to another album', async () => {
    const gig = await insertCompletedBooking(pro, family);
    const otherItem = await createPortfolioItem(lapsedPro);
    await expectRefusal('not-found', deliverFile(gig, { itemId: otherItem.id }));
  });

  test.each([
    ['an oversized file', { bytes: deliveryFileLimit.maxBytes + 1 }],
    ['an empty file', { bytes: 0 }],
    ['a file that is not a photo or video', { mimeType: 'text/html' }],
    ['a malformed URL', { url: 'goal.jpg' }],
  ])('rejects %s', async (_, overrides) => {
    const gig = await insertCompletedBooking(pro, family);
    await expectRefusal('invalid-input', deliverFile(gig, overrides));
  });

  test('rejects a file beyond the delivery limit', async () => {
    const gig = await insertCompletedBooking(pro, family);
    await deliverFile(gig);
    await ref('deliveries', gig.id).update({ counts: { photo: maxFilesInDelivery, video: 0 } });
    await expectRefusal('delivery-full', deliverFile(gig));
  });
});

describe('captionDeliveredFile', () => {
  test('stores the caption', async () => {
    const { id: itemId } = await deliverFile(await insertCompletedBooking(pro, family));
    await pro.call('captionDeliveredFile', { itemId, caption: 'The winner' });
    expect((await readStored('mediaItems', itemId)).caption).toBe('The winner');
  });

  test('rejects another pro', async () => {
    const { id: itemId } = await deliverFile(await insertCompletedBooking(pro, family));
    const call = lapsedPro.call('captionDeliveredFile', { itemId, caption: 'Mine' });
    await expectRefusal('not-found', call);
  });
});

describe('removeMediaItem', () => {
  test('updates the count and the cover once when repeated', async () => {
    const gig = await insertCompletedBooking(pro, family);
    const firstItem = await deliverFile(gig);
    const secondItem = await deliverFile(gig);
    await pro.call('removeMediaItem', { itemId: firstItem.id });
    await pro.call('removeMediaItem', { itemId: firstItem.id });
    expect(await readStored('deliveries', gig.id)).toMatchObject({
      counts: { photo: 1, video: 0 },
      coverUrl: secondItem.thumbnailUrl,
    });
  });

  test('deletes the stored file', async () => {
    const item = await deliverFile(await insertCompletedBooking(pro, family));
    expect(isFileStored(item)).toBe(true);
    await pro.call('removeMediaItem', { itemId: item.id });
    expect(isFileStored(item)).toBe(false);
  });

  test('deletes the delivery with its last file', async () => {
    const item = await deliverFile(await insertCompletedBooking(pro, family));
    await pro.call('removeMediaItem', { itemId: item.id });
    expect(await readStored('deliveries', item.bookingId)).toBeUndefined();
  });

  test('rejects another pro', async () => {
    const item = await deliverFile(await insertCompletedBooking(pro, family));
    await expectRefusal('not-found', lapsedPro.call('removeMediaItem', { itemId: item.id }));
  });
});

describe('a reported item that its owner removes', () => {
  let item, reportId;

  beforeEach(async () => {
    item = await createPortfolioItem(pro);
    reportId = await submitReport(family, 'media', item.id);
    await pro.call('removeMediaItem', { itemId: item.id });
  });

  test('leaves the portfolio', async () => {
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
  });

  test('keeps its file until the report is decided', async () => {
    expect(isFileStored(item)).toBe(true);
    await removeReportedContent(reportId);
    expect(isFileStored(item)).toBe(false);
  });
});

describe('media reports', () => {
  test('an admin can remove a reported portfolio item', async () => {
    const item = await createPortfolioItem(pro);
    await removeReportedContent(await submitReport(family, 'media', item.id));
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
    expect(isFileStored(item)).toBe(false);
  });

  test('the client can report a delivered file', async () => {
    const item = await deliverFile(await insertCompletedBooking(pro, family));
    const report = await readStored('reports', await submitReport(family, 'media', item.id));
    expect(report).toMatchObject({ accusedId: pro.uid, evidence: [{ mediaUrl: item.url }] });
  });

  test('another family cannot report a delivered file', async () => {
    const item = await deliverFile(await insertCompletedBooking(pro, family));
    await expectRefusal('not-found', submitReport(await newParent(), 'media', item.id));
  });
});

describe('account changes', () => {
  test('a removed guardian loses access to the delivery', async () => {
    const client = await createFamily();
    const [childId] = client.childIds;
    const guardian = await addGuardian(client, [childId]);
    const guardianIds = [client.uid, guardian.uid];
    const item = await deliverFile(await insertCompletedBooking(pro, client, { guardianIds }));
    await client.call('removeGuardian', { childId, guardianId: guardian.uid });
    expect((await readStored('deliveries', item.bookingId)).guardianIds).toEqual([client.uid]);
  });

  test('erasing the only child of a gig deletes the delivery and its files', async () => {
    const client = await createFamily();
    const item = await deliverFile(await insertCompletedBooking(pro, client));
    await client.call('eraseChild', { childId: client.childIds[0] });
    expect(await readStored('deliveries', item.bookingId)).toBeUndefined();
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
    expect(isFileStored(item)).toBe(false);
  });

  test('a late childChanged hook does not hide a delivery from the child’s erasure', async () => {
    const client = await createFamily();
    const item = await deliverFile(await insertCompletedBooking(pro, client));
    const child = await readStored('children', client.childIds[0]);
    const context = { now: new Date(), services: devServices };

    await bookingLifecycle.eraseChild(context, child);
    await mediaLifecycle.childChanged(context, child);
    await mediaLifecycle.eraseChild(context, child);

    expect(isFileStored(item)).toBe(false);
  });

  test('erasing one of two children removes only that name from the delivery', async () => {
    const client = await createFamily(['Robin', 'Sky']);
    const [robinId, skyId] = client.childIds;
    const gig = await insertCompletedBooking(pro, client);
    const item = await deliverFile(gig, { name: 'Robin and Sky.jpg' });
    await client.call('eraseChild', { childId: robinId });
    expect((await readStored('deliveries', gig.id)).childNames).toEqual({ [skyId]: 'Sky' });
    expect((await readStored('mediaItems', item.id)).name).toBe('… and Sky.jpg');
  });

  test('deleting the account of a media pro deletes the portfolio', async () => {
    const deletedPro = await newPro('media', { verifyStatus: 'not_started' });
    const item = await createPortfolioItem(deletedPro);
    await deletedPro.call('deleteAccount', {});
    expect(await readStored('mediaItems', item.id)).toBeUndefined();
    expect(isFileStored(item)).toBe(false);
  });
});
