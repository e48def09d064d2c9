/** Messages are written directly, so they are counted afterwards and the rules enforce the pause. */
import { GrpcStatus } from 'firebase-admin/firestore';
import { hourMs, later } from '../../domain/time';
import type { Context } from '../core/context';
import { trySpendAllowance } from '../core/rateLimit';
import { failedWith, ref } from '../core/store';

const messageRateLimit = { perHour: 600 };

/** Counts one message of `senderId`. Past the limit, pauses their messaging for an hour. */
export async function countSentMessage(context: Context, senderId: string): Promise<void> {
  if (await trySpendAllowance(context, `messages/${senderId}`, messageRateLimit)) return;
  try {
    await ref('users', senderId).update({ messagingPausedUntil: later(context.now, hourMs) });
  } catch (error) {
    if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}
