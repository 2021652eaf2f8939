import { interpolateKnots, type Knot } from '../math';

const SCORE_KNOTS: Knot[] = [
  [0, 0],
  [0.41, 0.5],
  [0.45, 0.7],
  [0.5, 0.85],
  [0.54, 0.915],
  [0.6, 0.95],
  [0.7, 0.99],
  [1, 1],
];
const REFERENCE_GALLERY_SIZE = 400;
/** The rise in cosine similarity that divides the pairwise false-match rate by ten. */
const SIMILARITY_PER_DECADE = 0.06;

export const MAX_GALLERY_SIZE = 10_000;

/** Monotone in `cosineSimilarity`, in [0, 1], with the same FPIR at any `gallerySize`. */
export function computeMatchScore(cosineSimilarity: number, gallerySize: number): number {
  const decades = Math.log10(Math.max(1, gallerySize / REFERENCE_GALLERY_SIZE));
  const knots = SCORE_KNOTS.map(([similarity, score]): Knot => [
    score > 0 && score < 1 ? similarity + SIMILARITY_PER_DECADE * decades : similarity,
    score,
  ]);
  return interpolateKnots(knots, cosineSimilarity);
}
