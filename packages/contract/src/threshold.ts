import { z } from 'zod';

export const MIN_THRESHOLD = 0.5;
export const MAX_THRESHOLD = 0.99;
export const THRESHOLD_STEP = 0.005;
export const RECOMMENDED_RECOGNITION_THRESHOLD = 0.915;
export const RECOMMENDED_LIVENESS_THRESHOLD = 0.8;

export const thresholdSchema = z.number().min(MIN_THRESHOLD).max(MAX_THRESHOLD);

/**
 * The match rule of both kiosk and server. A score equal to `threshold` matches; a missing, NaN or
 * out-of-range score never does.
 */
export function meetsThreshold(score: number | null | undefined, threshold: number): boolean {
  return score != null && score >= threshold && score <= 1;
}

/** The valid threshold nearest to `value`, exact to three decimals. */
export function snapThreshold(value: number): number {
  const clamped = Math.min(MAX_THRESHOLD, Math.max(MIN_THRESHOLD, value));
  return Number((Math.round(clamped / THRESHOLD_STEP) * THRESHOLD_STEP).toFixed(3));
}

/** Every valid threshold, ascending. */
export function listThresholds(): number[] {
  const length = Math.round((MAX_THRESHOLD - MIN_THRESHOLD) / THRESHOLD_STEP) + 1;
  return Array.from({ length }, (_, index) =>
    snapThreshold(MIN_THRESHOLD + index * THRESHOLD_STEP),
  );
}

/** Three decimals, rounded down, so that a refused score never reads as equal to the threshold. */
export function formatScore(score: number): string {
  const nearest = Number(score.toFixed(3));
  return (nearest > score ? nearest - 0.001 : nearest).toFixed(3);
}
