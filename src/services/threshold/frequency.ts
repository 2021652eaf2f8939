/** Above this, "1 in N" is too coarse. */
const MAX_ONE_IN_RATE = 0.2;

export interface Frequency {
  /** `fewerThan` and `oneIn` mean 1 in `value`; `perHundred` means `value` in 100. */
  kind: 'fewerThan' | 'oneIn' | 'perHundred';
  value: number;
}

/** Two significant digits. With no error seen, the trial count is all that the data can show. */
export function describeFrequency(errorCount: number, trialCount: number): Frequency {
  const rate = errorCount / trialCount;
  if (rate > MAX_ONE_IN_RATE) return { kind: 'perHundred', value: Math.round(100 * rate) };
  const value = Math.round(Number((trialCount / Math.max(1, errorCount)).toPrecision(2)));
  return { kind: errorCount === 0 ? 'fewerThan' : 'oneIn', value };
}
