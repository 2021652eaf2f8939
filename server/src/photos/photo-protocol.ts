const MAX_PHOTO_MEGABYTES = 25;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 120;

export const PHOTO_REFUSAL_MESSAGES = {
  unreadable: 'This file is not a JPEG, PNG or WebP picture, or it is damaged.',
  too_large: `A photo can have at most ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  no_face: 'No face was found in this photo.',
  several_faces: 'This photo shows several faces of similar size. Crop it to one person.',
  poor_face: 'The face is too small, blurred or turned away. Use a sharp photo from the front.',
};

/** The worker's answer to the bytes of one photo. */
export type PhotoResult =
  | { kind: 'face'; embedding: Float32Array; image: Buffer }
  | { kind: 'refused'; reason: keyof typeof PHOTO_REFUSAL_MESSAGES }
  | { kind: 'error'; message: string };
