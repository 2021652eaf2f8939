import { RECOMMENDED_RECOGNITION_THRESHOLD, meetsThreshold } from '@lintel/contract';
import { computeMatchScore } from '@lintel/vision';
import type { SearchResult } from './template-index';

export interface Match {
  matchScore: number;
  /** Empty below the threshold. Two, best first, when they score almost the same. */
  personIds: string[];
}

export function computeBestScore({ candidates, gallerySize }: SearchResult): number {
  return candidates.length > 0 ? computeMatchScore(candidates[0].cosineSimilarity, gallerySize) : 0;
}

export function decideMatch(result: SearchResult, threshold: number): Match {
  const matchScore = computeBestScore(result);
  const candidates = meetsThreshold(matchScore, threshold) ? result.candidates : [];
  return { matchScore, personIds: candidates.map(candidate => candidate.personId) };
}

/** Most guests are strangers, so a relaxed threshold would greet them by another guest's name. */
export function getGuestThreshold(recognitionThreshold: number): number {
  return Math.max(recognitionThreshold, RECOMMENDED_RECOGNITION_THRESHOLD);
}
