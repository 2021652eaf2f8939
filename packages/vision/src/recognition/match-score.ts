import { interpolateKnots, type Knot } from '../math';
import { FALSE_MATCH_TAIL } from './calibration.generated';

/** An exponential model of how often two different people exceed a cosine similarity. */
export interface FalseMatchTail {
  /** The pairwise false-match rate at `startSimilarity`. */
  startRate: number;
  startSimilarity: number;
  /** The rise in similarity that divides the rate by ten. */
  similarityPerDecade: number;
}

/** The scale: the FPIR that each score stands for. */
const FPIR_BY_SCORE: Knot[] = [
  [0.5, 5e-2],
  [0.7, 1.5e-2],
  [0.85, 3e-3],
  [0.915, 9e-4],
  [0.95, 1e-4],
  [0.99, 5e-6],
];
/** Smaller galleries are scored like one of this size, so their FPIR is lower. */
export const REFERENCE_GALLERY_SIZE = 400;

export function computeScoreFromTail(
  tail: FalseMatchTail,
  cosineSimilarity: number,
  gallerySize: number,
): number {
  const { startRate, startSimilarity, similarityPerDecade } = tail;
  const knots = FPIR_BY_SCORE.map(([score, fpir]): Knot => {
    const decadeCount = Math.log10((startRate * REFERENCE_GALLERY_SIZE) / fpir);
    return [startSimilarity + similarityPerDecade * decadeCount, score];
  });
  // FPIR grows in proportion to the gallery, so ten times the people need one more decade.
  const galleryDecadeCount = Math.log10(Math.max(1, gallerySize / REFERENCE_GALLERY_SIZE));
  const similarity = cosineSimilarity - similarityPerDecade * galleryDecadeCount;
  return interpolateKnots([[0, 0], ...knots, [1, 1]], similarity);
}

/** Monotone in `cosineSimilarity`, in [0, 1], with the same FPIR as `gallerySize` grows. */
export function computeMatchScore(cosineSimilarity: number, gallerySize: number): number {
  return computeScoreFromTail(FALSE_MATCH_TAIL, cosineSimilarity, gallerySize);
}
