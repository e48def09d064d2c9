/**
 * For each trigger, a function of the fixture's `ids` that returns writes which give it work.
 * A write is `[path, fields]`: `fields` are merged into the document, and null deletes it.
 */
import { later } from '../../domain/time';
import { getInstant } from '../access/fixture/context';

function buildMessageWrite(conversationId, messageId, sentAt) {
  const message = { conversationId, senderId: 'coach', body: messageId, mediaUrl: null, sentAt };
  return [`conversations/${conversationId}/messages/${messageId}`, message];
}

const buildBlock = (blockedId) => ({ ownerId: 'owner', blockedId, name: 'Pat Lee' });

const buildGameMove = (dayOffset, sequence) => ({
  start: getInstant(dayOffset, '14:00'),
  end: getInstant(dayOffset, '15:00'),
  sequence,
});

function buildTaskWrite(taskId, name, payload) {
  const task = { steps: [{ name, payload }], isDeferred: true, createdAt: getInstant(0) };
  return [`tasks/${taskId}`, task];
}

export const writesByTriggerName = {
  onTaskCreated: () =>
    ['added', 'removed'].map((change) =>
      buildTaskWrite(change, 'notifyPlayerChange', {
        teamId: 'team',
        childId: 'child',
        actorId: 'coach',
        change,
      }),
    ),
  onUserWritten: () => [
    ['users/owner', { name: 'Pat First' }],
    ['users/owner', { name: 'Pat Second' }],
  ],
  onProWritten: () => [
    ['proProfiles/trainer', { ratesCents: 7000, paymentMethods: { venmo: 'first-handle' } }],
    ['proProfiles/trainer', { ratesCents: 8000, paymentMethods: { venmo: 'second-handle' } }],
    ['proProfiles/coach', { verifyStatus: 'rejected' }],
  ],
  onChildWritten: () => [
    ['children/child', { firstName: 'First' }],
    ['children/child', { firstName: 'Second' }],
  ],
  onAvailabilityWritten: () => {
    // The fixture's seat alert is for a full slot in 4 days.
    const path = `availability/weekday-${getInstant(4).getUTCDay()}`;
    return [
      [path, { capacity: 2 }],
      [path, { capacity: 3 }],
    ];
  },
  onCoveredGameChanged: () => [
    ['events/second-game', buildGameMove(21, 1)],
    ['events/second-game', buildGameMove(22, 2)],
  ],
  onMessageWritten: ({ teamChat }) => [
    buildMessageWrite(teamChat, 'first', getInstant(1)),
    buildMessageWrite(teamChat, 'second', later(getInstant(1), 1000)),
  ],
  onBlockWritten: () => [
    ['blocks/owner_trainer', buildBlock('trainer')],
    ['blocks/owner_coach', buildBlock('coach')],
    ['blocks/owner_coach', null],
  ],
};
