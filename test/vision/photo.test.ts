import { loadModelRunner } from '@lintel/inference/node';
import {
  analyzePhoto,
  computeCosineSimilarity,
  computeMatchScore,
  PHOTO_MODEL_NAMES,
} from '@lintel/vision';
import { expect, test } from 'vitest';
import { loadSampleFrames } from '../support/sample-frames';
import { composeFrame, openImage, readImage, renderImage } from '../support/sample-images';
import { CameraSession } from '../support/sample-session';
import { MODELS_DIRECTORY } from '../../scripts/model-manifest';
import {
  composeScene,
  emptyScene,
  imageA,
  imageB,
  placeA,
  placeB,
  samplePaths,
  sceneA,
  sceneB,
} from './support/scenes';

const runner = await loadModelRunner(MODELS_DIRECTORY, [...PHOTO_MODEL_NAMES, 'liveness']);
const analyze = async image => (await runner.run(analyzePhoto(image))).result;
const capture = async image => (await new CameraSession(runner).runPassiveCheck(image)).outcome;
const scorePair = (first, second) =>
  computeMatchScore(computeCosineSimilarity(first.embedding, second.embedding), 400);
const [enrolledA, enrolledB] = await Promise.all([imageA, imageB].map(analyze));

test('a person enrolled from one recording is recognised in another, and a stranger is not', async () => {
  const [frame] = await loadSampleFrames('personASecondVideo');
  expect(scorePair(enrolledA, await capture(frame))).toBeGreaterThan(0.95);
  expect(scorePair(enrolledA, await capture(sceneB))).toBeLessThan(0.5);
});

test.each([640, 1920])(
  "a kiosk capture's JPEG from a frame %i wide can be enrolled",
  async width => {
    const outcome = await capture(await renderImage(openImage(sceneA).resize(width)));
    const jpeg = await openImage(outcome.crop).jpeg({ quality: 85 }).toBuffer();
    expect(outcome.crop.width).toBeLessThanOrEqual(384);
    expect(scorePair(await analyze(await readImage(jpeg)), outcome)).toBeGreaterThan(0.99);
  },
);

function cropToFace() {
  const [left, top, width, height] = ['x', 'y', 'width', 'height'].map(key =>
    Math.round(enrolledB.boundingBox[key]),
  );
  return renderImage(openImage(imageB).extract({ left, top, width, height }));
}

test.each([
  ['cropped to the face', cropToFace],
  ['taken from far away', () => composeFrame({ width: 2000, height: 1500 }, [placeB(0.06, 0.3)])],
  ['with a smaller face behind', () => composeScene(placeA(0.14, 0.15), placeB(0.3, 0.68))],
])('a photo %s is enrolled', async (_, createPhoto) => {
  expect(scorePair(await analyze(await createPhoto()), enrolledB)).toBeGreaterThan(0.99);
});

test.each([
  ['an empty room', 'no_face', () => emptyScene],
  ['a single pixel', 'no_face', () => composeFrame({ width: 1, height: 1 }, [])],
  ['a group', 'several_faces', () => readImage(samplePaths.groupPhoto)],
  ['a blurred face', 'poor_face', () => renderImage(openImage(sceneA).blur(5))],
  ['a thumbnail', 'poor_face', () => renderImage(openImage(sceneB).resize(80))],
])('%s is refused as %s', async (_, reason, createPhoto) => {
  expect(await analyze(await createPhoto())).toEqual({ kind: 'refused', reason });
});
