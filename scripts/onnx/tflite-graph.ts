/** `code` is the BuiltinOperator and `optionsType` the BuiltinOptions member in schema.fbs. */
export const BUILTIN_OPERATORS = {
  ADD: { code: 0, optionsType: 11 },
  AVERAGE_POOL_2D: { code: 1, optionsType: 5 },
  CONV_2D: { code: 3, optionsType: 1 },
  DEPTHWISE_CONV_2D: { code: 4, optionsType: 2 },
  FULLY_CONNECTED: { code: 9, optionsType: 8 },
  LOGISTIC: { code: 14, optionsType: 0 },
  MUL: { code: 18, optionsType: 21 },
  RELU: { code: 19, optionsType: 0 },
  RESHAPE: { code: 22, optionsType: 0 },
  PAD: { code: 34, optionsType: 0 },
  PRELU: { code: 54, optionsType: 0 },
};
export type OperatorName = keyof typeof BUILTIN_OPERATORS;

export const PADDING = { same: 0, valid: 1 };

export interface TfliteTensor {
  index: number;
  shape: number[];
  constant?: Float32Array | Int32Array;
}

/** The options tables of convolution and pooling: a padding byte, then int32 fields. */
interface WindowOptions {
  padding: number;
  /** In schema order: stride_w, stride_h, then depth_multiplier or the filter size. */
  integerFields: number[];
}

export interface TfliteOperator {
  name: OperatorName;
  inputs: TfliteTensor[];
  output: TfliteTensor;
  options?: WindowOptions;
}

export class TfliteGraph {
  readonly tensors: TfliteTensor[] = [];
  readonly operators: TfliteOperator[] = [];

  addTensor(shape: number[], constant?: TfliteTensor['constant']): TfliteTensor {
    const tensor = { index: this.tensors.length, shape, constant };
    this.tensors.push(tensor);
    return tensor;
  }

  /** Returns the operator's output. */
  addOperator(
    name: OperatorName,
    inputs: TfliteTensor[],
    outputShape = inputs[0].shape,
    options?: WindowOptions,
  ): TfliteTensor {
    const output = this.addTensor(outputShape);
    this.operators.push({ name, inputs, output, options });
    return output;
  }
}
