import { loadModelRunner, type ModelRunner } from '@lintel/inference/node';
import { type InferenceTask, KIOSK_MODEL_NAMES } from '@lintel/vision';
import { createHash } from 'node:crypto';
import { MODELS_DIRECTORY } from '../../scripts/model-manifest';

const MAX_CACHE_SIZE = 2000;

function* memoizeTask<Result>(
  task: InferenceTask<Result>,
  cache: Map<string, Float32Array[]>,
): InferenceTask<Result> {
  if (cache.size > MAX_CACHE_SIZE) cache.clear();
  let step = task.next();
  while (!step.done) {
    const key = step.value.model + createHash('sha1').update(step.value.input).digest('hex');
    const outputs: Float32Array[] = cache.get(key) ?? (yield step.value);
    cache.set(key, outputs);
    step = task.next(outputs);
  }
  return step.value;
}

/** The real kiosk models. Simulated cameras repeat pictures, so an identical input runs once. */
export async function loadMemoizedRunner(): Promise<ModelRunner> {
  const runner = await loadModelRunner(MODELS_DIRECTORY, KIOSK_MODEL_NAMES);
  const cache = new Map<string, Float32Array[]>();
  return { run: task => runner.run(memoizeTask(task, cache)) };
}
