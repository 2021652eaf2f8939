// Translates ONNX operators on NCHW tensors to TFLite operators on NHWC tensors.
import { type OnnxNode, readAttribute, type Weights } from './onnx-reader';
import { type OperatorName, PADDING, type TfliteGraph, type TfliteTensor } from './tflite-graph';

interface NodeContext {
  node: OnnxNode;
  graph: TfliteGraph;
  getInput: (index: number) => TfliteTensor;
  getWeights: (index: number) => Weights;
}
type NodeConverter = (context: NodeContext) => TfliteTensor;

/** Transposes each consecutive `rowCount` by `columnCount` matrix in `values`. */
function transposeMatrices(
  values: Float32Array,
  rowCount: number,
  columnCount: number,
): Float32Array {
  return values.map((_, index) => {
    const offset = index % (rowCount * columnCount);
    const sourceOffset = (offset % rowCount) * columnCount + Math.floor(offset / rowCount);
    return values[index - offset + sourceOffset];
  });
}

function padSpatially(graph: TfliteGraph, input: TfliteTensor, padding: number): TfliteTensor {
  if (padding === 0) return input;
  const [, height, width, channelCount] = input.shape;
  const amounts = Int32Array.of(0, 0, padding, padding, padding, padding, 0, 0);
  const outputShape = [1, height + 2 * padding, width + 2 * padding, channelCount];
  return graph.addOperator('PAD', [input, graph.addTensor([4, 2], amounts)], outputShape);
}

function readUniformAttribute(node: OnnxNode, name: string, defaultValue: number): number {
  const values = readAttribute(node, name);
  if (new Set(values).size > 1) {
    throw new Error(`${name} of ${node.opType} must be equal on all axes, got ${values}`);
  }
  return values[0] ?? defaultValue;
}

function convertConvolution({ node, graph, getInput, getWeights }: NodeContext): TfliteTensor {
  const input = getInput(0);
  const { shape, values } = getWeights(1);
  const [filterCount, filterDepth] = shape;
  const kernelSize = readUniformAttribute(node, 'kernel_shape', shape[2]);
  const stride = readUniformAttribute(node, 'strides', 1);
  const padding = readUniformAttribute(node, 'pads', 0);
  const groupCount = readUniformAttribute(node, 'group', 1);
  const dilation = readUniformAttribute(node, 'dilations', 1);
  const isDepthwise = groupCount === filterCount && filterDepth === 1;
  if (dilation !== 1 || (groupCount > 1 && !isDepthwise)) {
    throw new Error(`Conv with group ${groupCount} and dilation ${dilation} is not supported`);
  }

  const filterShape = isDepthwise
    ? [1, kernelSize, kernelSize, filterCount]
    : [filterCount, kernelSize, kernelSize, filterDepth];
  const filter = transposeMatrices(values, filterShape[3], kernelSize ** 2);
  const bias = node.input.length > 2 ? getWeights(2).values : new Float32Array(filterCount);
  // With a stride above 1, TFLite's SAME padding is asymmetric and differs from ONNX's.
  const isSame = stride === 1 && kernelSize === 2 * padding + 1;
  const [height, width] = input.shape
    .slice(1, 3)
    .map(size => Math.floor((size + 2 * padding - kernelSize) / stride) + 1);
  return graph.addOperator(
    isDepthwise ? 'DEPTHWISE_CONV_2D' : 'CONV_2D',
    [
      isSame ? input : padSpatially(graph, input, padding),
      graph.addTensor(filterShape, filter),
      graph.addTensor([filterCount], bias),
    ],
    [1, height, width, filterCount],
    {
      padding: isSame ? PADDING.same : PADDING.valid,
      integerFields: isDepthwise ? [stride, stride, 1] : [stride, stride],
    },
  );
}

function convertPrelu({ graph, getInput, getWeights }: NodeContext): TfliteTensor {
  const slopes = getWeights(1).values;
  return graph.addOperator('PRELU', [getInput(0), graph.addTensor([1, 1, slopes.length], slopes)]);
}

function convertGlobalAveragePool({ graph, getInput }: NodeContext): TfliteTensor {
  const [, height, width, channelCount] = getInput(0).shape;
  return graph.addOperator('AVERAGE_POOL_2D', [getInput(0)], [1, 1, 1, channelCount], {
    padding: PADDING.valid,
    integerFields: [1, 1, width, height],
  });
}

/** Only the flattening of a 1 × 1 feature map, whose element order is the same in both layouts. */
function convertReshape({ graph, getInput }: NodeContext): TfliteTensor {
  const input = getInput(0);
  const [, height, width, channelCount] = input.shape;
  if (height !== 1 || width !== 1) {
    throw new Error(`Reshape needs a 1 × 1 feature map, got ${height} × ${width}`);
  }
  const shape = [1, channelCount];
  return graph.addOperator('RESHAPE', [input, graph.addTensor([2], Int32Array.from(shape))], shape);
}

function convertMatMul({ graph, getInput, getWeights }: NodeContext): TfliteTensor {
  const { shape, values } = getWeights(1);
  const [inputCount, outputCount] = shape;
  const transposed = transposeMatrices(values, inputCount, outputCount);
  const weights = graph.addTensor([outputCount, inputCount], transposed);
  const bias = graph.addTensor([outputCount], new Float32Array(outputCount));
  return graph.addOperator('FULLY_CONNECTED', [getInput(0), weights, bias], [1, outputCount]);
}

function convertBatchNormalization(context: NodeContext): TfliteTensor {
  const { node, graph, getInput, getWeights } = context;
  const [gamma, beta, mean, variance] = [1, 2, 3, 4].map(index => getWeights(index).values);
  const epsilon = readUniformAttribute(node, 'epsilon', 1e-5);
  const scales = gamma.map((value, index) => value / Math.sqrt(variance[index] + epsilon));
  const offsets = beta.map((value, index) => value - mean[index] * scales[index]);
  const scaled = graph.addOperator('MUL', [getInput(0), graph.addTensor([scales.length], scales)]);
  return graph.addOperator('ADD', [scaled, graph.addTensor([offsets.length], offsets)]);
}

/** A second operand is broadcast to the shape of the first. */
function createElementwiseConverter(name: OperatorName): NodeConverter {
  return ({ node, graph, getInput }) => {
    const inputs = node.input.map((_, index) => getInput(index));
    return graph.addOperator(name, inputs);
  };
}

export const NODE_CONVERTERS: Partial<Record<string, NodeConverter>> = {
  Add: createElementwiseConverter('ADD'),
  BatchNormalization: convertBatchNormalization,
  Conv: convertConvolution,
  GlobalAveragePool: convertGlobalAveragePool,
  MatMul: convertMatMul,
  Mul: createElementwiseConverter('MUL'),
  PRelu: convertPrelu,
  Relu: createElementwiseConverter('RELU'),
  Reshape: convertReshape,
  Sigmoid: createElementwiseConverter('LOGISTIC'),
};
