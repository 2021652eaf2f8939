import { computeCosineSimilarity } from '@lintel/vision';
import { expect, test } from 'vitest';
import { loadSampleFrames } from '../support/sample-frames';
import { openImage, renderImage } from '../support/sample-images';
import { loadMemoizedRunner } from '../support/sample-runner';
import { CameraSession } from '../support/sample-session';
import {
  composeScene,
  emptyScene,
  listOutcomes,
  listPhases,
  placeA,
  placeB,
  sceneA,
  sceneB,
} from './support/scenes';

const runner = await loadMemoizedRunner();
const sceneBAtPositionOfA = await composeScene(placeB(0.28));

/** Person A has been recorded as track 1, which is therefore excluded. */
async function startAfterRecordingA() {
  const session = new CameraSession(runner);
  expect((await session.runPassiveCheck(sceneA)).outcome.trackId).toBe(1);
  Object.assign(session.control, { sequence: 1, excludedTrackIds: [1] });
  return session;
}

async function expectStillRecorded(session: CameraSession, scene = sceneA) {
  const analyses = await session.showFrames(scene, 700);
  expect(listOutcomes(analyses)).toEqual([]);
  expect(analyses.at(-1).face).toMatchObject({ trackId: 1, status: { phase: 'tracking' } });
}

test('a track survives a detection gap of 2 s', async () => {
  const session = await startAfterRecordingA();
  expect((await session.showFrames(emptyScene, 1960)).at(-1)).toMatchObject({
    face: null,
    trackIds: [1],
  });
  await expectStillRecorded(session);
});

test('a person who returns after a longer gap is captured again', async () => {
  const session = await startAfterRecordingA();
  session.frameIntervalMs = 150;
  expect((await session.showFrames(emptyScene, 2200)).at(-1).trackIds).toEqual([]);
  expect((await session.runPassiveCheck(sceneA)).outcome).toMatchObject({
    kind: 'live',
    trackId: 2,
  });
});

test('tracks do not age while the camera is paused, even if the person has moved', async () => {
  const session = await startAfterRecordingA();
  session.timeMs += 120_000;
  await session.showFrames(emptyScene, 500);
  await expectStillRecorded(session, await composeScene(placeA(0.28, 0.22)));
});

test('blur, darkness and another expression do not split a track', async () => {
  const session = await startAfterRecordingA();
  const [laterFrame] = await loadSampleFrames('personAVideo', 11);
  await expectStillRecorded(session, await renderImage(openImage(sceneA).blur(6)));
  await expectStillRecorded(session, await renderImage(openImage(sceneA).linear(0.3, 0)));
  await expectStillRecorded(session, await composeScene({ image: laterFrame, width: 1 }));
});

test('another person at the same position gets a new track within 300 ms, with no gap', async () => {
  const session = await startAfterRecordingA();
  await session.showFrames(sceneA, 300);
  const { face, trackIds } = (await session.showFrames(sceneBAtPositionOfA, 300)).at(-1);
  expect(face.trackId).toBe(2);
  expect(face.status.phase).not.toBe('tracking');
  expect(trackIds.toSorted()).toEqual([1, 2]);
});

test('after a gap, a face counts as the recorded person only once it is identified', async () => {
  const session = await startAfterRecordingA();
  await session.showFrames(emptyScene, 500);
  const blurredScene = await renderImage(openImage(sceneBAtPositionOfA).blur(6));
  const analyses = [
    ...(await session.showFrames(blurredScene, 500)),
    ...(await session.showFrames(sceneBAtPositionOfA, 200)),
  ];
  expect(listPhases(analyses)).not.toContain('tracking');
  expect(analyses.at(-1).face.trackId).toBe(2);
});

test("the next person at the same position does not keep the previous one's track alive", async () => {
  const session = await startAfterRecordingA();
  await session.showFrames(emptyScene, 1500);
  expect((await session.showFrames(sceneBAtPositionOfA, 700)).at(-1).trackIds).toEqual([2]);
});

test('a person hidden behind a passer-by gets their track back', async () => {
  const session = await startAfterRecordingA();
  session.control.excludedTrackIds.push(2);
  expect((await session.showFrames(sceneB, 1000)).at(-1).face.trackId).toBe(2);
  await expectStillRecorded(session);
});

test('a person who steps beside the preview keeps their track', async () => {
  const session = await startAfterRecordingA();
  session.fieldOfViewDegrees = 80;
  session.frameIntervalMs = 200;
  for (const centerX of [0.4, 0.3, 0.2])
    await session.showFrame(await composeScene(placeA(0.24, centerX)));
  const analyses = await session.showFrames(await composeScene(placeA(0.22, 0.13)), 3000);
  expect(analyses.at(-1)).toMatchObject({ face: null, trackIds: [1] });
});

test('of two faces both are tracked and the larger is checked', async () => {
  const session = new CameraSession(runner);
  const scene = await composeScene(placeA(0.28, 0.7), placeB(0.2, 0.22));
  const { face, trackIds } = (await session.showFrames(scene, 200)).at(-1);
  const { outcome } = await new CameraSession(runner).runPassiveCheck(sceneA);
  expect(trackIds).toHaveLength(2);
  expect(face.boundingBox.x).toBeGreaterThan(0.5);
  expect(computeCosineSimilarity(session.state.check.embedding, outcome.embedding)).toBeGreaterThan(
    0.9,
  );
});
