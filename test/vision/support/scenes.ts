import type { FrameAnalysis } from '@lintel/vision';
import { prepareSamples } from '../../../dev/samples/prepare-samples';
import { loadSampleFrames } from '../../support/sample-frames';
import { composeFrame, type Layer, readImage } from '../../support/sample-images';

export const samplePaths = await prepareSamples();
export const [imageA] = await loadSampleFrames('personAVideo');
export const imageB = await readImage(samplePaths.personBPhoto);

/** A layer in which the person's face covers `faceWidth` of the frame. */
export const placeA = (faceWidth, centerX = 0.5) => ({
  image: imageA,
  width: faceWidth / 0.28,
  centerX,
});
export const placeB = (faceWidth, centerX = 0.5) => ({
  image: imageB,
  width: faceWidth / 0.41,
  centerX,
});

export const composeScene = (...layers: Layer[]) =>
  composeFrame({ width: 640, height: 480 }, layers);

export const emptyScene = await composeScene();
export const sceneA = await composeScene(placeA(0.28));
export const sceneB = await composeScene(placeB(0.41));

export const listOutcomes = (analyses: FrameAnalysis[]) =>
  analyses.flatMap(({ outcome }) => outcome ?? []);
export const listPhases = (analyses: FrameAnalysis[]) =>
  analyses.map(({ face }) => face?.status.phase);
