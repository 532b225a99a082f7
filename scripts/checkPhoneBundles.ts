import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

/** Returns the path of every source file in the bundle, relative to the project. */
const buildBundle = (
  entryFile: string,
  platform: string,
  bundlePath: string,
): string[] => {
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--dev=false',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => relative('.', source));
};

const isDevelopmentSource = (path: string) =>
  /^(dev|test|scripts|node_modules\/react-native-web)\//.test(path);

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sources = buildBundle('index.js', platform, bundlePath);
  assert.deepEqual(sources.filter(isDevelopmentSource), []);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = statSync(`${bundlePath}.hbc`).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, no development code`,
  );
}

// This also proves that `isDevelopmentSource` matches what the source map lists.
const debugSources = buildBundle(
  'dev/phone/index.js',
  'android',
  `${OUTPUT_DIRECTORY}/debug.js`,
);
assert.ok(
  debugSources.filter(isDevelopmentSource).includes('dev/billingStandIn.ts'),
);
console.log('The phone dev entry bundles with the billing stand-in');
