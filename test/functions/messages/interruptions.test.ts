/** No trigger fires here, so a second delivery cannot hide what the first one left. */
import { db } from '../../../functions/core/store';
import { deliverMessage } from '../../../functions/messages/delivery';
import { buildParticipants, saveConversation } from '../../../functions/messages/saveConversation';
import { retryPendingTasks } from '../../support/backend';
import { interruptAfterCommit } from '../../support/interruption';
import { readThreadNotices, readUnreadIds, writeMessage } from '../../support/messages';
import { freshId, newParent } from '../../support/people';

const context = { now: new Date(), services: {} };

let sender, recipient, conversationId, message;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([newParent({ name: 'Sam Ortiz' }), newParent()]);
  conversationId = freshId();
  await saveConversation(context, conversationId, async () => ({
    kind: 'group',
    title: 'Carpool',
    participants: buildParticipants('family', [sender.uid, recipient.uid]),
  }));
  message = await writeMessage(conversationId, sender, 'Hello');
});

afterEach(() => vi.restoreAllMocks());

test('an interrupted removal of a member clears their unread state', async () => {
  await deliverMessage(context, message);
  await interruptAfterCommit(() => recipient.call('leaveGroup', { conversationId }));
  expect(await readThreadNotices(recipient, conversationId)).toHaveLength(1);

  await retryPendingTasks();
  expect(await readThreadNotices(recipient, conversationId)).toEqual([]);
  expect(await readUnreadIds(recipient, conversationId)).toEqual([]);
});

test('a member erased during delivery leaves no notice with their name', async () => {
  // The first batch of `deliverMessage` follows its read of the members, and precedes its notices.
  const firstBatch = db.batch();
  const commit = firstBatch.commit.bind(firstBatch);
  vi.spyOn(db, 'batch').mockReturnValueOnce(firstBatch);
  vi.spyOn(firstBatch, 'commit').mockImplementation(async () => {
    await sender.call('deleteAccount', {});
    return commit();
  });

  await deliverMessage(context, message);
  expect(await readThreadNotices(recipient, conversationId)).toEqual([]);
});
