import type { RgbaImage, Size } from '@lintel/vision';
import sharp, { type Sharp } from 'sharp';

const WALL_COLOR = '#8a8678';
const PAPER_COLOR = '#f2f0ea';

export function openImage({ pixels, width, height }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export async function renderImage(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height, bytesPerRow: 4 * info.width };
}

/** Decodes a file or its bytes, upright according to its EXIF orientation. */
export function readImage(file: string | Uint8Array): Promise<RgbaImage> {
  return renderImage(sharp(file).autoOrient());
}

export interface Layer {
  image: RgbaImage;
  /** The layer's width and centre, in fractions of the frame. The centre defaults to the frame's. */
  width: number;
  centerX?: number;
  centerY?: number;
}

/** Draws `layers` in order on a plain background. They may extend beyond the frame. */
export async function composeFrame(
  size: Size,
  layers: Layer[],
  background = WALL_COLOR,
): Promise<RgbaImage> {
  const { width, height } = size;
  const frame = await renderImage(sharp({ create: { width, height, channels: 4, background } }));
  for (const { image, width: widthFraction, centerX = 0.5, centerY = 0.5 } of layers) {
    const layer = await renderImage(openImage(image).resize(Math.round(widthFraction * width)));
    const left = Math.round(centerX * width - layer.width / 2);
    const top = Math.round(centerY * height - layer.height / 2);
    const [start, end] = [Math.max(0, -left), Math.min(layer.width, width - left)];
    for (let row = Math.max(0, -top); row < Math.min(layer.height, height - top); row++) {
      const pixels = layer.pixels.subarray(
        4 * (row * layer.width + start),
        4 * (row * layer.width + end),
      );
      frame.pixels.set(pixels, 4 * ((top + row) * width + left + start));
    }
  }
  return frame;
}

/** A simulated print of `image`: less saturation and contrast, grain and a paper border. */
export async function simulatePrint(image: RgbaImage): Promise<RgbaImage> {
  const faded = await renderImage(openImage(image).modulate({ saturation: 0.5 }).linear(0.5, 90));
  let seed = 1;
  for (let at = 0; at < faded.pixels.length; at += 4) {
    seed = (seed * 48_271) % 2_147_483_647;
    for (let channel = 0; channel < 3; channel++) faded.pixels[at + channel] += (seed % 29) - 14;
  }
  return composeFrame(image, [{ image: faded, width: 0.88 }], PAPER_COLOR);
}

/** `image` as a flat picture turned about its vertical axis, seen from 1.2 widths away. */
export function tiltImage(image: RgbaImage, degrees: number): RgbaImage {
  const { width, height, bytesPerRow } = image;
  const pixels = new Uint8Array(image.pixels.length).fill(128);
  const radians = (degrees * Math.PI) / 180;
  const distance = 1.2 * width;
  for (let column = 0; column < width; column++) {
    const offset = column - width / 2;
    const planeX =
      (offset * distance) / (distance * Math.cos(radians) - offset * Math.sin(radians));
    const depthScale = 1 + (planeX * Math.sin(radians)) / distance;
    const sourceColumn = Math.round(planeX + width / 2);
    if (depthScale <= 0 || sourceColumn < 0 || sourceColumn >= width) continue;
    for (let row = 0; row < height; row++) {
      const sourceRow = Math.round((row - height / 2) * depthScale + height / 2);
      if (sourceRow < 0 || sourceRow >= height) continue;
      const at = sourceRow * bytesPerRow + 4 * sourceColumn;
      pixels.set(image.pixels.subarray(at, at + 4), row * bytesPerRow + 4 * column);
    }
  }
  return { ...image, pixels };
}
