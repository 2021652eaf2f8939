import { EMBEDDING_LENGTH } from '@lintel/vision';

export interface Candidate {
  personId: string;
  cosineSimilarity: number;
}

export interface SearchResult {
  /** The best candidate and the runner-up, as far as the gallery has them. */
  candidates: Candidate[];
  gallerySize: number;
}

/** Four independent sums let the processor overlap the additions. */
function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  for (let index = 0; index < EMBEDDING_LENGTH; index += 4) {
    sum0 += first[index] * second[index];
    sum1 += first[index + 1] * second[index + 1];
    sum2 += first[index + 2] * second[index + 2];
    sum3 += first[index + 3] * second[index + 3];
  }
  return sum0 + sum1 + sum2 + sum3;
}

/** The unit-length templates of one subject type, searched exhaustively. */
export class TemplateIndex {
  private readonly templates = new Map<string, Float32Array>();

  setTemplate(personId: string, template: Float32Array): void {
    this.templates.set(personId, template);
  }

  deleteTemplate(personId: string): void {
    this.templates.delete(personId);
  }

  findNearest(probe: Float32Array): SearchResult {
    const candidates: Candidate[] = [];
    let runnerUpSimilarity = -Infinity;
    this.templates.forEach((template, personId) => {
      const cosineSimilarity = computeDotProduct(probe, template);
      if (cosineSimilarity <= runnerUpSimilarity) return;
      candidates[Math.min(candidates.length, 1)] = { personId, cosineSimilarity };
      candidates.sort((first, second) => second.cosineSimilarity - first.cosineSimilarity);
      runnerUpSimilarity = candidates[1]?.cosineSimilarity ?? -Infinity;
    });
    return { candidates, gallerySize: this.templates.size };
  }
}
