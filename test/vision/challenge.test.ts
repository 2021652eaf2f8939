import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceChallenge, createChallenge } from '../../packages/vision/src/liveness/challenge';

const cosineOf = (degrees: number) => Math.cos((degrees * Math.PI) / 180);
const createHeadPose = (yaw: number) => ({ yaw, pitch: 0, aspectRatio: 0.5 * cosineOf(yaw) });
const frameIntervals = fc.integer({ min: 16, max: 200 });

/** `getPose` takes the time since a prompt to turn left. */
function runChallenge(getPose, frameIntervalMs = 33) {
  const challenge = { ...createChallenge(getPose(0), 0), side: 'left' as const };
  for (let timeMs = frameIntervalMs; ; timeMs += frameIntervalMs) {
    const pose = getPose(timeMs);
    const frame = { pose, isPoseCertain: true, isCapturable: Math.abs(pose.yaw) <= 20 };
    const progress = advanceChallenge(challenge, frame, timeMs);
    if (progress !== 'pending' && progress !== 'turned') return progress;
  }
}

/** Rises from 0 to 1 and returns, between `startMs` and `startMs + durationMs`. */
function computeGlance(timeMs: number, startMs: number, durationMs: number) {
  return Math.sin(Math.PI * Math.min(1, Math.max(0, (timeMs - startMs) / durationMs)));
}

test('a glance to the prompted side passes at any frame rate', () => {
  const glances = fc.record({
    restYaw: fc.integer({ min: -7, max: 15 }),
    degrees: fc.integer({ min: 25, max: 50 }),
    startMs: fc.integer({ min: 200, max: 3000 }),
    durationMs: fc.integer({ min: 800, max: 2500 }),
  });
  fc.assert(
    fc.property(
      glances,
      frameIntervals,
      ({ restYaw, degrees, startMs, durationMs }, intervalMs) => {
        const getPose = timeMs =>
          createHeadPose(restYaw + degrees * computeGlance(timeMs, startMs, durationMs));
        expect(runChallenge(getPose, intervalMs)).toBe('passed');
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a head that swings left and right never passes', () => {
  const swings = fc.record({
    amplitude: fc.integer({ min: 5, max: 50 }),
    periodMs: fc.integer({ min: 1000, max: 12_000 }),
    phaseMs: fc.integer({ min: 0, max: 12_000 }),
  });
  fc.assert(
    fc.property(swings, frameIntervals, ({ amplitude, periodMs, phaseMs }, intervalMs) => {
      const getPose = timeMs =>
        createHeadPose(amplitude * Math.sin((2 * Math.PI * (timeMs + phaseMs)) / periodMs));
      expect(runChallenge(getPose, intervalMs)).not.toBe('passed');
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a turn that began before the prompt fails', () => {
  expect(runChallenge(timeMs => createHeadPose(35 * computeGlance(timeMs, -10, 800)))).toBe(
    'wrong_motion',
  );
});

test('a head that stays turned times out', () => {
  expect(runChallenge(timeMs => createHeadPose(timeMs < 500 ? 0 : 30))).toBe('timed_out');
});

test('a steeply tilted photo fails for its foreshortening, although its yaw changes enough', () => {
  const getPose = timeMs => {
    const glance = computeGlance(timeMs, 500, 1500);
    return { yaw: 20 * glance, pitch: 0, aspectRatio: 0.5 * cosineOf(60 * glance) };
  };
  expect(runChallenge(getPose)).toBe('timed_out');
});

test('both sides are prompted', () => {
  const sides = Array.from({ length: 100 }, () => createChallenge(createHeadPose(0), 0).side);
  expect(new Set(sides)).toEqual(new Set(['left', 'right']));
});
