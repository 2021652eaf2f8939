import {
  runTaskSync,
  type InferenceRequest,
  type InferenceTask,
  type ModelName,
  type TaskRun,
} from '@lintel/vision';
import type { TfliteModel } from 'react-native-fast-tflite';
import type { Synchronizable } from 'react-native-worklets';

interface Interpreter {
  model: TfliteModel;
  inputByteLength: number;
}

/** Shared by every CameraView, each of which has a thread of its own. */
export interface ModelSet {
  interpreters: Partial<Record<ModelName, Interpreter>>;
  /** An interpreter is not thread-safe, and reuses its output buffers. */
  mutex: Synchronizable<null>;
}

function runModel({ interpreters }: ModelSet, request: InferenceRequest): Float32Array[] {
  'worklet';
  const interpreter = interpreters[request.model];
  if (!interpreter) throw new Error(`model ${request.model} is not loaded`);
  const input = request.input.buffer as ArrayBuffer;
  // With another length, fast-tflite silently runs the model on its previous input.
  if (input.byteLength !== interpreter.inputByteLength) {
    throw new Error(
      `${request.model} input must be ${interpreter.inputByteLength} bytes, got ${input.byteLength}`,
    );
  }
  return interpreter.model.runSync([input]).map((output) => new Float32Array(output));
}

export function runInference<Result>(
  models: ModelSet,
  task: InferenceTask<Result>,
): TaskRun<Result> {
  'worklet';
  models.mutex.lock();
  try {
    return runTaskSync(task, (request) => runModel(models, request));
  } finally {
    models.mutex.unlock();
  }
}
