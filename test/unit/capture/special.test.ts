import { beforeEach, expect, test } from 'vitest';
import { startKioskWithCamera } from '../support/scripted-pipeline';
import { OFFLINE, advanceTime, shiftWallClock, useFakeClock } from '../support/test-kiosk';

const REQUEST = { reason: 'out_of_hours', note: 'Stock count' };

useFakeClock();
let kiosk;
beforeEach(async () => void (kiosk = await startKioskWithCamera()));

const arm = (request = REQUEST) => kiosk.send({ type: 'special_armed', request });
const listFlags = () => kiosk.listEvents().map(event => event.isSpecial);

test('after a 2 s delay exactly one event carries the flag', async () => {
  arm();
  await kiosk.show('Ada', 2000);
  expect(listFlags()).toEqual([]);
  await kiosk.show('Ada');
  expect(kiosk.getCapture().overlay.result.specialReason).toBe('out_of_hours');
  await kiosk.show('Ben');
  expect(listFlags()).toEqual([true, false]);
});

test.each(
  ['employee', 'guest'].flatMap(subjectType =>
    ['auto', 'in', 'out'].map(direction => [subjectType, direction]),
  ),
)('it combines with %s and %s', async (subjectType, direction) => {
  arm();
  kiosk.send({ type: 'subject_selected', subjectType });
  kiosk.send({ type: 'direction_selected', direction });
  await kiosk.show('Ada', 10_000);
  expect(kiosk.listEvents()).toMatchObject([
    { subjectType, direction, isSpecial: true, specialNote: 'Stock count' },
  ]);
});

test('it ignores the cooldown of a person who is still standing there', async () => {
  await kiosk.show('Ada', 1000);
  arm();
  await kiosk.show('Ada', 30_000);
  expect(listFlags()).toEqual([false, true]);
});

test('it starts no cooldown', async () => {
  arm();
  await kiosk.show('Ada', 2500);
  await kiosk.show(null, 2500);
  await kiosk.show('Ada');
  expect(listFlags()).toEqual([true, false]);
});

test('cancelling does not record a lingering person again', async () => {
  await kiosk.show('Ada', 15_000);
  arm();
  await kiosk.show('Ada', 1000);
  kiosk.send({ type: 'special_cancelled' });
  await kiosk.show('Ada', 10_000);
  expect(listFlags()).toEqual([false]);
});

test('it expires after 60 s on the monotonic clock, and says so before the next capture', async () => {
  arm();
  shiftWallClock(3_600_000);
  await kiosk.show(null, 59_900);
  expect(kiosk.getCapture().special).not.toBeNull();
  await kiosk.show('Ada', 3000);
  expect([kiosk.getCapture().notice.kind, listFlags()]).toEqual(['special_expired', []]);
  await kiosk.show('Ada');
  expect(listFlags()).toEqual([false]);
});

test('a fake face does not consume it', async () => {
  arm();
  await kiosk.show('Photo', 2500);
  await kiosk.show('Ada');
  expect(listFlags()).toEqual([true]);
});

test('a capture that cannot be stored does not consume it', async () => {
  arm();
  kiosk.device.isDiskFull = true;
  await kiosk.show('Ada', 2500);
  expect(kiosk.getOutcome().kind).toBe('storage_failed');
  kiosk.device.isDiskFull = false;
  await kiosk.show(null, 2500);
  await kiosk.show('Ada');
  expect(listFlags()).toEqual([true]);
});

test('after "Not recognised" no normal retry follows, and one tap arms it again', async () => {
  kiosk.server.scriptedMatchScore = 0.6;
  arm();
  await kiosk.show('Ada', 10_000);
  expect(listFlags()).toEqual([true]);
  kiosk.server.scriptedMatchScore = undefined;
  arm(kiosk.getCapture().repeatableSpecial);
  await kiosk.show('Ada', 2500);
  expect(kiosk.listEvents()[1]).toMatchObject({
    matchedName: 'Ada',
    specialReason: 'out_of_hours',
    specialNote: 'Stock count',
  });
});

test('offline, flag, reason, note and time survive a restart', async () => {
  kiosk.getFault = OFFLINE;
  arm();
  await kiosk.show('Ada', 2500);
  expect(kiosk.getCapture().overlay.result).toMatchObject({
    specialReason: 'out_of_hours',
    outcome: { kind: 'saved_offline' },
  });
  const [{ id, capturedAt }] = kiosk.listEvents();
  await advanceTime(600_000);
  kiosk.getFault = () => undefined;
  await kiosk.restart();
  expect(kiosk.server.events.get(id).request).toMatchObject({
    capturedAt,
    isSpecial: true,
    specialReason: 'out_of_hours',
    specialNote: 'Stock count',
  });
});

test('a restart while armed clears the flag', async () => {
  arm();
  await kiosk.restart();
  await kiosk.show('Ada');
  expect(listFlags()).toEqual([false]);
});
