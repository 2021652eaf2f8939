import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SegmentedControl, type ChoiceProps } from './SegmentedControl';

export function SegmentedField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  hint,
  ...choiceProps
}: FieldProps<Values, Output> & ChoiceProps<Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        {...choiceProps}
        label={label}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
