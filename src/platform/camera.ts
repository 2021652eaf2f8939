import type { FrameAnalysis, PipelineControl, StageDurations } from '@lintel/vision';
import type { ComponentType } from 'react';

export type Lens = 'front' | 'back';

/** `insecure_context`: a browser offers the camera only on HTTPS or localhost. */
export type CameraPermission = 'granted' | 'denied' | 'insecure_context';

export interface CameraFailure {
  /** `models`: a model file is missing or does not give its known output. */
  source: 'permission' | 'camera' | 'models' | 'pipeline';
  message: string;
}

export interface CameraViewProps {
  lens: Lens;
  /** When false the camera is paused and no frame is analysed; tracks are kept. */
  isActive: boolean;
  control: PipelineControl;
  /** Frames that arrive sooner than this after the previous analysed frame are skipped. */
  minFrameIntervalMs: number;
  onAnalysis: (analysis: FrameAnalysis, durationsMs: StageDurations) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface CameraAdapter {
  /**
   * Covers its parent with the preview, mirrored for the front lens, and runs the pipeline on its
   * frames once every model has given its known output. Each mount has its own pipeline state, so
   * remounting restarts camera and pipeline. The parent scales the view with a transform.
   */
  CameraView: ComponentType<CameraViewProps>;
  /** Shows the system's prompt if the user has not answered it yet. */
  requestPermission(): Promise<CameraPermission>;
  /** Reports changes made outside the app, without prompting. Returns the unsubscribe function. */
  subscribeToPermission(listener: (permission: CameraPermission) => void): () => void;
  /** Resolves to false where an app cannot open the settings, as in a browser. */
  openPermissionSettings(): Promise<boolean>;
}
