import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks';
import { RADIUS, usePalette } from '../../themes';
import { ThemedIcon } from '../images/ThemedIcon';

/** Give it `key={path}` in a recycling list, so that a row never shows another row's face. */
export function FaceThumbnail({ path }: { path: string | null }): ReactElement {
  const { t } = useTranslation();
  const { imageStore } = useServices().adapters;
  const [uri, setUri] = useState<string | null | undefined>(path === null ? null : undefined);
  useEffect(() => {
    if (path !== null) imageStore.getDisplayUri(path).then(setUri, () => setUri(null));
  }, [imageStore, path]);
  return (
    <View style={[styles.thumbnail, { backgroundColor: usePalette().divider }]}>
      {typeof uri === 'string' && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {uri === null && (
        <View role="img" aria-label={t('eventLog.imageDeleted')}>
          <ThemedIcon icon={ImageOff} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
});
