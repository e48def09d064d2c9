import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { devAction } from '../../../dev/devAction';
import { createCompletedBooking, createRequestedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { prepareDeliveryInput } from '../../support/media';
import { addChild, newChildLogin, newParent, newPro } from '../../support/people';
import { photoFile, videoFile } from './sampleFiles';

async function createParticipants() {
  const [pro, parent] = await Promise.all([newPro('media', { ratesCents: 9000 }), newParent()]);
  return { pro, parent, childId: await addChild(parent) };
}

async function downloadFile(phone, tileName) {
  await phone.tap(tileName);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Download$/),
  ]);
  await phone.tap('Close');
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('a gig goes from proposal to downloaded files with the same bytes', async ({ open }) => {
  const { pro, parent } = await createParticipants();
  const parentPhone = await open(parent, { path: `/listing/${pro.uid}` });
  await parentPhone.tap('Book');
  await parentPhone.pickDate('Date', getDayFromToday(5));
  await parentPhone.pickTime('Starts', '10:00');
  await parentPhone.select('Length', '1 hour 30 min');
  await parentPhone.fill({ Place: 'Oak Park, Field 3' });
  await parentPhone.expectText('$135');
  await parentPhone.audit('propose-gig');
  await parentPhone.tap('Send request');
  await parentPhone.page.waitForURL('**/booking/*');
  const bookingId = parentPhone.page.url().split('/').at(-1);

  const proPhone = await open(pro, { path: `/booking/${bookingId}` });
  await proPhone.tap('Confirm');
  await parentPhone.expectText(/^Confirmed$/);
  await devAction('finishBooking', bookingId);

  await proPhone.tap('Back');
  await proPhone.tab('Profile');
  await proPhone.tap('Deliveries');
  await proPhone.expectText('To deliver');
  await proPhone.audit('completed-gigs');
  await proPhone.tap('Robin');
  await proPhone.upload('Add photos or videos', [photoFile, videoFile]);
  await proPhone.expectText('1 photo and 1 video');

  await parentPhone.tap('Photos and videos');
  await parentPhone.expectText('1 photo and 1 video');
  await parentPhone.audit('delivery');
  const photo = await downloadFile(parentPhone, /^Photo \d/);
  const video = await downloadFile(parentPhone, /^Video \d/);
  expect([photo.name, video.name]).toEqual([photoFile.name, videoFile.name]);
  expect(photo.buffer.equals(photoFile.buffer)).toBe(true);
  expect(video.buffer.equals(videoFile.buffer)).toBe(true);
});

test('a 40 MB video is delivered with the same bytes', async ({ open }, testInfo) => {
  const { pro, parent, childId } = await createParticipants();
  const bookingId = await createCompletedBooking(pro, parent, childId);
  const videoPath = testInfo.outputPath('reel.webm');
  const content = Buffer.concat([videoFile.buffer, randomBytes(40 * 1024 ** 2)]);
  await writeFile(videoPath, content);

  const phone = await open(pro, { path: `/delivery/${bookingId}` });
  await phone.expectText('up to 10 GB each');
  await phone.upload('Add photos or videos', videoPath);
  await expect(phone.control('button', /^Video \d/)).toBeVisible({ timeout: 90_000 });
  const video = await downloadFile(phone, /^Video \d/);
  expect(video.buffer.equals(content)).toBe(true);

  // Test uploads stay in the dev media directory unless they are removed.
  await phone.tap(/^Video \d/);
  await phone.tap('Remove');
  await phone.tap('Remove video');
  await phone.expectText('No files yet');
});

test('the proposal form warns when the pro is already booked', async ({ open }) => {
  const { pro, parent, childId } = await createParticipants();
  const day = getDayFromToday(5);
  await createRequestedBooking(pro, parent, childId, { day, time: '16:00' });
  const phone = await open(parent, { path: `/listing/${pro.uid}` });
  await phone.tap('Book');
  await phone.pickDate('Date', day);
  await phone.pickTime('Starts', '16:30');
  await phone.expectText('This pro is already booked then.');
});

test('a parent downloads a whole delivery from the Family tab', async ({ open }) => {
  const { pro, parent, childId } = await createParticipants();
  const bookingId = await createCompletedBooking(pro, parent, childId);
  const fileNames = ['first.svg', 'second.svg'];
  for (const name of fileNames) {
    await pro.call('deliverFile', await prepareDeliveryInput(pro, bookingId, { name }));
  }

  const phone = await open(parent);
  await phone.tab('Family');
  await phone.tap('Photos and videos');
  await phone.expectText('2 photos from Jo Park');
  await phone.audit('deliveries');

  const downloadedNames = [];
  phone.page.on('download', (download) => downloadedNames.push(download.suggestedFilename()));
  await phone.tap(/2 photos from Jo Park/);
  await phone.tap('Download all');
  await expect.poll(() => downloadedNames).toEqual(fileNames);
});

test('a child sees a delivery only while the media permission is on', async ({ open }) => {
  const { pro, parent, childId } = await createParticipants();
  const bookingId = await createCompletedBooking(pro, parent, childId);
  await pro.call('deliverFile', await prepareDeliveryInput(pro, bookingId));
  const setMediaPermission = (allowed) =>
    parent.call('setChildPermission', { childId, permission: 'media', allowed });

  const phone = await open(await newChildLogin(childId));
  await phone.tab('Media');
  await phone.expectText('Ask your parent');

  await setMediaPermission(true);
  await phone.expectText('1 photo from Jo Park');
  await phone.audit('child-media');
  await phone.tap('Robin');
  await phone.tap('Photo 1');
  await expect(phone.control('button', 'Report')).toBeVisible();
  await expect(phone.control('button', 'Download')).toBeHidden();

  await setMediaPermission(false);
  await phone.expectText('Ask your parent');
  await expect(phone.page.locator('img[src*="devMedia"]')).toHaveCount(0);
});
