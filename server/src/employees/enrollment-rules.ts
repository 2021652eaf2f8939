import { RECOMMENDED_RECOGNITION_THRESHOLD } from '@lintel/contract';
import { computeCosineSimilarity, fuseEmbeddings } from '@lintel/vision';
import { decideMatch } from '../gallery/match-rules';
import type { TemplateIndex } from '../gallery/template-index';

/** Two photos of one person nearly always exceed this, and two of different people rarely do. */
const MIN_SAME_PERSON_SIMILARITY = 0.3;

/** The id of another enrolled person whom the face matches. */
export function findOtherOwnerId(
  index: TemplateIndex,
  embedding: Float32Array,
  ownId: string,
): string | undefined {
  const result = index.findNearest(embedding, ownId);
  return decideMatch(result, RECOMMENDED_RECOGNITION_THRESHOLD).personIds[0];
}

/** A template fused from two people would let each of them check in as this one. */
export function isSamePerson(embedding: Float32Array, ownEmbeddings: Float32Array[]): boolean {
  return (
    ownEmbeddings.length === 0 ||
    computeCosineSimilarity(embedding, fuseEmbeddings(ownEmbeddings)) >= MIN_SAME_PERSON_SIMILARITY
  );
}
