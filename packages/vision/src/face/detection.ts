import { computeIntersectionOverUnion, type Point } from '../geometry';
import type { Rectangle } from '../image';
import type { InferenceTask } from '../inference';
import { computeSigmoid } from '../math';
import { type ImageSource, type Region, sampleInput } from '../models/sampling';
import { MODEL_SPECS } from '../models/specs';

export interface Detection {
  /** In pixels. */
  boundingBox: Rectangle;
  score: number;
  /** Clockwise angle of the line between the eyes. */
  rollRadians: number;
}

type DetectorName = 'detector' | 'fullRangeDetector';

const ANCHOR_LAYERS: Record<DetectorName, { gridSize: number; anchorsPerCell: number }[]> = {
  detector: [
    { gridSize: 16, anchorsPerCell: 2 },
    { gridSize: 8, anchorsPerCell: 6 },
  ],
  fullRangeDetector: [{ gridSize: 48, anchorsPerCell: 1 }],
};
/** Centre offset and size, then six keypoints, of which the first two are the eyes. */
const VALUES_PER_ANCHOR = 16;
const MIN_DUPLICATE_OVERLAP = 0.3;

/** The anchors with a score above 0.5. */
function decodeAnchors(model: DetectorName, outputs: Float32Array[], region: Region): Detection[] {
  'worklet';
  const [offsets, logits] = outputs;
  const scale = region.side / MODEL_SPECS[model].inputSize;
  const candidates: Detection[] = [];
  let anchorIndex = 0;
  for (const { gridSize, anchorsPerCell } of ANCHOR_LAYERS[model]) {
    for (let index = 0; index < gridSize * gridSize * anchorsPerCell; index++, anchorIndex++) {
      if (!(logits[anchorIndex] > 0)) continue;
      const at = anchorIndex * VALUES_PER_ANCHOR;
      const cell = Math.floor(index / anchorsPerCell);
      const anchorX = (((cell % gridSize) + 0.5) / gridSize - 0.5) * region.side;
      const anchorY = ((Math.floor(cell / gridSize) + 0.5) / gridSize - 0.5) * region.side;
      const width = offsets[at + 2] * scale;
      const height = offsets[at + 3] * scale;
      if (width <= 0 || height <= 0) continue;
      const x = region.centerX + anchorX + offsets[at] * scale - width / 2;
      const y = region.centerY + anchorY + offsets[at + 1] * scale - height / 2;
      candidates.push({
        boundingBox: { x, y, width, height },
        score: computeSigmoid(logits[anchorIndex]),
        rollRadians: Math.atan2(
          offsets[at + 7] - offsets[at + 5],
          offsets[at + 6] - offsets[at + 4],
        ),
      });
    }
  }
  return candidates;
}

/** Groups the detections of each face, best score first. */
function groupDuplicates(detections: Detection[]): Detection[][] {
  'worklet';
  const groups: Detection[][] = [];
  [...detections]
    .sort((first, second) => second.score - first.score)
    .forEach(detection => {
      const group = groups.find(
        ([best]) =>
          computeIntersectionOverUnion(best.boundingBox, detection.boundingBox) >
          MIN_DUPLICATE_OVERLAP,
      );
      if (group) group.push(detection);
      else groups.push([detection]);
    });
  return groups;
}

function averageDetections(group: Detection[]): Detection {
  'worklet';
  const totalScore = group.reduce((sum, { score }) => sum + score, 0);
  const computeMean = (getValue: (detection: Detection) => number): number =>
    group.reduce((sum, detection) => sum + getValue(detection) * detection.score, 0) / totalScore;
  return {
    boundingBox: {
      x: computeMean(({ boundingBox }) => boundingBox.x),
      y: computeMean(({ boundingBox }) => boundingBox.y),
      width: computeMean(({ boundingBox }) => boundingBox.width),
      height: computeMean(({ boundingBox }) => boundingBox.height),
    },
    score: group[0].score,
    rollRadians: computeMean(({ rollRadians }) => rollRadians),
  };
}

/** Combines two passes over one image, keeping the better detection of each face. */
export function mergeDetections(first: Detection[], second: Detection[]): Detection[] {
  'worklet';
  return groupDuplicates([...first, ...second]).map(group => group[0]);
}

/** Detects the faces in a square of `side` pixels, by default at the centre of the image. */
export function* detectFaces(
  source: ImageSource,
  model: DetectorName,
  side: number,
  center?: Point,
): InferenceTask<Detection[]> {
  'worklet';
  const { x, y } = center ?? { x: source.image.width / 2, y: source.image.height / 2 };
  const region = { centerX: x, centerY: y, side, rotationRadians: 0 };
  const outputs = yield { model, input: sampleInput(source, model, region) };
  return groupDuplicates(decodeAnchors(model, outputs, region)).map(averageDetections);
}
