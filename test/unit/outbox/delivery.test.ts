import { beforeEach, describe, expect, test } from 'vitest';
import { saveConfigChanges } from '../../../src/redux';
import { getEventOutcome } from '../../../src/services/capture';
import {
  CAMERA_CODE,
  OFFLINE,
  advanceTime,
  startTestKiosk,
  useFakeClock,
} from '../support/test-kiosk';

useFakeClock();
let kiosk;
beforeEach(async () => void (kiosk = await startTestKiosk()));

const getDelivery = () => kiosk.getState().delivery;
const listServerIds = () => [...kiosk.server.events.keys()];
const failCallsFor = (failingId, fault) => (_callName, id) =>
  id === failingId ? fault : undefined;
const failExceptPing = fault => callName => (callName === 'ping' ? undefined : fault);

async function restoreServer() {
  kiosk.getFault = () => undefined;
  await advanceTime(5000);
}

test('image, embedding and event are on disk before the request starts', async () => {
  let storedCounts;
  kiosk.getFault = () =>
    void (storedCounts = [kiosk.device.disk.images.size, kiosk.device.disk.records.size]);
  await kiosk.recordEvent();
  expect(storedCounts).toEqual([1, 2]);
});

test.each([
  ['a network error', OFFLINE],
  ['a 5xx', failExceptPing({ failure: 500 })],
  ["a proxy's page", () => ({ failure: 'invalid_reply' })],
])(
  '%s backs off by 10 s, 30 s, 2 min, then 5 min, and fails after 20 attempts',
  async (_name, getFault) => {
    kiosk.getFault = getFault;
    const id = await kiosk.recordEvent();
    expect(getEventOutcome(kiosk.getRecord(id))).toEqual({ kind: 'saved_offline' });
    await advanceTime(3 * 3_600_000);
    const intervalsSec = kiosk.calls
      .slice(1)
      .map((call, index) => (call.timeMs - kiosk.calls[index].timeMs) / 1000);
    expect(intervalsSec).toEqual([10, 30, 120, ...Array(16).fill(300)]);
    expect(kiosk.getRecord(id)).toMatchObject({ status: 'failed', attempts: 20 });
    expect(getDelivery().queuedCount).toBe(1);
  },
);

test('in an outage only the oldest event spends attempts, and all arrive in order afterwards', async () => {
  kiosk.getFault = OFFLINE;
  const ids = [
    await kiosk.recordEvent(),
    await kiosk.recordEvent('Ben'),
    await kiosk.recordEvent(),
  ];
  const capturedTimes = ids.map(id => kiosk.getRecord(id).capturedAt);
  await advanceTime(2 * 3_600_000);
  expect(ids.map(id => kiosk.getRecord(id).status)).toEqual(['failed', 'pending', 'pending']);
  expect(kiosk.getRecord(ids[2]).attempts).toBe(1);
  expect(getDelivery()).toMatchObject({ status: 'offline', queuedCount: 3 });

  await restoreServer();
  expect(listServerIds()).toEqual(ids);
  expect(ids.map(id => kiosk.server.events.get(id).request.capturedAt)).toEqual(capturedTimes);
  expect(ids.map(id => kiosk.getRecord(id).matchedName)).toEqual(['Ada', 'Ben', 'Ada']);
  expect(getDelivery()).toMatchObject({ status: 'online', queuedCount: 0 });
});

test('a network change flushes at once', async () => {
  kiosk.getFault = OFFLINE;
  const id = await kiosk.recordEvent();
  kiosk.getFault = () => undefined;
  kiosk.device.changeNetwork();
  await advanceTime(0);
  expect(listServerIds()).toEqual([id]);
});

test('power lost during a request that the server committed gives one event', async () => {
  kiosk.getFault = failExceptPing({ delayMs: 1000 });
  const id = await kiosk.recordEvent();
  expect(kiosk.getRecord(id).status).toBe('sending');
  kiosk.device.writeDelayMs = 1000;
  await advanceTime(1500);
  kiosk.getFault = () => undefined;
  await kiosk.restart();
  expect(kiosk.calls).toHaveLength(2);
  expect(kiosk.getRecord(id)).toMatchObject({ status: 'sent', resolvedDirection: 'in' });
});

test('an event that always gets a 5xx does not block later ones', async () => {
  kiosk.getFault = OFFLINE;
  const ids = [await kiosk.recordEvent(), await kiosk.recordEvent('Ben')];
  kiosk.getFault = failCallsFor(ids[0], { failure: 500 });
  await advanceTime(5000);
  expect(listServerIds()).toEqual([ids[1]]);
});

