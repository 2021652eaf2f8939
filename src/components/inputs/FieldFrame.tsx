import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { INPUT_HEIGHT, RADIUS, SPACING, usePalette } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** An input with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      {children}
      {message !== undefined && (
        <ThemedText variant="caption" color={error ? 'danger' : 'secondaryText'} aria-live="polite">
          {message}
        </ThemedText>
      )}
    </View>
  );
}

export function InputBox({
  hasError,
  children,
}: {
  hasError: boolean;
  children: ReactNode;
}): ReactElement {
  const { input, inputBorder, danger } = usePalette();
  const borderColor = hasError ? danger : inputBorder;
  return <View style={[styles.box, { backgroundColor: input, borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: INPUT_HEIGHT,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
