import { beforeEach, expect, test } from 'vitest';
import { MAX_EVENT_COUNT, OutboxFullError } from '../../../src/services/outbox';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/services/time';
import {
  OFFLINE,
  advanceTime,
  shiftWallClock,
  startTestKiosk,
  useFakeClock,
} from '../support/test-kiosk';

useFakeClock();
let kiosk, disk;
beforeEach(async () => {
  kiosk = await startTestKiosk();
  ({ disk } = kiosk.device);
});

const countFaceData = () =>
  disk.images.size + [...disk.records.keys()].filter(key => key.startsWith('embedding:')).length;

async function runCleanupAfter(durationMs) {
  shiftWallClock(durationMs);
  await advanceTime(10 * MINUTE_MS);
}

/** Fills the disk with copies of a stored event, and restarts. */
async function fillOutbox(id) {
  const stored = JSON.parse(disk.records.get(`record:${id}`));
  for (let sequence = kiosk.listEvents().length + 1; sequence <= MAX_EVENT_COUNT; sequence++) {
    disk.records.set(
      `record:copy-${sequence}`,
      JSON.stringify({ ...stored, id: `copy-${sequence}`, sequence }),
    );
  }
  await kiosk.restart();
}

test('image and embedding are deleted 24 h after sending, and the record stays', async () => {
  const id = await kiosk.recordEvent();
  await runCleanupAfter(23 * HOUR_MS);
  expect(countFaceData()).toBe(2);
  await runCleanupAfter(HOUR_MS);
  expect(countFaceData()).toBe(0);
  expect(kiosk.getRecord(id)).toMatchObject({ status: 'sent', faceImagePath: null });
});

test('guest details are deleted 24 h after sending', async () => {
  const id = await kiosk.recordEvent('Visitor', { subjectType: 'guest' });
  await kiosk.services.outbox.enqueueGuestEdit(id, { fullName: 'Vera', company: 'Northwind' });
  await runCleanupAfter(0);
  expect([...disk.records.values()].join()).toContain('Northwind');
  await runCleanupAfter(DAY_MS);
  expect([...disk.records.values()].join()).not.toContain('Northwind');
});

test("a rejected event's face data is kept for 30 days", async () => {
  kiosk.getFault = callName => (callName === 'ping' ? undefined : { failure: 400 });
  await kiosk.recordEvent();
  await runCleanupAfter(29 * DAY_MS);
  expect(countFaceData()).toBe(2);
  await runCleanupAfter(DAY_MS);
  expect(countFaceData()).toBe(0);
});

test.each(['no_reply', 401])(
  'face data that still awaits delivery (%s) never expires',
  async failure => {
    kiosk.getFault = () => ({ failure });
    await kiosk.recordEvent();
    await runCleanupAfter(400 * DAY_MS);
    expect(countFaceData()).toBe(2);
  },
);

test('files orphaned by a power failure are deleted at the next start', async () => {
  kiosk.device.writeDelayMs = 10;
  void kiosk.enqueueEvent();
  await advanceTime(25);
  expect([countFaceData(), kiosk.listEvents().length]).toEqual([2, 0]);
  kiosk.device.writeDelayMs = 0;
  await kiosk.restart();
  expect(countFaceData()).toBe(0);
});

test('at the cap the oldest sent event is pruned, and an unsent one never is', async () => {
  const sentIds = [await kiosk.recordEvent(), await kiosk.recordEvent()];
  kiosk.getFault = OFFLINE;
  await fillOutbox(await kiosk.recordEvent());
  await kiosk.recordEvent();
  expect(sentIds.map(id => kiosk.getRecord(id)?.status)).toEqual([undefined, 'sent']);
  await kiosk.recordEvent();
  await expect(kiosk.recordEvent()).rejects.toThrow(OutboxFullError);
  expect(kiosk.getState().delivery.queuedCount).toBe(MAX_EVENT_COUNT);
});

test('only sent events older than 30 days can be deleted', async () => {
  await kiosk.recordEvent();
  shiftWallClock(2 * DAY_MS);
  const keptIds = [await kiosk.recordEvent()];
  kiosk.getFault = OFFLINE;
  shiftWallClock(-2 * DAY_MS);
  keptIds.push(await kiosk.recordEvent());
  shiftWallClock(31 * DAY_MS);
  await kiosk.services.outbox.deleteOldSentEvents();
  await kiosk.restart();
  expect(kiosk.listEvents().map(event => event.id)).toEqual(keptIds);
});

test.each([
  ['truncated', text => text.slice(0, 40), 'not JSON'],
  ['mistyped', text => text.replace('"auto"', '7'), 'direction'],
  [
    'future',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
    'formatVersion must be 1, got 2',
  ],
])(
  'a %s record is set aside and logged, and the rest load',
  async (_name, corrupt, expectedMessage) => {
    const [corruptId, intactId] = [await kiosk.recordEvent(), await kiosk.recordEvent('Ben')];
    const text = corrupt(disk.records.get(`record:${corruptId}`));
    disk.records.set(`record:${corruptId}`, text);
    await kiosk.restart();
    expect(kiosk.listEvents().map(event => event.id)).toEqual([intactId]);
    expect(disk.records.get(`corrupt:record:${corruptId}`)).toBe(text);
    const errors = kiosk.getState().diagnostics.logEntries.filter(entry => entry.level === 'error');
    expect(errors).toMatchObject([{ message: expect.stringContaining(expectedMessage) }]);
  },
);

test('the log keeps its newest 500 entries across a restart', async () => {
  for (let index = 0; index < 600; index++) kiosk.services.log('info', `entry ${index}`);
  await advanceTime(100);
  await kiosk.restart();
  const messages = kiosk.getState().diagnostics.logEntries.map(entry => entry.message);
  expect(messages).toHaveLength(500);
  expect(messages).toContain('entry 599');
});
