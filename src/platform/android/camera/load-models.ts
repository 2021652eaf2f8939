import { CachesDirectoryPath, copyFileRes, unlink } from '@dr.pogodin/react-native-fs';
import { KIOSK_MODEL_NAMES, verifyModel, type KioskModelName } from '@lintel/vision';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { createSynchronizable } from 'react-native-worklets';
import detector from '../../../../models/detector.tflite';
import embedding from '../../../../models/embedding.tflite';
import liveness from '../../../../models/liveness.tflite';
import mesh from '../../../../models/mesh.tflite';
import { getAssetUri } from '../asset-uri';
import { memoizeAsync } from '../memoize-async';
import { runInference, type ModelSet } from './run-inference';

const MODEL_ASSETS: Record<KioskModelName, number> = { detector, mesh, liveness, embedding };

async function loadModel(uri: string): Promise<TfliteModel> {
  if (uri.includes('://')) return loadTensorflowModel({ url: uri }, []);

  // fast-tflite reads only URLs, so a raw resource passes through a temporary file.
  const path = `${CachesDirectoryPath}/${uri}.tflite`;
  await copyFileRes(`${uri}.tflite`, path);
  try {
    return await loadModel(`file://${path}`);
  } finally {
    await unlink(path);
  }
}

function getInputByteLength(model: TfliteModel): number {
  const { shape } = model.inputs[0];
  return shape.reduce((length, dimension) => length * dimension, Float32Array.BYTES_PER_ELEMENT);
}

/** Loads the models once per process. Rejects unless each gives its known output. */
export const loadModels = memoizeAsync(async (): Promise<ModelSet> => {
  const models: ModelSet = { interpreters: {}, mutex: createSynchronizable(null) };
  for (const name of KIOSK_MODEL_NAMES) {
    const model = await loadModel(getAssetUri(MODEL_ASSETS[name]));
    models.interpreters[name] = { model, inputByteLength: getInputByteLength(model) };
    runInference(models, verifyModel(name));
  }
  return models;
});
