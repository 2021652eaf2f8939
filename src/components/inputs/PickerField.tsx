import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { INPUT_HEIGHT, RADIUS, SPACING, TEXT_STYLES, usePalette } from '../../themes';
import { FieldFrame, InputBox, type FieldProps } from './FieldFrame';
import type { ChoiceProps } from './SegmentedControl';

export function PickerField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  hint,
  options,
  getOptionLabel,
  placeholder,
}: FieldProps<Values, Output> & ChoiceProps<Value> & { placeholder: string }): ReactElement {
  const { text, input } = usePalette();
  const { field, fieldState } = useController({ control, name });
  const textStyle = { ...TEXT_STYLES.body, color: text, backgroundColor: input };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox hasError={fieldState.invalid}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={field.value ?? ''}
          onValueChange={value => field.onChange(value)}
          dropdownIconColor={text}
          style={[styles.picker, textStyle]}
        >
          <Picker.Item value="" label={placeholder} style={textStyle} />
          {options.map(option => (
            <Picker.Item
              key={option}
              value={option}
              label={getOptionLabel(option)}
              style={textStyle}
            />
          ))}
        </Picker>
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    height: INPUT_HEIGHT,
    marginRight: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    borderWidth: 0,
    borderRadius: RADIUS.input,
  },
});
