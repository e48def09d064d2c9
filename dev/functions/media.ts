import { onRequest } from 'firebase-functions/https';
import { mediaDirectory } from './mediaDirectory';

/** HTTP storage for the browser's MediaStore stand-in, shared between browsers. */
export const devMedia = onRequest({ cors: true }, async (request, response) => {
  const path = decodeURIComponent(request.path);
  if (request.method === 'PUT') {
    if (Number(request.query.offset) > 0) await mediaDirectory.append(path, request.rawBody);
    else await mediaDirectory.write(path, request.rawBody);
    response.sendStatus(204);
  } else if (request.method === 'DELETE') {
    await mediaDirectory.remove(path);
    response.sendStatus(204);
  } else {
    response.sendFile(
      mediaDirectory.resolvePath(path),
      { dotfiles: 'allow', maxAge: '1h' },
      (error) => {
        if (error && !response.headersSent) response.sendStatus(404);
      },
    );
  }
});
