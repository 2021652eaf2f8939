export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface MonotonicClock {
  getMonotonicMs(): number;
}

/** The device's date and time in ISO 8601. Use a `MonotonicClock` to measure durations. */
export function getTimestamp(): string {
  return new Date().toISOString();
}

export function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
