import { MODEL_SPECS, type ModelName } from '@lintel/vision';
import { fileURLToPath } from 'node:url';
import { convertOnnxToTflite } from './onnx/convert';
import type { PackageFile } from './package-files';

export const MODELS_DIRECTORY = fileURLToPath(new URL('../models', import.meta.url));

const DETECTION_PACKAGE = '@mediapipe/face_detection@0.4.1657300184';
const RECOGNITION_PACKAGE = 'faceplugin-face-recognition-js@0.0.1';

const MODEL_SOURCES: Record<ModelName, Omit<PackageFile, 'outputName'>> = {
  detector: {
    packageSpec: DETECTION_PACKAGE,
    path: 'face_detection_short_range.tflite',
    sha256: '3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633',
  },
  fullRangeDetector: {
    packageSpec: DETECTION_PACKAGE,
    path: 'face_detection_full_range.tflite',
    sha256: '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3',
  },
  mesh: {
    packageSpec: '@mediapipe/face_mesh@0.4.1657299874',
    path: 'face_mesh_solution_packed_assets.data',
    byteRange: [2_495_952, 3_737_848],
    sha256: 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1',
  },
  liveness: {
    packageSpec: RECOGNITION_PACKAGE,
    path: 'model/fr_liveness.onnx',
    sha256: 'afa783b7e902fdfcf323a7240cac2a1c580c25314ea4161129dc1b0d100dc32d',
    conversion: {
      convert: convertOnnxToTflite,
      outputSha256: 'db01a455a6a20cc0bb3f4f4f7dd281d2a977b49f3926ba030101e2b6d9b5623a',
    },
  },
  embedding: {
    packageSpec: RECOGNITION_PACKAGE,
    path: 'model/fr_feature.onnx',
    sha256: '87aacdfe57510db2af90c0251df680e8eec88f122ee94712121d09bcaaaf3581',
    conversion: {
      convert: convertOnnxToTflite,
      outputSha256: '768e7f97e33a095b43bf952592d3331202631ddac2a25b04a3082f8238c48b98',
    },
  },
};

export const MODEL_FILES: PackageFile[] = Object.entries(MODEL_SOURCES).map(([name, source]) => ({
  ...source,
  outputName: MODEL_SPECS[name as ModelName].fileName,
}));
