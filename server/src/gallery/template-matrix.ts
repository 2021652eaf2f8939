import { EMBEDDING_LENGTH } from '@lintel/vision';

const BLOCK_LENGTH = 32;
const BLOCK_COUNT = EMBEDDING_LENGTH / BLOCK_LENGTH;
/** Covers the rounding of the stored norms. */
const BOUND_TOLERANCE = 1e-5;

/** The same BLOCK_LENGTH columns of every row, so that a search reads memory in order. */
interface Block {
  values: Float32Array;
  /** For each row, the norm of its values after this block. */
  tailNorms: Float32Array;
}

interface RowSimilarity {
  rowIndex: number;
  cosineSimilarity: number;
}

/** Unrolled, and summed in pairs, so that the processor overlaps the additions. */
function multiplyBlock(probe: Float32Array, values: Float32Array, rowIndex: number): number {
  const { length } = probe;
  let sum = 0;
  for (let index = 0, offset = rowIndex * length; index < length; index += 8, offset += 8) {
    const sum0 = probe[index] * values[offset] + probe[index + 1] * values[offset + 1];
    const sum1 = probe[index + 2] * values[offset + 2] + probe[index + 3] * values[offset + 3];
    const sum2 = probe[index + 4] * values[offset + 4] + probe[index + 5] * values[offset + 5];
    const sum3 = probe[index + 6] * values[offset + 6] + probe[index + 7] * values[offset + 7];
    sum += sum0 + sum1 + (sum2 + sum3);
  }
  return sum;
}

/** `vector` as the blocks of a matrix with one row. */
function splitIntoBlocks(vector: Float32Array): Block[] {
  const blocks: Block[] = [];
  let squaredTailNorm = 0;
  for (let endIndex = EMBEDDING_LENGTH; endIndex > 0; endIndex -= BLOCK_LENGTH) {
    const values = vector.subarray(endIndex - BLOCK_LENGTH, endIndex);
    blocks.unshift({ values, tailNorms: Float32Array.of(Math.sqrt(squaredTailNorm)) });
    squaredTailNorm += multiplyBlock(values, values, 0);
  }
  return blocks;
}

function createBlock(rowCapacity: number, source?: Block): Block {
  const block = {
    values: new Float32Array(rowCapacity * BLOCK_LENGTH),
    tailNorms: new Float32Array(rowCapacity),
  };
  if (source) copyBlock(source, block, 0);
  return block;
}

function copyBlock(source: Block, target: Block, rowIndex: number): void {
  target.values.set(source.values, rowIndex * BLOCK_LENGTH);
  target.tailNorms.set(source.tailNorms, rowIndex);
}

/** Adds the block's products to `sums`, and returns the row whose sum leads. */
function accumulateBlock(
  probeBlock: Block,
  { values }: Block,
  rowIndexes: Int32Array,
  sums: Float64Array,
): number {
  let leaderIndex = rowIndexes[0];
  let maxSum = -Infinity;
  for (let position = 0; position < rowIndexes.length; position++) {
    const rowIndex = rowIndexes[position];
    const sum = (sums[rowIndex] += multiplyBlock(probeBlock.values, values, rowIndex));
    if (sum > maxSum) {
      maxSum = sum;
      leaderIndex = rowIndex;
    }
  }
  return leaderIndex;
}

/** Drops, in place, the rows that the Cauchy-Schwarz inequality proves to end below `minSum`. */
function pruneRows(
  probeBlock: Block,
  { tailNorms }: Block,
  rowIndexes: Int32Array,
  sums: Float64Array,
  minSum: number,
): Int32Array {
  const probeTailNorm = probeBlock.tailNorms[0];
  let keptCount = 0;
  for (let position = 0; position < rowIndexes.length; position++) {
    const rowIndex = rowIndexes[position];
    const upperBound = sums[rowIndex] + probeTailNorm * tailNorms[rowIndex] + BOUND_TOLERANCE;
    if (upperBound >= minSum) rowIndexes[keptCount++] = rowIndex;
  }
  return rowIndexes.subarray(0, keptCount);
}

/** Unit-length templates as rows, with an exact search that skips most of the arithmetic. */
export class TemplateMatrix {
  private blocks = Array.from({ length: BLOCK_COUNT }, () => createBlock(0));

  setRow(rowIndex: number, template: Float32Array): void {
    if (rowIndex >= this.blocks[0].tailNorms.length) {
      this.blocks = this.blocks.map(block => createBlock(2 * rowIndex + 1, block));
    }
    splitIntoBlocks(template).forEach((block, index) =>
      copyBlock(block, this.blocks[index], rowIndex),
    );
  }

  /** Those of `rowIndexes` that lie within `margin` of the one most similar to `probe`, best first. */
  findNearestRows(probe: Float32Array, rowIndexes: Int32Array, margin: number): RowSimilarity[] {
    const probeBlocks = splitIntoBlocks(probe);
    const sums = new Float64Array(this.blocks[0].tailNorms.length);
    let remainingRows: Int32Array = rowIndexes.slice();
    for (const [index, block] of this.blocks.entries()) {
      const leaderIndex = accumulateBlock(probeBlocks[index], block, remainingRows, sums);
      // Any row's similarity is a lower bound on the best one's.
      const minSum = this.computeSimilarity(probeBlocks, leaderIndex) - margin;
      remainingRows = pruneRows(probeBlocks[index], block, remainingRows, sums, minSum);
    }
    return Array.from(remainingRows, rowIndex => ({
      rowIndex,
      cosineSimilarity: sums[rowIndex],
    })).sort((first, second) => second.cosineSimilarity - first.cosineSimilarity);
  }

  private computeSimilarity(probeBlocks: Block[], rowIndex: number): number {
    return this.blocks.reduce(
      (sum, block, index) => sum + multiplyBlock(probeBlocks[index].values, block.values, rowIndex),
      0,
    );
  }
}
