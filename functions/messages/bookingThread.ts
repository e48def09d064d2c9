import { GrpcStatus } from 'firebase-admin/firestore';
import type { Booking } from '../../data/booking/records';
import { getBookingThreadId, getMessagesPath, getReadMarksPath } from '../../data/messages/ids';
import { getThreadBookingId } from '../../domain/booking/series';
import { dayIn, timeIn } from '../../domain/time';
import { formatDay, formatTimeOfDay } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { digest } from '../core/digest';
import { db, failedWith, read, ref } from '../core/store';
import { buildParticipants, saveConversation, type ConversationSpec } from './saveConversation';

export function buildBookingSpec(booking: Booking): ConversationSpec {
  const { id, proId, guardianIds, childIds, start, timeZone } = booking;
  const day = formatDay(dayIn(start, timeZone), 'short');
  return {
    kind: 'booking',
    refId: id,
    title: `Booking · ${day} at ${formatTimeOfDay(timeIn(start, timeZone))}`,
    childIds,
    participants: [
      ...buildParticipants('pro', [proId]),
      ...buildParticipants('guardian', guardianIds),
    ],
  };
}

/** False if `userId` has left the conversation or read it since `readAt`, which a late task may find. */
async function canAdvanceReadMark(conversationId: string, userId: string, readAt: Date) {
  const [conversation, readMark] = await Promise.all([
    read(ref('conversations', conversationId)),
    read(ref(getReadMarksPath(conversationId), userId)),
  ]);
  return conversation?.memberIds.includes(userId) && (!readMark || readMark.readAt < readAt);
}

/** Creates the booking's thread, or retitles it after a move. Returns its id. */
async function saveThread(context: Context, booking: Booking): Promise<string> {
  const threadBookingId = getThreadBookingId(booking);
  const conversationId = getBookingThreadId(threadBookingId);
  const spec = buildBookingSpec({ ...booking, id: threadBookingId });
  const stored = await read(ref('conversations', conversationId));
  if (!stored) {
    await saveConversation(context, conversationId, async (_, existing) =>
      existing ? null : spec,
    );
  } else if (booking.id === threadBookingId && stored.title !== spec.title) {
    await ref('conversations', conversationId).update({ title: spec.title });
  }
  return conversationId;
}

/** Adds the system message `text` to the booking's thread, creating the thread. Idempotent per `key`. */
export async function postBookingUpdate(
  context: Context,
  booking: Booking,
  key: string,
  text: string,
  actorId: string | null = null,
): Promise<void> {
  const conversationId = await saveThread(context, booking);
  const id = digest(`${conversationId}/${key}`).slice(0, 24);
  const message = {
    id,
    conversationId,
    senderId: null,
    body: text,
    mediaUrl: null,
    sentAt: context.now,
  };
  const batch = db.batch().create(ref(getMessagesPath(conversationId), id), message);
  if (actorId && (await canAdvanceReadMark(conversationId, actorId, context.now))) {
    // A user's own action must not count as unread for them.
    const readMark = { id: actorId, readAt: context.now };
    batch.set(ref(getReadMarksPath(conversationId), readMark.id), readMark);
  }
  try {
    await batch.commit();
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}
