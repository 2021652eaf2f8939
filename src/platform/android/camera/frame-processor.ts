import {
  analyzeFrame,
  createPipelineState,
  type CameraFrame,
  type PipelineControl,
} from '@lintel/vision';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';
import type { CameraFailure, CameraViewProps } from '../../camera';
import type { CameraOptics } from '../specs/NativeKioskDevice';
import { computeFieldOfViewDegrees } from './field-of-view';
import { runInference, type ModelSet } from './run-inference';

export type FrameProcessor = (frame: Frame) => void;

/** Written by the JavaScript thread and read once per frame. */
interface FrameSettings {
  control: PipelineControl;
  minFrameIntervalMs: number;
  optics: CameraOptics | null;
}

interface FrameProcessorOptions extends Pick<CameraViewProps, 'onAnalysis' | 'onFailure'> {
  models: ModelSet;
  settings: Synchronizable<FrameSettings>;
}

interface RuntimeState {
  pipeline: ReturnType<typeof createPipelineState>;
  lastAnalysisMs: number;
}

export function createFailure(source: CameraFailure['source'], error: unknown): CameraFailure {
  'worklet';
  return { source, message: error instanceof Error ? error.message : String(error) };
}

/** Each frame output has a worklet runtime of its own, so a global lasts as long as the mount. */
function getRuntimeState(): RuntimeState {
  'worklet';
  const runtime = globalThis as { lintelRuntimeState?: RuntimeState };
  runtime.lintelRuntimeState ??= { pipeline: createPipelineState(), lastAnalysisMs: -Infinity };
  return runtime.lintelRuntimeState;
}

function readFrame(frame: Frame, timestampMs: number, optics: CameraOptics | null): CameraFrame {
  'worklet';
  // `frame.getPixelBuffer()` would lock a HardwareBuffer. The plane's own width includes padding.
  const plane = frame.getPlanes()[0];
  const { width, height } = frame;
  return {
    width,
    height,
    pixels: new Uint8Array(plane.getPixelBuffer()),
    bytesPerRow: plane.bytesPerRow,
    timestampMs,
    fieldOfViewDegrees: computeFieldOfViewDegrees(optics, { width, height }),
  };
}

function processFrame(frame: Frame, options: FrameProcessorOptions): void {
  'worklet';
  const { control, minFrameIntervalMs, optics } = options.settings.getBlocking();
  const state = getRuntimeState();
  // The origin of `frame.timestamp` can differ between the two lenses.
  const timestampMs = performance.now();
  if (timestampMs - state.lastAnalysisMs < minFrameIntervalMs) return;
  state.lastAnalysisMs = timestampMs;

  const task = analyzeFrame(state.pipeline, readFrame(frame, timestampMs, optics), control);
  const { result, durationsMs } = runInference(options.models, task);
  scheduleOnRN(options.onAnalysis, result, durationsMs);
}

export function createFrameProcessor(options: FrameProcessorOptions): FrameProcessor {
  return (frame) => {
    'worklet';
    try {
      processFrame(frame, options);
    } catch (error) {
      scheduleOnRN(options.onFailure, createFailure('pipeline', error));
    } finally {
      // The camera delivers no further frame until this one is disposed.
      frame.dispose();
    }
  };
}
