import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import appConfig from '../../app.json';
import { renderResources } from '../../scripts/android/resources';
import { getShortNames, MAIN_DIRECTORY, readKotlin, readManifest, readXml } from './support/manifest';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const [application] = readManifest().application;
const findActivity = name => application.activity.find(activity => activity.name === name);
const readXmlResource = reference => readXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);

function listDefinedResources(path) {
  const [type] = basename(dirname(path)).split('-');
  const { resources } = readXml(path);
  if (type !== 'values') return [`@${type}/${basename(path, '.xml')}`];
  return Object.entries(resources[0]).flatMap(([tag, elements]) =>
    elements.map(({ name }) => `@${tag}/${name}`),
  );
}

test('acceptance check 10: boot, an app update and the Home role are wired to open the Kiosk', () => {
  expect(getShortNames(readManifest()['uses-permission'])).toEqual(
    expect.arrayContaining(['RECEIVE_BOOT_COMPLETED', 'SYSTEM_ALERT_WINDOW']),
  );
  const [receiver] = application.receiver;
  const actions = getShortNames(receiver['intent-filter'][0].action);
  expect(receiver.name).toBe('.BootReceiver');
  expect(actions).toEqual(['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED']);
  for (const action of actions) expect(readKotlin('BootReceiver')).toContain(`ACTION_${action}`);

  const [homeFilter] = findActivity('.HomeActivity')['intent-filter'];
  expect(getShortNames(homeFilter.category)).toEqual(['DEFAULT', 'HOME']);

  expect(readKotlin('BootReceiver')).toContain('AutoStart.launchKiosk(');
  expect(readKotlin('HomeActivity')).toContain('AutoStart.launchKiosk(');
  expect(readKotlin('AutoStart')).toMatch(/MainActivity::class\.java.*FLAG_ACTIVITY_NEW_TASK/);
  expect(findActivity('.MainActivity')).toMatchObject({ showWhenLocked: 'true', turnScreenOn: 'true' });
});

test('every component that Android starts by itself is disabled until auto-start enables it', () => {
  const components = [...application.activity, ...application.receiver].filter(
    ({ name }) => name !== '.MainActivity',
  );
  expect(components).toHaveLength(2);
  for (const { name, enabled } of components) {
    expect(enabled).toBe('false');
    expect(readKotlin('AutoStart')).toContain(`ComponentName(context, ${name.slice(1)}::class`);
  }
  const [launcherFilter] = findActivity('.MainActivity')['intent-filter'];
  expect(getShortNames(launcherFilter.category)).toEqual(['LAUNCHER']);
});

test('one MainActivity renders the registered component and survives a rotation', () => {
  const { launchMode, configChanges } = findActivity('.MainActivity');
  expect(launchMode).toBe('singleTask');
  expect(configChanges.split('|')).toEqual(expect.arrayContaining(['orientation', 'screenSize']));
  expect(readKotlin('MainActivity')).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

test('neither a backup nor a device transfer takes the app data', () => {
  const [rules] = readXmlResource(application.dataExtractionRules)['data-extraction-rules'];
  expect(application.allowBackup).toBe('false');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules[section][0].exclude.map(({ domain }) => domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref']);
  }
});

test('user CAs are trusted, and plain HTTP is left to the API client', () => {
  const [config] = readXmlResource(application.networkSecurityConfig)['network-security-config'];
  expect(config['base-config']).toEqual([
    {
      cleartextTrafficPermitted: 'true',
      'trust-anchors': [{ certificates: [{ src: 'system' }, { src: 'user' }] }],
    },
  ]);
});

test('every resource is well-formed and every reference resolves', () => {
  const paths = readdirSync(RESOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.xml'))
    .map(path => join(RESOURCE_DIRECTORY, path));
  const references = [...paths, `${MAIN_DIRECTORY}/AndroidManifest.xml`]
    .flatMap(path => readFileSync(path, 'utf8').match(/@[a-z]+\/\w+/g) ?? [])
    // AppCompat's own resources.
    .filter(reference => !reference.includes('/abc_'));
  expect(references).toContain('@mipmap/ic_launcher');
  expect(paths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
});

test.each(Object.entries(renderResources()))('%s matches the theme', (path, expected) => {
  expect(readFileSync(path, 'utf8')).toBe(expected);
});
