import { serverTimestamp } from 'firebase/firestore/lite';
import { activePros, adults, guardians, unbarredPros } from '../actors';
import { fileFields } from '../fixture/bookings';

export const defaultPro = 'media';

const deliveryReaders = [...guardians, ...unbarredPros, 'childWithMedia'];

export const collectionRows = [
  {
    path: 'mediaItems/portfolio',
    newFields: { createdAt: serverTimestamp() },
    read: adults,
    create: unbarredPros,
    update: unbarredPros,
    delete: activePros,
  },
  {
    path: 'mediaItems/delivered',
    newId: 'new-delivered',
    newFields: { createdAt: serverTimestamp() },
    read: deliveryReaders,
  },
  { path: 'deliveries/gig', read: deliveryReaders },
  { path: 'settings/media', changes: { urlPattern: '.*' } },
];

export const callRows = [
  {
    name: 'deliverFile',
    input: { ...fileFields, itemId: 'new', bookingId: 'gig' },
    allowed: unbarredPros,
  },
  {
    name: 'captionDeliveredFile',
    input: { itemId: 'delivered', caption: 'Goal' },
    allowed: unbarredPros,
  },
  { name: 'removeMediaItem', input: { itemId: 'delivered' }, allowed: unbarredPros },
];
