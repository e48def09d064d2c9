/** The tests that use the emulators. Unit tests run under Jest, which jest-expo needs. */
import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';
import { workerCount } from './test/support/workerProjects';

/** These need triggers or HTTP calls, so they share the Functions emulator's project. */
const sharedProjectFiles = [
  'account/**/*',
  'admin/reports',
  'core/tasks',
  'discover/listings',
  'family/{guardianAccess,guardians}',
  'messages/{childSafety,children,conversations,delivery}',
  'money/plans',
  'teams/{invitations,lifecycle}',
].map((pattern) => `test/functions/${pattern}.test.ts`);

const appApiFile = 'test/functions/discover/search.test.ts';

export default defineConfig({
  test: {
    globals: true,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    maxWorkers: workerCount,
    // The concurrent tests in test/faults mostly wait for the emulator's lock timeout.
    maxConcurrency: 12,
    // Loading the Admin SDK for each file would cost as much as the file's tests.
    isolate: false,
    setupFiles: ['test/support/backendSetup.ts'],
    projects: [
      {
        name: 'isolated-access',
        include: ['test/{access,faults}/*.test.ts'],
        setupFiles: ['test/access/setup.ts', 'test/faults/databaseRouting.ts'],
        isolate: true,
      },
      {
        name: 'shared-project',
        include: sharedProjectFiles,
      },
      {
        name: 'app-api',
        include: [appApiFile],
        // The transport that phones use. On gRPC, the emulator corrupts the stream of parallel queries.
        alias: {
          'firebase/firestore': resolve('node_modules/@firebase/firestore/dist/index.esm.js'),
        },
        server: { deps: { inline: ['@firebase/firestore'] } },
      },
      {
        name: 'isolated-worker',
        include: ['test/{rules,functions}/**/*.test.ts'],
        exclude: [...sharedProjectFiles, appApiFile],
        setupFiles: ['test/support/workerProjectSetup.ts'],
      },
    ].map((test) => ({ extends: true, test })),
    sequence: { setupFiles: 'list' },
  },
});
