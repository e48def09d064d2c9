import { getItemDirectory } from '../../domain/media/paths';
import { requireNotBarred } from '../account/standing';
import { handler } from '../core/handler';
import { notFound, read, ref } from '../core/store';
import { deleteItemRecord } from './albums';
import { removeUnlessReported } from './reportedFiles';

/** Removes one of the caller's delivered or portfolio items. */
export const removeMediaItem = handler(
  'removeMediaItem',
  { roles: ['media'] },
  async (context, { itemId }) => {
    const item = await read(ref('mediaItems', itemId));
    if (!item) return;
    const { ownerId, bookingId, url } = item;
    if (ownerId !== context.caller.id) throw notFound('file');
    if (bookingId) await requireNotBarred(context);
    await removeUnlessReported(context, { ownerId, url, path: getItemDirectory(item) });
    await deleteItemRecord(item);
  },
);
