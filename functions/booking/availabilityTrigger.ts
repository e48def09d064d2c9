import { unique } from '../../domain/lists';
import type { Context } from '../core/context';
import { readAll } from '../core/store';
import { onWrite } from '../core/trigger';
import { updateListing } from '../discover/listingStore';
import { queryWindows } from './schedule';
import { announceOpenSeats } from './seatAlerts';

function updateListingPrices(context: Context, trainerId: string) {
  return updateListing(context, { id: trainerId, ownerId: trainerId }, async (stored, _, tx) => {
    const windows = await readAll(queryWindows(trainerId), tx);
    const prices = unique(windows.map(({ priceCents }) => priceCents));
    return stored && { ...stored, windowPricesCents: prices.sort((a, b) => a - b) };
  });
}

export const onAvailabilityWritten = onWrite('availability', async (context, { before, after }) => {
  const window = after ?? before;
  if (window && before?.priceCents !== after?.priceCents)
    await updateListingPrices(context, window.trainerId);
  if (after) await announceOpenSeats(context, after.trainerId);
});
