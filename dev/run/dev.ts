/** `npm run dev`: the emulators, the sample town, the ticker and the app. */
import '../emulatorEnv';
import { mkdirSync, rmSync } from 'node:fs';
import { minuteMs } from '../../domain/time';
import { runScript } from '../../scripts/runCommand';
import { devAction } from '../devAction';
import { appUrl, ports } from '../project';
import { seedTownOnce } from '../town';
import { testLogins, testPassword } from '../town/cast';
import { requirePrerequisites, startBackend } from './backend';
import { requireFreePorts, startServer, withServers } from './servers';

const dataDirectory = 'dev/.data/emulators';
const withApp = !process.argv.includes('--backend-only');

const startApp = () =>
  startServer({
    name: 'app',
    command: 'expo',
    args: ['start', 'dev', '--localhost', '--port', String(ports.app)],
    readyWhen: /Waiting on/,
  });

function printWelcome() {
  console.log(withApp ? `\nPinnie is running at ${appUrl}\n` : '\nbackend ready\n');
  console.log(`Test logins: one tap in the app's Dev panel, or with the password ${testPassword}`);
  for (const { name, about, email } of testLogins) {
    console.log(`  ${(email ?? '(Dev panel only)').padEnd(20)} ${name}: ${about}`);
  }
  console.log('\nLogs are in dist/dev. Ctrl-C saves your data and stops everything.');
}

const runJobs = () =>
  devAction('runJobs').catch((error: unknown) => console.error(`Scheduled jobs: ${error}`));

runScript(() =>
  withServers(async () => {
    await requirePrerequisites();
    if (withApp) await requireFreePorts([ports.app]);
    if (process.argv.includes('--reset')) rmSync('dev/.data', { recursive: true, force: true });
    mkdirSync(dataDirectory, { recursive: true });

    console.log('Starting the Firebase emulators…');
    const servers = await Promise.all([
      startBackend({ dataDirectory, watch: true }),
      ...(withApp ? [startApp()] : []),
    ]);
    await seedTownOnce();
    setInterval(runJobs, minuteMs);
    printWelcome();
    await Promise.all(servers.map((server) => server.running));
  }),
);
