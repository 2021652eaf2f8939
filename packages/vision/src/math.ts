/** A vertex of a piecewise linear function. */
export type Knot = [input: number, output: number];

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

export function computeMean(values: number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/** `knots` ascend by input. The function is constant beyond them; NaN gives the first output. */
export function interpolateKnots(knots: Knot[], input: number): number {
  'worklet';
  if (!(input > knots[0][0])) return knots[0][1];
  const index = knots.findIndex(knot => knot[0] > input);
  if (index < 0) return knots[knots.length - 1][1];
  const [startInput, startOutput] = knots[index - 1];
  const [endInput, endOutput] = knots[index];
  return startOutput + ((input - startInput) / (endInput - startInput)) * (endOutput - startOutput);
}
