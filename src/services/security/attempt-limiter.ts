import { z } from 'zod';
import type { SecretStore } from '../../platform';
import { getErrorMessage, type Logger } from '../logger';
import { parseStored, serializeStored } from '../storage';
import { MINUTE_MS, SECOND_MS, type MonotonicClock } from '../time';

const STORE_KEY = 'pin-lock';
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 5 * MINUTE_MS;
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

const lockStateSchema = z.object({ failureCount: z.int(), remainingLockMs: z.number() });

export type AttemptResult =
  { status: 'accepted' | 'locked' } | { status: 'wrong'; remainingAttemptCount: number };

/**
 * Locks entry after five wrong secrets. It stores the time that remains, not a deadline, and counts
 * it down on the monotonic clock, so neither a restart nor a clock change shortens the lock.
 */
export class AttemptLimiter {
  private failureCount = 0;
  private lockedUntilMs = -Infinity;

  constructor(
    private readonly store: SecretStore,
    private readonly clock: MonotonicClock,
    private readonly log: Logger,
  ) {}

  async load(): Promise<void> {
    try {
      const text = await this.store.getItem(STORE_KEY);
      if (text === null) return;
      const { failureCount, remainingLockMs } = parseStored(lockStateSchema, text);
      this.failureCount = failureCount;
      if (remainingLockMs > 0) this.lock(remainingLockMs);
    } catch (error) {
      this.log('error', `Cannot read the PIN lock, so entry is locked: ${getErrorMessage(error)}`);
      this.lock(LOCK_DURATION_MS);
    }
  }

  getRemainingLockMs(): number {
    return Math.max(0, this.lockedUntilMs - this.clock.getMonotonicMs());
  }

  async attempt(verifySecret: () => Promise<boolean>): Promise<AttemptResult> {
    if (this.getRemainingLockMs() > 0) return { status: 'locked' };
    const isCorrect = await verifySecret();
    this.failureCount = isCorrect ? 0 : this.failureCount + 1;
    if (this.failureCount >= MAX_FAILURE_COUNT) {
      this.log('warning', `PIN entry locked after ${MAX_FAILURE_COUNT} wrong attempts`);
      this.failureCount = 0;
      this.lock(LOCK_DURATION_MS);
    }
    // Stored before the result is shown, so that a restart cannot undo an attempt.
    await this.saveState();
    if (this.getRemainingLockMs() > 0) return { status: 'locked' };
    if (isCorrect) return { status: 'accepted' };
    return { status: 'wrong', remainingAttemptCount: MAX_FAILURE_COUNT - this.failureCount };
  }

  private lock(durationMs: number): void {
    this.lockedUntilMs = this.clock.getMonotonicMs() + durationMs;
    const checkpointTimer = setInterval(() => {
      if (this.getRemainingLockMs() === 0) clearInterval(checkpointTimer);
      void this.saveState();
    }, CHECKPOINT_INTERVAL_MS);
  }

  /** A full disk must not keep the administrator out, so a failed write is only logged. */
  private async saveState(): Promise<void> {
    const state = { failureCount: this.failureCount, remainingLockMs: this.getRemainingLockMs() };
    await this.store.setItem(STORE_KEY, serializeStored(state)).catch(error => {
      this.log('error', `Cannot store the PIN lock: ${getErrorMessage(error)}`);
    });
  }
}
