import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useSendCaptureEvent } from '../../hooks';
import { INPUT_HEIGHT, RADIUS, SPACING, TEXT_STYLES, usePalette } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { FieldFrame, InputBox, type FieldProps } from './FieldFrame';

const KEYBOARDS = {
  text: {},
  note: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
  address: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  keyboard?: keyof typeof KEYBOARDS;
  isSecret?: boolean;
  onChangeText?: (text: string) => void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  keyboard = 'text',
  isSecret = false,
  onChangeText,
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const sendEvent = useSendCaptureEvent();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    // The keyboard's touches do not reach the app, and typing must not count as idle time.
    sendEvent({ type: 'touched' });
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <InputBox hasError={invalid}>
        <TextInput
          {...KEYBOARDS[keyboard]}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onBlur={onBlur}
          secureTextEntry={isSecret && !isRevealed}
          // A browser ignores `off` on a password field, and would offer to save and refill the PIN.
          autoComplete={isSecret ? 'one-time-code' : 'off'}
          importantForAutofill="no"
          // Android's selection menu offers Share and Web search, which lead out of the kiosk.
          contextMenuHidden={keyboard !== 'address'}
          disableFullscreenUI
          cursorColor={palette.accent}
          style={[styles.input, { color: palette.text }]}
        />
        {isSecret && (
          <View style={styles.revealButton}>
            <PillButton
              label={t(isRevealed ? 'common.hide' : 'common.show')}
              icon={isRevealed ? EyeOff : Eye}
              variant="secondary"
              isCompact
              isLabelHidden
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    maxHeight: 3 * INPUT_HEIGHT,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 14,
    borderRadius: RADIUS.input,
  },
  revealButton: { paddingHorizontal: SPACING.tiny },
});
