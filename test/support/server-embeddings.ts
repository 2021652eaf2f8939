import { createHash } from 'node:crypto';
import { EMBEDDING_LENGTH, computeCosineSimilarity, normalizeEmbedding } from '@lintel/vision';

/** A synthetic unit embedding. Those of different seeds are nearly orthogonal. */
export function createEmbedding(seed: string): number[] {
  const bytes = createHash('shake128', { outputLength: EMBEDDING_LENGTH }).update(seed).digest();
  return normalizeEmbedding(Array.from(bytes, byte => byte - 127.5));
}

/** A unit embedding at exactly `cosineSimilarity` to the unit `embedding`. */
export function createSimilarEmbedding(
  embedding: number[],
  cosineSimilarity: number,
  seed = 'noise',
): number[] {
  const noise = createEmbedding(`${seed}:${embedding[0]}`);
  const projection = computeCosineSimilarity(noise, embedding);
  const orthogonal = normalizeEmbedding(
    noise.map((value, index) => value - projection * embedding[index]),
  );
  const sine = Math.sqrt(1 - cosineSimilarity ** 2);
  return embedding.map((value, index) => cosineSimilarity * value + sine * orthogonal[index]);
}
