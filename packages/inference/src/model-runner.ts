import {
  type InferenceRequest,
  type InferenceTask,
  MODEL_SPECS,
  type ModelName,
  runTask,
  type TaskRun,
  verifyModel,
} from '@lintel/vision';
import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';

export type ModelBytes = Partial<Record<ModelName, Uint8Array>>;

export interface ModelRunner {
  /** Tasks run one at a time, in the order of the calls. */
  run<Result>(task: InferenceTask<Result>): Promise<TaskRun<Result>>;
}

async function invokeModel(model: CompiledModel, input: Float32Array): Promise<Float32Array[]> {
  const inputTensor = new Tensor(
    input as Float32Array<ArrayBuffer>,
    model.getInputDetails()[0].shape,
  );
  let outputTensors: Tensor[] = [];
  try {
    outputTensors = await model.run([inputTensor]);
    return outputTensors.map(tensor => tensor.toTypedArray() as Float32Array);
  } finally {
    for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
  }
}

async function compileModel(name: ModelName, bytes: Uint8Array): Promise<CompiledModel> {
  try {
    const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
    await runTask(verifyModel(name), request => invokeModel(model, request.input));
    return model;
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`model file ${MODEL_SPECS[name].fileName} is damaged: ${reason}`, { cause });
  }
}

/** The runtime must have been started. */
export async function compileModelRunner(modelBytes: ModelBytes): Promise<ModelRunner> {
  const models = new Map<ModelName, CompiledModel>();
  for (const [name, bytes] of Object.entries(modelBytes) as [ModelName, Uint8Array][]) {
    models.set(name, await compileModel(name, bytes));
  }

  function runModel({ model: name, input }: InferenceRequest): Promise<Float32Array[]> {
    const model = models.get(name);
    if (!model) throw new Error(`model ${name} is not among the loaded ${[...models.keys()]}`);
    return invokeModel(model, input);
  }

  let previousRun: Promise<unknown> = Promise.resolve();
  return {
    run(task) {
      const run = previousRun.then(() => runTask(task, runModel));
      previousRun = run.catch(() => undefined);
      return run;
    },
  };
}
