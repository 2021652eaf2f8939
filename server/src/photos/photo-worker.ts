import { type ModelRunner, loadModelRunner } from '@lintel/inference/node';
import { PHOTO_MODEL_NAMES, type Rectangle, type RgbaImage, analyzePhoto } from '@lintel/vision';
import sharp from 'sharp';
import { MODELS_DIRECTORY } from '../paths';
import { MAX_PHOTO_MEGAPIXELS, type PhotoResult } from './photo-protocol';

const ANALYSIS_SIDE = 1280;
const PORTRAIT_SIDE = 320;
const PORTRAIT_SCALE = 1.9;

let runner: ModelRunner | undefined;

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

async function decodePhoto(bytes: Uint8Array): Promise<RgbaImage | 'too_large'> {
  const photo = sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await photo.metadata();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) return 'too_large';
  const { data, info } = await photo
    .resize(ANALYSIS_SIDE, ANALYSIS_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, bytesPerRow: 4 * info.width };
}

function cropPortrait({ pixels, width, height }: RgbaImage, box: Rectangle): Promise<Buffer> {
  const side = Math.min(Math.round(PORTRAIT_SCALE * box.width), width, height);
  const computeStart = (center: number, length: number): number =>
    Math.max(0, Math.min(length - side, Math.round(center - side / 2)));
  // The bounding box starts at the eyebrows, so the head's centre lies above the box's centre.
  const top = computeStart(box.y + 0.35 * box.height, height);
  const left = computeStart(box.x + 0.5 * box.width, width);
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .extract({ left, top, width: side, height: side })
    .resize(PORTRAIT_SIDE)
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function processPhoto(bytes: Uint8Array): Promise<PhotoResult> {
  const image = await decodePhoto(bytes).catch(() => 'unreadable' as const);
  if (typeof image === 'string') return { kind: 'refused', reason: image };
  runner ??= await loadModelRunner(MODELS_DIRECTORY, PHOTO_MODEL_NAMES);
  const { result } = await runner.run(analyzePhoto(image));
  if (result.kind === 'refused') return result;
  const embedding = new Float32Array(result.embedding);
  return { kind: 'face', embedding, image: await cropPortrait(image, result.boundingBox) };
}

process.on('message', async (bytes: Uint8Array) => {
  const result = await processPhoto(bytes).catch(({ message }) => ({ kind: 'error', message }));
  if (process.connected) process.send?.(result);
});
