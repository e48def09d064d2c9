import { Share } from 'react-native';

/** Opens the system share sheet. The URL goes in `message`, since Android ignores `url`. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}\n${url}` });
  return 'shared';
}
