/** Runs tests on one set of emulators: `tsx test/run.ts all`, or `backend|browser [ARGS]`. */
import { startBackend } from '../dev/run/backend';
import { clearDatabase } from '../dev/run/clearDatabase';
import { withServers } from '../dev/run/servers';
import { devWebApp, exportWebApp, productionWebApp } from '../dev/run/webApps';
import { waitForAll } from '../functions/core/waitForAll';
import { runCommand, runScript } from '../scripts/runCommand';
import { checkIndexes } from './indexes/checkIndexes';

const [suiteName, ...runnerArgs] = process.argv.slice(2);

// With the default inlining, the JVM's compiler costs the Firestore emulator more CPU than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:+UseSerialGC -XX:MaxInlineLevel=6 -XX:FreqInlineSize=100';
// Babel and gRPC allocate many short-lived objects, so a larger young generation saves collections.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

const runPlaywright = (args = []) => runCommand('playwright', ['test', ...args]);
const runVitest = (args, env) => runCommand('vitest', ['run', ...args], env);

/** Sequential, because the second export reuses the files that the first one transformed. */
async function exportWebApps() {
  await exportWebApp(productionWebApp);
  await exportWebApp(devWebApp);
}

async function runAllSuites() {
  // The isolated projects have their own databases, and use the CPU that the browser tests leave idle.
  await waitForAll([
    runPlaywright(),
    runVitest(['--project=isolated-*'], { VITEST_MAX_WORKERS: '1' }),
  ]);
  await clearDatabase();
  await runVitest(['--project=!isolated-*']);
}

const runnersBySuiteName = { all: runAllSuites, backend: runVitest, browser: runPlaywright };

runScript(() =>
  withServers(async () => {
    await Promise.all([startBackend(), suiteName !== 'backend' && exportWebApps()]);
    await runnersBySuiteName[suiteName](runnerArgs);
    await checkIndexes();
  }),
);
