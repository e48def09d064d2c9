import type { User } from '../../data/account/records';
import { mediaTypeLabels, type MediaItem } from '../../data/media/records';
import { getItemDirectory } from '../../domain/media/paths';
import type { Reportable } from '../core/reportable';
import { notFound, read, ref } from '../core/store';
import { deleteItemRecord } from './albums';

async function canViewItem({ id, child }: User, { bookingId }: MediaItem): Promise<boolean> {
  if (!bookingId) return !child;
  const delivery = await read(ref('deliveries', bookingId));
  if (!delivery) return false;
  return child
    ? child.permissions.media && delivery.childIds.includes(child.childId)
    : delivery.guardianIds.includes(id);
}

export const mediaReportable: Reportable = {
  async inspect({ caller }, { targetId }) {
    const item = await read(ref('mediaItems', targetId));
    if (!item || !(await canViewItem(caller, item))) throw notFound('photo or video');
    const owner = await read(ref('users', item.ownerId));
    const content = { text: item.caption || mediaTypeLabels[item.type], mediaUrl: item.url };
    return {
      accusedId: item.ownerId,
      evidence: [
        { ...content, authorId: item.ownerId, authorName: owner?.name ?? '', reported: true },
      ],
    };
  },

  async remove({ services }, { targetId }) {
    const item = await read(ref('mediaItems', targetId));
    if (!item) return;
    await services.mediaStore?.remove(getItemDirectory(item));
    await deleteItemRecord(item);
  },
};
