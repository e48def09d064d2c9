/** A PushService that raises in-app notices from a Firestore listener. */
import { watchNotices } from '../../../api/messages/notices';
import type { PushMessage, PushService } from '../../../services/PushService';
import { follow } from '../../../stores/follow';

const handlers = new Set<(message: PushMessage) => void>();

function emitMessage(message: PushMessage) {
  for (const handler of handlers) handler(message);
}

export const listenerPush: PushService = {
  async register(userId) {
    // Undefined until the first snapshot, whose notice predates the registration.
    let newestTime: number | undefined;
    return follow(userId, watchNotices(userId, 1), ({ data }) => {
      if (!data) return;
      const [notice] = data;
      const time = notice?.createdAt.getTime() ?? 0;
      const isNew = newestTime !== undefined && time > newestTime;
      newestTime = Math.max(newestTime ?? 0, time);
      if (notice && isNew && !notice.readAt) emitMessage(notice);
    });
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  async sendTest() {
    emitMessage({ title: 'Test notice', body: 'Notices are reaching this phone.', path: '/' });
  },
};
