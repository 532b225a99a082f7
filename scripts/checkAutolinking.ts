import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {dependencies} from '../package.json';

interface ICliConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const hasNativeCode = (packageName: string) =>
  readdirSync(`node_modules/${packageName}`).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );

const config: ICliConfig = JSON.parse(
  execFileSync('npx', ['react-native', 'config'], {encoding: 'utf8'}),
);
const nativePackages = Object.keys(dependencies)
  .filter(hasNativeCode)
  .filter(name => name !== 'react-native');

for (const platform of ['android', 'ios']) {
  const linkedPackages = Object.keys(config.dependencies).filter(
    name => config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(linkedPackages.sort(), nativePackages.sort());
  console.log(
    `${platform}: ${linkedPackages.length} native libraries autolinked`,
  );
}
