/** Starts and stops the emulators, for `npm run dev`, the tests and the benchmarks. */
import '../emulatorEnv';
import { rmSync } from 'node:fs';
import { context } from 'esbuild';
import which from 'which';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { allowDevMediaUrls } from '../allowDevMediaUrls';
import { ports, projectId } from '../project';
import { requireFreePorts, startServer, type Server } from './servers';

interface BackendOptions {
  /** Where data is kept between runs. Without it, every start is empty. */
  dataDirectory?: string;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
}

const prerequisites = {
  firebase: 'The Firebase CLI is not on your PATH. Install it: npm install -g firebase-tools@14',
  java: 'Java is not on your PATH. The Firestore emulator needs Java 17 or later.',
};

export function requirePrerequisites(): Promise<void> {
  for (const [program, advice] of Object.entries(prerequisites)) {
    if (!which.sync(program, { nothrow: true })) throw new Error(advice);
  }
  return requireFreePorts([ports.auth, ports.firestore, ports.functions]);
}

export async function startBackend({ dataDirectory, watch }: BackendOptions = {}): Promise<Server> {
  await requirePrerequisites();
  rmSync('firestore-debug.log', { force: true });
  const bundler = await context(
    prepareFunctionsBundle('dev/functions/index.ts', 'dist/dev/functions'),
  );
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());

  const emulators = await startServer({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      ...[
        '--config',
        'firebase.dev.json',
        '--project',
        projectId,
        '--only',
        'auth,firestore,functions',
      ],
      // One process for all the functions. Otherwise each starts its own, at 2 s and 100 MB apiece.
      '--inspect-functions',
      ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : []),
    ],
    readyWhen: /All emulators ready/,
  });
  await allowDevMediaUrls();
  return emulators;
}
