/** With no error in n trials, the rate is below 3 / n at 95% confidence. */
const RULE_OF_THREE = 3;
/** Above this, "1 in N" is too coarse. */
const MAX_ONE_IN_RATE = 0.2;

export interface Frequency {
  /** `fewerThan` and `oneIn` mean 1 in `value`; `perHundred` means `value` in 100. */
  kind: 'fewerThan' | 'oneIn' | 'perHundred';
  value: number;
}

export function describeFrequency(errorCount: number, trialCount: number): Frequency {
  if (errorCount === 0) {
    return { kind: 'fewerThan', value: Math.floor(trialCount / RULE_OF_THREE / 10) * 10 };
  }
  const rate = errorCount / trialCount;
  return rate > MAX_ONE_IN_RATE
    ? { kind: 'perHundred', value: Math.round(100 * rate) }
    : { kind: 'oneIn', value: Math.round(Number((1 / rate).toPrecision(2))) };
}
