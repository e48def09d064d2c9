import { getReadMarksPath } from '../../../data/messages/ids';
import { noticeRetentionDays } from '../../../data/messages/notice';
import { range } from '../../../domain/lists';
import { dayMs, later } from '../../../domain/time';
import { spendAllowance } from '../../../functions/core/rateLimit';
import { ref } from '../../../functions/core/store';
import { deliverMessage } from '../../../functions/messages/delivery';
import { messagesLifecycle } from '../../../functions/messages/lifecycle';
import { messageReportable } from '../../../functions/messages/reportable';
import { buildParticipants, saveConversation } from '../../../functions/messages/saveConversation';
import { expectRefusal, readStored, runJob, waitUntil } from '../../support/backend';
import {
  readConversation,
  readMessages,
  readThreadNotices,
  readUnreadIds,
  writeBlock,
  writeMessage,
} from '../../support/messages';
import { freshId, newParent } from '../../support/people';

const context = { now: new Date(), services: {} };

let sender, recipient, conversationId;

/** Delivers in this process. The emulator's trigger delivers the message a second time. */
async function sendAndDeliver(body, fields) {
  const message = await writeMessage(conversationId, sender, body, fields);
  await deliverMessage(context, message);
  return message;
}

beforeEach(async () => {
  [sender, recipient] = await Promise.all([newParent({ name: 'Sam Ortiz' }), newParent()]);
  conversationId = freshId();
  const participants = buildParticipants('family', [sender.uid, recipient.uid]);
  await saveConversation(context, conversationId, async () => ({
    kind: 'group',
    title: 'Carpool',
    participants,
  }));
});

describe('unread counts and previews', () => {
  test('a message delivered twice is unread once', async () => {
    const message = await sendAndDeliver('Hello');
    await deliverMessage(context, message);
    expect(await readUnreadIds(recipient, conversationId)).toEqual([message.id]);
  });

  test('a message is not unread for its sender', async () => {
    await sendAndDeliver('Hello');
    expect(await readUnreadIds(sender, conversationId)).toEqual([]);
  });

  test('a message older than the read mark is not unread', async () => {
    await ref(getReadMarksPath(conversationId), recipient.uid).set({ readAt: context.now });
    await sendAndDeliver('Hello', { sentAt: later(context.now, -1) });
    expect(await readUnreadIds(recipient, conversationId)).toEqual([]);
  });

  test('a blocked sender’s group message is not unread', async () => {
    await writeBlock(recipient, sender);
    await sendAndDeliver('Hello');
    expect(await readUnreadIds(recipient, conversationId)).toEqual([]);
  });

  test('concurrent out-of-order deliveries leave the newest preview', async () => {
    await Promise.all(
      range(8).map((age) => sendAndDeliver(`Age ${age}`, { sentAt: later(context.now, -age) })),
    );
    expect((await readConversation(conversationId)).lastMessage.body).toBe('Age 0');
  });
});

describe('notices', () => {
  test('a recipient keeps one notice per conversation, for the newest message', async () => {
    await sendAndDeliver('First');
    await sendAndDeliver('Second');
    await waitUntil(async () =>
      expect(await readThreadNotices(recipient, conversationId)).toMatchObject([
        { title: 'Carpool', body: 'Sam: Second', readAt: null },
      ]),
    );
  });

  test.each([
    [
      'the conversation is muted',
      () => ref('inboxes', recipient.uid).set({ mutedIds: [conversationId] }),
    ],
    [
      'the messages topic is muted',
      () => ref('users', recipient.uid).update({ mutedTopics: ['messages'] }),
    ],
    [
      'the sender is over the rate limit',
      () => spendAllowance(context, `messageNotices/${sender.uid}`, { perHour: 300 }, 300),
    ],
  ])('a message is delivered without a notice when %s', async (_, arrange) => {
    await arrange();
    const { id } = await sendAndDeliver('Hello');
    expect(await readUnreadIds(recipient, conversationId)).toEqual([id]);
    expect(await readThreadNotices(recipient, conversationId)).toEqual([]);
  });

  test('deleteOldNotices deletes a notice only after the retention period', async () => {
    const noticeId = freshId();
    await ref('notices', noticeId).create({ userId: recipient.uid, createdAt: context.now });
    const expiry = later(context.now, noticeRetentionDays * dayMs);
    await runJob('deleteOldNotices', expiry, [noticeId]);
    expect(await readStored('notices', noticeId)).toBeDefined();
    await runJob('deleteOldNotices', later(expiry, 1), [noticeId]);
    expect(await readStored('notices', noticeId)).toBeUndefined();
  });
});

describe('reports', () => {
  const inspectAs = async (person, message) =>
    messageReportable.inspect(
      { ...context, caller: await readStored('users', person.uid) },
      { conversationId, targetId: message.id },
    );

  test('the evidence ends at the reported message', async () => {
    await writeMessage(conversationId, recipient, 'Before');
    const message = await writeMessage(conversationId, sender, 'Reported');
    await writeMessage(conversationId, recipient, 'After');
    expect(await inspectAs(recipient, message)).toMatchObject({
      accusedId: sender.uid,
      evidence: [
        { text: 'Before', reported: false },
        { text: 'Reported', reported: true },
      ],
    });
  });

  test('a non-member cannot report a message', async () => {
    const message = await writeMessage(conversationId, sender, 'Reported');
    await expectRefusal('not-found', inspectAs(await newParent(), message));
  });

  test('removal clears the message and the preview', async () => {
    const { id } = await sendAndDeliver('Reported');
    await messageReportable.remove(context, { conversationId, targetId: id });
    expect(await readMessages(conversationId)).toMatchObject([{ body: '', mediaUrl: null }]);
    expect((await readConversation(conversationId)).lastMessage.body).toBe('');
  });
});

describe('account changes', () => {
  test('a new name is copied to the conversation', async () => {
    await ref('users', sender.uid).update({ name: 'Sam Rivera' });
    await waitUntil(async () =>
      expect((await readConversation(conversationId)).members[sender.uid].name).toBe('Sam Rivera'),
    );
  });

  test('the export holds only the user’s own messages', async () => {
    await writeMessage(conversationId, sender, 'Mine');
    await writeMessage(conversationId, recipient, 'Theirs');
    const { messagesSent } = await messagesLifecycle.exportUser(
      await readStored('users', sender.uid),
    );
    expect(messagesSent).toMatchObject([{ to: 'Carpool', text: 'Mine' }]);
  });

  test('erasure keeps the text and removes the sender’s name and uid', async () => {
    await sendAndDeliver('This is Sam, I can drive');
    await messagesLifecycle.eraseUser(context, await readStored('users', sender.uid));
    const stored = JSON.stringify([
      await readConversation(conversationId),
      await readMessages(conversationId),
    ]);
    expect(stored).toContain('I can drive');
    expect(stored).not.toMatch(new RegExp(`\\bSam\\b|Ortiz|${sender.uid}`));
  });
});
