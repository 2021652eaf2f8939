import type { LivenessCheck } from '../liveness/check';
import type { LivenessSample } from '../liveness/passive';
import type { Suspicion } from '../liveness/suspicion';
import type { TensorPool } from '../models/sampling';
import { clamp } from '../math';
import type { ZoomState } from './preview';
import type { Tracker } from './tracks';

/** A longer interval between frames is a pause of the camera, which must not age the tracks. */
const MAX_FRAME_INTERVAL_MS = 400;
/** After a pause this long, what was seen before says nothing about stability or liveness. */
const MIN_PAUSE_MS = 1000;

export interface PipelineState extends Tracker {
  tensors: TensorPool;
  /** The pipeline's clock, which stands still while no frames arrive. */
  nowMs: number;
  frameIntervalMs: number;
  lastTimestampMs: number | null;
  zoom: ZoomState;
  /** The track that was selected in the previous frame. */
  selectedTrackId: number | null;
  check: LivenessCheck | null;
  screeningSamples: LivenessSample[];
  /** The control sequence number that has had its outcome. */
  completedSequence: number | null;
  suspicion: Suspicion;
}

export function createPipelineState(): PipelineState {
  'worklet';
  return {
    tracks: [],
    lastTrackId: 0,
    tensors: {},
    nowMs: 0,
    frameIntervalMs: 0,
    lastTimestampMs: null,
    zoom: { current: 1, target: 1, holdUntilMs: 0 },
    selectedTrackId: null,
    check: null,
    screeningSamples: [],
    completedSequence: null,
    suspicion: { anyFaceUntilMs: 0, faces: [] },
  };
}

export function advanceClock(state: PipelineState, timestampMs: number): void {
  'worklet';
  const intervalMs = timestampMs - (state.lastTimestampMs ?? timestampMs);
  state.lastTimestampMs = timestampMs;
  state.frameIntervalMs = clamp(intervalMs, 0, MAX_FRAME_INTERVAL_MS);
  state.nowMs += state.frameIntervalMs;
  if (intervalMs < MIN_PAUSE_MS) return;
  state.check = null;
  for (const track of state.tracks) track.isVisible = false;
}
