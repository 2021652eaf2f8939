import type { InferenceTask } from '../inference';

export const EMBEDDING_LENGTH = 512;
/** Embeddings are comparable only when this is equal. Change it with the weights or alignment. */
export const EMBEDDING_MODEL_ID = 'faceplugin-fr-feature-87aacdfe';

function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  'worklet';
  if (first.length !== second.length) {
    throw new Error(`embedding lengths must be equal, got ${first.length} and ${second.length}`);
  }
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** The arguments need not be normalised. A zero vector has similarity 0 to everything. */
export function computeCosineSimilarity(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  'worklet';
  const dotProduct = computeDotProduct(first, second);
  const norms = Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second));
  return norms === 0 ? 0 : dotProduct / norms;
}

/** Scales to unit length. A zero vector stays zero. */
export function normalizeEmbedding(embedding: ArrayLike<number>): number[] {
  'worklet';
  const norm = Math.sqrt(computeDotProduct(embedding, embedding)) || 1;
  return Array.from(embedding, value => value / norm);
}

/** One template from several embeddings of a person, each with the same weight. */
export function fuseEmbeddings(embeddings: readonly ArrayLike<number>[]): number[] {
  'worklet';
  const lengths = embeddings.map(embedding => embedding.length);
  if (new Set(lengths).size !== 1) {
    throw new Error(`embeddings must be one or more of equal length, got lengths [${lengths}]`);
  }
  const total = embeddings
    .map(normalizeEmbedding)
    .reduce((sums, embedding) => sums.map((sum, index) => sum + embedding[index]));
  return normalizeEmbedding(total);
}

export function* computeEmbedding(alignedFace: Float32Array): InferenceTask<number[]> {
  'worklet';
  const [output] = yield { model: 'embedding', input: alignedFace };
  return normalizeEmbedding(output);
}
