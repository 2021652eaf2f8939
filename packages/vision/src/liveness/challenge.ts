// The head-turn challenge: turn to a random side after the prompt, come back and stay there.
import type { HeadPose } from '../face/pose';
import { DEGREES_PER_RADIAN } from '../math';
import type { ChallengeSide } from '../pipeline/protocol';

const TURN_TIMEOUT_MS = 4000;
const RETURN_TIMEOUT_MS = 4000;
/** Nobody reacts faster, so an earlier turn began before the prompt. */
const MIN_REACTION_MS = 150;
/** A 30° turn changes the mesh's yaw by more than this; tilting a photo by 45° by much less. */
const MIN_TURN_DEGREES = 16;
/** A smaller change of yaw is a natural movement, not the beginning of a turn. */
const MAX_IDLE_DEGREES = 12;
/** The turn must end this much further from frontal than the poses before and after it. */
const MIN_EXCURSION_DEGREES = 5;
/** A head that is this near to frontal, or to where it began, has returned. */
const CENTER_TOLERANCE_DEGREES = 8;
/** A tilted photo narrows by more than its apparent yaw explains. */
const MIN_RELATIVE_ASPECT_RATIO = 0.93;
/** A head that swings from side to side does not rest in the middle for this long. */
const REST_DURATION_MS = 700;
const REST_TOLERANCE_DEGREES = 4;

export interface Challenge {
  side: ChallengeSide;
  initialPose: HeadPose;
  promptedAtMs: number;
  turnedAtMs: number | null;
  /** The largest yaw towards `side` so far. */
  peakYaw: number;
  rest: { yaw: number; sinceMs: number } | null;
}

interface ChallengeFrame {
  pose: HeadPose;
  /** False when the mesh doubts the face, as it does when a distorted photo seems to turn. */
  isPoseCertain: boolean;
  /** Whether the frame passes the capture gate, as the last one must. */
  isCapturable: boolean;
}

/** `turned` is reported once, for the frame that completes the turn. */
type ChallengeProgress = 'pending' | 'turned' | 'passed' | 'timed_out' | 'wrong_motion';

export function createChallenge(initialPose: HeadPose, nowMs: number): Challenge {
  'worklet';
  const side = Math.random() < 0.5 ? 'left' : 'right';
  return { side, initialPose, promptedAtMs: nowMs, turnedAtMs: null, peakYaw: 0, rest: null };
}

function computeFrontalAspectRatio({ aspectRatio, yaw }: HeadPose): number {
  'worklet';
  return aspectRatio / Math.cos(yaw / DEGREES_PER_RADIAN);
}

function updateRest(challenge: Challenge, yaw: number, nowMs: number): void {
  'worklet';
  const { initialPose, peakYaw, rest } = challenge;
  const offset = Math.min(Math.abs(yaw), Math.abs(yaw - initialPose.yaw));
  if (offset > CENTER_TOLERANCE_DEGREES || Math.abs(yaw) > peakYaw - MIN_EXCURSION_DEGREES)
    challenge.rest = null;
  else if (!rest || Math.abs(yaw - rest.yaw) > REST_TOLERANCE_DEGREES)
    challenge.rest = { yaw, sinceMs: nowMs };
}

export function advanceChallenge(
  challenge: Challenge,
  { pose, isPoseCertain, isCapturable }: ChallengeFrame,
  nowMs: number,
): ChallengeProgress {
  'worklet';
  const { side, initialPose, promptedAtMs, turnedAtMs } = challenge;
  const sign = side === 'left' ? 1 : -1;
  const yaw = sign * pose.yaw;
  const turnDegrees = yaw - sign * initialPose.yaw;
  challenge.peakYaw = Math.max(challenge.peakYaw, yaw);
  // Straightening up from a pose that was already towards `side` is not a turn to the other side.
  if (turnDegrees < -MAX_IDLE_DEGREES && yaw < -CENTER_TOLERANCE_DEGREES) return 'wrong_motion';
  if (nowMs - promptedAtMs < MIN_REACTION_MS)
    return turnDegrees > MAX_IDLE_DEGREES ? 'wrong_motion' : 'pending';

  if (turnedAtMs !== null) {
    updateRest(challenge, pose.yaw, nowMs);
    const hasRested = challenge.rest && nowMs - challenge.rest.sinceMs >= REST_DURATION_MS;
    if (hasRested && isCapturable) return 'passed';
    return nowMs - turnedAtMs > RETURN_TIMEOUT_MS ? 'timed_out' : 'pending';
  }
  if (
    isPoseCertain &&
    turnDegrees >= MIN_TURN_DEGREES &&
    yaw >= Math.abs(initialPose.yaw) + MIN_EXCURSION_DEGREES &&
    computeFrontalAspectRatio(pose) >=
      MIN_RELATIVE_ASPECT_RATIO * computeFrontalAspectRatio(initialPose)
  ) {
    challenge.turnedAtMs = nowMs;
    return 'turned';
  }
  return nowMs - promptedAtMs > TURN_TIMEOUT_MS ? 'timed_out' : 'pending';
}
