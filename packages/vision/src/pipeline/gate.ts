import type { HeadPose } from '../face/pose';
import type { QualityDefect } from '../face/quality';
import { computeCoverage } from '../geometry';
import type { Rectangle } from '../image';
import type { Guidance } from './protocol';

export const MIN_STABLE_FRAME_COUNT = 5;
/** Fraction of the preview's width. */
const MIN_FACE_WIDTH = 0.2;
const MAX_POSE_DEGREES = 20;
/** Fraction of the preview's shorter side. */
const MAX_FACE_SIZE = 0.85;
/** Fraction of the bounding box that must lie inside the preview. */
const MIN_FACE_COVERAGE = 0.9;

const DEFECT_GUIDANCE: Record<QualityDefect, Guidance> = {
  dark: 'too_dark',
  blurred: 'hold_still',
  uncertain: 'look_at_screen',
};

export function isLargeEnough(boundingBox: Rectangle, preview: Rectangle): boolean {
  'worklet';
  return boundingBox.width >= MIN_FACE_WIDTH * preview.width;
}

export function isFrontal({ yaw, pitch }: HeadPose): boolean {
  'worklet';
  return Math.abs(yaw) <= MAX_POSE_DEGREES && Math.abs(pitch) <= MAX_POSE_DEGREES;
}

/** What the attendee must do before this frame can be captured, or null when it can be. */
export function evaluateCaptureGate(
  boundingBox: Rectangle,
  preview: Rectangle,
  pose: HeadPose,
  defect: QualityDefect | null,
): Guidance | null {
  'worklet';
  if (boundingBox.width > MAX_FACE_SIZE * Math.min(preview.width, preview.height))
    return 'step_back';
  if (computeCoverage(boundingBox, preview) < MIN_FACE_COVERAGE) return 'move_to_center';
  if (!isLargeEnough(boundingBox, preview)) return 'move_closer';
  if (!isFrontal(pose) && defect !== 'dark') return 'look_at_screen';
  return defect && DEFECT_GUIDANCE[defect];
}
