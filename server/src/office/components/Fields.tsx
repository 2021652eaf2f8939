import { CircleAlert } from 'lucide-react';
import { type ComponentProps, type ReactNode, useContext, useId } from 'react';
import { FormContext } from './Form';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** For a field whose placeholder repeats its label. */
  isLabelHidden?: boolean;
}

interface ControlProps {
  id: string;
  name: string;
  defaultValue?: string;
  autoFocus: boolean;
  'aria-invalid'?: boolean;
  'aria-describedby'?: string;
}

function Field({
  name,
  label,
  hint,
  isLabelHidden,
  renderControl,
}: FieldProps & { renderControl: (props: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const { values, errors } = useContext(FormContext);
  const [value, error] = [values[name], errors[name]];
  const descriptionId = error || hint ? `${id}-description` : undefined;
  return (
    <div className="field">
      <label htmlFor={id} className={isLabelHidden ? 'visually-hidden' : undefined}>
        {label}
      </label>
      {renderControl({
        id,
        name,
        defaultValue: typeof value === 'string' ? value : undefined,
        autoFocus: Boolean(error),
        'aria-invalid': error ? true : undefined,
        'aria-describedby': descriptionId,
      })}
      {descriptionId && (
        <p id={descriptionId} className={error ? 'field-error' : 'caption'}>
          {error && <CircleAlert />}
          {error ?? hint}
        </p>
      )}
    </div>
  );
}

export function InputField(props: FieldProps & ComponentProps<'input'>): ReactNode {
  const { label, hint, isLabelHidden, ...inputProps } = props;
  return <Field {...props} renderControl={control => <input {...control} {...inputProps} />} />;
}

export function SelectField(props: FieldProps & { options: Record<string, string> }): ReactNode {
  const options = Object.entries(props.options).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
  return <Field {...props} renderControl={control => <select {...control}>{options}</select>} />;
}

export function CheckboxField({ name, label }: FieldProps): ReactNode {
  const { values } = useContext(FormContext);
  return (
    <label className="checkbox">
      <input type="checkbox" name={name} defaultChecked={Boolean(values[name])} />
      {label}
    </label>
  );
}

export function PersonSearchField(): ReactNode {
  return <InputField name="search" label="Person" type="search" placeholder="Name or code" />;
}

export function DateRangeFields(): ReactNode {
  return (
    <>
      <InputField name="from" label="From" type="date" />
      <InputField name="to" label="To" type="date" />
    </>
  );
}

export function LocalTimeFields(): ReactNode {
  return (
    <div className="field-row">
      <InputField name="date" label="Date" type="date" />
      <InputField name="time" label="Time" type="time" />
    </div>
  );
}
