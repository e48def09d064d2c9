/** Static web exports of the two entries, for browser tests and benchmarks. */
import { resolve } from 'node:path';
import { runCommand } from '../../scripts/runCommand';
import { host, ports, projectId } from '../project';

interface WebApp {
  projectDirectory: string;
  outputDirectory: string;
  port: number;
}

export const devWebApp: WebApp = {
  projectDirectory: './dev',
  outputDirectory: 'dist/test/dev-web',
  port: ports.app,
};

export const productionWebApp: WebApp = {
  projectDirectory: '.',
  outputDirectory: 'dist/test/production-web',
  port: ports.app + 1,
};

/** Only the production entry reads these. Both exports get them, so that they share Metro's cache. */
const firebaseEnv = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
};

export const getWebAppUrl = ({ port }: WebApp): string => `http://${host}:${port}`;

/** The arguments for `sirv` that serve the export as a single-page app. */
export const getServeArgs = ({ outputDirectory, port }: WebApp): string[] => [
  outputDirectory,
  '--single',
  '--no-logs',
  '--maxage',
  '3600',
  '--host',
  host,
  '--port',
  String(port),
];

export function exportWebApp({ projectDirectory, outputDirectory }: WebApp): Promise<void> {
  const flags = ['--platform', 'web', '--output-dir', resolve(outputDirectory)];
  return runCommand('expo', ['export', ...flags, projectDirectory], firebaseEnv);
}