test('a live capture does not wait behind a backlog', async () => {
  kiosk.getFault = OFFLINE;
  for (let index = 0; index < 20; index++) await kiosk.recordEvent();
  kiosk.getFault = failExceptPing({ delayMs: 1000 });
  await advanceTime(5000);
  const id = await kiosk.recordEvent('Ben');
  await advanceTime(1000);
  expect([kiosk.getRecord(id).status, getDelivery().queuedCount]).toEqual(['sent', 19]);
});

describe('a 4xx', () => {
  test("about the event is final, shows the server's message, and can be retried", async () => {
    kiosk.getFault = failExceptPing({ failure: 422, message: `Closed for ${CAMERA_CODE}` });
    const id = await kiosk.recordEvent();
    await restoreServer();
    await advanceTime(600_000);
    expect(getEventOutcome(kiosk.getRecord(id))).toEqual({
      kind: 'rejected',
      message: `Closed for ${CAMERA_CODE}`,
    });
    expect([kiosk.calls.length, getDelivery().queuedCount]).toEqual([1, 0]);
    expect(JSON.stringify(kiosk.getState().diagnostics)).not.toContain(CAMERA_CODE);
    kiosk.services.outbox.retry(id);
    await advanceTime(0);
    expect(listServerIds()).toEqual([id]);
  });

  test.each([401, 403, 404, 405, 408, 429])(
    '%i rejects one event, pauses, and sends it again later',
    async status => {
      kiosk.getFault = OFFLINE;
      const ids = [await kiosk.recordEvent(), await kiosk.recordEvent('Ben')];
      kiosk.getFault = failExceptPing({ failure: status });
      await advanceTime(5000);
      expect(ids.map(id => kiosk.getRecord(id).status)).toEqual(['rejected', 'pending']);
      expect(getDelivery().queuedCount).toBe(2);
      await restoreServer();
      await advanceTime(30_000);
      expect(listServerIds().sort()).toEqual(ids.sort());
    },
  );

  test('401 stays on the status dot although /ping succeeds, until the code is corrected', async () => {
    kiosk.getFault = failExceptPing({ failure: 401 });
    const id = await kiosk.recordEvent();
    await advanceTime(7000);
    expect(getDelivery().status).toBe('unauthorized');
    kiosk.getFault = () => undefined;
    await kiosk.store.dispatch(saveConfigChanges({ cameraCode: 'CORRECTED' }));
    await advanceTime(0);
    expect([getDelivery().status, listServerIds()]).toEqual(['online', [id]]);
  });
});

describe('guest edits and reports', () => {
  test('wait for their event, survive a restart, and omit blank fields', async () => {
    kiosk.getFault = failExceptPing({ failure: 500 });
    const eventId = await kiosk.recordEvent('Visitor', { subjectType: 'guest' });
    await kiosk.services.outbox.enqueueGuestEdit(eventId, {
      fullName: 'Vera',
      company: '',
      phone: '12',
    });
    await kiosk.services.outbox.enqueueReport(eventId, 'wrong_person', '');
    await advanceTime(60_000);
    expect(new Set(kiosk.calls.map(call => call.callName))).toEqual(new Set(['sendAttendance']));

    kiosk.getFault = () => undefined;
    await kiosk.restart();
    expect(kiosk.server.guestEdits).toEqual([
      { id: expect.any(String), eventId, fullName: 'Vera', phone: '12' },
    ]);
    expect(kiosk.server.reports).toMatchObject([{ eventId, type: 'wrong_person' }]);
    const returnId = await kiosk.recordEvent('Visitor', { subjectType: 'guest' });
    expect(kiosk.getRecord(returnId).matchedName).toBe('Vera');
  });

  test('a retried edit never overwrites a later one', async () => {
    const eventId = await kiosk.recordEvent('Visitor', { subjectType: 'guest' });
    kiosk.getFault = failExceptPing({ failure: 500 });
    await kiosk.services.outbox.enqueueGuestEdit(eventId, { fullName: 'Vra' });
    await advanceTime(0);
    kiosk.getFault = () => undefined;
    await kiosk.services.outbox.enqueueGuestEdit(eventId, { fullName: 'Vera' });
    await advanceTime(10_000);
    expect(kiosk.server.guestEdits.map(edit => edit.fullName)).toEqual(['Vra', 'Vera']);
  });
});
