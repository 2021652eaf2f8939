import { ERROR_TABLE } from './calibration.generated';

/** Counts from open-set identification, with one enrollment photo per person. */
export interface ErrorRates {
  impostorCount: number;
  acceptedImpostorCount: number;
  matedCount: number;
  refusedMatedCount: number;
  gallerySize: number;
}

/** The measured counts at the tabulated threshold that is nearest to `threshold`. */
export function getErrorRates(threshold: number): ErrorRates {
  const { rows, ...totals } = ERROR_TABLE;
  const { acceptedImpostorCount, refusedMatedCount } = rows.reduce((nearest, row) =>
    Math.abs(row.threshold - threshold) < Math.abs(nearest.threshold - threshold) ? row : nearest,
  );
  return { ...totals, acceptedImpostorCount, refusedMatedCount };
}
