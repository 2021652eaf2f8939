import { alignFace } from '../face/alignment';
import { type LumaStatistics, measureLuma } from '../face/luma';
import {
  estimateMesh,
  getDetectionRegion,
  getLandmarkRegion,
  MIN_FACE_PRESENCE,
} from '../face/mesh';
import { estimateHeadPose, type HeadPose } from '../face/pose';
import { findQualityDefect, type QualityDefect } from '../face/quality';
import type { Rectangle } from '../image';
import type { InferenceTask } from '../inference';
import type { ImageSource, Region } from '../models/sampling';
import { computeEmbedding } from '../recognition/embedding';
import { evaluateCaptureGate, isFrontal } from './gate';
import type { Guidance } from './protocol';
import type { Track } from './tracks';

/** The selected face in the current frame. */
export interface Observation {
  source: ImageSource;
  track: Track;
  /** False when the mesh found no face at the detection; `pose` then has no meaning. */
  hasMesh: boolean;
  presence: number;
  pose: HeadPose;
  luma: LumaStatistics;
  defect: QualityDefect | null;
  guidance: Guidance | null;
  /** Whether pose and quality allow a reliable embedding, wherever in the preview the face is. */
  isIdentifiable: boolean;
  alignedFace: Float32Array;
  embedding: number[] | null;
}

/** Each mesh sets the region of the next; whole pixels let that loop settle on a still face. */
function quantizeRegion({ centerX, centerY, side, rotationRadians }: Region): Region {
  'worklet';
  return {
    centerX: Math.round(centerX),
    centerY: Math.round(centerY),
    side: Math.round(side),
    rotationRadians: Math.round(100 * rotationRadians) / 100,
  };
}

export function* observeFace(
  source: ImageSource,
  track: Track,
  preview: Rectangle,
): InferenceTask<Observation> {
  'worklet';
  const { detection, meshRegion } = track;
  const mesh = yield* estimateMesh(source, meshRegion ?? getDetectionRegion(detection));
  const hasMesh = mesh.presence >= MIN_FACE_PRESENCE;
  track.meshRegion = hasMesh ? quantizeRegion(getLandmarkRegion(mesh.landmarks)) : null;
  const pose = estimateHeadPose(mesh.landmarks);
  const alignedFace = alignFace(source, mesh.landmarks);
  const luma = measureLuma(alignedFace);
  const defect = findQualityDefect(detection, mesh, luma);
  const guidance = evaluateCaptureGate(detection.boundingBox, preview, pose, defect);
  return {
    source,
    track,
    hasMesh,
    presence: mesh.presence,
    pose,
    luma,
    defect,
    guidance: guidance ?? (track.isMoving ? 'hold_still' : null),
    // A first mesh, from the detector's region, is too inexact for alignment.
    isIdentifiable: meshRegion !== null && !defect && isFrontal(pose),
    alignedFace,
    embedding: null,
  };
}

/** The embedding is the slowest stage, so it runs on demand and at most once per frame. */
export function* getEmbedding(observation: Observation): InferenceTask<number[]> {
  'worklet';
  if (!observation.embedding)
    observation.embedding = yield* computeEmbedding(observation.alignedFace);
  return observation.embedding;
}
