import { describe, expect, test } from 'vitest';
import { openImage, renderImage } from '../support/sample-images';
import { loadMemoizedRunner } from '../support/sample-runner';
import { CameraSession } from '../support/sample-session';
import { createAdjustableRunner } from './support/adjustable-runner';
import {
  composeScene,
  emptyScene,
  listOutcomes,
  listPhases,
  placeA,
  placeB,
  sceneA,
} from './support/scenes';

const runner = await loadMemoizedRunner();

describe('capture gate', () => {
  test.each([5, 30, 60])(
    'at %i frames per second, 5 stable frames and 150 ms of checking precede the outcome',
    async rate => {
      const session = new CameraSession(runner);
      session.frameIntervalMs = 1000 / rate;
      const analyses = await session.showFrames(sceneA, 3000, ({ outcome }) => outcome);
      const checkStartIndex = listPhases(analyses).indexOf('checking');
      expect(checkStartIndex).toBe(4);
      expect(
        (analyses.length - 1 - checkStartIndex) * session.frameIntervalMs,
      ).toBeGreaterThanOrEqual(149.99);
      expect(analyses.at(-1).outcome.kind).toBe('live');
      expect(analyses.at(-1).outcome.livenessScore).toBeGreaterThanOrEqual(0.8);
    },
  );

  test.each([
    ['move_closer', () => composeScene(placeA(0.088))],
    ['step_back', () => composeScene(placeB(0.72))],
    ['move_to_center', () => composeScene(placeA(0.28, 0.06))],
    ['too_dark', () => renderImage(openImage(sceneA).linear(0.3, 0))],
    ['hold_still', () => renderImage(openImage(sceneA).blur(4))],
  ])(
    'a poor picture gets the guidance %s and is not called a fake',
    async (guidance, createScene) => {
      const analyses = await new CameraSession(runner).showFrames(await createScene(), 800);
      expect(analyses.at(-1).face.status).toEqual({ phase: 'positioning', guidance });
      expect(listOutcomes(analyses)).toEqual([]);
    },
  );

  test('a face turned by more than 20° is asked to look at the screen', async () => {
    const session = new CameraSession(createAdjustableRunner(runner, { yaw: 26 }));
    const analyses = await session.showFrames(sceneA, 500);
    expect(analyses.at(-1).face.status.guidance).toBe('look_at_screen');
    expect(listPhases(analyses)).not.toContain('checking');
  });

  test('a face that keeps moving is asked to hold still', async () => {
    const scenes = [sceneA, await composeScene(placeA(0.28, 0.57))];
    const session = new CameraSession(runner);
    await session.showFrame(scenes[1]);
    for (let index = 0; index < 12; index++) {
      const { face } = await session.showFrame(scenes[index % 2]);
      expect(face).toMatchObject({ trackId: 1, status: { guidance: 'hold_still' } });
    }
  });
});

describe('preview', () => {
  test('a wide lens is cropped to 38°, so that a face 1 m away passes the gate', async () => {
    const session = new CameraSession(runner);
    session.fieldOfViewDegrees = 70;
    const analyses = await session.showFrames(await composeScene(placeA(0.115)), 200);
    expect(analyses[0].previewZoom).toBeCloseTo(2.03, 2);
    expect(analyses[0].face.boundingBox.width).toBeGreaterThan(0.2);
    expect(listPhases(analyses)).toContain('checking');
  });

  test('an unknown lens eases towards a small face, and back when it has left', async () => {
    const session = new CameraSession(runner);
    const analyses = await session.showFrames(await composeScene(placeA(0.115)), 400);
    expect(analyses[1].previewZoom).toBeLessThan(1.5);
    expect(analyses.at(-1).previewZoom).toBeGreaterThan(1.9);
    expect(listPhases(analyses)).toContain('checking');
    expect((await session.showFrames(emptyScene, 2000)).at(-1).previewZoom).toBe(1);
  });

  test('the bounding box is in fractions of the viewport, unmirrored', async () => {
    const scene = await composeScene(placeA(0.28, 0.42));
    const { face: landscape } = await new CameraSession(runner).showFrame(scene);
    const session = new CameraSession(runner);
    session.control.viewportAspectRatio = 2 / 3;
    const { face: portrait } = await session.showFrame(scene);
    expect(landscape.boundingBox.x + landscape.boundingBox.width / 2).toBeCloseTo(0.43, 1);
    expect(portrait.boundingBox.width).toBeCloseTo(2 * landscape.boundingBox.width, 1);
    expect(portrait.boundingBox.x).toBeCloseTo(2 * landscape.boundingBox.x - 0.5, 1);
  });

  test('a passer-by in the distance is tracked and triggers nothing', async () => {
    const session = new CameraSession(runner);
    session.fieldOfViewDegrees = 38;
    const analyses = await session.showFrames(await composeScene(placeB(0.115)), 400);
    expect(analyses.at(-1)).toMatchObject({ trackIds: [1], face: null, outcome: null });
  });
});

describe('control', () => {
  test('each sequence number yields one outcome', async () => {
    const session = new CameraSession(runner);
    const analyses = await session.showFrames(sceneA, 1000);
    expect(listOutcomes(analyses)).toHaveLength(1);
    expect(listPhases(analyses).at(-1)).toBe('tracking');
    session.control.sequence = 7;
    expect(await session.runPassiveCheck(sceneA)).toMatchObject({
      controlSequence: 7,
      outcome: { trackId: 1 },
    });
  });

  test('a new sequence number restarts the check in progress', async () => {
    const session = new CameraSession(runner);
    expect(listPhases(await session.showFrames(sceneA, 290)).at(-1)).toBe('checking');
    session.control.sequence++;
    expect(listOutcomes(await session.showFrames(sceneA, 150))).toEqual([]);
    expect(listOutcomes(await session.showFrames(sceneA, 100))).toHaveLength(1);
  });

  test.each([{ isCaptureEnabled: false }, { excludedTrackIds: [1] }])(
    'with %o a face is only tracked, until that is lifted',
    async restriction => {
      const session = new CameraSession(runner);
      const defaults = { ...session.control };
      Object.assign(session.control, restriction);
      expect(new Set(listPhases(await session.showFrames(sceneA, 600)))).toEqual(
        new Set(['tracking']),
      );
      Object.assign(session.control, defaults);
      expect((await session.runPassiveCheck(sceneA)).outcome).toMatchObject({
        kind: 'live',
        trackId: 1,
      });
    },
  );
});
