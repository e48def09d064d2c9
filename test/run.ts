/** Runs the named suites on one set of emulators: `tsx test/run.ts backend browser [-- ARGS]`. */
import { projectId } from '../dev/project';
import { startBackend } from '../dev/run/backend';
import { withServers } from '../dev/run/servers';
import { runCommand, runScript } from '../scripts/runCommand';
import { checkIndexes } from './indexes/checkIndexes';
import { devWebApp, productionWebApp } from './support/webApps';

const argv = process.argv.slice(2);
const separatorIndex = argv.includes('--') ? argv.indexOf('--') : argv.length;
const suites = argv.slice(0, separatorIndex);
const runnerArgs = argv.slice(separatorIndex + 1);

const productionEnv = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
};

/** Exports the dev entry and the production entry, which playwright.config.ts serves. */
async function exportWebApps() {
  const exportArgs = ['export', '--platform', 'web', '--output-dir'];
  await runCommand('expo', [...exportArgs, `../${devWebApp.directory}`, './dev']);
  await runCommand('expo', [...exportArgs, productionWebApp.directory], productionEnv);
}

runScript(() =>
  withServers(async () => {
    const hasBrowserSuite = suites.includes('browser');
    await Promise.all([startBackend(), hasBrowserSuite && exportWebApps()]);
    // Browser tests run first, before the backend tests fill the admin queues and Discover.
    if (hasBrowserSuite) await runCommand('playwright', ['test', ...runnerArgs]);
    if (suites.includes('backend'))
      await runCommand('jest', [...runnerArgs, '--selectProjects', 'backend']);
    await checkIndexes();
  }),
);
