import type { Review } from '../../../data/booking/reviews/records';
import { formatByline } from '../../../domain/booking/reviews/byline';
import { erasedName, type Redactor } from '../../../domain/withoutName';
import { createUserRedactor } from '../../account/privacy/userRedactor';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, deleteByQuery, pagesOf, readAll, ref } from '../../core/store';
import { createGuardianRedactor } from '../../family/guardianRedactor';

const queryAuthorReviews = (uid: string) => collection('reviews').where('authorId', '==', uid);
const queryProReviews = (proId: string) => collection('reviews').where('proId', '==', proId);

async function updateAuthorReviews(
  authorId: string,
  getChanges: (review: Review) => Partial<Review>,
) {
  for await (const page of pagesOf(queryAuthorReviews(authorId))) {
    await Promise.all(page.map((review) => ref('reviews', review.id).update(getChanges(review))));
  }
}

const redactReview = ({ text, reply }: Review, redact: Redactor) => ({
  text: redact(text),
  reply: reply && redact(reply),
});

export const reviewsLifecycle: Lifecycle = {
  userChanged: (_, user) =>
    updateAuthorReviews(user.id, () => ({ authorName: formatByline(user.name) })),

  async eraseChild(_, child) {
    for (const uid of child.guardianIds) {
      const redact = await createGuardianRedactor(uid, child);
      await updateAuthorReviews(uid, (review) => redactReview(review, redact));
    }
  },

  async eraseUser(_, user) {
    const redact = await createUserRedactor(user);
    // `stars` is kept, so that deleting an account changes no rating.
    await updateAuthorReviews(user.id, (review) => ({
      ...redactReview(review, redact),
      authorName: erasedName,
    }));
    await deleteByQuery(queryProReviews(user.id));
  },

  exportUser: async (user) => ({
    reviewsWritten: await readAll(queryAuthorReviews(user.id)),
    reviewsReceived: await readAll(queryProReviews(user.id)),
  }),
};
