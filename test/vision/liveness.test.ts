import { computeCosineSimilarity } from '@lintel/vision';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadSampleFrames } from '../support/sample-frames';
import { openImage, renderImage, simulatePrint } from '../support/sample-images';
import { loadMemoizedRunner } from '../support/sample-runner';
import { CameraSession } from '../support/sample-session';
import { createAdjustableRunner } from './support/adjustable-runner';
import { composeScene, emptyScene, listOutcomes, placeB, sceneA, sceneB } from './support/scenes';

const DOUBTFUL_LOGIT = -1;
const runner = await loadMemoizedRunner();
const sceneBAtPositionOfA = await composeScene(placeB(0.28));

function startSession(logit?: number) {
  const adjustment = { yaw: 0, logit };
  const session = new CameraSession(createAdjustableRunner(runner, adjustment));
  session.frameIntervalMs = 100;

  /** Turns by `degrees` towards the prompted side, showing `scene`, and faces the camera again. */
  async function turnHead(degrees = 28, scene = sceneA) {
    const { face } = (await session.showFrames(sceneA, 300)).at(-1);
    adjustment.yaw = face.status.side === 'left' ? degrees : -degrees;
    const analysis = await session.showFrame(scene);
    adjustment.yaw = 0;
    return analysis;
  }

  async function expectPrompt(scene = sceneA) {
    const { face, outcome } = await session.runPassiveCheck(scene);
    expect(outcome).toBeNull();
    expect(face.status).toMatchObject({ phase: 'challenge', hasTurned: false });
  }

  const waitForOutcome = (durationMs = 1000) => session.playUntilOutcome([[sceneA, durationMs]]);
  return { session, adjustment, turnHead, expectPrompt, waitForOutcome };
}

describe('passive decision', () => {
  test.each([
    ['A', sceneA],
    ['B', sceneB],
  ])('person %s passes at once, and their simulated print is refused at once', async (_, scene) => {
    expect((await startSession().session.runPassiveCheck(scene)).outcome.kind).toBe('live');
    const { outcome } = await startSession().session.runPassiveCheck(await simulatePrint(scene));
    expect(outcome).toEqual({ kind: 'fake', trackId: 1, livenessScore: expect.any(Number) });
    expect(outcome.livenessScore).toBeLessThan(0.5);
  });

  test.each([
    [-8, undefined],
    [-12, 'fake'],
  ])('a blurred face with logit %i has the outcome %s', async (logit, kind) => {
    const scene = await renderImage(openImage(sceneA).blur(4));
    const outcome = await startSession(logit).session.playUntilOutcome([[scene, 2000]]);
    expect(outcome?.kind).toBe(kind);
  });

  test('a higher threshold needs more evidence', async () => {
    const acceptedCounts = [];
    for (const livenessThreshold of [0.5, 0.8, 0.99]) {
      let acceptedCount = 0;
      for (const logit of [-4, 0, 4, 12]) {
        const { session } = startSession(logit);
        Object.assign(session.control, { livenessThreshold });
        if ((await session.runPassiveCheck(sceneA)).outcome?.kind === 'live') acceptedCount++;
      }
      acceptedCounts.push(acceptedCount);
    }
    expect(acceptedCounts).toEqual([3, 2, 1]);
  });
});

