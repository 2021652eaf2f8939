import { fitSquare } from '../geometry';
import type { Rectangle, RgbaImage } from '../image';

/** The whole head, with enough margin for the face to be detected again at enrollment. */
const CROP_SCALE = 1.8;
/** Bounds the size of a stored event. */
const MAX_CROP_SIDE = 384;

/** Copies a square around the face, taking every nth pixel when it is large. */
export function cropFace(image: RgbaImage, boundingBox: Rectangle): RgbaImage {
  'worklet';
  const square = fitSquare(boundingBox, CROP_SCALE, image);
  const step = Math.ceil(square.width / MAX_CROP_SIDE);
  const side = Math.floor(square.width / step);
  const source = image.pixels;
  const pixels = new Uint8Array(4 * side * side);
  for (let row = 0, index = 0; row < side; row++) {
    let at = (Math.floor(square.y) + row * step) * image.bytesPerRow + 4 * Math.floor(square.x);
    for (let column = 0; column < side; column++, index += 4, at += 4 * step) {
      pixels[index] = source[at];
      pixels[index + 1] = source[at + 1];
      pixels[index + 2] = source[at + 2];
      pixels[index + 3] = 255;
    }
  }
  return { pixels, width: side, height: side, bytesPerRow: 4 * side };
}
