import { GrpcStatus } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { failedWith, ref } from '../core/store';
import { cancelProgram } from './programs/cancel';

/** Closes first so that nobody signs up meanwhile, and deletes last so that a retry can finish. */
export async function removeListing(context: Context, listingId: string): Promise<void> {
  const document = ref('listings', listingId);
  await document.update({ registrationOpen: false }).catch((error: unknown) => {
    if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
  });
  await cancelProgram(context, listingId);
  await document.delete();
}
