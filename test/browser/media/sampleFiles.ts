import { readFileSync } from 'node:fs';
import { clipPath } from '../../../dev/town/artwork/samples';

export const photoFile = {
  name: 'goal.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/icon.png'),
};

export const videoFile = {
  name: 'highlights.webm',
  mimeType: 'video/webm',
  buffer: readFileSync(clipPath),
};
