import type { Point } from '../geometry';
import { computeMean } from '../math';
import { type ImageSource, type Region, sampleInput } from '../models/sampling';
import { MODEL_SPECS } from '../models/specs';
import type { Landmarks } from './mesh';

/** Where the embedding model expects the eyes, the nose tip and the mouth corners. */
const REFERENCE_POINTS: Point[] = [
  { x: 38.2946, y: 51.6963 },
  { x: 73.5318, y: 51.5014 },
  { x: 56.0252, y: 71.7366 },
  { x: 41.5493, y: 92.3655 },
  { x: 70.7299, y: 92.2041 },
];

function computeCentroid(points: Point[]): Point {
  'worklet';
  return { x: computeMean(points.map(({ x }) => x)), y: computeMean(points.map(({ y }) => y)) };
}

/** The least-squares similarity transform from REFERENCE_POINTS to `points`. */
function fitAlignedRegion(points: Point[]): Region {
  'worklet';
  const referenceCentroid = computeCentroid(REFERENCE_POINTS);
  const centroid = computeCentroid(points);
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  points.forEach(({ x, y }, index) => {
    const referenceX = REFERENCE_POINTS[index].x - referenceCentroid.x;
    const referenceY = REFERENCE_POINTS[index].y - referenceCentroid.y;
    dotSum += referenceX * (x - centroid.x) + referenceY * (y - centroid.y);
    crossSum += referenceX * (y - centroid.y) - referenceY * (x - centroid.x);
    squareSum += referenceX * referenceX + referenceY * referenceY;
  });
  const cosine = dotSum / squareSum;
  const sine = crossSum / squareSum;
  const { inputSize } = MODEL_SPECS.embedding;
  const offsetX = inputSize / 2 - referenceCentroid.x;
  const offsetY = inputSize / 2 - referenceCentroid.y;
  return {
    centerX: centroid.x + offsetX * cosine - offsetY * sine,
    centerY: centroid.y + offsetX * sine + offsetY * cosine,
    side: inputSize * Math.hypot(cosine, sine),
    rotationRadians: Math.atan2(sine, cosine),
  };
}

/** The embedding model's input. Valid until the next call with the same tensor pool. */
export function alignFace(
  source: ImageSource,
  landmarks: Landmarks,
  isMirrored = false,
): Float32Array {
  'worklet';
  const region = fitAlignedRegion([
    computeCentroid([landmarks.rightEyeOuter, landmarks.rightEyeInner]),
    computeCentroid([landmarks.leftEyeInner, landmarks.leftEyeOuter]),
    landmarks.noseTip,
    landmarks.mouthRight,
    landmarks.mouthLeft,
  ]);
  return sampleInput(source, 'embedding', { ...region, isMirrored });
}
