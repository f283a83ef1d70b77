// Builds each phone's release bundle, compiles it with hermesc and checks its contents and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const MAX_BUNDLE_BYTES = 5_500_000;
const OUTPUT_DIRECTORY = '.dev/bundles';
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync(
    'react-native',
    ['bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  );

  const sources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(source =>
    relative('.', source),
  );
  const developmentSources = sources.filter(source =>
    /^(dev|test)\/|\.test\.tsx?$|react-native-web\//.test(source),
  );
  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of JavaScript from ${sources.length} modules`,
  );
  assert.ok(
    sources.includes('App.tsx'),
    'The source map must list project files relative to the root',
  );
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
  assert.ok(
    sources.some(source => source.endsWith('@babel/runtime/helpers/interopRequireWildcard.js')),
    `The ${platform} bundle inlines Babel's helpers; set enableBabelRuntime in babel.config.js`,
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
