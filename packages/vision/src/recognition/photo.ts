import { alignFace } from '../face/alignment';
import { detectFaces, type Detection, mergeDetections } from '../face/detection';
import { measureLuma } from '../face/luma';
import {
  estimateMesh,
  type FaceMesh,
  getDetectionRegion,
  getLandmarkRegion,
  MIN_FACE_PRESENCE,
} from '../face/mesh';
import { estimateHeadPose } from '../face/pose';
import { findQualityDefect } from '../face/quality';
import { computeIntersectionOverUnion, getCenter } from '../geometry';
import type { Rectangle, RgbaImage } from '../image';
import type { InferenceTask } from '../inference';
import type { ImageSource } from '../models/sampling';
import { computeEmbedding, fuseEmbeddings } from './embedding';

export type PhotoAnalysis =
  /** `boundingBox` is in pixels. */
  | { kind: 'face'; embedding: number[]; boundingBox: Rectangle }
  | { kind: 'refused'; reason: 'no_face' | 'several_faces' | 'poor_face' };

export type PhotoFace = Detection & { mesh: FaceMesh };

/** A second face of this fraction of the largest one's width makes the subject ambiguous. */
const SIMILAR_WIDTH_RATIO = 0.7;
const MIN_FACE_WIDTH_PIXELS = 48;
const MAX_POSE_DEGREES = 45;

/** Detects the face again at a kiosk's scale, where scores and boxes are comparable. */
function* refineDetection(source: ImageSource, detection: Detection): InferenceTask<Detection> {
  'worklet';
  const box = detection.boundingBox;
  const candidates = yield* detectFaces(source, 'detector', 3 * box.width, getCenter(box));
  return (
    candidates.find(({ boundingBox }) => computeIntersectionOverUnion(boundingBox, box) > 0.4) ??
    detection
  );
}

/** Every face in a photo, largest first. */
export function* findPhotoFaces(image: RgbaImage): InferenceTask<PhotoFace[]> {
  'worklet';
  const source: ImageSource = { image, tensors: {} };
  const side = Math.max(image.width, image.height);
  const detections = mergeDetections(
    // The margin lets the detector find a face that fills a tightly cropped photo.
    yield* detectFaces(source, 'detector', 1.25 * side),
    yield* detectFaces(source, 'fullRangeDetector', side),
  );
  const faces: PhotoFace[] = [];
  for (const coarseDetection of detections) {
    const detection = yield* refineDetection(source, coarseDetection);
    const coarseMesh = yield* estimateMesh(source, getDetectionRegion(detection));
    const mesh = yield* estimateMesh(source, getLandmarkRegion(coarseMesh.landmarks));
    if (mesh.presence >= MIN_FACE_PRESENCE) faces.push({ ...detection, mesh });
  }
  return faces.sort((first, second) => second.boundingBox.width - first.boundingBox.width);
}

/** Embeds one face of a photo together with its mirror image, unless its quality is poor. */
export function* analyzePhotoFace(image: RgbaImage, face: PhotoFace): InferenceTask<PhotoAnalysis> {
  'worklet';
  const source: ImageSource = { image, tensors: {} };
  const { boundingBox, mesh } = face;
  const { yaw, pitch } = estimateHeadPose(mesh.landmarks);
  const alignedFace = alignFace(source, mesh.landmarks);
  if (
    boundingBox.width < MIN_FACE_WIDTH_PIXELS ||
    Math.max(Math.abs(yaw), Math.abs(pitch)) > MAX_POSE_DEGREES ||
    findQualityDefect(face, mesh, measureLuma(alignedFace))
  ) {
    return { kind: 'refused', reason: 'poor_face' };
  }
  const embedding = fuseEmbeddings([
    yield* computeEmbedding(alignedFace),
    yield* computeEmbedding(alignFace(source, mesh.landmarks, true)),
  ]);
  return { kind: 'face', embedding, boundingBox };
}

/** Analyses an upright enrollment photo. Clearly smaller faces in the background are ignored. */
export function* analyzePhoto(image: RgbaImage): InferenceTask<PhotoAnalysis> {
  'worklet';
  const [largest, second] = yield* findPhotoFaces(image);
  if (!largest) return { kind: 'refused', reason: 'no_face' };
  if (second && second.boundingBox.width >= SIMILAR_WIDTH_RATIO * largest.boundingBox.width) {
    return { kind: 'refused', reason: 'several_faces' };
  }
  return yield* analyzePhotoFace(image, largest);
}
