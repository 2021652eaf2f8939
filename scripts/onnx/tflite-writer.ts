// Serialises a graph as a FlatBuffer. Field indices are those of TFLite's schema.fbs, version 3.
import { Builder, type Offset } from 'flatbuffers';
import {
  BUILTIN_OPERATORS,
  type OperatorName,
  type TfliteGraph,
  type TfliteOperator,
  type TfliteTensor,
} from './tflite-graph';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const BUFFER_ALIGNMENT = 16;
const TENSOR_TYPES = { float32: 0, int32: 2 };

type Field = { int8: number } | { int32: number } | { offset: Offset } | null;

function writeTable(builder: Builder, fields: Field[]): Offset {
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if (field === null) return;
    if ('int8' in field) builder.addFieldInt8(index, field.int8, 0);
    else if ('int32' in field) builder.addFieldInt32(index, field.int32, 0);
    else builder.addFieldOffset(index, field.offset, 0);
  });
  return builder.endObject();
}

function writeVector(builder: Builder, values: number[], add: 'addInt32' | 'addOffset'): Field {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) builder[add](value);
  return { offset: builder.endVector() };
}

function writeTensorIndices(builder: Builder, tensors: TfliteTensor[]): Field {
  const indices = tensors.map(tensor => tensor.index);
  return writeVector(builder, indices, 'addInt32');
}

function writeBuffer(builder: Builder, constant: TfliteTensor['constant']): Offset {
  if (!constant) return writeTable(builder, []);
  const bytes = new Uint8Array(constant.buffer, constant.byteOffset, constant.byteLength);
  builder.prep(BUFFER_ALIGNMENT, bytes.length);
  return writeTable(builder, [{ offset: builder.createByteVector(bytes) }]);
}

function writeTensor(builder: Builder, { index, shape, constant }: TfliteTensor): Offset {
  return writeTable(builder, [
    writeVector(builder, shape, 'addInt32'),
    { int8: constant instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.float32 },
    { int32: index + 1 }, // Buffer 0 is reserved.
    { offset: builder.createString(`tensor_${index}`) },
  ]);
}

function writeOperator(builder: Builder, operator: TfliteOperator, codeIndex: number): Offset {
  const { options } = operator;
  const { optionsType } = BUILTIN_OPERATORS[operator.name];
  const optionFields = options
    ? [{ int8: options.padding }, ...options.integerFields.map(int32 => ({ int32 }))]
    : [];
  return writeTable(builder, [
    { int32: codeIndex },
    writeTensorIndices(builder, operator.inputs),
    writeTensorIndices(builder, [operator.output]),
    { int8: optionsType },
    optionsType === 0 ? null : { offset: writeTable(builder, optionFields) },
  ]);
}

function writeOperatorCode(builder: Builder, name: OperatorName): Offset {
  const { code } = BUILTIN_OPERATORS[name];
  return writeTable(builder, [{ int8: code }, null, null, { int32: code }]);
}

export function writeTflite(
  graph: TfliteGraph,
  input: TfliteTensor,
  output: TfliteTensor,
): Uint8Array {
  const builder = new Builder();
  const names = [...new Set(graph.operators.map(operator => operator.name))];
  const constants = [undefined, ...graph.tensors.map(tensor => tensor.constant)];
  const buffers = constants.map(constant => writeBuffer(builder, constant));
  const tensors = graph.tensors.map(tensor => writeTensor(builder, tensor));
  const operators = graph.operators.map(operator =>
    writeOperator(builder, operator, names.indexOf(operator.name)),
  );
  const operatorCodes = names.map(name => writeOperatorCode(builder, name));
  const subgraph = writeTable(builder, [
    writeVector(builder, tensors, 'addOffset'),
    writeTensorIndices(builder, [input]),
    writeTensorIndices(builder, [output]),
    writeVector(builder, operators, 'addOffset'),
  ]);
  const model = writeTable(builder, [
    { int32: SCHEMA_VERSION },
    writeVector(builder, operatorCodes, 'addOffset'),
    writeVector(builder, [subgraph], 'addOffset'),
    null,
    writeVector(builder, buffers, 'addOffset'),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
