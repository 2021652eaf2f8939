import protobuf from 'protobufjs';

/** The fields of onnx.proto that the converter reads. */
const ONNX_SCHEMA = `
  syntax = "proto2";
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; repeated int64 ints = 8;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 data_type = 2;
    optional string name = 8; optional bytes raw_data = 9;
  }
  message Node {
    repeated string input = 1; repeated string output = 2;
    optional string op_type = 4; repeated Attribute attribute = 5;
  }
  message Dimension { optional int64 dim_value = 1; }
  message Shape { repeated Dimension dim = 1; }
  message TensorType { optional Shape shape = 2; }
  message Type { optional TensorType tensor_type = 1; }
  message ValueInfo { optional string name = 1; optional Type type = 2; }
  message Graph {
    repeated Node node = 1; repeated Tensor initializer = 5;
    repeated ValueInfo input = 11; repeated ValueInfo output = 12;
  }
  message Model { optional Graph graph = 7; }
`;
export const ONNX_MODEL_TYPE = protobuf.parse(ONNX_SCHEMA).root.lookupType('Model');

const FLOAT_DATA_TYPE = 1;
/**
 * Smaller weights are read as zero. They do not affect a float32 sum, and their products are
 * subnormal numbers, which WebAssembly cannot flush and processes slowly.
 */
const MIN_WEIGHT_MAGNITUDE = 1e-12;

export interface OnnxNode {
  opType: string;
  input: string[];
  output: string[];
  attribute: { name: string; f?: number; i?: number; ints: number[] }[];
}

interface OnnxValueInfo {
  name: string;
  type: { tensorType: { shape: { dim: { dimValue?: number }[] } } };
}

interface OnnxGraph {
  node: OnnxNode[];
  initializer: { name: string; dims: number[]; dataType: number; rawData?: Uint8Array }[];
  input: OnnxValueInfo[];
  output: OnnxValueInfo[];
}

export interface Weights {
  shape: number[];
  values: Float32Array;
}

export function readOnnxGraph(bytes: Uint8Array): OnnxGraph {
  const model = ONNX_MODEL_TYPE.decode(bytes);
  return ONNX_MODEL_TYPE.toObject(model, { longs: Number, arrays: true }).graph;
}

export function readWeights(graph: OnnxGraph, name: string): Weights {
  const tensor = graph.initializer.find(candidate => candidate.name === name);
  if (!tensor?.rawData || tensor.dataType !== FLOAT_DATA_TYPE) {
    throw new Error(`ONNX value ${name} must be a float32 initializer with raw data`);
  }
  const values = new Float32Array(new Uint8Array(tensor.rawData).buffer);
  return {
    shape: tensor.dims,
    values: values.map(value => (Math.abs(value) < MIN_WEIGHT_MAGNITUDE ? 0 : value)),
  };
}

/** The values of a numeric attribute, scalar or list; empty when the node omits it. */
export function readAttribute(node: OnnxNode, name: string): number[] {
  const attribute = node.attribute.find(candidate => candidate.name === name);
  const scalar = attribute?.i ?? attribute?.f;
  return scalar === undefined ? (attribute?.ints ?? []) : [scalar];
}
