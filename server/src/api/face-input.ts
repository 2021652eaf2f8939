import { FACE_PART_NAME, type MatchRequest } from '@lintel/contract';
import { EMBEDDING_LENGTH, EMBEDDING_MODEL_ID, normalizeEmbedding } from '@lintel/vision';
import sharp from 'sharp';
import { HttpError, RefusalError } from '../errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_FACE_IMAGE_SIDE = 4096;

/** The request's embedding at unit length, after checking that this server can compare it. */
export function readProbe({ embedding, embeddingModel }: MatchRequest): Float32Array {
  if (embeddingModel && embeddingModel !== EMBEDDING_MODEL_ID) {
    throw new RefusalError(
      `embeddingModel: the kiosk uses ${embeddingModel}, but the server uses ${EMBEDDING_MODEL_ID}`,
    );
  }
  if (embedding.length !== EMBEDDING_LENGTH) {
    throw new HttpError(
      400,
      `embedding length must be ${EMBEDDING_LENGTH}, got ${embedding.length}`,
    );
  }
  const values = new Float32Array(embedding);
  const norm = Math.hypot(...values);
  if (norm === 0 || !Number.isFinite(norm)) {
    throw new HttpError(400, `embedding norm must be finite and above 0, got ${norm}`);
  }
  return new Float32Array(normalizeEmbedding(values));
}

async function readJpegSize(bytes: Buffer): Promise<{ width: number; height: number } | undefined> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return undefined;
  return sharp(bytes)
    .metadata()
    .catch(() => undefined);
}

export async function assertFaceImage(bytes: Buffer): Promise<void> {
  const size = await readJpegSize(bytes);
  if (!size) throw new HttpError(400, `${FACE_PART_NAME}: must be a JPEG image`);
  if (Math.max(size.width, size.height) > MAX_FACE_IMAGE_SIDE) {
    throw new HttpError(
      400,
      `${FACE_PART_NAME}: each side must be at most ${MAX_FACE_IMAGE_SIDE} pixels, got ${size.width}×${size.height}`,
    );
  }
}
