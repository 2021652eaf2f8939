import { TemplateMatrix } from './template-matrix';

/** A runner-up within this cosine similarity of the best candidate makes a match ambiguous. */
export const AMBIGUITY_MARGIN = 0.05;

export interface SearchResult {
  /** The best candidate, then the runner-up if it lies within AMBIGUITY_MARGIN. */
  candidates: { personId: string; cosineSimilarity: number }[];
  gallerySize: number;
}

/** The templates of one subject type, by person. */
export class TemplateIndex {
  private readonly matrix = new TemplateMatrix();
  private readonly rowIndexes = new Map<string, number>();
  private readonly personIds: string[] = [];
  private readonly freeRowIndexes: number[] = [];
  /** The values of `rowIndexes`, cached between changes. */
  private usedRowIndexes?: Int32Array;

  setTemplate(personId: string, template: Float32Array): void {
    const rowIndex =
      this.rowIndexes.get(personId) ?? this.freeRowIndexes.pop() ?? this.personIds.length;
    this.matrix.setRow(rowIndex, template);
    this.rowIndexes.set(personId, rowIndex);
    this.personIds[rowIndex] = personId;
    this.usedRowIndexes = undefined;
  }

  deleteTemplate(personId: string): void {
    const rowIndex = this.rowIndexes.get(personId);
    if (rowIndex === undefined) return;
    this.rowIndexes.delete(personId);
    this.freeRowIndexes.push(rowIndex);
    this.usedRowIndexes = undefined;
  }

  findNearest(probe: Float32Array, excludedPersonId = ''): SearchResult {
    const excludedRowIndex = this.rowIndexes.get(excludedPersonId);
    let rowIndexes = (this.usedRowIndexes ??= new Int32Array(this.rowIndexes.values()));
    if (excludedPersonId) rowIndexes = rowIndexes.filter(rowIndex => rowIndex !== excludedRowIndex);
    if (rowIndexes.length === 0) return { candidates: [], gallerySize: 0 };
    const candidates = this.matrix
      .findNearestRows(probe, rowIndexes, AMBIGUITY_MARGIN)
      .slice(0, 2)
      .map(({ rowIndex, cosineSimilarity }) => ({
        personId: this.personIds[rowIndex],
        cosineSimilarity,
      }));
    return { candidates, gallerySize: rowIndexes.length };
  }
}
