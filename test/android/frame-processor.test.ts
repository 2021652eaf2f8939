import { KIOSK_MODEL_NAMES, MODEL_SPECS } from '@lintel/vision';
import { resolve } from 'node:path';
import { expect, test, vi } from 'vitest';
import { prepareSamples } from '../../dev/samples/prepare-samples';
import { openImage, readImage, renderImage } from '../support/sample-images';
import { loadMemoizedRunner } from '../support/sample-runner';
import { CameraSession } from '../support/sample-session';
import { copyToWorkletRuntime, loadWithBabel } from '../support/worklet-runtime';
import { createFrame, createSynchronizable } from './support/native-camera';

const FRAME_INTERVAL_MS = 100;

function loadFrameProcessorModule() {
  const scheduleOnRN = Object.assign(() => undefined, {
    __initData: { code: 'function (callback, ...args) { callback(...args); }' },
    __closure: {},
  });
  const modules = new Map([
    ['react-native-worklets', { scheduleOnRN }],
    ['@lintel/vision', loadWithBabel(resolve('packages/vision/src/index.ts'))],
  ]);
  return loadWithBabel(resolve('src/platform/android/camera/frame-processor.ts'), modules);
}

function* recordInferences(task, inferences) {
  let step = task.next();
  while (!step.done) {
    const outputs = yield step.value;
    inferences.push({ input: Buffer.from(step.value.input.slice().buffer), outputs });
    step = task.next(outputs);
  }
  return step.value;
}

/** LiteRT.js is asynchronous, so `runSync` replays what the real model gave for the same input. */
function createInterpreter(name, inferences) {
  const runSync = ([buffer]) => {
    const inference = inferences.find(({ input }) => input.equals(new Uint8Array(buffer)));
    if (!inference) throw new Error(`${name} got an input that the reference run did not produce`);
    return inference.outputs.map(output => output.slice().buffer);
  };
  return { model: { runSync }, inputByteLength: 12 * MODEL_SPECS[name].inputSize ** 2 };
}

test('the serialised frame worklet captures a face in padded frames as the shared pipeline does', async () => {
  const image = await readImage((await prepareSamples()).personBPhoto);
  const inferences = [];
  const runner = await loadMemoizedRunner();
  const session = new CameraSession({ run: task => runner.run(recordInferences(task, inferences)) });
  session.frameIntervalMs = FRAME_INTERVAL_MS;
  session.control.viewportAspectRatio = 4 / 3;
  const expected = await session.showFrames(image, 3000, ({ outcome }) => outcome);
  const { crop: expectedCrop, ...expectedOutcome } = expected.at(-1).outcome;

  const options = {
    models: {
      interpreters: Object.fromEntries(KIOSK_MODEL_NAMES.map(name => [name, createInterpreter(name, inferences)])),
      mutex: createSynchronizable(null),
    },
    settings: createSynchronizable({ control: session.control, minFrameIntervalMs: 0, optics: null }),
    onAnalysis: vi.fn(),
    onFailure: vi.fn(),
  };
  const worklet = loadFrameProcessorModule().createFrameProcessor(options);
  const processFrame = copyToWorkletRuntime(worklet, Object.values(options));
  const paddedImage = await renderImage(openImage(image).extend({ right: 16 }));
  const clock = vi.spyOn(performance, 'now');
  for (let index = 0; index < expected.length; index++) {
    clock.mockReturnValue(index * FRAME_INTERVAL_MS);
    processFrame(createFrame({ ...paddedImage, width: image.width }));
  }
  clock.mockRestore();

  expect(options.onFailure.mock.calls).toEqual([]);
  const actual = options.onAnalysis.mock.calls.map(([analysis]) => analysis);
  const { crop, ...outcome } = actual.at(-1).outcome;
  expect(actual.map(({ face }) => face)).toEqual(expected.map(({ face }) => face));
  expect(outcome).toEqual({ ...expectedOutcome, kind: 'live' });
  expect(Buffer.from(crop.pixels).equals(expectedCrop.pixels)).toBe(true);
  expect(options.models.mutex.unlock).toHaveBeenCalledTimes(expected.length);
});
