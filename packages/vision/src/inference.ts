export type KioskModelName = 'detector' | 'mesh' | 'liveness' | 'embedding';
export type ModelName = KioskModelName | 'fullRangeDetector';

export interface InferenceRequest {
  model: ModelName;
  /** Covers its whole buffer, and is valid only until the task resumes. */
  input: Float32Array;
}

/**
 * A computation that yields whenever it needs a model's outputs, so that one implementation serves
 * synchronous and asynchronous runtimes. Outputs are valid only until the next request.
 */
export type InferenceTask<Result> = Generator<InferenceRequest, Result, Float32Array[]>;

/** Milliseconds spent in each model that ran, and in the whole task. */
export type StageDurations = Partial<Record<ModelName, number>> & { total: number };

export interface TaskRun<Result> {
  result: Result;
  durationsMs: StageDurations;
}

function* measureTask<Result>(task: InferenceTask<Result>): InferenceTask<TaskRun<Result>> {
  'worklet';
  const taskStartMs = performance.now();
  const durationsMs: StageDurations = { total: 0 };
  let step = task.next();
  while (!step.done) {
    const request = step.value;
    const startMs = performance.now();
    const outputs = yield request;
    durationsMs[request.model] = (durationsMs[request.model] ?? 0) + performance.now() - startMs;
    step = task.next(outputs);
  }
  durationsMs.total = performance.now() - taskStartMs;
  return { result: step.value, durationsMs };
}

export function runTaskSync<Result>(
  task: InferenceTask<Result>,
  runModel: (request: InferenceRequest) => Float32Array[],
): TaskRun<Result> {
  'worklet';
  const measuredTask = measureTask(task);
  let step = measuredTask.next();
  while (!step.done) step = measuredTask.next(runModel(step.value));
  return step.value;
}

export async function runTask<Result>(
  task: InferenceTask<Result>,
  runModel: (request: InferenceRequest) => Promise<Float32Array[]>,
): Promise<TaskRun<Result>> {
  const measuredTask = measureTask(task);
  let step = measuredTask.next();
  while (!step.done) step = measuredTask.next(await runModel(step.value));
  return step.value;
}
