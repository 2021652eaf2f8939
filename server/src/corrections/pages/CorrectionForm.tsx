import { UserRoundCheck, UserRoundPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { getEventUrl } from '../../attendance/event-urls';
import { EmployeeField } from '../../employees/pages/EmployeeFields';
import { Button, LinkButton } from '../../office/components/Button';
import { CheckboxField } from '../../office/components/Fields';
import { Form } from '../../office/components/Form';
import { buildUrl } from '../../office/urls';

interface CorrectionFormProps {
  event: EventRecord;
  /** Tells the form from the page's other forms for the same event. */
  formName: string;
  values?: object;
  children: ReactNode;
}

export function CorrectionForm({
  event,
  formName,
  values,
  children,
}: CorrectionFormProps): ReactNode {
  return (
    <Form
      action={buildUrl(getEventUrl(event.id), { form: formName })}
      values={values}
      className="stack"
    >
      <input type="hidden" name="version" value={event.version} />
      {children}
    </Form>
  );
}

/** `children` are further buttons beside Assign. */
export function AssignControls({
  event,
  children,
}: {
  event: EventRecord;
  children?: ReactNode;
}): ReactNode {
  return (
    <div>
      <div className="field-row">
        <EmployeeField label="Assign to" />
        <Button name="intent" value="assign" variant="success" icon={UserRoundCheck}>
          Assign
        </Button>
        {children}
      </div>
      {event.pictureId && (
        <div className="row assign-options">
          <CheckboxField
            name="addPicture"
            label="Add the picture to their face data, with their consent"
          />
          <LinkButton
            href={`/office/employees/new?eventId=${event.id}`}
            variant="quiet"
            icon={UserRoundPlus}
          >
            Enroll as a new employee
          </LinkButton>
        </div>
      )}
    </div>
  );
}
