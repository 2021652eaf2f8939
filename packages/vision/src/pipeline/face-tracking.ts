import { type Detection, detectFaces, mergeDetections } from '../face/detection';
import { computeCoverage } from '../geometry';
import type { Rectangle } from '../image';
import type { InferenceTask } from '../inference';
import {
  aimZoom,
  computeLensZoom,
  easeZoom,
  getPreviewRectangle,
  MAX_ADAPTIVE_ZOOM,
} from './preview';
import type { CameraFrame } from './protocol';
import type { PipelineState } from './state';
import { type Track, updateTracks } from './tracks';

/** A face under this fraction of the narrowest preview's width is a passer-by, 1.5 m or more away. */
const MIN_ATTENDEE_WIDTH = 0.14;
/** Another face must be this much wider to replace the selected one, so that jitter does not. */
const SELECTION_HYSTERESIS = 1.06;
/** Below this ratio between the two detection scales, a second pass would find nothing new. */
const MIN_SCALE_RATIO = 1.4;

/**
 * Detects faces in the preview. When none is there, or one is missing, a second pass looks at the
 * other scale: the whole frame for faces beside the preview, or its centre for small ones.
 */
function* detectFrameFaces(
  state: PipelineState,
  frame: CameraFrame,
  preview: Rectangle,
  narrowestPreview: Rectangle,
): InferenceTask<Detection[]> {
  'worklet';
  const source = { image: frame, tensors: state.tensors };
  const [side, narrowestSide, frameSide] = [preview, narrowestPreview, frame].map(
    ({ width, height }) => Math.max(width, height),
  );
  const detections = yield* detectFaces(source, 'detector', side);
  const expectedCount = Math.max(1, state.tracks.filter(track => track.isVisible).length);
  const otherSide = [narrowestSide, frameSide].find(
    candidate => Math.max(side / candidate, candidate / side) >= MIN_SCALE_RATIO,
  );
  if (detections.length >= expectedCount || !otherSide) return detections;
  return mergeDetections(detections, yield* detectFaces(source, 'detector', otherSide));
}

function findLargestTrack(state: PipelineState, bounds: Rectangle, minWidth: number): Track | null {
  'worklet';
  let largest: Track | null = null;
  let largestWidth = minWidth;
  for (const track of state.tracks) {
    const { boundingBox } = track.detection;
    const width =
      boundingBox.width * (track.id === state.selectedTrackId ? SELECTION_HYSTERESIS : 1);
    if (track.isVisible && width >= largestWidth && computeCoverage(boundingBox, bounds) > 0.4) {
      largest = track;
      largestWidth = width;
    }
  }
  return largest;
}

/** Updates the tracks and the zoom, and selects the largest attendee's face in the preview. */
export function* trackFaces(
  state: PipelineState,
  frame: CameraFrame,
  aspectRatio: number,
): InferenceTask<{ track: Track | null; preview: Rectangle }> {
  'worklet';
  const { zoom, nowMs } = state;
  const { fieldOfViewDegrees } = frame;
  const getPreview = (magnification: number): Rectangle =>
    getPreviewRectangle(frame, aspectRatio, magnification);
  const widestPreview = getPreview(1);
  if (fieldOfViewDegrees) zoom.current = computeLensZoom(frame, fieldOfViewDegrees, widestPreview);
  const narrowestPreview = getPreview(fieldOfViewDegrees ? zoom.current : MAX_ADAPTIVE_ZOOM);
  const minWidth = MIN_ATTENDEE_WIDTH * narrowestPreview.width;

  const detections = yield* detectFrameFaces(
    state,
    frame,
    getPreview(zoom.current),
    narrowestPreview,
  );
  updateTracks(state, detections, nowMs);
  if (!fieldOfViewDegrees) {
    const framedTrack = findLargestTrack(state, widestPreview, minWidth);
    if (framedTrack) aimZoom(zoom, framedTrack.detection.boundingBox, widestPreview, nowMs);
    easeZoom(zoom, nowMs, state.frameIntervalMs);
  }

  const preview = getPreview(zoom.current);
  const track = findLargestTrack(state, preview, minWidth);
  // Only the selected face gets a mesh, so the region of any other is stale.
  if (track && track.id !== state.selectedTrackId) track.meshRegion = null;
  return { track, preview };
}
