/** Phones fetch a stored media URL automatically, so it must belong to the media store. */
import type { Transaction } from 'firebase-admin/firestore';
import { unusableFileMessage } from '../../data/fields';
import { available, Refusal } from '../../data/refusal';
import { matchesUrlPattern } from '../../domain/media/urlPattern';
import { read, ref } from '../core/store';

const getSettingsRef = () => ref('settings', 'media');

export async function saveMediaUrlPattern(urlPattern: string): Promise<void> {
  const settingsRef = getSettingsRef();
  await settingsRef.set({ id: settingsRef.id, urlPattern });
}

/** Refuses the first URL outside the media store. Reads nothing if `urlsByField` has no URL. */
export async function requireMediaUrls(
  urlsByField: Record<string, string | null | undefined>,
  tx?: Transaction,
): Promise<void> {
  if (!Object.values(urlsByField).some(Boolean)) return;
  const { urlPattern } = available(await read(getSettingsRef(), tx), 'Adding photos and videos');
  for (const [field, url] of Object.entries(urlsByField)) {
    if (url && !matchesUrlPattern(url, urlPattern)) {
      throw new Refusal('invalid-input', unusableFileMessage, field);
    }
  }
}
