/** Runs the named suites on one set of emulators: `tsx test/run.ts backend browser [-- ARGS]`. */
import { startBackend } from '../dev/run/backend';
import { withServers } from '../dev/run/servers';
import { devWebApp, exportWebApp, productionWebApp } from '../dev/run/webApps';
import { runCommand, runScript } from '../scripts/runCommand';
import { checkIndexes } from './indexes/checkIndexes';

const argv = process.argv.slice(2);
const separatorIndex = argv.includes('--') ? argv.indexOf('--') : argv.length;
const suites = argv.slice(0, separatorIndex);
const runnerArgs = argv.slice(separatorIndex + 1);

async function exportWebApps() {
  await exportWebApp(devWebApp);
  await exportWebApp(productionWebApp);
}

runScript(() =>
  withServers(async () => {
    const hasBrowserSuite = suites.includes('browser');
    await Promise.all([startBackend(), hasBrowserSuite && exportWebApps()]);
    // Browser tests run first, before the backend tests fill the admin queues and Discover.
    if (hasBrowserSuite) await runCommand('playwright', ['test', ...runnerArgs]);
    if (suites.includes('backend'))
      await runCommand('jest', [...runnerArgs, '--selectProjects', 'backend', 'access']);
    await checkIndexes();
  }),
);
