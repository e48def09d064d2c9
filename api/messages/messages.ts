import { limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import { getMessagesPath } from '../../data/messages/ids';
import type { Message } from '../../data/messages/records';
import { isRefusal } from '../../data/refusal';
import type { Viewer } from '../../domain/messages/access';
import { createRateLimitRefusal } from '../../domain/rateLimit';
import { requireOnline } from '../network';
import { explained } from '../refusals';
import { liveList, type Source } from '../source';
import { fetchOne, record, records } from '../store';
import { getMessagingKey } from './cacheKeys';

export const messagePageSize = 25;

/** The newest `count` messages, newest first. */
export function watchMessages(
  viewer: Viewer,
  conversationId: string,
  count: number,
): Source<Message[]> {
  const path = getMessagesPath(conversationId);
  const newest = query(records(path), orderBy('sentAt', 'desc'), limit(count));
  return liveList(getMessagingKey(viewer, `${path}?limit=${count}`), newest, { stored: true });
}

async function requireNotPaused(senderId: string): Promise<void> {
  const pausedUntil = (await fetchOne(record('users', senderId)))?.messagingPausedUntil;
  const now = new Date();
  if (pausedUntil && now < pausedUntil) throw createRateLimitRefusal(pausedUntil, now);
}

/** Resolves once the server has the message. Idempotent for one `message.id`. */
export async function sendMessage(
  message: Omit<Message, 'sentAt'> & { senderId: string },
): Promise<void> {
  requireOnline();
  const document = record(getMessagesPath(message.conversationId), message.id);
  try {
    await explained(setDoc(document, { ...message, sentAt: serverTimestamp() }));
  } catch (error) {
    if (!isRefusal(error, 'not-allowed')) throw error;
    // The rules deny a resend and a forbidden send alike; only after a resend does the document exist.
    if (await fetchOne(document)) return;
    await requireNotPaused(message.senderId);
    throw error;
  }
}
