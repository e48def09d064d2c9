import type { Review } from '../../../data/booking/reviews/records';
import { formatByline } from '../../../domain/booking/reviews/byline';
import { erasedName, withoutName } from '../../../domain/withoutName';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, deleteByQuery, pagesOf, readAll, ref } from '../../core/store';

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

const redactName = ({ text, reply }: Review, name: string) => ({
  text: withoutName(text, name),
  reply: reply && withoutName(reply, name),
});

export const reviewsLifecycle: Lifecycle = {
  userChanged: (_, user) =>
    updateAuthorReviews(user.id, () => ({ authorName: formatByline(user.name) })),

  async eraseChild(_, child) {
    for (const uid of child.guardianIds) {
      await updateAuthorReviews(uid, (review) => redactName(review, child.firstName));
    }
  },

  async eraseUser(_, user) {
    // `stars` is kept, so that deleting an account changes no rating.
    await updateAuthorReviews(user.id, (review) => ({
      ...redactName(review, user.name),
      authorName: erasedName,
    }));
    await deleteByQuery(queryProReviews(user.id));
  },

  exportUser: async (user) => ({
    reviewsWritten: await readAll(queryAuthorReviews(user.id)),
    reviewsReceived: await readAll(queryProReviews(user.id)),
  }),
};
