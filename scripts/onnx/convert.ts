import { readOnnxGraph, readWeights } from './onnx-reader';
import { NODE_CONVERTERS } from './operators';
import { TfliteGraph, type TfliteTensor } from './tflite-graph';
import { writeTflite } from './tflite-writer';

/** These only compute Reshape's target shape, which is static once the batch size is 1. */
const SHAPE_OPERATORS = new Set(['Shape', 'Constant', 'Gather', 'Unsqueeze', 'Concat']);

/** Converts a float32 model with one NCHW input and one output to NHWC, with a batch size of 1. */
export function convertOnnxToTflite(onnxBytes: Uint8Array): Uint8Array {
  const onnxGraph = readOnnxGraph(onnxBytes);
  const [{ name: inputName, type: inputType }] = onnxGraph.input;
  const [, channelCount, height, width] = inputType.tensorType.shape.dim.map(
    dimension => dimension.dimValue ?? 1,
  );
  const graph = new TfliteGraph();
  const tensors = new Map([[inputName, graph.addTensor([1, height, width, channelCount])]]);

  function getTensor(name: string): TfliteTensor {
    const tensor = tensors.get(name);
    if (!tensor) throw new Error(`ONNX value ${name} is not the output of a supported operator`);
    return tensor;
  }

  for (const node of onnxGraph.node.filter(({ opType }) => !SHAPE_OPERATORS.has(opType))) {
    const convertNode = NODE_CONVERTERS[node.opType];
    if (!convertNode) throw new Error(`ONNX operator ${node.opType} is not supported`);
    const output = convertNode({
      node,
      graph,
      getInput: index => getTensor(node.input[index]),
      getWeights: index => readWeights(onnxGraph, node.input[index]),
    });
    tensors.set(node.output[0], output);
  }
  return writeTflite(graph, getTensor(inputName), getTensor(onnxGraph.output[0].name));
}
