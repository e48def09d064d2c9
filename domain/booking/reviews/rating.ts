import type { ProProfile } from '../../../data/account/records';

export type Rating = Pick<ProProfile, 'ratingAvg' | 'ratingCount'>;

/** Returns `4.0 (1)`, or `No reviews yet` when `ratingCount` is 0. */
export const formatRating = ({ ratingAvg, ratingCount }: Rating): string =>
  ratingCount === 0
    ? 'No reviews yet'
    : `${ratingAvg.toFixed(1)} (${ratingCount.toLocaleString('en-US')})`;
