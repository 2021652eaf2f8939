import type { RgbaImage } from '@lintel/vision';

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  /** Resolves once the value would survive a power failure. Rejects when it was not stored. */
  setItem(key: string, value: string): Promise<void>;
}

export interface KeyValueStore extends SecretStore {
  removeItem(key: string): Promise<void>;
  /** Reads only the values whose key starts with `keyPrefix`. */
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
}

/** A value that the platform's `FormData` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: 'image/jpeg' };

export interface ImageStore {
  /** Stores `image` as a JPEG and resolves to its path once it would survive a power failure. */
  saveImage(eventId: string, image: RgbaImage): Promise<string>;
  /** Null when there is no file at `path`. */
  getUploadPart(path: string): Promise<UploadPart | null>;
  /** A URI for `<Image>`, or null when there is no file at `path`. */
  getDisplayUri(path: string): Promise<string | null>;
  /** Resolves also when there is no file at `path`. */
  deleteImage(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}
