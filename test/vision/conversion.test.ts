// The two real conversions are checked at every load, against outputs that onnxruntime also gives.
import { loadModelRunner } from '@lintel/inference/node';
import { loadAndCompile, Tensor } from '@litertjs/core';
import { expect, test } from 'vitest';
import { MODELS_DIRECTORY } from '../../scripts/model-manifest';
import { convertOnnxToTflite } from '../../scripts/onnx/convert';
import { ONNX_MODEL_TYPE } from '../../scripts/onnx/onnx-reader';

// Starts the runtime.
await loadModelRunner(MODELS_DIRECTORY, []);

function encodeSingleNodeModel(opType, inputShape, attributes = {}, weights?) {
  const attribute = Object.entries(attributes).map(([name, ints]) => ({ name, ints }));
  const dim = inputShape.map(dimValue => ({ dimValue }));
  const rawData = new Uint8Array(Float32Array.from(weights?.values ?? []).buffer);
  return ONNX_MODEL_TYPE.encode({
    graph: {
      node: [{ opType, input: ['input', 'weights'], output: ['output'], attribute }],
      initializer: [{ name: 'weights', dims: weights?.shape, dataType: 1, rawData }],
      input: [{ name: 'input', type: { tensorType: { shape: { dim } } } }],
      output: [{ name: 'output' }],
    },
  }).finish();
}

async function runConverted(onnxBytes: Uint8Array, values: number[]) {
  const model = await loadAndCompile(convertOnnxToTflite(onnxBytes), { accelerator: 'wasm' });
  const [output] = await model.run([
    new Tensor(Float32Array.from(values), model.getInputDetails()[0].shape),
  ]);
  return [...output.toTypedArray()];
}

test('a strided convolution is padded on all sides, as in ONNX', async () => {
  const weights = { shape: [1, 1, 3, 3], values: Array(9).fill(1) };
  const model = encodeSingleNodeModel(
    'Conv',
    [1, 1, 4, 4],
    { strides: [2, 2], pads: [1, 1, 1, 1] },
    weights,
  );
  expect(await runConverted(model, Array(16).fill(1))).toEqual([4, 6, 6, 9]);
});

test.each([
  ['plain', 1, [1, 2, 2, 2], [2 + 70]],
  ['depthwise', 2, [2, 1, 2, 2], [2, 70]],
])('%s filters are reordered from NCHW to NHWC', async (_, group, shape, expected) => {
  const model = encodeSingleNodeModel(
    'Conv',
    [1, 2, 2, 2],
    { group: [group] },
    { shape, values: [1, 2, 3, 4, 5, 6, 7, 8] },
  );
  // 1 at the top right of channel 0, and 10 at the bottom left of channel 1.
  expect(await runConverted(model, [0, 0, 1, 0, 0, 10, 0, 0])).toEqual(expected);
});

test.each([
  ['Softmax', {}, 'ONNX operator Softmax is not supported'],
  ['Reshape', {}, 'Reshape needs a 1 × 1 feature map, got 4 × 4'],
  ['Conv', { pads: [0, 0, 1, 1] }, 'pads of Conv must be equal on all axes'],
  ['Conv', { dilations: [2, 2] }, 'dilation 2 is not supported'],
])('%s with %o is refused, not converted wrongly', (opType, attributes, message) => {
  const model = encodeSingleNodeModel(opType, [1, 1, 4, 4], attributes, {
    shape: [1, 1, 1, 1],
    values: [1],
  });
  expect(() => convertOnnxToTflite(model)).toThrow(message);
});
