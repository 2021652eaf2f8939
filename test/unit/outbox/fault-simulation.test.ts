// Set SCHEDULE_COUNT (and FIRST_SEED) for a longer run.
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/services/time';
import { createRandom } from '../support/seeded-random';
import {
  OFFLINE,
  advanceTime,
  shiftWallClock,
  startTestKiosk,
  useFakeClock,
} from '../support/test-kiosk';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const STEP_COUNT = 40;
/** Every 100th schedule has a three-day outage, and every 10th one that exhausts 20 attempts. */
const getOutageMs = seed => (seed % 100 === 0 ? 3 * DAY_MS : Number(seed % 10 === 0) * 3 * HOUR_MS);

const FAULTS = [
  { failure: 'no_reply' },
  { failure: 'no_reply', isCommitted: true },
  { delayMs: 6000 },
  { delayMs: 6000, isCommitted: true },
  { delayMs: 2000 },
  { failure: 500 },
  { failure: 502, isCommitted: true },
  { failure: 401 },
  { failure: 429 },
  { failure: 'invalid_reply' },
];

useFakeClock();

async function runSchedule(seed) {
  const random = createRandom(seed);
  const kiosk = await startTestKiosk();
  const stored = { capturedTimes: new Map(), lastNames: new Map(), reportedIds: new Set() };
  kiosk.device.writeDelayMs = 5;

  async function storeEvent(subjectType) {
    const name = subjectType === 'guest' ? `Visitor ${random.nextInteger(1e9)}` : 'Ada';
    const { id, capturedAt } = await kiosk.enqueueEvent(name, { subjectType });
    stored.capturedTimes.set(id, capturedAt);
    const { outbox } = kiosk.services;
    if (subjectType === 'guest') {
      await outbox.enqueueGuestEdit(id, { fullName: 'First spelling' });
      await outbox.enqueueGuestEdit(id, { fullName: name });
      stored.lastNames.set(id, name);
    } else if (random.nextBoolean(0.2)) {
      await outbox.enqueueReport(id, 'wrong_person');
      stored.reportedIds.add(id);
    }
  }

  const captureEmployee = () => void storeEvent('employee');
  const steps = [
    captureEmployee,
    captureEmployee,
    () => void storeEvent('guest'),
    () => kiosk.restart(),
    () => kiosk.device.changeNetwork(),
    () => shiftWallClock(random.pick([-40 * DAY_MS, -HOUR_MS, HOUR_MS, 40 * DAY_MS])),
    () => (kiosk.getFault = () => undefined),
    () => (kiosk.getFault = () => (random.nextBoolean(0.5) ? random.pick(FAULTS) : undefined)),
    () => {
      const [fault, sparesPing] = [random.pick(FAULTS), random.nextBoolean(0.5)];
      kiosk.getFault = callName => (sparesPing && callName === 'ping' ? undefined : fault);
    },
  ];
  for (let index = 0; index < STEP_COUNT; index++) {
    await random.pick(steps)();
    // Short pauses put the next step, which may be a restart, between two writes or inside a request.
    await advanceTime(random.nextInteger(random.pick([30, 30, 6000, MINUTE_MS])));
    if (index === STEP_COUNT / 2 && getOutageMs(seed) > 0) {
      kiosk.getFault = OFFLINE;
      [1, 2, 3].forEach(captureEmployee);
      await advanceTime(getOutageMs(seed));
    }
  }

  kiosk.getFault = () => undefined;
  await advanceTime(6 * MINUTE_MS);
  const { events, guestEdits, reports, people } = kiosk.server;
  const message = `seed ${seed}`;
  expect(kiosk.getState().delivery, message).toMatchObject({ status: 'online', queuedCount: 0 });
  expect([...events.keys()].sort(), message).toEqual(
    kiosk
      .listEvents()
      .map(({ id }) => id)
      .sort(),
  );
  for (const [id, capturedAt] of stored.capturedTimes) {
    expect(events.get(id)?.request.capturedAt, message).toBe(capturedAt);
  }
  for (const [id, name] of stored.lastNames) {
    expect(guestEdits.findLast(edit => edit.eventId === id)?.fullName, message).toBe(name);
  }
  for (const id of stored.reportedIds) {
    expect(
      reports.filter(report => report.eventId === id),
      message,
    ).toHaveLength(1);
  }
  // Ada's direction alternates with each event that counts, so a double count would show here.
  const adaEventCount = kiosk.listEvents().filter(event => event.matchedName === 'Ada').length;
  expect(people[0].lastDirection, message).toBe(adaEventCount % 2 ? 'in' : 'out');
  return events.size;
}

test(
  `${SCHEDULE_COUNT} fault schedules end with every stored event on the server once, at its original time`,
  async () => {
    let eventCount = 0;
    for (let index = 0; index < SCHEDULE_COUNT; index++)
      eventCount += await runSchedule(FIRST_SEED + index);
    console.log(`${eventCount} events delivered in ${SCHEDULE_COUNT} schedules`);
    expect(eventCount).toBeGreaterThan(5 * SCHEDULE_COUNT);
  },
  SCHEDULE_COUNT * 2000,
);
