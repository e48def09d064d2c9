import { appendFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, normalize, resolve } from 'node:path';

// The emulator's working directory is dist/dev/functions. Tests and the seed run from the root.
const rootDirectory = resolve(process.env.FUNCTIONS_EMULATOR ? '../../..' : '.', 'dev/.data/media');

// Normalizing `path` as absolute removes any `..` that would escape `rootDirectory`.
const resolvePath = (path: string) => join(rootDirectory, normalize(`/${path}`));

/** The dev backend's upload storage, and the server's MediaStore stand-in. */
export const mediaDirectory = {
  resolvePath,
  async write(path: string, content: Uint8Array): Promise<void> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    await writeFile(resolvePath(path), content);
  },
  append: (path: string, content: Uint8Array) => appendFile(resolvePath(path), content),
  remove: (path: string) => rm(resolvePath(path), { recursive: true, force: true }),
};
