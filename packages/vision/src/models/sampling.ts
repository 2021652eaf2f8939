import type { RgbaImage } from '../image';
import type { ModelName } from '../inference';
import { MODEL_SPECS } from './specs';

/** A square of the image, in pixels, rotated clockwise about its centre. */
export interface Region {
  centerX: number;
  centerY: number;
  side: number;
  rotationRadians: number;
  isMirrored?: boolean;
}

/** Input tensors, allocated on first use and then reused. */
export type TensorPool = Partial<Record<ModelName, Float32Array>>;

export interface ImageSource {
  image: RgbaImage;
  tensors: TensorPool;
}

/**
 * Samples `region` bilinearly into the input tensor of `model`. Outside the image it is black.
 * The loop makes no calls, because Hermes interprets it.
 */
export function sampleInput(source: ImageSource, model: ModelName, region: Region): Float32Array {
  'worklet';
  const { inputSize, channelOrder, scale, offset } = MODEL_SPECS[model];
  const tensor = source.tensors[model] ?? new Float32Array(3 * inputSize * inputSize);
  source.tensors[model] = tensor;
  const { pixels, width, height, bytesPerRow } = source.image;
  const first = channelOrder === 'rgb' ? 0 : 2;
  const last = 2 - first;
  const lastX = width - 1;
  const lastY = height - 1;
  const cosine = (Math.cos(region.rotationRadians) * region.side) / inputSize;
  const sine = (Math.sin(region.rotationRadians) * region.side) / inputSize;
  const stepX = region.isMirrored ? -cosine : cosine;
  const stepY = region.isMirrored ? -sine : sine;
  const half = (inputSize - 1) / 2;

  for (let row = 0, index = 0; row < inputSize; row++) {
    // A pixel's centre is at its index plus 0.5.
    let x = region.centerX - 0.5 - half * stepX - (row - half) * sine;
    let y = region.centerY - 0.5 - half * stepY + (row - half) * cosine;
    for (const rowEnd = index + 3 * inputSize; index < rowEnd; index += 3, x += stepX, y += stepY) {
      if (!(x > -1 && y > -1 && x < width && y < height)) {
        tensor[index] = tensor[index + 1] = tensor[index + 2] = offset;
        continue;
      }
      const left = x | 0;
      const top = y | 0;
      const fractionX = x > 0 ? x - left : 0;
      const bottomWeight = y > 0 ? (y - top) * scale : 0;
      const weight11 = bottomWeight * fractionX;
      const weight10 = bottomWeight - weight11;
      const weight01 = scale * fractionX - weight11;
      const weight00 = scale - bottomWeight - weight01;
      const at00 = top * bytesPerRow + 4 * left;
      const at01 = left < lastX ? at00 + 4 : at00;
      const at10 = top < lastY ? at00 + bytesPerRow : at00;
      const at11 = at10 + at01 - at00;
      tensor[index + first] =
        offset +
        pixels[at00] * weight00 +
        pixels[at01] * weight01 +
        pixels[at10] * weight10 +
        pixels[at11] * weight11;
      tensor[index + 1] =
        offset +
        pixels[at00 + 1] * weight00 +
        pixels[at01 + 1] * weight01 +
        pixels[at10 + 1] * weight10 +
        pixels[at11 + 1] * weight11;
      tensor[index + last] =
        offset +
        pixels[at00 + 2] * weight00 +
        pixels[at01 + 2] * weight01 +
        pixels[at10 + 2] * weight10 +
        pixels[at11 + 2] * weight11;
    }
  }
  return tensor;
}
