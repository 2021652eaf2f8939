// Remembers failed attempts, so that repeating an attack cannot find a lucky passive score.
import { isSameFace } from '../pipeline/identity';

/** After a fake, the next attempt within this time needs a turn, whoever makes it. */
const ANY_FACE_DURATION_MS = 10_000;
/** An attack must show its victim's face, so that face is remembered for much longer. */
const SAME_FACE_DURATION_MS = 10 * 60_000;
const MAX_FACE_COUNT = 32;

export interface Suspicion {
  anyFaceUntilMs: number;
  faces: { embedding: number[]; turnCount: number; untilMs: number }[];
}

/** How many head turns this face must make, whatever its passive score. */
export function getRequiredTurnCount(
  suspicion: Suspicion,
  embedding: number[],
  nowMs: number,
): number {
  'worklet';
  const turnCounts = suspicion.faces
    .filter(face => nowMs < face.untilMs && isSameFace(face.embedding, embedding))
    .map(face => face.turnCount);
  return Math.max(nowMs < suspicion.anyFaceUntilMs ? 1 : 0, ...turnCounts);
}

function removeFace(suspicion: Suspicion, embedding: number[]): void {
  'worklet';
  suspicion.faces = suspicion.faces.filter(face => !isSameFace(face.embedding, embedding));
}

/** Requires at least `minTurnCount` turns of this face until it passes. */
export function suspectFace(
  suspicion: Suspicion,
  embedding: number[],
  minTurnCount: number,
  nowMs: number,
): void {
  'worklet';
  const turnCount = Math.max(minTurnCount, getRequiredTurnCount(suspicion, embedding, nowMs));
  removeFace(suspicion, embedding);
  suspicion.faces.push({ embedding, turnCount, untilMs: nowMs + SAME_FACE_DURATION_MS });
  suspicion.faces = suspicion.faces.slice(-MAX_FACE_COUNT);
}

export function suspectNextAttempt(suspicion: Suspicion, nowMs: number): void {
  'worklet';
  suspicion.anyFaceUntilMs = nowMs + ANY_FACE_DURATION_MS;
}

export function clearSuspicion(suspicion: Suspicion, embedding: number[]): void {
  'worklet';
  suspicion.anyFaceUntilMs = 0;
  removeFace(suspicion, embedding);
}
