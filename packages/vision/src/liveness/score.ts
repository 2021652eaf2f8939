import { computeMean, interpolateKnots, type Knot } from '../math';
import type { LivenessSample } from './passive';

/** Below this mean logit a face is a fake without a challenge. */
const CLEARLY_FAKE_LOGIT = -6.5;
/** The evidence that reaches the recommended threshold of 0.80. */
const CLEARLY_LIVE_EVIDENCE = 5.75;
/** A passed challenge lifts any face that is not clearly fake above 0.80, and most to 0.99. */
const CHALLENGE_EVIDENCE = 14;
/** A logit this far below the mean shows something other than what earned that mean. */
const MAX_LOGIT_DROP = 6;

const SCORE_BY_EVIDENCE: Knot[] = [
  [-12, 0],
  [2, 0.5],
  [CLEARLY_LIVE_EVIDENCE, 0.8],
  [13, 0.99],
  [30, 1],
];

export function computeMeanLogit(samples: LivenessSample[]): number {
  'worklet';
  return computeMean(samples.map(({ logit }) => logit));
}

export function isClearlyFake(samples: LivenessSample[]): boolean {
  'worklet';
  return computeMeanLogit(samples) < CLEARLY_FAKE_LOGIT;
}

export function isLastSampleOutlier(samples: LivenessSample[]): boolean {
  'worklet';
  return samples[samples.length - 1].logit < computeMeanLogit(samples) - MAX_LOGIT_DROP;
}

export function computeLivenessScore(
  samples: LivenessSample[],
  hasPassedChallenge: boolean,
): number {
  'worklet';
  const evidence = computeMean(samples.map(({ logit, credit }) => logit + credit));
  return interpolateKnots(
    SCORE_BY_EVIDENCE,
    evidence + (hasPassedChallenge ? CHALLENGE_EVIDENCE : 0),
  );
}
