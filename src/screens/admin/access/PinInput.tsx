import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { BUTTON_HEIGHT, RADIUS, SPACING, TEXT_STYLES, usePalette } from '../../../themes';

interface PinInputProps {
  length: number;
  /** The input empties once the promise settles. */
  onFilled: (pin: string) => Promise<void>;
}

export function PinInput({ length, onFilled }: PinInputProps): ReactElement {
  const { t } = useTranslation();
  const { accent, input, inputBorder, text } = usePalette();
  const inputRef = useRef<OtpInputRef>(null);
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={length}
      type="numeric"
      secureTextEntry
      hideStick
      focusColor={accent}
      onFilled={pin => onFilled(pin).finally(() => inputRef.current?.clear())}
      textInputProps={{
        'aria-label': t('pin.title'),
        importantForAutofill: 'no',
        contextMenuHidden: true,
        disableFullscreenUI: true,
      }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: { ...styles.cell, backgroundColor: input, borderColor: inputBorder },
        pinCodeTextStyle: { ...TEXT_STYLES.title, color: text },
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: SPACING.small },
  cell: { flexShrink: 1, width: 56, height: BUTTON_HEIGHT, borderRadius: RADIUS.input },
});
