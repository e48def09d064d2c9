import { functionsUrl } from './project';

/** Returns the URL at which the dev backend serves the MediaStore `path`. */
export const getDevMediaUrl = (path: string): string =>
  `${functionsUrl}/devMedia/${path.split('/').map(encodeURIComponent).join('/')}`;
