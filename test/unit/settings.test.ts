import { expect, test } from 'vitest';
import { saveConfigChanges } from '../../src/redux';
import { kioskFormSchema, serverFormSchema, setupFormSchema } from '../../src/services/config';
import { CAMERA_CODE, startTestKiosk, useFakeClock } from './support/test-kiosk';

useFakeClock();

function parseAddress(address, useHttps = true) {
  const { data, error } = serverFormSchema.safeParse({
    server: { address, useHttps },
    cameraCode: 'A',
  });
  return data?.server ?? error.issues[0].params.problem;
}

test.each([
  ['  HTTPS://HR.Example.com:8443/ ', 'hr.example.com', 8443],
  ['192.168.1.20', '192.168.1.20', null],
  ['attendance:80', 'attendance', 80],
])('the address "%s" is understood', (address, serverHost, port) => {
  expect(parseAddress(address)).toEqual({ serverHost, port, useHttps: true });
});

test.each([
  ['hr.example.com/api', 'addressHasPath'],
  ['hr.example.com:0', 'portInvalid'],
  ['hr.example.com:65536', 'portInvalid'],
  ['hr.example.com:8e3', 'portInvalid'],
  ['192.168.1.256', 'addressInvalid'],
  ['192.168.1', 'addressInvalid'],
  ['hr example.com', 'addressInvalid'],
  ['ftp://hr.example.com', 'addressInvalid'],
  ['10.0.0.1@example.com', 'addressInvalid'],
  ['3221225985', 'addressInvalid'],
  ['0xc0000201', 'addressInvalid'],
  ['010.0.0.1', 'addressInvalid'],
])('the address "%s" is refused as %s', (address, problem) => {
  expect(parseAddress(address)).toBe(problem);
});

test.each([
  'localhost',
  '127.0.0.1',
  '10.1.2.3',
  '172.31.0.1',
  '192.168.0.9',
  'hr',
  'hr.local',
  'a.internal',
  'a.home.arpa',
])('plain HTTP is allowed for %s', address =>
  expect(parseAddress(address, false)).toMatchObject({ useHttps: false }),
);

test.each(['hr.example.com', '172.32.0.1', '192.0.2.1', '10.example.com', 'hr.local.example.com'])(
  'plain HTTP is refused for %s',
  address => expect(parseAddress(address, false)).toBe('httpNotPrivate'),
);

test.each([
  ['123', false],
  ['0123', true],
  ['12345678', true],
  ['123456789', false],
  ['12a4', false],
])('the PIN %s is valid: %s', (pin, expected) => {
  const form = { server: { address: 'hr', useHttps: true }, cameraCode: 'A', kioskName: '', pin };
  expect(setupFormSchema.safeParse(form).success).toBe(expected);
});

test.each([
  [' 15 ', 15],
  ['0', 0],
  ['', undefined],
  ['-1', undefined],
  ['1.5', undefined],
  ['3601', undefined],
])('the cooldown "%s" reads as %s', (text, expected) =>
  expect(kioskFormSchema.shape.cooldownSec.safeParse(text).data).toBe(expected),
);

test('the camera code is stored only among the secrets', async () => {
  const { settings, secrets } = (await startTestKiosk()).device.disk;
  expect([...settings.values()].join()).not.toContain(CAMERA_CODE);
  expect([...secrets.values()].join()).toContain(CAMERA_CODE);
});

test('auto-start follows its setting at start and on change', async () => {
  const kiosk = await startTestKiosk();
  expect(kiosk.device.isAutoStartEnabled).toBe(true);
  await kiosk.store.dispatch(saveConfigChanges({ autoStart: false }));
  expect(kiosk.device.isAutoStartEnabled).toBe(false);
});

test('a setting that cannot be stored is reported and does not take effect', async () => {
  const kiosk = await startTestKiosk();
  kiosk.device.isDiskFull = true;
  await expect(kiosk.store.dispatch(saveConfigChanges({ cooldownSec: 20 }))).rejects.toThrow(
    'ENOSPC',
  );
  expect(kiosk.getState().config.cooldownSec).toBe(10);
});
