import './emulatorEnv';
import { buildUrlPattern } from '../domain/media/urlPattern';
import { saveMediaUrlPattern } from '../functions/media/mediaUrls';
import { getDevMediaUrl } from './mediaUrl';

/** On a phone, the stand-in uses the app's document directory, whose path differs by install. */
const documentDirectoryPattern = 'file:///.+/users/.+';

/** Makes the rules and the calls accept the URLs of the MediaStore stand-in. */
export const allowDevMediaUrls = (): Promise<void> =>
  saveMediaUrlPattern(`${buildUrlPattern([getDevMediaUrl('')])}|${documentDirectoryPattern}`);
