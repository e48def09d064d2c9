import { AggregateField } from 'firebase-admin/firestore';
import type { Rating } from '../../../domain/booking/reviews/rating';
import { sum } from '../../../domain/lists';
import type { Context } from '../../core/context';
import { retryOnConflict } from '../../core/retryOnConflict';
import { collection, ref } from '../../core/store';
import { updateListing } from '../../discover/listingStore';

/** Returns the rating from the stored reviews of `proId` and the `newStars` about to be stored. */
export async function aggregateRating(proId: string, newStars: number[] = []): Promise<Rating> {
  const snapshot = await collection('reviews')
    .where('proId', '==', proId)
    .where('removed', '==', false)
    .aggregate({ ratingCount: AggregateField.count(), starSum: AggregateField.sum('stars') })
    .get();
  const ratingCount = snapshot.data().ratingCount + newStars.length;
  const starSum = snapshot.data().starSum + sum(newStars);
  return { ratingAvg: ratingCount === 0 ? 0 : starSum / ratingCount, ratingCount };
}

/**
 * Writes the aggregate of the reviews to the profile, and repeats until both are equal. Throws if
 * the profile changed since it was read, so a stale aggregate never overwrites a newer one.
 */
async function syncProfileRating(proId: string): Promise<void> {
  for (;;) {
    const snapshot = await ref('proProfiles', proId).get();
    const pro = snapshot.data();
    if (!pro) return;
    const rating = await aggregateRating(proId);
    if (rating.ratingAvg === pro.ratingAvg && rating.ratingCount === pro.ratingCount) return;
    await snapshot.ref.update(rating, { lastUpdateTime: snapshot.updateTime });
  }
}

/** Updates the rating on the profile of `proId` and on their listing. Idempotent. */
export async function recalculateRating(context: Context, proId: string): Promise<void> {
  await retryOnConflict(() => syncProfileRating(proId));
  await updateListing(context, { id: proId, ownerId: proId });
}
