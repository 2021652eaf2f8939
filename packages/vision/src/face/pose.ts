import { computeDistance } from '../geometry';
import { DEGREES_PER_RADIAN } from '../math';
import type { Landmark, Landmarks } from './mesh';

export interface HeadPose {
  /** Degrees; positive towards the person's own left, the right of an unmirrored image. */
  yaw: number;
  /** Degrees; positive upwards. */
  pitch: number;
  /** Distance between the outer eye corners over the face's height, as projected on the image. */
  aspectRatio: number;
}

function subtractLandmarks(end: Landmark, start: Landmark): Landmark {
  'worklet';
  return { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
}

export function estimateHeadPose(landmarks: Landmarks): HeadPose {
  'worklet';
  const across = subtractLandmarks(landmarks.leftCheek, landmarks.rightCheek);
  const down = subtractLandmarks(landmarks.chin, landmarks.forehead);
  const normalX = across.y * down.z - across.z * down.y;
  const normalY = across.z * down.x - across.x * down.z;
  const normalZ = across.x * down.y - across.y * down.x;
  const eyeSpan = computeDistance(landmarks.leftEyeOuter, landmarks.rightEyeOuter);
  return {
    yaw: Math.atan2(-normalX, normalZ) * DEGREES_PER_RADIAN,
    pitch: Math.atan2(normalY, Math.hypot(normalX, normalZ)) * DEGREES_PER_RADIAN,
    aspectRatio: eyeSpan / Math.hypot(down.x, down.y),
  };
}
