import { beforeEach, describe, expect, test } from 'vitest';
import { handleFrameAnalysis, saveConfigChanges } from '../../../src/redux';
import { getFrameState, hasAdminTimedOut, isDimmed } from '../../../src/services/capture';
import { startKioskWithCamera } from '../support/scripted-pipeline';
import { OFFLINE, advanceTime, useFakeClock } from '../support/test-kiosk';

useFakeClock();
let kiosk;
beforeEach(async () => void (kiosk = await startKioskWithCamera()));

const listRecorded = () =>
  kiosk.listEvents().map(event => `${event.matchedName} ${event.resolvedDirection}`);
const delayAttendance = delayMs => callName =>
  callName === 'sendAttendance' ? { delayMs } : undefined;

describe('one person', () => {
  test('the frame goes grey, amber, green, and the overlay lasts 3 s', async () => {
    const frameStates = [];
    for (const name of [null, 'Ada', 'Ada', 'Ada']) {
      await kiosk.show(name, 100);
      frameStates.push(getFrameState(kiosk.getCapture()));
    }
    expect(frameStates).toEqual(['searching', 'checking', 'checking', 'accepted']);
    await kiosk.show('Ada', 2800);
    expect(kiosk.getOutcome()).toMatchObject({ kind: 'recorded', name: 'Ada', direction: 'in' });
    await kiosk.show('Ada', 200);
    expect(kiosk.getOutcome()).toBeUndefined();
  });

  test('someone who lingers past the cooldown is recorded once', async () => {
    await kiosk.show('Ada', 60_000);
    expect(listRecorded()).toEqual(['Ada in']);
    expect(kiosk.getCapture().prompt).toBe('already_recorded');
  });

  test('an unidentified face in their track is not told that it is recorded', async () => {
    await kiosk.show('Ada', 5000);
    const face = { trackId: 1, status: { phase: 'positioning', guidance: 'look_at_screen' } };
    kiosk.store.dispatch(handleFrameAnalysis({ trackIds: [1], face, outcome: null }));
    expect(getFrameState(kiosk.getCapture())).toBe('searching');
    expect(kiosk.getCapture().prompt).toBe('look_at_screen');
  });

  test('coming back within the cooldown sends nothing, even when they then linger', async () => {
    await kiosk.show('Ada');
    await kiosk.show(null, 4000);
    await kiosk.show('Ada');
    expect(kiosk.getOutcome()).toEqual({ kind: 'already_recorded', name: 'Ada', direction: 'in' });
    await kiosk.show('Ada', 20_000);
    expect(kiosk.calls).toHaveLength(1);
  });

  test('coming back after the cooldown checks out', async () => {
    await kiosk.show('Ada');
    await kiosk.show(null, 10_000);
    await kiosk.show('Ada');
    expect(listRecorded()).toEqual(['Ada in', 'Ada out']);
  });

  test('an offline capture starts no cooldown', async () => {
    kiosk.getFault = OFFLINE;
    await kiosk.show('Ada', 3000);
    await kiosk.show(null, 2500);
    await kiosk.show('Ada');
    expect(kiosk.getOutcome()).toEqual({ kind: 'saved_offline' });
    expect(kiosk.getState().delivery.queuedCount).toBe(2);
  });

  test('a pipeline restart does not check out someone who lingers', async () => {
    await kiosk.show('Ada', 30_000);
    kiosk.restartPipeline();
    await advanceTime(15_000);
    await kiosk.show('Ben', 1500);
    await kiosk.show('Ada', 90_000);
    expect(listRecorded()).toEqual(['Ada in', 'Ben in']);
  });

  test('a stranger gets three attempts, then is sent to reception', async () => {
    await kiosk.show('Stranger');
    expect(kiosk.getOutcome()).toEqual({ kind: 'not_recognised', willRetry: true });
    await kiosk.show('Stranger', 5000);
    expect(kiosk.getOutcome()).toEqual({ kind: 'not_recognised', willRetry: false });
    await kiosk.show('Stranger', 30_000);
    expect(kiosk.calls).toHaveLength(3);
    expect(kiosk.getCapture().prompt).toBe('ask_reception');
  });

  test('a full disk is never shown as "Saved offline"', async () => {
    kiosk.getFault = OFFLINE;
    kiosk.device.isDiskFull = true;
    await kiosk.show('Ada');
    expect(kiosk.getOutcome()).toEqual({ kind: 'storage_failed' });
    expect(kiosk.calls).toEqual([]);
  });

  test('each event keeps the threshold of its capture', async () => {
    kiosk.getFault = OFFLINE;
    kiosk.server.scriptedMatchScore = 0.93;
    await kiosk.show('Ada');
    await kiosk.store.dispatch(saveConfigChanges({ recognitionThreshold: 0.95 }));
    await kiosk.show('Ben');
    kiosk.getFault = () => undefined;
    await advanceTime(5000);
    expect(
      kiosk.listEvents().map(event => [event.recognitionThreshold, event.matchedName]),
    ).toEqual([
      [0.915, 'Ada'],
      [0.95, undefined],
    ]);
  });
});

