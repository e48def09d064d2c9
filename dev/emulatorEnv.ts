/** Import this first in any Node process that uses the server's code against the emulators. */
import { offlineEnv } from '../scripts/runCommand';
import { appUrl, host, ports, projectId } from './project';

Object.assign(process.env, offlineEnv, {
  GCLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  EXPO_PUBLIC_LINK_BASE: appUrl,
  // The dev server cannot serve a lazy chunk from outside dev/, such as the ZIP table.
  EXPO_NO_METRO_LAZY: '1',
});
