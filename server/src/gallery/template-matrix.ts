import { EMBEDDING_LENGTH } from '@lintel/vision';

/** `accumulateBlock` is unrolled to this length. */
const BLOCK_LENGTH = 16;
const BLOCK_COUNT = EMBEDDING_LENGTH / BLOCK_LENGTH;
/** A divisor of BLOCK_COUNT. Pruning after every block would cost more than it saves. */
const PRUNING_INTERVAL = 4;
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

function multiplyBlock(probe: Float32Array, values: Float32Array, rowIndex: number): number {
  const offset = rowIndex * BLOCK_LENGTH;
  let sum = 0;
  for (let index = 0; index < BLOCK_LENGTH; index++) sum += probe[index] * values[offset + index];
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

/** Adds the block's products to `sums`. The probe stays in registers, and additions overlap. */
function accumulateBlock(
  probeBlock: Block,
  { values }: Block,
  rowIndexes: Int32Array,
  sums: Float64Array,
): void {
  const [p0, p1, p2, p3, p4, p5, p6, p7, p8, p9, p10, p11, p12, p13, p14, p15] = probeBlock.values;
  for (let position = 0; position < rowIndexes.length; position++) {
    const rowIndex = rowIndexes[position];
    const at = rowIndex * BLOCK_LENGTH;
    const sum0 = p0 * values[at] + p1 * values[at + 1];
    const sum1 = p2 * values[at + 2] + p3 * values[at + 3];
    const sum2 = p4 * values[at + 4] + p5 * values[at + 5];
    const sum3 = p6 * values[at + 6] + p7 * values[at + 7];
    const sum4 = p8 * values[at + 8] + p9 * values[at + 9];
    const sum5 = p10 * values[at + 10] + p11 * values[at + 11];
    const sum6 = p12 * values[at + 12] + p13 * values[at + 13];
    const sum7 = p14 * values[at + 14] + p15 * values[at + 15];
    sums[rowIndex] += sum0 + sum1 + (sum2 + sum3) + (sum4 + sum5 + (sum6 + sum7));
  }
}

function findLeadingRow(rowIndexes: Int32Array, sums: Float64Array): number {
  let leaderIndex = rowIndexes[0];
  for (let position = 1; position < rowIndexes.length; position++) {
    if (sums[rowIndexes[position]] > sums[leaderIndex]) leaderIndex = rowIndexes[position];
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
      accumulateBlock(probeBlocks[index], block, remainingRows, sums);
      if ((index + 1) % PRUNING_INTERVAL > 0) continue;
      const leaderIndex = findLeadingRow(remainingRows, sums);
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
