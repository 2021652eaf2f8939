import { expect, test } from 'vitest';
import { computeFieldOfViewDegrees } from '../../src/platform/android/camera/field-of-view';

const OPTICS = { focalLengthMm: 2, sensorWidthMm: 4, sensorHeightMm: 3 };
const WIDE_SENSOR = { ...OPTICS, sensorHeightMm: 2.25 };

test.each([
  ['the long side in landscape', OPTICS, 1024, 768, 90],
  ['the short side in portrait', OPTICS, 768, 1024, 73.74],
  ['the cropped short side of a 16:9 portrait frame', OPTICS, 720, 1280, 58.72],
  ['the cropped long side of a 16:9 sensor', WIDE_SENSOR, 640, 480, 73.74],
])('the field of view spans %s', (_, optics, width, height, expected) => {
  expect(computeFieldOfViewDegrees(optics, { width, height })).toBeCloseTo(expected, 1);
});

test.each([
  null,
  { ...OPTICS, focalLengthMm: 0 },
  { ...OPTICS, focalLengthMm: 28 },
  { focalLengthMm: 0, sensorWidthMm: 0, sensorHeightMm: 0 },
])('the field of view is unknown for optics %j', optics => {
  expect(computeFieldOfViewDegrees(optics, { width: 640, height: 480 })).toBeNull();
});
