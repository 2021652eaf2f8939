import type { Detection } from './detection';
import type { LumaStatistics } from './luma';
import type { FaceMesh } from './mesh';

export type QualityDefect = 'dark' | 'blurred' | 'uncertain';

// Poor crops of different people have similar embeddings, so these limits prevent false matches.
const MIN_DETECTION_SCORE = 0.7;
export const MIN_MESH_PRESENCE = 0.99;
const MIN_SHARPNESS = 15;
/** Low enough for dark skin in ordinary light. */
const MIN_BRIGHTNESS = 30;
/** Below this brightness, missing detail is attributed to the light and not to motion. */
const DIM_BRIGHTNESS = 55;

/** Why the face's embedding would be unreliable, or null when it is fit for matching. */
export function findQualityDefect(
  detection: Detection,
  mesh: FaceMesh,
  { brightness, sharpness }: LumaStatistics,
): QualityDefect | null {
  'worklet';
  if (brightness < MIN_BRIGHTNESS) return 'dark';
  if (sharpness < MIN_SHARPNESS) return brightness < DIM_BRIGHTNESS ? 'dark' : 'blurred';
  const isCertain = detection.score >= MIN_DETECTION_SCORE && mesh.presence >= MIN_MESH_PRESENCE;
  return isCertain ? null : 'uncertain';
}
