import type * as Vision from '@lintel/vision';
import { computeCosineSimilarity, KIOSK_MODEL_NAMES } from '@lintel/vision';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { runWithBrowserModule } from '../../bench/support/browser-module';
import { getSampleFramePaths } from '../support/sample-frames';
import { readImage } from '../support/sample-images';
import { loadMemoizedRunner } from '../support/sample-runner';
import { CameraSession } from '../support/sample-session';
import { copyToWorkletRuntime, loadWithBabel } from '../support/worklet-runtime';
import { createAdjustableRunner } from './support/adjustable-runner';
import type * as ChromiumPipeline from './support/chromium-pipeline';
import { emptyScene, sceneA, sceneB } from './support/scenes';

const runner = await loadMemoizedRunner();
const { createPipelineState, analyzeFrame, verifyModel } = loadWithBabel<typeof Vision>(
  resolve('packages/vision/src/index.ts'),
);
const worklets = copyToWorkletRuntime({ createPipelineState, analyzeFrame, verifyModel });

function padRows(image: Vision.RgbaImage) {
  const bytesPerRow = image.bytesPerRow + 64;
  const pixels = new Uint8Array(bytesPerRow * image.height).fill(255);
  for (let row = 0; row < image.height; row++) {
    pixels.set(
      image.pixels.subarray(row * image.bytesPerRow, (row + 1) * image.bytesPerRow),
      row * bytesPerRow,
    );
  }
  return { ...image, pixels, bytesPerRow };
}

test('the serialised pipeline gives the same results on padded frames as Chromium', async () => {
  const paths = await getSampleFramePaths('personAVideo', 0, 10);
  const files = await Promise.all(paths.map(path => readFile(path, 'base64')));
  const expected = await runWithBrowserModule(
    new URL('support/chromium-pipeline.ts', import.meta.url),
    (page: typeof ChromiumPipeline) => page.analyzeFiles(files),
  );

  const session = new CameraSession(runner, worklets);
  const actual = [];
  for (const path of paths) actual.push(await session.showFrame(padRows(await readImage(path))));

  actual.forEach(({ face, trackIds }, index) => {
    expect(trackIds).toEqual(expected[index].trackIds);
    expect(face.status).toEqual(expected[index].face.status);
    for (const key of ['x', 'y', 'width', 'height']) {
      expect(face.boundingBox[key]).toBeCloseTo(expected[index].face.boundingBox[key], 4);
    }
  });
  const [{ outcome }, { outcome: expectedOutcome }] = [actual.at(-1), expected.at(-1)];
  expect(outcome.kind).toBe('live');
  expect(outcome.livenessScore).toBeCloseTo(expectedOutcome.livenessScore, 3);
  expect(computeCosineSimilarity(outcome.embedding, expectedOutcome.embedding)).toBeGreaterThan(
    0.9999,
  );
  expect(Buffer.from(outcome.crop.pixels).equals(expectedOutcome.crop.pixels)).toBe(true);
});

test('the serialised pipeline runs a lens crop, a head turn, a track split and a fake', async () => {
  const adjustment = { yaw: 0, logit: -2 };
  const session = new CameraSession(createAdjustableRunner(runner, adjustment), worklets);
  session.fieldOfViewDegrees = 45;
  session.frameIntervalMs = 200;
  await session.showFrame(emptyScene);
  const { face } = await session.runPassiveCheck(sceneA);
  adjustment.yaw = face.status.side === 'left' ? 28 : -28;
  await session.showFrame(sceneA);
  adjustment.yaw = 0;
  expect(await session.playUntilOutcome([[sceneA, 2000]])).toMatchObject({
    kind: 'live',
    trackId: 1,
  });

  session.control.sequence++;
  expect(await session.playUntilOutcome([[sceneB, 8000]])).toMatchObject({
    kind: 'fake',
    trackId: 2,
  });
});

test.each(KIOSK_MODEL_NAMES)('the serialised verification accepts model %s', async name => {
  await expect(runner.run(worklets.verifyModel(name))).resolves.toBeDefined();
});

test('copying a function without the worklet directive fails', () => {
  expect(() => copyToWorkletRuntime({ padRows })).toThrow('padRows is not a worklet');
});
