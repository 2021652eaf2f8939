import { Check, X } from 'lucide-react';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { getPersonName } from '../../attendance/pages/EventLabels';
import { eventVersionSchema } from '../../corrections/event-version';
import { Button } from '../../office/components/Button';
import { InputField } from '../../office/components/Fields';
import { Form, ImplicitSubmissionBlocker } from '../../office/components/Form';
import { usePage } from '../../office/page-context';

const FORM_ID = 'selection-form';
const FORM_ACTION = '/office/special';

export function CommentField(): ReactNode {
  return (
    <InputField
      name="comment"
      label="Comment"
      placeholder="Comment (optional)"
      autoComplete="off"
      isLabelHidden
    />
  );
}

export function SelectionCheckbox({ event }: { event: EventRecord }): ReactNode {
  const { form } = usePage();
  const value = eventVersionSchema.encode(event);
  const wasSelected =
    form?.action === FORM_ACTION && [form.values.selection].flat().includes(value);
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        name="selection"
        value={value}
        form={FORM_ID}
        defaultChecked={wasSelected}
      />
      <span className="visually-hidden">Select {getPersonName(event)}</span>
    </label>
  );
}

/** Decides every event whose SelectionCheckbox is checked. */
export function SelectionBar(): ReactNode {
  return (
    // Restored check marks could land on other events once the list has changed.
    <Form
      id={FORM_ID}
      aria-label="Selected events"
      action={FORM_ACTION}
      className="field-row selection-bar"
      autoComplete="off"
    >
      <ImplicitSubmissionBlocker />
      <label className="checkbox" hidden>
        <input type="checkbox" data-select-all />
        <span aria-live="polite">Select all</span>
      </label>
      <CommentField />
      <Button name="decision" value="declined" icon={X}>
        Decline
      </Button>
      <Button name="decision" value="approved" variant="primary" icon={Check}>
        Approve
      </Button>
    </Form>
  );
}
