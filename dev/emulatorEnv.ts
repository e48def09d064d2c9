/** Import this first in any Node process that uses the server's code against the emulators. */
import { offlineEnv } from '../scripts/runCommand';
import { appUrl, host, ports, projectId } from './project';

Object.assign(process.env, offlineEnv, {
  GCLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  // In seconds. The default of 10 is too short while the app is being bundled on two cores.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  EXPO_PUBLIC_LINK_BASE: appUrl,
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Youth Sports LLC',
  EXPO_PUBLIC_OPERATOR_ADDRESS: '100 Example Street, Austin, TX 78701',
  EXPO_PUBLIC_OPERATOR_PHONE: '(512) 555-0100',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy@example.com',
  // The dev server cannot serve a lazy chunk from outside dev/, such as the ZIP table.
  EXPO_NO_METRO_LAZY: '1',
});
