import { GrpcStatus } from 'firebase-admin/firestore';
import type { Notice } from '../../data/messages/notice';
import { unique } from '../../domain/lists';
import type { Context } from './context';
import { digest } from './digest';
import { failedWith, readByIds, ref } from './store';

export interface NoticeDraft extends Pick<
  Notice,
  'topic' | 'title' | 'body' | 'path' | 'aboutIds'
> {
  /** Names the happening, such as `booking-confirmed/abc`. Nobody is told of one twice. */
  key: string;
}

/** Tells people of something, unless they have muted its topic. Safe to repeat. */
export async function notify(
  { now }: Context,
  userIds: readonly string[],
  { key, ...content }: NoticeDraft,
): Promise<void> {
  const users = await readByIds('users', unique(userIds));
  const listening = users.filter(
    (user) => !user.deletedAt && !user.mutedTopics.some((topic) => topic === content.topic),
  );
  await Promise.all(
    listening.map(async ({ id: userId }) => {
      const id = digest(`${userId}/${key}`);
      try {
        await ref('notices', id).create({ ...content, id, userId, createdAt: now, readAt: null });
      } catch (error) {
        if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
      }
    }),
  );
}
