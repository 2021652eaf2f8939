import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, usePalette, type ColorName, type TextVariant } from '../../themes';

/** The system's text size enlarges text up to this size. Larger text would push the rest off screen. */
const MAX_SYSTEM_SCALED_SIZE = 32;

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  scale?: number;
  isCentered?: boolean;
}

export const ThemedText = memo(function ThemedText({
  variant = 'body',
  color = 'text',
  scale = 1,
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const palette = usePalette();
  const fontSize = Math.round(TEXT_STYLES[variant].fontSize * scale);
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SYSTEM_SCALED_SIZE / fontSize)}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], fontSize },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
});
