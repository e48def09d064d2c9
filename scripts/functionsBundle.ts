import { mkdirSync, writeFileSync } from 'node:fs';
import type { BuildOptions } from 'esbuild';
import lock from '../package-lock.json';

const external = ['firebase-admin', 'firebase-functions'] as const;

/** Prepares a directory that Firebase can run or deploy, and returns how esbuild fills it. */
export function prepareFunctionsBundle(entry: string, outputDirectory: string): BuildOptions {
  const manifest = {
    name: 'pinnie-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      external.map((name) => [name, lock.packages[`node_modules/${name}`].version]),
    ),
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/package.json`, JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entry],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...external],
    define: {
      'process.env.EXPO_PUBLIC_LINK_BASE': JSON.stringify(process.env.EXPO_PUBLIC_LINK_BASE ?? ''),
    },
  };
}
