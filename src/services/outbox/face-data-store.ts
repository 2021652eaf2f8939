import { embeddingSchema } from '@lintel/contract';
import { EMBEDDING_MODEL_ID, type RgbaImage } from '@lintel/vision';
import { z } from 'zod';
import type { ImageStore, KeyValueStore, UploadPart } from '../../platform';
import { parseStored, serializeStored } from '../storage';

/** Changes a cosine similarity by under 1e-5 and halves the stored size. */
const EMBEDDING_PRECISION = 1e6;

const storedEmbeddingSchema = z.object({ embedding: embeddingSchema, embeddingModel: z.string() });

export type FaceData = z.infer<typeof storedEmbeddingSchema> & { face: UploadPart | null };

function getEmbeddingKey(imagePath: string): string {
  return `embedding:${imagePath}`;
}

/**
 * An event's image and embedding, both addressed by the image's path. They are kept apart from the
 * event so that start-up does not read them. The image is written first and deleted last, so
 * `listPaths` finds whatever an interruption leaves behind.
 */
export class FaceDataStore {
  private prefetched: { imagePath: string; data: Promise<FaceData | null> } | null = null;

  constructor(
    private readonly imageStore: ImageStore,
    private readonly store: KeyValueStore,
  ) {}

  async save(eventId: string, crop: RgbaImage, embedding: number[]): Promise<string> {
    const imagePath = await this.imageStore.saveImage(eventId, crop);
    const stored = serializeStored({
      embedding: embedding.map(
        value => Math.round(value * EMBEDDING_PRECISION) / EMBEDDING_PRECISION,
      ),
      embeddingModel: EMBEDDING_MODEL_ID,
    });
    await this.store.setItem(getEmbeddingKey(imagePath), stored);
    return imagePath;
  }

  /** Starts the read that the next `load` of `imagePath` would make. */
  prefetch(imagePath: string): void {
    this.prefetched = { imagePath, data: this.read(imagePath).catch(() => null) };
  }

  async load(imagePath: string): Promise<FaceData> {
    const { prefetched } = this;
    this.prefetched = null;
    return (prefetched?.imagePath === imagePath && (await prefetched.data)) || this.read(imagePath);
  }

  async delete(imagePath: string): Promise<void> {
    await this.store.removeItem(getEmbeddingKey(imagePath));
    await this.imageStore.deleteImage(imagePath);
  }

  listPaths(): Promise<string[]> {
    return this.imageStore.listPaths();
  }

  private async read(imagePath: string): Promise<FaceData> {
    const [face, text] = await Promise.all([
      this.imageStore.getUploadPart(imagePath),
      this.store.getItem(getEmbeddingKey(imagePath)),
    ]);
    if (text === null) throw new Error('The stored embedding is missing');
    return { face, ...parseStored(storedEmbeddingSchema, text) };
  }
}
