import { RECOMMENDED_LIVENESS_THRESHOLD } from '@lintel/contract';
import type { ModelRunner } from '@lintel/inference';
import {
  analyzeFrame,
  createPipelineState,
  type FrameAnalysis,
  type PipelineControl,
  type RgbaImage,
} from '@lintel/vision';

/** Shows pictures to one pipeline state, on a simulated clock and at default settings. */
export class CameraSession {
  readonly state;
  /** The viewport has the frame's own aspect ratio unless this sets one. */
  readonly control: Omit<PipelineControl, 'viewportAspectRatio'> & Partial<PipelineControl> = {
    sequence: 0,
    isCaptureEnabled: true,
    excludedTrackIds: [],
    livenessThreshold: RECOMMENDED_LIVENESS_THRESHOLD,
  };
  timeMs = 0;
  frameIntervalMs = 1000 / 30;
  fieldOfViewDegrees: number | null = null;

  constructor(
    private readonly runner: ModelRunner,
    private readonly pipeline = { createPipelineState, analyzeFrame },
  ) {
    this.state = pipeline.createPipelineState();
  }

  async showFrame(image: RgbaImage): Promise<FrameAnalysis> {
    this.timeMs += this.frameIntervalMs;
    const frame = {
      ...image,
      timestampMs: this.timeMs,
      fieldOfViewDegrees: this.fieldOfViewDegrees,
    };
    const control = { viewportAspectRatio: image.width / image.height, ...this.control };
    return (await this.runner.run(this.pipeline.analyzeFrame(this.state, frame, control))).result;
  }

  /** Repeats `image` for `durationMs`, or until `isDone` holds. */
  async showFrames(
    image: RgbaImage,
    durationMs: number,
    isDone?: (analysis: FrameAnalysis) => unknown,
  ): Promise<FrameAnalysis[]> {
    const analyses: FrameAnalysis[] = [];
    do analyses.push(await this.showFrame(image));
    while (
      analyses.length * this.frameIntervalMs < durationMs &&
      !isDone?.(analyses[analyses.length - 1])
    );
    return analyses;
  }

  /** Repeats `image` until the passive check ends in an outcome or a prompt, at most for 3 s. */
  async runPassiveCheck(image: RgbaImage): Promise<FrameAnalysis> {
    const analyses = await this.showFrames(
      image,
      3000,
      ({ outcome, face }) => outcome ?? face?.status.phase === 'challenge',
    );
    return analyses[analyses.length - 1];
  }

  /** Shows each picture for its duration, and stops at the first outcome. */
  async playUntilOutcome(
    steps: [image: RgbaImage, durationMs: number][],
  ): Promise<FrameAnalysis['outcome']> {
    for (const [image, durationMs] of steps) {
      const analyses = await this.showFrames(image, durationMs, ({ outcome }) => outcome);
      const { outcome } = analyses[analyses.length - 1];
      if (outcome) return outcome;
    }
    return null;
  }
}
