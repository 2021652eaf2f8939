import { Image, type ImageSourcePropType } from 'react-native';

/**
 * Resolves an imported file to Metro's URL in a debug build, and to the name of a raw resource,
 * with no scheme or extension, in a release.
 */
export function getAssetUri(importedAsset: unknown): string {
  return Image.resolveAssetSource(importedAsset as ImageSourcePropType).uri;
}
