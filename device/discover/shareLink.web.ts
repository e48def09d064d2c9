import { clipboard } from '../sharing';

/** Copies `url`, since many desktop browsers have no share sheet. */
export async function shareLink(_title: string, url: string): Promise<'shared' | 'copied'> {
  await clipboard.copy(url);
  return 'copied';
}
