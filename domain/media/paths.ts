import type { Album, MediaItem } from '../../data/media/records';
import { splitFileName } from './fileNames';

/** Returns the MediaStore directory of a portfolio or a delivery. */
export const getAlbumDirectory = ({ ownerId, bookingId }: Album): string =>
  bookingId ? `users/${ownerId}/deliveries/${bookingId}` : `users/${ownerId}/portfolio`;

/** Returns the MediaStore directory that holds one item's file and thumbnail. */
export const getItemDirectory = (item: Album & Pick<MediaItem, 'id'>): string =>
  `${getAlbumDirectory(item)}/${item.id}`;

/** Keeps only the extension of `name`, whose stem may contain a child's name. */
export const anonymizeFileName = (name: string): string =>
  `file${splitFileName(name).extension.toLowerCase()}`;
