/** Runs the named suites on one set of emulators: `tsx test/run.ts backend browser [-- ARGS]`. */
import { startBackend } from '../dev/run/backend';
import { clearDatabase } from '../dev/run/clearDatabase';
import { withServers } from '../dev/run/servers';
import { devWebApp, exportWebApp, productionWebApp } from '../dev/run/webApps';
import { runCommand, runScript } from '../scripts/runCommand';
import { checkIndexes } from './indexes/checkIndexes';

const argv = process.argv.slice(2);
const separatorIndex = argv.includes('--') ? argv.indexOf('--') : argv.length;
const suites = argv.slice(0, separatorIndex);
const runnerArgs = argv.slice(separatorIndex + 1);

// In a test run, the JVM's optimizing compiler costs the Firestore emulator more CPU than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
// Babel and gRPC allocate many short-lived objects, and a larger young generation is collected less often.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

/** Sequential, because the second export reuses the files that the first one transformed. */
async function exportWebApps() {
  await exportWebApp(productionWebApp);
  await exportWebApp(devWebApp);
}

runScript(() =>
  withServers(async () => {
    const hasBrowserSuite = suites.includes('browser');
    await Promise.all([startBackend(), hasBrowserSuite && exportWebApps()]);
    // Browser tests run first, so that they wait for no backlog of the backend tests' triggers.
    if (hasBrowserSuite) {
      await runCommand('playwright', ['test', ...runnerArgs]);
      await checkIndexes();
      await clearDatabase();
    }
    if (suites.includes('backend')) {
      await runCommand('vitest', ['run', ...runnerArgs]);
      await checkIndexes();
    }
  }),
);
