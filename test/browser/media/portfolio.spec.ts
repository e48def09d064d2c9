import { writeFile } from 'node:fs/promises';
import { portfolioFileLimit } from '../../../data/media/limits';
import { expect, test } from '../../support/browser';
import { createPortfolioItem, isFileStored } from '../../support/media';
import { newParent, newPro } from '../../support/people';
import { photoFile, videoFile } from './sampleFiles';

async function openOwnPortfolio(open, pro) {
  const phone = await open(pro);
  await phone.tab('Profile');
  await phone.tap('Portfolio');
  return phone;
}

test('a media pro uploads a photo and a video, and plays the video', async ({ open }) => {
  const phone = await openOwnPortfolio(open, await newPro('media'));
  await phone.expectText('Show your best work', 'up to 30 MB each');
  await phone.upload('Add photos or videos', [photoFile, videoFile]);

  const thumbnailSelector = 'img[src$="thumbnail.jpg"]';
  await expect(phone.control('button', /^Photo \d/).locator(thumbnailSelector)).toBeVisible();
  await expect(phone.control('button', /^Video \d/).locator(thumbnailSelector)).toBeVisible();

  await phone.tap(/^Video \d/);
  const video = phone.page.locator('video');
  await video.press('Space');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});

test('a failed upload can be retried, unless the file is too large', async ({ open }, testInfo) => {
  const oversizedPath = testInfo.outputPath('full-game.mp4');
  await writeFile(oversizedPath, new Uint8Array(portfolioFileLimit.maxBytes + 1));
  const phone = await openOwnPortfolio(open, await newPro('media'));
  await phone.upload('Add photos or videos', oversizedPath);
  await phone.expectText('This file is over the 30 MB limit.');
  await expect(phone.control('button', 'Retry')).toBeHidden();

  await phone.page.route('**/devMedia/**', (route) => route.abort());
  await phone.upload('Add photos or videos', photoFile);
  await expect(phone.control('button', 'Retry goal.png')).toBeVisible();
  await phone.audit('portfolio-failed-uploads');

  await phone.page.unroute('**/devMedia/**');
  await phone.tap('Retry goal.png');
  await expect(phone.control('button', 'Photo 1')).toBeVisible();
  await phone.expectNoText('goal.png');
});

async function startStalledUpload(open) {
  const phone = await openOwnPortfolio(open, await newPro('media'));
  await phone.page.route('**/devMedia/**', () => {});
  await phone.upload('Add photos or videos', photoFile);
  await expect(phone.control('progressbar', 'Uploading goal.png')).toBeVisible();
  return phone;
}

test('after a restart, Home links to an interrupted upload', async ({ open }) => {
  const phone = await startStalledUpload(open);
  await phone.page.goto('/');
  await phone.page.unroute('**/devMedia/**');
  await phone.expectText('1 upload didn’t finish');
  await phone.audit('home-failed-uploads');
  await phone.tap('1 upload didn’t finish');
  await phone.expectText('Pinnie was closed before this finished.');
  await phone.audit('portfolio-restored-upload');

  // Unlike a phone's cached file, an object URL does not survive a reload.
  await phone.tap('Retry goal.png');
  await phone.expectText('This file can’t be read. Add it again.');
});

test('signing out with an unfinished upload needs confirmation', async ({ open }) => {
  const phone = await startStalledUpload(open);
  await phone.tap('Back');
  await phone.tab('Home');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.expectText('You have 1 unfinished upload');
  await phone.page.unroute('**/devMedia/**');
});

test('Escape in the viewer asks before discarding a typed caption', async ({ open }) => {
  const pro = await newPro('media');
  await createPortfolioItem(pro);
  const phone = await openOwnPortfolio(open, pro);
  await phone.tap('Photo 1');
  await phone.tap('Add a caption');
  await phone.fillSheet({ Caption: 'The winning goal' });
  // The modal gets its role, and handles Escape, only after it has faded in.
  await expect(phone.control('dialog', 'Photo')).toBeVisible();

  await phone.page.keyboard.press('Escape');

  await phone.expectText('Discard your changes?');
  await phone.audit('viewer-discard');
  await phone.tap('Keep editing');
  await expect(phone.control('textbox', 'Caption')).toHaveValue('The winning goal');
});

test('a media pro captions a photo and then removes it', async ({ open }) => {
  const pro = await newPro('media');
  const item = await createPortfolioItem(pro);
  const phone = await openOwnPortfolio(open, pro);

  await phone.tap('Photo 1');
  await phone.tap('Add a caption');
  await phone.fill({ Caption: 'The winning goal' });
  await phone.tap('Save caption');
  await expect(phone.control('button', 'Save caption')).toBeHidden();
  await phone.expectText('The winning goal');
  await phone.audit('viewer-owner');

  await phone.tap('Remove');
  await phone.tap('Remove photo');
  await phone.expectText('Show your best work');
  expect(isFileStored(item)).toBe(false);
});

test('a swipe to the left opens the next photo', async ({ open }) => {
  const pro = await newPro('media');
  await createPortfolioItem(pro);
  await createPortfolioItem(pro);
  const phone = await open(pro, { path: `/listing/${pro.uid}` });
  await phone.tap('Photo 1');
  await phone.expectText('1 of 2');

  await phone.page.mouse.move(300, 400);
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, 400, { steps: 10 });
  await phone.page.mouse.up();

  await phone.expectText('2 of 2');
});

test('a parent browses a portfolio from the listing and reports a photo', async ({ open }) => {
  const [pro, parent] = await Promise.all([newPro('media'), newParent()]);
  await createPortfolioItem(pro, { caption: 'Older photo' });
  await createPortfolioItem(pro, { caption: 'Newer photo' });
  const phone = await open(parent, { path: `/listing/${pro.uid}` });

  await phone.tap('Photo 1: Newer photo');
  await phone.tap('Next');
  await phone.expectText('Older photo', '2 of 2');
  await phone.tap(/^Report$/);
  await phone.choose('It’s not okay for kids');
  await phone.tap('Send report');
  await expect(phone.control('button', 'Done')).toBeVisible();
});
