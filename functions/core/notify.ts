import { GrpcStatus } from 'firebase-admin/firestore';
import type { Notice } from '../../data/messages/notice';
import { chunked, unique } from '../../domain/lists';
import type { Context } from './context';
import { digest } from './digest';
import { db, failedWith, readByIds, ref } from './store';

export interface NoticeDraft extends Pick<
  Notice,
  'topic' | 'title' | 'body' | 'path' | 'aboutIds'
> {
  /** Names the happening, such as `booking-confirmed/abc`. Nobody is told of one twice. */
  key: string;
}

const batchSize = 300;

/** Creates `notices` in one commit. A notice that already exists keeps its `readAt`. */
async function createMissingNotices(notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const batch = db.batch();
  for (const notice of notices) batch.create(ref('notices', notice.id), notice);
  try {
    await batch.commit();
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    const stored = await readByIds(
      'notices',
      notices.map(({ id }) => id),
    );
    const storedIds = new Set(stored.map(({ id }) => id));
    await createMissingNotices(notices.filter(({ id }) => !storedIds.has(id)));
  }
}

/** Creates a notice for each of `userIds` who has not muted its `topic`. Idempotent by `key`. */
export async function notify(
  { now }: Context,
  userIds: readonly string[],
  { key, ...content }: NoticeDraft,
): Promise<void> {
  const users = await readByIds('users', unique(userIds));
  const recipients = users.filter(
    (user) => !user.deletedAt && !user.mutedTopics.some((topic) => topic === content.topic),
  );
  const notices = recipients.map(({ id: userId }) => ({
    ...content,
    id: digest(`${userId}/${key}`),
    userId,
    createdAt: now,
    readAt: null,
  }));
  await Promise.all(chunked(notices, batchSize).map(createMissingNotices));
}
