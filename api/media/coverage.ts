import { query, where } from 'firebase/firestore';
import { noFilters, type NearbyListing } from '../../data/discover/search';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { findGigRefusal } from '../../domain/booking/gigs';
import { isOpenToFamilies } from '../../domain/discover/visibility';
import { coverageRadiusMiles, getCoverageSpan, getScheduleKey } from '../../domain/media/coverage';
import { dayIn } from '../../domain/time';
import { placeOfZip } from '../../domain/zips';
import { fetchCommitments } from '../booking/schedule';
import { createListingFinder } from '../discover/search';
import { fetched, liveList } from '../source';
import { records } from '../store';

const batchSize = 12;
const maxCheckedCount = 96;

async function isProAvailable(listing: NearbyListing, game: TeamEvent): Promise<boolean> {
  const { ownerId, timeZone } = listing;
  const now = new Date();
  if (!isOpenToFamilies(listing, now)) return false;
  const span = getCoverageSpan(game);
  const days = { first: dayIn(span.start, timeZone), last: dayIn(span.end, timeZone) };
  const commitments = await fetchCommitments(ownerId, days);
  return findGigRefusal(span, { ...commitments, timeZone }, now) === null;
}

/** Checks pros nearest first, until `batchSize` are available or `maxCheckedCount` were checked. */
async function fetchAvailablePros(zip: string, game: TeamEvent): Promise<NearbyListing[]> {
  const fetchNearest = await createListingFinder({
    ...noFilters,
    type: 'media',
    miles: coverageRadiusMiles,
    text: '',
    origin: await placeOfZip(zip),
  });
  const availablePros: NearbyListing[] = [];
  for (let offset = 0; offset < maxCheckedCount; offset += batchSize) {
    const batch = (await fetchNearest(offset + batchSize)).slice(offset);
    const availability = await Promise.all(batch.map((listing) => isProAvailable(listing, game)));
    availablePros.push(...batch.filter((_, index) => availability[index]));
    if (batch.length < batchSize || availablePros.length >= batchSize) break;
  }
  return availablePros;
}

/** Media pros near `zip` who are free for the whole of `game`, nearest first. */
export const watchAvailablePros = (zip: string, game: TeamEvent) =>
  fetched(`available-media-pros/${zip}/${getScheduleKey(game)}`, () =>
    fetchAvailablePros(zip, game),
  );

export const watchGameGigs = (guardianId: string, eventId: string) =>
  liveList(
    `bookings/for-game/${eventId}`,
    query(
      records('bookings'),
      where('guardianIds', 'array-contains', guardianId),
      where('eventId', '==', eventId),
    ),
  );
