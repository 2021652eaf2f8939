// What a threshold would have done to the captures that this kiosk has seen.
import { listThresholds, meetsThreshold, snapThreshold } from '@lintel/contract';
import type { OutboxRecord } from '../outbox';
import { RECOGNITION_PRESETS } from './presets';

export const MIN_REPORT_COUNT_FOR_SUGGESTION = 5;
/** A wrong person changes someone's pay, whereas a refusal costs another try. */
const WRONG_PERSON_COST = 10;

const THRESHOLDS = listThresholds();

export interface ReportedCapture {
  eventId: string;
  capturedAt: string;
  matchScore: number;
  type: 'wrong_person' | 'not_recognised';
}

export interface Evidence {
  captureCount: number;
  /** Bin `i` counts the scores that meet exactly the `i` lowest thresholds. */
  binCounts: number[];
  /** Newest first. */
  reportedCaptures: ReportedCapture[];
}

export function getBinIndex(score: number): number {
  const nearest = snapThreshold(score);
  return THRESHOLDS.indexOf(nearest) + (meetsThreshold(score, nearest) ? 1 : 0);
}

/** `records` are newest first. Guests are left out: a first visit always scores low. */
export function collectEvidence(records: OutboxRecord[]): Evidence {
  const binCounts = new Array<number>(THRESHOLDS.length + 1).fill(0);
  const reportTypes = new Map<string, ReportedCapture['type']>();
  const reportedCaptures: ReportedCapture[] = [];
  let captureCount = 0;
  for (const record of records) {
    if (record.kind === 'report' && record.type !== 'fake_accepted') {
      if (!reportTypes.has(record.eventId)) reportTypes.set(record.eventId, record.type);
    }
    if (record.kind !== 'event' || record.subjectType !== 'employee') continue;
    const { id: eventId, capturedAt, matchScore } = record;
    if (matchScore == null) continue;
    captureCount += 1;
    binCounts[getBinIndex(matchScore)] += 1;
    const type = reportTypes.get(eventId);
    // The threshold caused the error only if the score lay on the report's side of it.
    const wasAccepted = meetsThreshold(matchScore, record.recognitionThreshold);
    if (type && wasAccepted === (type === 'wrong_person')) {
      reportedCaptures.push({ eventId, capturedAt, matchScore, type });
    }
  }
  return { captureCount, binCounts, reportedCaptures };
}

export function countRefusedCaptures({ binCounts }: Evidence, threshold: number): number {
  return binCounts.slice(0, getBinIndex(threshold)).reduce((sum, count) => sum + count, 0);
}

export function wouldPrevent({ matchScore, type }: ReportedCapture, threshold: number): boolean {
  return meetsThreshold(matchScore, threshold) === (type === 'not_recognised');
}

/**
 * The value nearest to `savedThreshold` that would have prevented the costliest reports, and never
 * one below the relaxed preset. Null with too few reports.
 */
export function suggestThreshold(
  { reportedCaptures }: Evidence,
  savedThreshold: number,
): number | null {
  if (reportedCaptures.length < MIN_REPORT_COUNT_FOR_SUGGESTION) return null;
  const candidates = THRESHOLDS.filter(threshold => threshold >= RECOGNITION_PRESETS.relaxed).map(
    threshold => ({
      threshold,
      distance: Math.abs(threshold - savedThreshold),
      cost: reportedCaptures
        .filter(capture => !wouldPrevent(capture, threshold))
        .reduce((sum, { type }) => sum + (type === 'wrong_person' ? WRONG_PERSON_COST : 1), 0),
    }),
  );
  candidates.sort((first, second) => first.cost - second.cost || first.distance - second.distance);
  return candidates[0].threshold;
}
