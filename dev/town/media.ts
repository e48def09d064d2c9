import { readFile } from 'node:fs/promises';
import type { StoredFile } from '../../data/media/calls';
import type { Album } from '../../data/media/records';
import { getItemDirectory } from '../../domain/media/paths';
import { dayIn, dayMs, instantAt, later, minuteMs, shiftDay } from '../../domain/time';
import { ref } from '../../functions/core/store';
import { actAs } from '../actAs';
import { mediaDirectory } from '../functions/mediaDirectory';
import { getDevMediaUrl } from '../mediaUrl';
import {
  clipPath,
  clipSeconds,
  deliverySamples,
  portfolioSamples,
  type Sample,
} from './artwork/samples';
import { drawScene } from './artwork/scene';
import { townZone } from './cast';
import { seedCompletedBooking } from './completedBooking';

const pastGigs = [
  { bookingId: 'gig-mateo', proId: 'cole', childId: 'mateo', daysAgo: 20 },
  { bookingId: 'gig-maya', proId: 'priya', childId: 'maya', daysAgo: 13 },
  { bookingId: 'gig-nadia', proId: 'priya', childId: 'nadia', daysAgo: 2 },
] as const;

const [, deliveredGig] = pastGigs;

function seedPastGig({ daysAgo, ...gig }: (typeof pastGigs)[number]): Promise<void> {
  const start = instantAt(shiftDay(dayIn(new Date(), townZone), -daysAgo), '10:00', townZone);
  return seedCompletedBooking({
    ...gig,
    kind: 'media',
    start: start.toISOString(),
    end: later(start, 90 * minuteMs).toISOString(),
    place: 'Brushy Creek Sports Park, Field 2',
  });
}

async function storeFile(path: string, content: Uint8Array): Promise<string> {
  await mediaDirectory.write(path, content);
  return getDevMediaUrl(path);
}

async function storeSample(album: Album, itemId: string, sample: Sample): Promise<StoredFile> {
  const directory = getItemDirectory({ ...album, id: itemId });
  const image = Buffer.from(drawScene(sample));
  const imageUrl = await storeFile(`${directory}/file.svg`, image);
  if (!sample.isVideo) {
    return {
      type: 'photo',
      url: imageUrl,
      thumbnailUrl: imageUrl,
      name: `${itemId}.svg`,
      mimeType: 'image/svg+xml',
      bytes: image.length,
      seconds: null,
    };
  }
  const clip = await readFile(clipPath);
  return {
    type: 'video',
    url: await storeFile(`${directory}/file.webm`, clip),
    thumbnailUrl: imageUrl,
    name: `${itemId}.webm`,
    mimeType: 'video/webm',
    bytes: clip.length,
    seconds: clipSeconds,
  };
}

async function seedPortfolio(ownerId: string, samples: Sample[]): Promise<void> {
  const album = { ownerId, bookingId: null };
  for (const [index, sample] of samples.entries()) {
    const id = `${ownerId}-portfolio-${index + 1}`;
    const file = await storeSample(album, id, sample);
    const createdAt = later(new Date(), -(index + 1) * dayMs);
    await ref('mediaItems', id).set({ ...album, ...file, id, caption: sample.caption, createdAt });
  }
}

async function seedDelivery(): Promise<void> {
  const { bookingId, proId, daysAgo } = deliveredGig;
  const deliveredAt = later(new Date(), (2 - daysAgo) * dayMs);
  for (const [index, sample] of deliverySamples.entries()) {
    const itemId = `game-day-${index + 1}`;
    const file = await storeSample({ ownerId: proId, bookingId }, itemId, sample);
    const callAsPro = actAs(proId, { now: later(deliveredAt, index * minuteMs) });
    await callAsPro('deliverFile', { ...file, itemId, bookingId });
    await callAsPro('captionDeliveredFile', { itemId, caption: sample.caption });
  }
}

export async function seedMedia(): Promise<void> {
  for (const [ownerId, samples] of Object.entries(portfolioSamples)) {
    await seedPortfolio(ownerId, samples);
  }
  for (const gig of pastGigs) await seedPastGig(gig);
  await seedDelivery();
}
