import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import packageJson from '../../package.json';
import { getShortNames, readManifest } from './support/manifest';
import { runNodeModule } from './support/tools';

let config;

beforeAll(async () => {
  config = JSON.parse(await runNodeModule('react-native/cli.js', 'config', '--platform', 'android'));
});

test("the CLI finds the app under Lintel's application id", () => {
  expect(config.project.android).toMatchObject({
    applicationId: 'com.lintel.kiosk',
    packageName: packageJson.codegenConfig.android.javaPackageName,
    mainActivity: '.MainActivity',
  });
});

test('exactly the runtime dependencies with native code are linked, and no Expo module', () => {
  const expected = Object.keys(packageJson.dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const linkedNames = Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms.android?.packageInstance,
  );
  expect(linkedNames.sort()).toEqual(expected.sort());
  expect(linkedNames).toContain('react-native-vision-camera-worklets');
  expect(linkedNames.filter(name => name.includes('expo'))).toEqual([]);
});

test('the app and its linked packages together ask only for the permissions in use', () => {
  const permissions = Object.values(config.dependencies)
    .map(({ platforms }) => `${platforms.android.sourceDir}/src/main`)
    .filter(directory => existsSync(`${directory}/AndroidManifest.xml`))
    .flatMap(directory => readManifest(directory)['uses-permission'] ?? [])
    .concat(readManifest()['uses-permission']);
  const removedNames = getShortNames(permissions.filter(({ node }) => node === 'remove'));
  const mergedNames = getShortNames(permissions).filter(name => !removedNames.includes(name));
  expect([...new Set(mergedNames)]).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test.each(readdirSync('patches'))('%s is applied', fileName => {
  const [header, hunk] = readFileSync(`patches/${fileName}`, 'utf8').split(/^@@.*\n/m);
  const patchedPath = header.match(/^\+\+\+ b\/(.+)$/m)[1];
  const expected = hunk.replace(/^-.*\n/gm, '').replace(/^[ +]/gm, '');
  expect(readFileSync(patchedPath, 'utf8')).toContain(expected);
});
