import { beforeEach, expect, test, vi } from 'vitest';
import { CameraWatchdog } from '../../../src/services/capture';
import { advanceTime, useFakeClock } from '../support/test-kiosk';

const FAILURE = { source: 'camera', message: 'busy' };

useFakeClock();
let listeners, watchdog;
beforeEach(() => {
  listeners = { onRestart: vi.fn(), onPersistentFailure: vi.fn() };
  watchdog = new CameraWatchdog(listeners);
  watchdog.start();
});

test('a stall of 5 s restarts the camera, and steady frames do not', async () => {
  for (let index = 0; index < 10; index++) {
    watchdog.reportFrame();
    await advanceTime(4000);
  }
  expect(listeners.onRestart).not.toHaveBeenCalled();
  await advanceTime(2000);
  expect(listeners.onRestart).toHaveBeenCalledOnce();
});

test('the third failure in a row is shown, restarts go on, and a frame clears it', async () => {
  listeners.onRestart.mockImplementation(() => watchdog.reportFailure(FAILURE));
  watchdog.reportFailure(FAILURE);
  await advanceTime(1000);
  expect(listeners.onPersistentFailure).not.toHaveBeenCalled();
  await advanceTime(1000);
  expect(listeners.onPersistentFailure).toHaveBeenLastCalledWith(FAILURE);
  listeners.onRestart.mockImplementation(() => watchdog.reportFrame());
  await advanceTime(10_000);
  expect(listeners.onPersistentFailure).toHaveBeenLastCalledWith(null);
});

test('a paused camera is not restarted', async () => {
  watchdog.stop();
  watchdog.reportFrame();
  await advanceTime(600_000);
  expect(listeners.onRestart).not.toHaveBeenCalled();
});