describe('fake faces', () => {
  test('a fake is counted, and nothing is stored, logged or sent', async () => {
    const { logEntries } = kiosk.getState().diagnostics;
    await kiosk.show('Photo');
    expect(kiosk.getOutcome()).toEqual({ kind: 'fake' });
    expect(getFrameState(kiosk.getCapture())).toBe('rejected');
    expect(kiosk.getState().diagnostics).toMatchObject({ fakeFaceCount: 1, logEntries });
    expect([kiosk.calls.length, kiosk.device.disk.images.size]).toEqual([0, 0]);
  });

  test('three in a row pause capture for 5 s', async () => {
    while (kiosk.getState().diagnostics.fakeFaceCount < 3) await kiosk.show('Photo', 100);
    await kiosk.show('Ada', 4800);
    expect([kiosk.getCapture().prompt, kiosk.calls.length]).toEqual(['fake_pause', 0]);
    await kiosk.show('Ada');
    expect(listRecorded()).toEqual(['Ada in']);
  });

  test('a live face ends the series', async () => {
    await kiosk.show('Photo', 3000);
    await kiosk.show('Ada', 2500);
    await kiosk.show('Photo');
    expect(kiosk.getState().diagnostics.fakeFaceCount).toBe(3);
    await kiosk.show('Ben');
    expect(listRecorded()).toEqual(['Ada in', 'Ben in']);
  });
});

describe('a line of people', () => {
  test('the next person is recorded under the overlay, and replaces it after 1 s', async () => {
    await kiosk.show('Ada', 300);
    await kiosk.show('Ben', 800);
    expect(listRecorded()).toEqual(['Ada in', 'Ben in']);
    expect(kiosk.getOutcome().name).toBe('Ada');
    await kiosk.show('Ben', 200);
    expect(kiosk.getOutcome().name).toBe('Ben');
  });

  test("a slow reply is never shown as the next person's result", async () => {
    kiosk.getFault = delayAttendance(3000);
    await kiosk.show('Ada');
    await kiosk.show('Ben', 3000);
    expect(kiosk.getOutcome()).toBeUndefined();
    expect(kiosk.getCapture().notice).toMatchObject({
      kind: 'late_result',
      result: { outcome: { name: 'Ada' } },
    });
    await kiosk.show('Ben');
    expect(kiosk.getOutcome().name).toBe('Ben');
  });

  test('leaving and returning during a slow reply sends one event', async () => {
    kiosk.getFault = delayAttendance(4000);
    await kiosk.show('Ada');
    await kiosk.show(null, 2500);
    await kiosk.show('Ada', 1500);
    expect(kiosk.getOutcome()).toMatchObject({ kind: 'recorded', name: 'Ada' });
    await kiosk.show('Ada', 20_000);
    expect(listRecorded()).toEqual(['Ada in']);
  });

  test('the next person never reads "Already recorded"', async () => {
    await kiosk.show('Ada', 5000);
    await kiosk.show('Ben', 100);
    expect(kiosk.getCapture().prompt).toBe('hold_still');
  });
});