describe('head turn', () => {
  test.each([0.8, 0.99])(
    'a doubtful face passes threshold %f with a turn to the prompted side',
    async threshold => {
      const { session, expectPrompt, turnHead, waitForOutcome } = startSession(DOUBTFUL_LOGIT);
      session.control.livenessThreshold = threshold;
      await expectPrompt();
      expect((await turnHead()).face.status.hasTurned).toBe(true);
      const outcome = await waitForOutcome();
      expect(outcome.kind).toBe('live');
      expect(outcome.livenessScore).toBeGreaterThanOrEqual(threshold);
    },
  );

  test.each([
    ['left', 0, 'live'],
    ['right', 0.9, 'fake'],
  ])(
    "a recorded turn to the person's own left answers a prompt for %s",
    async (side, random, kind) => {
      vi.spyOn(Math, 'random').mockReturnValue(random);
      onTestFinished(() => vi.restoreAllMocks());
      // In the second frame the nose points to the right of the unmirrored image.
      const [frontal] = await loadSampleFrames('personASecondVideo', 19.4);
      const [turned] = await loadSampleFrames('personASecondVideo', 20.4);
      const { session } = startSession(DOUBTFUL_LOGIT);
      expect((await session.runPassiveCheck(frontal)).face.status.side).toBe(side);
      const outcome = await session.playUntilOutcome([
        [frontal, 300],
        [turned, 300],
        [frontal, 1000],
      ]);
      expect(outcome.kind).toBe(kind);
    },
  );

  test('without a turn the face counts as a fake after 4 s', async () => {
    const { expectPrompt, waitForOutcome } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    expect(await waitForOutcome(3900)).toBeNull();
    expect((await waitForOutcome(300)).kind).toBe('fake');
  });

  test('passive samples can accept the face during the prompt', async () => {
    const { adjustment, expectPrompt, waitForOutcome } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    adjustment.logit = 9;
    expect((await waitForOutcome()).kind).toBe('live');
  });

  test('a turn to the other side is a fake, and the next attempt needs two turns', async () => {
    const { session, expectPrompt, turnHead, waitForOutcome } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    expect((await turnHead(-28)).outcome.kind).toBe('fake');
    session.control.sequence++;
    await expectPrompt();
    await turnHead();
    expect(await waitForOutcome()).toBeNull();
    await turnHead();
    expect((await waitForOutcome()).kind).toBe('live');
  });

  test('a gap in the track discards the turn, and does not earn a new passive attempt', async () => {
    const { session, adjustment, expectPrompt, turnHead } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    await turnHead();
    await session.showFrame(emptyScene);
    adjustment.logit = 12;
    await expectPrompt();
  });

  test('a turn by another face does not count', async () => {
    const { expectPrompt, turnHead } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    await turnHead(35, sceneBAtPositionOfA);
    await expectPrompt();
  });
});

describe('the face that is sent is the face that passed', () => {
  test('another face swapped in during the check gets a check of its own', async () => {
    const { session } = startSession(12);
    expect((await session.showFrames(sceneA, 600)).at(-1).face.status.phase).toBe('checking');
    expect(listOutcomes(await session.showFrames(sceneBAtPositionOfA, 400))).toEqual([]);
    const { outcome } = await session.runPassiveCheck(sceneBAtPositionOfA);
    const { outcome: outcomeB } = await startSession().session.runPassiveCheck(sceneB);
    expect(outcome.trackId).toBe(2);
    expect(computeCosineSimilarity(outcome.embedding, outcomeB.embedding)).toBeGreaterThan(0.9);
  });

  test('another face swapped in after the turn does not inherit it', async () => {
    const { session, expectPrompt, turnHead } = startSession(DOUBTFUL_LOGIT);
    await expectPrompt();
    await turnHead();
    expect(listOutcomes(await session.showFrames(sceneBAtPositionOfA, 2000))).toEqual([]);
  });

  test('a picture of the same person in the last frame is not sent', async () => {
    const { session, adjustment, waitForOutcome } = startSession(24);
    await session.showFrames(sceneA, 600);
    adjustment.logit = -8;
    expect((await waitForOutcome()).kind).toBe('fake');
  });
});

describe('after a fake', () => {
  async function startAfterFake() {
    const started = startSession(-12);
    expect((await started.waitForOutcome()).kind).toBe('fake');
    started.session.control.sequence++;
    started.session.frameIntervalMs = 200;
    started.adjustment.logit = 12;
    return started;
  }

  test('the next attempt gets the head turn, whoever makes it', async () => {
    const { session, expectPrompt } = await startAfterFake();
    await session.showFrames(emptyScene, 5000);
    await expectPrompt(sceneB);
  });

  test('later, other people pass at once and that face still has to turn, once', async () => {
    const { session, expectPrompt, turnHead, waitForOutcome } = await startAfterFake();
    await session.showFrames(emptyScene, 11_000);
    expect((await session.runPassiveCheck(sceneB)).outcome.kind).toBe('live');
    session.control.sequence++;
    await expectPrompt();
    await turnHead();
    expect((await waitForOutcome()).kind).toBe('live');
    session.control.sequence++;
    expect((await session.runPassiveCheck(sceneA)).outcome.kind).toBe('live');
  });
});
