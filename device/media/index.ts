import { mediaLibrary } from './library';

export const mediaDevice = { mediaLibrary };
