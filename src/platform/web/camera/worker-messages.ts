import type { FrameAnalysis, PipelineControl, TaskRun } from '@lintel/vision';
import type { CameraFailure } from '../..';

/** The worker takes one frame at a time, and closes it. */
export interface WorkerRequest {
  videoFrame: VideoFrame;
  timestampMs: number;
  control: PipelineControl;
}

export type WorkerReply =
  | { type: 'ready' }
  | ({ type: 'analysis' } & TaskRun<FrameAnalysis>)
  | ({ type: 'failure' } & CameraFailure);
