export function getPhotoUrl(photoId: string | null): string | undefined {
  return photoId ? `/office/photos/${photoId}` : undefined;
}

export function getCaptureUrl(pictureId: string | null): string | undefined {
  return pictureId ? `/office/captures/${pictureId}` : undefined;
}
