import type { Delivery, GigSummary } from '../../data/media/records';
import { dayIn } from '../time';
import { formatDay } from '../timeLabels';
import { counted, listed } from '../words';

/** Example: `12 photos and 1 video`. */
export function formatMediaCounts({ photo, video }: Delivery['counts']): string {
  const parts = [];
  if (photo > 0) parts.push(counted(photo, 'photo'));
  if (video > 0) parts.push(counted(video, 'video'));
  return listed(parts);
}

/** Example: `Leo and Maya · Mar 1, 2027`. */
export function formatGigTitle({ childNames, start, timeZone }: GigSummary): string {
  const names = listed(Object.values(childNames).sort());
  const date = formatDay(dayIn(start, timeZone), 'withYear');
  return names ? `${names} · ${date}` : date;
}

/** Formats 65 as `1:05`. */
export const formatVideoDuration = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
