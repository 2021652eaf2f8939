import type { ModelRunner } from '@lintel/inference';
import { type InferenceTask, MODEL_SPECS } from '@lintel/vision';

/** No sample turns its head or has a doubtful score, so both are simulated in the outputs. */
interface OutputAdjustment {
  /** Degrees towards the person's own left. */
  yaw: number;
  /** Replaces the liveness model's log odds. */
  logit?: number;
}

function rotateMesh(vertices: Float32Array, yaw: number) {
  const center = MODEL_SPECS.mesh.inputSize / 2;
  const [cosine, sine] = [Math.cos, Math.sin].map(apply => apply((yaw * Math.PI) / 180));
  const rotated = vertices.slice();
  for (let at = 0; at < vertices.length; at += 3) {
    const [x, z] = [vertices[at] - center, vertices[at + 2]];
    // The nose has a negative z, and moves to the image's right when the person turns left.
    rotated[at] = center + x * cosine - z * sine;
    rotated[at + 2] = x * sine + z * cosine;
  }
  return rotated;
}

function* adjustTask<Result>(
  task: InferenceTask<Result>,
  { yaw, logit }: OutputAdjustment,
): InferenceTask<Result> {
  let step = task.next();
  while (!step.done) {
    let outputs = yield step.value;
    if (step.value.model === 'mesh') outputs = [rotateMesh(outputs[0], yaw), outputs[1]];
    if (step.value.model === 'liveness' && logit !== undefined)
      outputs = [Float32Array.of(logit, 0, -100)];
    step = task.next(outputs);
  }
  return step.value;
}

export function createAdjustableRunner(
  runner: ModelRunner,
  adjustment: OutputAdjustment,
): ModelRunner {
  return { run: task => runner.run(adjustTask(task, adjustment)) };
}
