import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { context, type BuildContext } from 'esbuild';
import manifest from './package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/** Prepares a deployable directory: one bundle and a manifest that lists its external packages. */
export function createFunctionsBundler(outputDirectory: string): Promise<BuildContext> {
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map(name => [name, manifest.dependencies[name]]),
  );
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    join(outputDirectory, 'package.json'),
    JSON.stringify({ name: manifest.name, private: true, main: 'index.js', dependencies }),
  );
  return context({
    entryPoints: ['functions/src/index.ts'],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: [...EXTERNAL_PACKAGES],
  });
}
