import type { InferenceTask } from '../inference';
import { advanceCapture, cancelCheck } from './capture';
import { trackFaces } from './face-tracking';
import { observeFace } from './observation';
import { convertToPreviewFractions } from './preview';
import type { CameraFrame, FrameAnalysis, PipelineControl } from './protocol';
import { advanceClock, type PipelineState } from './state';

/** Updates `state`, so a frame's task must finish before the next one with that state starts. */
export function* analyzeFrame(
  state: PipelineState,
  frame: CameraFrame,
  control: PipelineControl,
): InferenceTask<FrameAnalysis> {
  'worklet';
  advanceClock(state, frame.timestampMs);
  const { track, preview } = yield* trackFaces(state, frame, control.viewportAspectRatio);
  let face: FrameAnalysis['face'] = null;
  let outcome: FrameAnalysis['outcome'] = null;
  if (track) {
    const observation = yield* observeFace(
      { image: frame, tensors: state.tensors },
      track,
      preview,
    );
    const step = yield* advanceCapture(state, observation, control);
    const boundingBox = convertToPreviewFractions(track.detection.boundingBox, preview);
    face = { trackId: track.id, boundingBox, status: step.status };
    outcome = step.outcome;
  } else {
    cancelCheck(state);
  }
  state.selectedTrackId = track?.id ?? null;
  return {
    controlSequence: control.sequence,
    frameSize: { width: frame.width, height: frame.height },
    previewZoom: state.zoom.current,
    trackIds: state.tracks.map(({ id }) => id),
    face,
    outcome,
  };
}
