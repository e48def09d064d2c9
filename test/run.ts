/** Runs the named suites on one set of emulators: `tsx test/run.ts backend browser [-- ARGS]`. */
import { startBackend } from '../dev/run/backend';
import { withServers } from '../dev/run/servers';
import { runCommand, runScript } from '../scripts/runCommand';

const words = process.argv.slice(2);
const divider = words.includes('--') ? words.indexOf('--') : words.length;
const [suites, args] = [words.slice(0, divider), words.slice(divider + 1)];

const exportDevApp = () =>
  runCommand('expo', ['export', '--platform', 'web', '--output-dir', '../dist/dev/web', './dev']);

runScript(() =>
  withServers(async () => {
    await Promise.all([startBackend(), suites.includes('browser') && exportDevApp()]);
    if (suites.includes('backend'))
      await runCommand('jest', [...args, '--selectProjects', 'backend']);
    if (suites.includes('browser')) await runCommand('playwright', ['test', ...args]);
  }),
);
