// Builds the Y4M frames that Chromium's fake camera plays. All clips of one size have equal length.
import type { RgbaImage, Size } from '@lintel/vision';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  SAMPLES_DIRECTORY,
  prepareSamples,
  type SampleName,
} from '../../../dev/samples/prepare-samples';
import { writeFileAtomically } from '../../../scripts/package-files';
import { loadSampleFrames } from '../../support/sample-frames';
import {
  composeFrame,
  openImage,
  readImage,
  renderImage,
  simulatePrint,
  type Layer,
} from '../../support/sample-images';

export const VGA = { width: 640, height: 480 };
/** Forwards, then backwards, so that the loop has no cut. */
const FRAME_ORDER = [0, 1, 2, 3, 4, 3, 2, 1];
const SOURCE_FRAME_COUNT = 5;

const loadPhoto = async (name: SampleName) => readImage((await prepareSamples())[name]);
const loadPersonA = () => loadSampleFrames('personASecondVideo', 0, SOURCE_FRAME_COUNT);
const loadPersonB = () => loadSampleFrames('personBVideo', 0, SOURCE_FRAME_COUNT);
const placeFrames = (images: RgbaImage[], layer: Partial<Layer> = {}) =>
  images.map(image => [{ image, width: 1, ...layer }]);
const cropMiddle = (image: RgbaImage) =>
  renderImage(openImage(image).resize(Math.round(image.width / 2), image.height, { fit: 'cover' }));

/** Each scene gives the layers of each frame. A width of 1 is a 4:3 picture that fills the height. */
const SCENES: Record<string, () => Promise<Layer[][]>> = {
  nobody: async () => [[]],
  personA: async () => placeFrames(await loadPersonA()),
  personB: async () => placeFrames(await loadPersonB()),
  personC: async () => placeFrames([await loadPhoto('personCPhoto')]),
  stranger: async () => placeFrames([await loadPhoto('personDPhoto')]),
  print: async () => placeFrames([await simulatePrint(await loadPhoto('personBSecondPhoto'))]),
  passerBy: async () => placeFrames(await loadPersonB(), { width: 0.1 }),
  tooFar: async () => placeFrames(await loadPersonB(), { width: 0.2 }),
  tooClose: async () => placeFrames(await loadPersonB(), { width: 2.2 }),
  offCenter: async () => placeFrames(await loadPersonB(), { centerX: 0.04 }),
  async dark() {
    const [image] = await loadPersonB();
    return placeFrames([await renderImage(openImage(image).linear(0.15, 0))]);
  },
  /** Person B stands nearer, left of centre as the camera sees it. */
  async twoPeople() {
    const [[personA], [personB]] = [await loadPersonA(), await loadPersonB()];
    return [
      [
        { image: personB, width: 1, centerX: 0.4 },
        { image: await cropMiddle(personA), width: 0.28, centerX: 0.86 },
      ],
    ];
  },
};

/** BT.601 with limited range, in 4:2:0. */
function convertToYuv({ pixels, width, height }: RgbaImage) {
  const lumaSize = width * height;
  const planes = Buffer.alloc(1.5 * lumaSize);
  for (let index = 0, chromaIndex = lumaSize; index < lumaSize; index++) {
    const [red, green, blue] = [pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]];
    planes[index] = 16.5 + 0.257 * red + 0.504 * green + 0.098 * blue;
    if (index % 2 || Math.floor(index / width) % 2) continue;
    planes[chromaIndex] = 128.5 - 0.148 * red - 0.291 * green + 0.439 * blue;
    planes[lumaSize / 4 + chromaIndex++] = 128.5 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  return planes;
}

export function encodeClip(frames: RgbaImage[]) {
  const planes = frames.map(convertToYuv);
  return Buffer.concat(
    FRAME_ORDER.flatMap(index => [Buffer.from('FRAME\n'), planes[index % planes.length]]),
  );
}

export async function getClipPath(sceneName: string, size: Size = VGA) {
  const path = join(SAMPLES_DIRECTORY, 'clips', `${sceneName}-${size.height}.frames`);
  if (existsSync(path)) return path;
  const widthScale = (size.height * 4) / 3 / size.width;
  const frames = (await SCENES[sceneName]()).map(layers =>
    composeFrame(
      size,
      layers.map(layer => ({ ...layer, width: layer.width * widthScale })),
    ),
  );
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomically(path, encodeClip(await Promise.all(frames)));
  return path;
}

export default async function prepareClips() {
  for (const sceneName of Object.keys(SCENES)) await getClipPath(sceneName);
}
