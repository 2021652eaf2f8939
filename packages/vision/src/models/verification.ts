import type { InferenceTask, ModelName } from '../inference';
import { MODEL_SPECS } from './specs';

/** For each output tensor, its length and its first values on the test pattern. */
const KNOWN_OUTPUTS: Record<ModelName, { length: number; values: number[] }[]> = {
  detector: [
    { length: 14336, values: [0.3446, -0.1412, 28.9843] },
    { length: 896, values: [-5.2981, -4.2085, -4.9012] },
  ],
  fullRangeDetector: [
    { length: 36864, values: [-3.7175, -2.9835, 21.3233] },
    { length: 2304, values: [-6.3782, -6.3389, -7.005] },
  ],
  mesh: [
    { length: 1404, values: [89.3093, 123.8669, -7.3043] },
    { length: 1, values: [-8.6553] },
  ],
  liveness: [{ length: 3, values: [-3.1228, 5.5369, -2.4141] }],
  embedding: [{ length: 512, values: [0.0408, 0.0313, -0.0027] }],
};

/** Covers rounding differences between CPU kernels; relative for magnitudes above 1. */
const OUTPUT_TOLERANCE = 0.005;

function createTestPattern(name: ModelName): Float32Array {
  'worklet';
  const { inputSize, scale, offset } = MODEL_SPECS[name];
  const input = new Float32Array(3 * inputSize * inputSize);
  for (let index = 0; index < input.length; index++) input[index] = (index % 251) * scale + offset;
  return input;
}

/** Throws unless the model gives its known output. A runtime may skip an operator silently. */
export function* verifyModel(name: ModelName): InferenceTask<void> {
  'worklet';
  const outputs = yield { model: name, input: createTestPattern(name) };
  KNOWN_OUTPUTS[name].forEach(({ length, values }, outputIndex) => {
    const output = outputs[outputIndex];
    const subject = `output ${outputIndex} of model ${name}`;
    if (output?.length !== length) {
      throw new Error(`${subject} must have ${length} values, got ${output?.length ?? 0}`);
    }
    values.forEach((expected, index) => {
      const tolerance = OUTPUT_TOLERANCE * Math.max(1, Math.abs(expected));
      if (!(Math.abs(output[index] - expected) <= tolerance)) {
        throw new Error(`${subject} must be ${expected} at index ${index}, got ${output[index]}`);
      }
    });
  });
}