describe('the operator', () => {
  test('a touch suspends capture for 2 s', async () => {
    await kiosk.show('Ada', 200);
    kiosk.send({ type: 'touched' });
    await kiosk.show('Ada', 2000);
    expect(kiosk.calls).toEqual([]);
    await kiosk.show('Ada');
    expect(listRecorded()).toEqual(['Ada in']);
  });

  test('an administrator who holds the clock is not captured meanwhile', async () => {
    kiosk.send({ type: 'clock_pressed' });
    await kiosk.show('Ada', 3500);
    expect(kiosk.calls).toEqual([]);
  });

  test('an outcome that crosses a tap is dropped, and the person is checked again', async () => {
    kiosk.onAnalysis = ({ outcome }) => {
      if (!outcome) return;
      kiosk.onAnalysis = () => undefined;
      kiosk.send({ type: 'direction_selected', direction: 'out' });
    };
    await kiosk.show('Ada', 2000);
    expect(kiosk.calls).toEqual([]);
    await kiosk.show('Ada', 1000);
    expect(listRecorded()).toEqual(['Ada out']);
  });

  test('tapping the other direction records a lingering person once the cooldown ends', async () => {
    await kiosk.show('Ada');
    kiosk.send({ type: 'direction_selected', direction: 'out' });
    await kiosk.show('Ada', 9000);
    expect(listRecorded()).toEqual(['Ada in']);
    await kiosk.show('Ada', 60_000);
    expect(listRecorded()).toEqual(['Ada in', 'Ada out']);
  });

  test('a correction lapses with the toggle when the cooldown is longer', async () => {
    await kiosk.store.dispatch(saveConfigChanges({ cooldownSec: 45 }));
    await kiosk.show('Ada');
    kiosk.send({ type: 'direction_selected', direction: 'out' });
    await kiosk.show('Ada', 60_000);
    expect(listRecorded()).toEqual(['Ada in']);
  });

  test('direction returns to Auto 30 s after the last touch, whoever is in view', async () => {
    kiosk.send({ type: 'direction_selected', direction: 'out' });
    await kiosk.show('Ada', 29_900);
    expect(kiosk.getCapture().direction).toBe('out');
    await kiosk.show('Ada', 20_000);
    expect(kiosk.getCapture().direction).toBe('auto');
    expect(listRecorded()).toEqual(['Ada out']);
  });

  test('Guest returns to Employee after 60 s idle', async () => {
    kiosk.send({ type: 'subject_selected', subjectType: 'guest' });
    await kiosk.show(null, 59_900);
    expect(kiosk.getCapture().subjectType).toBe('guest');
    await kiosk.show(null, 200);
    expect(kiosk.getCapture().subjectType).toBe('employee');
  });

  test('a first-time guest is a guest result, editable for 5 minutes and captured once', async () => {
    kiosk.send({ type: 'subject_selected', subjectType: 'guest' });
    await kiosk.show('Visitor', 2500);
    expect(kiosk.getOutcome()).toMatchObject({ kind: 'recorded', name: null, matchScore: null });
    expect(kiosk.getCapture().subjectType).toBe('employee');
    kiosk.send({ type: 'sheet_opened', sheet: 'guest_edit' });
    await kiosk.show('Visitor', 60_000);
    kiosk.send({ type: 'sheet_closed' });
    await kiosk.show('Visitor', 239_000);
    expect(kiosk.getCapture().editableGuest.eventId).toBe(kiosk.listEvents()[0].id);
    await kiosk.show('Visitor', 1000);
    expect([kiosk.getCapture().editableGuest, kiosk.calls.length]).toEqual([null, 1]);
  });

  test('a host who lingers beside their guest is not checked out', async () => {
    await kiosk.show('Ada', 15_000);
    kiosk.send({ type: 'subject_selected', subjectType: 'guest' });
    await kiosk.show('Ada', 1500);
    await kiosk.show('Visitor', 1500);
    await kiosk.show('Ada', 10_000);
    expect(kiosk.listEvents().map(event => event.subjectType)).toEqual(['employee', 'guest']);
  });

  test('a sheet pauses capture and closes after 2 minutes idle', async () => {
    kiosk.send({ type: 'sheet_opened', sheet: 'report' });
    await kiosk.show('Ada', 119_900);
    expect([kiosk.getCapture().sheet, kiosk.calls.length]).toEqual(['report', 0]);
    await kiosk.show('Ada', 200);
    expect(kiosk.getCapture().sheet).toBeNull();
  });

  test('admin screens time out after 5 minutes, and leaving them allows a new capture', async () => {
    await kiosk.show('Ada');
    kiosk.send({ type: 'kiosk_left' });
    await kiosk.show('Ada', 299_900);
    expect(hasAdminTimedOut(kiosk.getCapture())).toBe(false);
    await kiosk.show('Ada', 200);
    expect(hasAdminTimedOut(kiosk.getCapture())).toBe(true);
    kiosk.send({ type: 'kiosk_resumed' });
    await kiosk.show('Ada', 2500);
    expect(listRecorded()).toEqual(['Ada in', 'Ada out']);
  });
});

test('guidance that changes every frame changes the prompt at most twice a second', async () => {
  const prompts = [];
  for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
    const guidance = ['move_closer', 'hold_still', 'too_dark'][frameIndex % 3];
    const face = { trackId: 1, status: { phase: 'positioning', guidance } };
    kiosk.store.dispatch(
      handleFrameAnalysis({ controlSequence: 1, trackIds: [1], face, outcome: null }),
    );
    if (prompts.at(-1) !== kiosk.getCapture().prompt) prompts.push(kiosk.getCapture().prompt);
    await advanceTime(33);
  }
  expect(prompts).toEqual(['idle', 'hold_still']);
});

test('the preview dims after 3 minutes with no face, and one frame with a face wakes it', async () => {
  await kiosk.show(null, 179_900);
  expect(isDimmed(kiosk.getCapture())).toBe(false);
  await kiosk.show(null, 200);
  expect(isDimmed(kiosk.getCapture())).toBe(true);
  await kiosk.show('Ada', 100);
  expect(isDimmed(kiosk.getCapture())).toBe(false);
});
