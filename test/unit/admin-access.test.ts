import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/services/time';
import { advanceTime, shiftWallClock, startTestKiosk, useFakeClock } from './support/test-kiosk';

const PIN = '73910264';

useFakeClock();
let kiosk, recoveryCode;
beforeEach(async () => {
  kiosk = await startTestKiosk();
  recoveryCode = await kiosk.services.adminAccess.resetCredentials(PIN);
});

const verifyPin = async pin => (await kiosk.services.adminAccess.verifyPin(pin)).status;

async function enterWrongPins(count) {
  const statuses = [];
  while (statuses.length < count) statuses.push(await verifyPin('0000'));
  return statuses;
}

test('the PIN is stored only as a hash with a new salt each time', async () => {
  const { secrets, settings } = kiosk.device.disk;
  const readHash = () => JSON.parse(secrets.get('admin-credentials')).pin.hash;
  const firstHash = readHash();
  await kiosk.services.adminAccess.changePin(PIN);
  await advanceTime(100);
  expect(readHash()).not.toBe(firstHash);
  expect([...secrets.values(), ...settings.values()].join()).not.toContain(PIN);
  expect(await verifyPin(PIN)).toBe('accepted');
});

test('five wrong PINs lock entry for 5 minutes, through a restart and a clock change', async () => {
  await enterWrongPins(3);
  await kiosk.restart();
  expect(await enterWrongPins(2)).toEqual(['wrong', 'locked']);
  await advanceTime(MINUTE_MS);
  shiftWallClock(DAY_MS);
  await kiosk.restart();
  await advanceTime(4 * MINUTE_MS - 1);
  expect(await verifyPin(PIN)).toBe('locked');
  await advanceTime(1);
  expect(await verifyPin(PIN)).toBe('accepted');
});

test('the right PIN resets the count', async () => {
  await enterWrongPins(4);
  await verifyPin(PIN);
  expect(await enterWrongPins(4)).not.toContain('locked');
});

test('a full disk does not keep the administrator out', async () => {
  kiosk.device.isDiskFull = true;
  expect(await verifyPin(PIN)).toBe('accepted');
});

test('the recovery code survives a PIN change, is read in any case, and works once', async () => {
  const { adminAccess } = kiosk.services;
  await adminAccess.changePin('1111');
  const typedCode = recoveryCode.toLowerCase().replaceAll('-', ' ');
  expect(await adminAccess.verifyRecoveryCode(typedCode)).toEqual({ status: 'accepted' });
  await adminAccess.resetCredentials('2222');
  expect(await adminAccess.verifyRecoveryCode(recoveryCode)).toMatchObject({ status: 'wrong' });
});
