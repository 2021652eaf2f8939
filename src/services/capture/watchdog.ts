import type { CameraFailure } from '../../platform';
import { SECOND_MS } from '../time';

/** Loading the models and opening the camera can take this long on a slow tablet. */
const START_TIMEOUT_MS = 30 * SECOND_MS;
const FRAME_TIMEOUT_MS = 5 * SECOND_MS;
const QUICK_RESTART_COUNT = 2;
const QUICK_RESTART_DELAY_MS = SECOND_MS;
const SLOW_RESTART_DELAY_MS = 10 * SECOND_MS;

interface WatchdogListeners {
  onRestart(cause: CameraFailure): void;
  /** Called with a failure that restarts have not cured, and with null once frames arrive again. */
  onPersistentFailure(failure: CameraFailure | null): void;
}

/** Asks for a restart when the camera or the pipeline fails or stalls. It never gives up. */
export class CameraWatchdog {
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isWatching = false;

  constructor(private readonly listeners: WatchdogListeners) {}

  start(): void {
    this.isWatching = true;
    this.expectFrame(START_TIMEOUT_MS);
  }

  stop(): void {
    this.isWatching = false;
    clearTimeout(this.timer);
  }

  reportFrame(): void {
    if (!this.isWatching) return;
    if (this.failureCount > QUICK_RESTART_COUNT) this.listeners.onPersistentFailure(null);
    this.failureCount = 0;
    this.expectFrame(FRAME_TIMEOUT_MS);
  }

  reportFailure(failure: CameraFailure): void {
    if (!this.isWatching) return;
    this.stop();
    this.failureCount += 1;
    const isPersistent = this.failureCount > QUICK_RESTART_COUNT;
    if (isPersistent) this.listeners.onPersistentFailure(failure);
    const restart = (): void => {
      this.start();
      this.listeners.onRestart(failure);
    };
    this.timer = setTimeout(restart, isPersistent ? SLOW_RESTART_DELAY_MS : QUICK_RESTART_DELAY_MS);
  }

  private expectFrame(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.reportFailure({ source: 'camera', message: `No frame for ${timeoutMs} ms` });
    }, timeoutMs);
  }
}
