import { hourMs, later } from '../../../domain/time';
import { onMessageWritten } from '../../../functions/messages/delivery';
import { readStored } from '../../support/backend';
import { freshId, newParent } from '../../support/people';
import { setUseCount } from '../../support/rateLimits';

const now = new Date();

/** Runs the trigger for a new message of `senderId`, after `earlierCount` messages this hour. */
async function runTrigger(senderId, earlierCount) {
  await setUseCount(`messages/${senderId}`, earlierCount);
  const message = { conversationId: freshId(), senderId };
  const after = { id: freshId(), exists: true, data: () => message };
  await onMessageWritten.run({ now, services: {} }, { before: { exists: false }, after }, {});
}

test('the 600th message in an hour does not pause the sender', async () => {
  const { uid } = await newParent();
  await runTrigger(uid, 599);
  expect(await readStored('users', uid)).not.toHaveProperty('messagingPausedUntil');
});

test('the 601st message in an hour pauses the sender for an hour', async () => {
  const { uid } = await newParent();
  await runTrigger(uid, 600);
  expect((await readStored('users', uid)).messagingPausedUntil).toEqual(later(now, hourMs));
});

test('a deleted sender does not fail the trigger', () =>
  expect(runTrigger(freshId(), 600)).resolves.toBeUndefined());
