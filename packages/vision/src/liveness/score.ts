import { interpolateKnots, type Knot } from '../math';

/** Passive evidence, in logits, below which a face is a fake without a challenge. */
export const CLEARLY_FAKE_LOGIT = -6;
/** Passive evidence that reaches the recommended threshold of 0.80. */
const CLEARLY_LIVE_LOGIT = 6;
/** A completed challenge lifts any face that is not clearly fake above 0.80. */
const CHALLENGE_LOGIT = 14;

const SCORE_KNOTS: Knot[] = [
  [-12, 0],
  [CLEARLY_FAKE_LOGIT, 0.1],
  [2, 0.5],
  [CLEARLY_LIVE_LOGIT, 0.8],
  [11, 0.99],
  [25, 1],
];

export function computeLivenessScore(passiveLogit: number, hasPassedChallenge: boolean): number {
  'worklet';
  return interpolateKnots(SCORE_KNOTS, passiveLogit + (hasPassedChallenge ? CHALLENGE_LOGIT : 0));
}
