import type { Size } from '@lintel/vision';
import type { CameraOptics } from '../specs/NativeKioskDevice';

/** Some camera drivers report placeholder optics. No tablet lens lies outside this range. */
const MIN_LONG_SIDE_DEGREES = 40;
const MAX_LONG_SIDE_DEGREES = 130;

function computeAngleDegrees(extentMm: number, focalLengthMm: number): number {
  'worklet';
  return (2 * Math.atan(extentMm / (2 * focalLengthMm)) * 180) / Math.PI;
}

/**
 * The angle across the width of an upright frame, or null when `optics` is absent or implausible.
 * A frame is the largest centre crop of the sensor that has its aspect ratio.
 */
export function computeFieldOfViewDegrees(optics: CameraOptics | null, frame: Size): number | null {
  'worklet';
  if (!optics) return null;
  const { focalLengthMm, sensorWidthMm, sensorHeightMm } = optics;
  const longSide = Math.max(frame.width, frame.height);
  const pixelPitchMm = Math.min(
    Math.max(sensorWidthMm, sensorHeightMm) / longSide,
    Math.min(sensorWidthMm, sensorHeightMm) / Math.min(frame.width, frame.height),
  );
  const longSideDegrees = computeAngleDegrees(longSide * pixelPitchMm, focalLengthMm);
  const isPlausible =
    longSideDegrees >= MIN_LONG_SIDE_DEGREES && longSideDegrees <= MAX_LONG_SIDE_DEGREES;
  return isPlausible ? computeAngleDegrees(frame.width * pixelPitchMm, focalLengthMm) : null;
}
