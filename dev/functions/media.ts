import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, normalize, resolve } from 'node:path';
import { onRequest } from 'firebase-functions/https';

// The emulator runs the bundle in dist/dev/functions.
const folder = resolve('../../../dev/.data/media');

/** Files for the browser's MediaStore stand-in, so that a second browser sees an upload. */
export const devMedia = onRequest({ cors: true }, async (request, response) => {
  // Normalised from the root, a path cannot climb out of the folder.
  const file = join(folder, normalize(`/${decodeURIComponent(request.path)}`));
  if (request.method === 'PUT') {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, request.rawBody);
    response.sendStatus(204);
  } else if (request.method === 'DELETE') {
    await rm(file, { recursive: true, force: true });
    response.sendStatus(204);
  } else {
    response.sendFile(file, { dotfiles: 'allow' }, (missing) => {
      if (missing && !response.headersSent) response.sendStatus(404);
    });
  }
});
