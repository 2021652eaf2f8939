import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorName } from '../../themes';

interface ThemedIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The words beside it, or its button's label, carry the meaning. */
export const ThemedIcon = memo(function ThemedIcon({
  icon: Icon,
  color = 'text',
  size = 24,
}: ThemedIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Icon color={usePalette()[color]} size={Math.round(size)} />
    </View>
  );
});
