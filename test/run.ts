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

runScript(() =>
  withServers(async () => {
    const hasBrowserSuite = suites.includes('browser');
    const webApps = hasBrowserSuite ? [devWebApp, productionWebApp] : [];
    await Promise.all([startBackend(), ...webApps.map(exportWebApp)]);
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
