import type { Booking } from '../booking/records';

export const mediaTypeLabels = { photo: 'Photo', video: 'Video' } as const;

export type MediaType = keyof typeof mediaTypeLabels;

/** Identifies a set of media items: a gig's delivery, or the portfolio if `bookingId` is null. */
export interface Album {
  ownerId: string;
  bookingId: string | null;
}

export interface MediaItem extends Album {
  id: string;
  type: MediaType;
  url: string;
  /** Null if the uploader's device could not generate a thumbnail. */
  thumbnailUrl: string | null;
  caption: string;
  /** File name used for downloads. */
  name: string;
  mimeType: string;
  bytes: number;
  /** Video duration. Null for a photo, or if the picker did not report it. */
  seconds: number | null;
  createdAt: Date;
}

/** Booking fields copied to a delivery, because a child may read deliveries but not bookings. */
export type GigSummary = Pick<
  Booking,
  | 'id'
  | 'proId'
  | 'proName'
  | 'childIds'
  | 'childNames'
  | 'guardianIds'
  | 'start'
  | 'timeZone'
  | 'place'
>;

/** Exists while a gig has at least one delivered file. `id` equals `bookingId`. */
export interface Delivery extends GigSummary {
  bookingId: string;
  counts: Record<MediaType, number>;
  coverUrl: string | null;
}

/** The server-only document `settings/media`. Without it, every media URL is refused. */
interface MediaSettings {
  id: string;
  /** From `buildUrlPattern`. */
  urlPattern: string;
}

export interface MediaCollections {
  settings: MediaSettings;
  mediaItems: MediaItem;
  deliveries: Delivery;
}
