import { ScanFace } from 'lucide-react';
import { type ReactNode, useId } from 'react';
import { EVENTS_URL } from '../../attendance/event-urls';
import { toLocalDate } from '../../local-time';
import { LinkButton } from '../../office/components/Button';
import { InputField } from '../../office/components/Fields';
import { Form } from '../../office/components/Form';
import { usePage } from '../../office/page-context';
import { buildUrl } from '../../office/urls';

/** A text field for an existing employee, with suggestions as the user types. */
export function EmployeeField({ label }: { label: string }): ReactNode {
  const listId = useId();
  return (
    <>
      <InputField
        name="employee"
        label={label}
        placeholder="Name or code"
        autoComplete="off"
        list={listId}
        data-suggestions-url="/office/employees/suggestions"
      />
      <datalist id={listId} />
    </>
  );
}

export function DetailFields(): ReactNode {
  return (
    <>
      <InputField name="name" label="Name" autoComplete="off" />
      <InputField
        name="code"
        label="Code"
        hint="The number or code that payroll uses."
        autoComplete="off"
      />
    </>
  );
}

interface PhotoFormProps {
  action: string;
  className: string;
  children: ReactNode;
}

export function PhotoForm(props: PhotoFormProps): ReactNode {
  const { timeZone } = usePage();
  const values = { consentDate: toLocalDate(new Date(), timeZone) };
  return <Form {...props} encType="multipart/form-data" values={values} />;
}

export function PhotosField({ hint }: { hint: string }): ReactNode {
  return (
    <InputField
      name="photos"
      label="Photos"
      hint={hint}
      type="file"
      accept="image/jpeg,image/png,image/webp"
      multiple
    />
  );
}

export function ConsentField(): ReactNode {
  return (
    <InputField
      name="consentDate"
      label="Consent date"
      hint="The day they agreed to face recognition."
      type="date"
    />
  );
}

export function CaptureListLink(): ReactNode {
  return (
    <LinkButton
      href={buildUrl(EVENTS_URL, { status: 'unrecognised', from: '', to: '' })}
      variant="quiet"
      icon={ScanFace}
    >
      Use a kiosk capture
    </LinkButton>
  );
}
