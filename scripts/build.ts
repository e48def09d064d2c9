/** Production bundles for iOS, Android, web and Cloud Functions, in dist/production. */
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { build } from 'esbuild';
import { z } from 'zod';
import { prepareFunctionsBundle } from './functionsBundle';
import { runCommand, runScript } from './runCommand';

const appDirectory = 'dist/production/app';
const sourceMap = z.object({ sources: z.array(z.string()) });

async function bundleApp(): Promise<string[]> {
  const flags = ['--platform', 'all', '--no-bytecode', '--source-maps'];
  // On two cores, Metro's default is to transform every file in its main process.
  const workerFlags = ['--max-workers', String(availableParallelism())];
  await runCommand('expo', ['export', ...flags, ...workerFlags, '--output-dir', appDirectory]);
  return readdirSync(appDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) =>
        sourceMap.parse(JSON.parse(readFileSync(`${appDirectory}/${file}`, 'utf8'))).sources,
    );
}

async function bundleFunctions(): Promise<string[]> {
  const options = prepareFunctionsBundle('functions/index.ts', 'dist/production/functions');
  const { metafile } = await build({ ...options, metafile: true });
  return Object.keys(metafile.inputs);
}

runScript(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  rmSync('dist/production', { recursive: true, force: true });
  const sources = [...(await bundleApp()), ...(await bundleFunctions())].map((path) =>
    path.replace(process.cwd(), '').replace(/^\//, ''),
  );
  if (!sources.includes('App.tsx')) throw new Error('The source maps do not list the app’s files.');
  const leaked = sources.filter((path) => /^(dev|test|bench)\//.test(path));
  if (leaked.length > 0) throw new Error(`Dev-only files were bundled: ${leaked.join(', ')}`);
  console.log(`Built dist/production from ${new Set(sources).size} files, none from dev/.`);
});
