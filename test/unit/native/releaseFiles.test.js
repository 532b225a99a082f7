import {existsSync, readFileSync} from 'node:fs';
import {dependencies, version} from '../../../package.json';

const readText = path => readFileSync(path, 'utf8');

const listPermissions = (manifestPath, suffix = '') =>
  [
    ...readText(manifestPath).matchAll(
      new RegExp(`<uses-permission\\s+android:name="([^"]+)"${suffix}`, 'g'),
    ),
  ].map(match => match[1]);

test('the release manifest, merged with those of the npm libraries, requests only the camera', () => {
  const manifestPaths = [
    'android/app/src/main/AndroidManifest.xml',
    ...Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  ].filter(path => existsSync(path));
  const removedPermissions = listPermissions(
    'android/app/src/release/AndroidManifest.xml',
    ' tools:node="remove"',
  );
  const permissions = manifestPaths
    .flatMap(path => listPermissions(path))
    .filter(name => !removedPermissions.includes(name));
  expect(permissions).toEqual(['android.permission.CAMERA']);
});

test('the Android copy of the icon font equals the installed one', () => {
  const installedFont = readFileSync(
    'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf',
  );
  expect(
    readFileSync('android/app/src/main/assets/fonts/antoutline.ttf').equals(
      installedFont,
    ),
  ).toBe(true);
});

test.each([
  ['android/app/build.gradle', `versionName "${version}"`],
  [
    'ios/Counterproof.xcodeproj/project.pbxproj',
    `MARKETING_VERSION = ${version};`,
  ],
])('%s has the version of package.json', (path, expectedText) => {
  expect(readText(path)).toContain(expectedText);
});
