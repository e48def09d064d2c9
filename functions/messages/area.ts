import type { messagesCalls } from '../../data/messages/calls';
import { noticeRetentionDays } from '../../data/messages/notice';
import { dayMs, later } from '../../domain/time';
import type { Area } from '../core/area';
import { sweep } from '../core/job';
import { collection, ref } from '../core/store';
import { listContacts } from './contacts';
import { onMessageWritten } from './delivery';
import { addToGroup, createGroup, leaveGroup, renameGroup } from './groups';
import { onBlockWritten } from './reconcile';
import { startConversation } from './startConversation';

const deleteOldNotices = sweep({
  schedule: 'every 24 hours',
  due: (now) =>
    collection('notices').where('createdAt', '<', later(now, -noticeRetentionDays * dayMs)),
  settle: (_, { id }) => ref('notices', id).delete(),
});

export const messagesArea = {
  handlers: { listContacts, startConversation, createGroup, addToGroup, renameGroup, leaveGroup },
  triggers: { onMessageWritten, onBlockWritten },
  jobs: { deleteOldNotices },
} satisfies Area<typeof messagesCalls>;
