import { DocumentDirectoryPath, exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import type { RgbaImage } from '@lintel/vision';
import { Images } from 'react-native-nitro-image';
import type { ImageStore } from '../../storage';
import KioskDevice from '../specs/NativeKioskDevice';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/faces`;
const JPEG_QUALITY = 90;

/** nitro-image takes a whole buffer and no stride. */
function packRows({ pixels, width, height, bytesPerRow }: RgbaImage): ArrayBuffer {
  const rowLength = 4 * width;
  const packedPixels = new Uint8Array(rowLength * height);
  for (let row = 0; row < height; row++) {
    const offset = row * bytesPerRow;
    packedPixels.set(pixels.subarray(offset, offset + rowLength), row * rowLength);
  }
  return packedPixels.buffer;
}

async function getFileUri(path: string): Promise<string | null> {
  return (await exists(path)) ? `file://${path}` : null;
}

export const imageStore: ImageStore = {
  async saveImage(eventId, image) {
    const path = `${IMAGE_DIRECTORY}/${eventId}.jpg`;
    const bitmap = Images.loadFromRawPixelData({
      buffer: packRows(image),
      width: image.width,
      height: image.height,
      pixelFormat: 'RGBA',
    });
    try {
      // Creates IMAGE_DIRECTORY if necessary.
      await bitmap.saveToFileAsync(path, 'jpg', JPEG_QUALITY);
    } finally {
      bitmap.dispose();
    }
    await KioskDevice.syncPaths([path, IMAGE_DIRECTORY]);
    return path;
  },

  async getUploadPart(path) {
    const uri = await getFileUri(path);
    return uri === null ? null : { uri, name: 'face.jpg', type: 'image/jpeg' };
  },

  getDisplayUri: getFileUri,

  async deleteImage(path) {
    try {
      await unlink(path);
    } catch (error) {
      if (await exists(path)) throw error;
    }
  },

  async listPaths() {
    if (!(await exists(IMAGE_DIRECTORY))) return [];
    return (await readDir(IMAGE_DIRECTORY)).map(({ name }) => `${IMAGE_DIRECTORY}/${name}`);
  },
};
