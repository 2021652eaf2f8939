import type { Size, StageDurations } from '@lintel/vision';
import { SECOND_MS, type MonotonicClock } from '../time';

export const MEASURED_STAGES = ['detector', 'mesh', 'liveness', 'embedding', 'total'] as const;
const WINDOW_FRAME_COUNT = 300;

interface FrameSummary {
  frameSize: Size;
  framesPerSecond: number;
  /** For each stage, the mean over the frames in which it ran. */
  meanDurationsMs: Partial<StageDurations>;
}

/** Summarises the most recent analysed frames. */
export class FrameStatistics {
  private readonly frames: { timeMs: number; frameSize: Size; durationsMs: StageDurations }[] = [];

  constructor(private readonly clock: MonotonicClock) {}

  addFrame(frameSize: Size, durationsMs: StageDurations): void {
    this.frames.push({ timeMs: this.clock.getMonotonicMs(), frameSize, durationsMs });
    if (this.frames.length > WINDOW_FRAME_COUNT) this.frames.shift();
  }

  summarize(): FrameSummary | null {
    const { frames } = this;
    if (frames.length < 2) return null;
    const lastFrame = frames[frames.length - 1];
    const meanDurationsMs: Partial<StageDurations> = {};
    for (const stage of MEASURED_STAGES) {
      const durationsMs = frames.flatMap(frame => frame.durationsMs[stage] ?? []);
      if (durationsMs.length === 0) continue;
      meanDurationsMs[stage] = durationsMs.reduce((sum, value) => sum + value) / durationsMs.length;
    }
    const framesPerSecond =
      ((frames.length - 1) * SECOND_MS) / (lastFrame.timeMs - frames[0].timeMs);
    return { frameSize: lastFrame.frameSize, framesPerSecond, meanDurationsMs };
  }
}
