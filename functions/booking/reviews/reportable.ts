import { isAdultRole } from '../../../data/account/records';
import type { Evidence } from '../../../data/admin/reports/records';
import { counted } from '../../../domain/words';
import type { Reportable } from '../../core/reportable';
import { notFound, read, ref } from '../../core/store';
import { recalculateRating } from './rating';

/** A report by the review's author targets the pro's reply. Any other report targets the review. */
export const reviewReportable: Reportable = {
  async inspect({ caller }, { targetId }) {
    const review = await read(ref('reviews', targetId));
    if (!review || review.removed || !isAdultRole(caller.role)) throw notFound('review');
    const { authorId, authorName, proId, reply } = review;
    const targetsReply = Boolean(reply) && authorId === caller.id;

    const text = `${counted(review.stars, 'star')}. ${review.text}`.trim();
    const evidence: Evidence[] = [
      { authorId, authorName, text, mediaUrl: null, reported: !targetsReply },
    ];
    if (reply) {
      const pro = await read(ref('users', proId));
      evidence.push({
        authorId: proId,
        authorName: pro?.name ?? '',
        text: reply,
        mediaUrl: null,
        reported: targetsReply,
      });
    }
    return { accusedId: targetsReply ? proId : authorId, evidence };
  },

  async remove(context, { targetId, accusedId }) {
    const reviewRef = ref('reviews', targetId);
    const review = await read(reviewRef);
    if (!review) return;
    if (accusedId === review.proId) {
      await reviewRef.update({ reply: '' });
    } else {
      await reviewRef.update({ removed: true, text: '', reply: null });
      await recalculateRating(context, review.proId);
    }
  },
};
