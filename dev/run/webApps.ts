/** Static web exports of the two entries, for browser tests and benchmarks. */
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { runCommand } from '../../scripts/runCommand';
import { host, ports, projectId } from '../project';

interface WebApp {
  projectDirectory: string;
  outputDirectory: string;
  port: number;
  exportFlags: string[];
  env: Record<string, string>;
}

export const devWebApp: WebApp = {
  projectDirectory: './dev',
  outputDirectory: 'dist/test/dev-web',
  port: ports.app,
  // Minifying would double the export's time.
  exportFlags: ['--no-minify'],
  env: {},
};

export const productionWebApp: WebApp = {
  projectDirectory: '.',
  outputDirectory: 'dist/test/production-web',
  port: ports.app + 1,
  // By default Metro leaves a core idle, and the tests wait longest for this export.
  exportFlags: ['--max-workers', String(availableParallelism())],
  env: { EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator', EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId },
};

export const getWebAppUrl = ({ port }: WebApp): string => `http://${host}:${port}`;

/** The arguments for `sirv` that serve the export as a single-page app. */
export const getServeArgs = ({ outputDirectory, port }: WebApp): string[] => [
  outputDirectory,
  '--single',
  '--no-logs',
  '--etag',
  '--host',
  host,
  '--port',
  String(port),
];

export function exportWebApp({
  projectDirectory,
  outputDirectory,
  exportFlags,
  env,
}: WebApp): Promise<void> {
  const args = [
    'export',
    '--platform',
    'web',
    ...exportFlags,
    '--output-dir',
    resolve(outputDirectory),
    projectDirectory,
  ];
  return runCommand('expo', args, env);
}
