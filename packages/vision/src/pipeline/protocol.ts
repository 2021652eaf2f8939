import type { Rectangle, RgbaImage, Size } from '../image';

export interface CameraFrame extends RgbaImage {
  /** Monotonic capture time. Only differences between frames are used. */
  timestampMs: number;
  /** Field of view across `width`, or null when the platform does not report it. */
  fieldOfViewDegrees: number | null;
}

/** What the JavaScript thread tells the frame runtime. */
export interface PipelineControl {
  /**
   * A new value cancels the check in progress. After an outcome, no check starts until the value
   * changes, so each sequence number yields at most one outcome.
   */
  sequence: number;
  /** When false, faces are tracked and no check runs. */
  isCaptureEnabled: boolean;
  /** Tracks that must not be checked. A track that leaves this list can be captured again. */
  excludedTrackIds: number[];
  livenessThreshold: number;
  /** Width divided by height of the preview. */
  viewportAspectRatio: number;
}

export type Guidance =
  'move_closer' | 'step_back' | 'move_to_center' | 'look_at_screen' | 'hold_still' | 'too_dark';

/** The attendee's own left or right. */
export type ChallengeSide = 'left' | 'right';

export type FaceStatus =
  /** The track is excluded, capture is disabled, or this sequence number has had its outcome. */
  | { phase: 'tracking' }
  /**
   * The capture gate is closed, or the face in an excluded track may be someone else's. `guidance`
   * is null while only stable frames are lacking.
   */
  | { phase: 'positioning'; guidance: Guidance | null }
  | { phase: 'checking' }
  /** After the turn, `hasTurned` is true until the attendee faces the camera again. */
  | { phase: 'challenge'; side: ChallengeSide; hasTurned: boolean };

export interface TrackedFace {
  trackId: number;
  /** In fractions of the preview, unmirrored. */
  boundingBox: Rectangle;
  status: FaceStatus;
}

export interface LiveOutcome {
  kind: 'live';
  trackId: number;
  livenessScore: number;
  /** L2-normalised. */
  embedding: number[];
  /** The face, from the frame that gave `embedding`, in its own buffer with no row padding. */
  crop: RgbaImage;
}

export interface FakeOutcome {
  kind: 'fake';
  trackId: number;
  livenessScore: number;
}

/** What the frame runtime reports for one frame. Plain data, safe to copy between threads. */
export interface FrameAnalysis {
  controlSequence: number;
  frameSize: Size;
  /** Magnification about the centre of a preview that covers the viewport; at least 1. */
  previewZoom: number;
  /** Every track that has not expired, whether or not it is visible in this frame. */
  trackIds: number[];
  /** The largest face in the preview, or null when there is none or it is a distant passer-by. */
  face: TrackedFace | null;
  outcome: LiveOutcome | FakeOutcome | null;
}
