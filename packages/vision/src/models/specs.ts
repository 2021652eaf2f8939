import type { KioskModelName, ModelName } from '../inference';

/** Every input is a square float32 NHWC tensor of `pixelValue * scale + offset`. */
interface ModelSpec {
  fileName: string;
  inputSize: number;
  channelOrder: 'rgb' | 'bgr';
  scale: number;
  offset: number;
}

export const MODEL_SPECS: Record<ModelName, ModelSpec> = {
  detector: {
    fileName: 'detector.tflite',
    inputSize: 128,
    channelOrder: 'rgb',
    scale: 1 / 127.5,
    offset: -1,
  },
  fullRangeDetector: {
    fileName: 'full_range_detector.tflite',
    inputSize: 192,
    channelOrder: 'rgb',
    scale: 1 / 127.5,
    offset: -1,
  },
  mesh: { fileName: 'mesh.tflite', inputSize: 192, channelOrder: 'rgb', scale: 1 / 255, offset: 0 },
  liveness: {
    fileName: 'liveness.tflite',
    inputSize: 128,
    channelOrder: 'bgr',
    scale: 1,
    offset: 0,
  },
  embedding: {
    fileName: 'embedding.tflite',
    inputSize: 112,
    channelOrder: 'bgr',
    scale: 1 / 128,
    offset: -127 / 128,
  },
};

/** The models that `analyzeFrame` requests. */
export const KIOSK_MODEL_NAMES: KioskModelName[] = ['detector', 'mesh', 'liveness', 'embedding'];

/** The models that `analyzePhoto` requests. */
export const PHOTO_MODEL_NAMES: ModelName[] = [
  'detector',
  'fullRangeDetector',
  'mesh',
  'embedding',
];
