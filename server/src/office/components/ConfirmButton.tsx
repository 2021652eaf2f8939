import { type ReactNode, useId } from 'react';
import { Button } from './Button';
import { Form } from './Form';

interface ConfirmButtonProps {
  action: string;
  label: string;
  question: string;
  /** The consequences. */
  children: ReactNode;
}

/** A button for an action that cannot be undone, which asks before it posts. */
export function ConfirmButton({
  action,
  label,
  question,
  children,
}: ConfirmButtonProps): ReactNode {
  const id = useId();
  return (
    <div>
      <Button type="button" popoverTarget={id}>
        {label}
      </Button>
      <dialog id={id} popover="auto" aria-label={question} className="card">
        <Form action={action} className="stack">
          <h2>{question}</h2>
          <p>{children}</p>
          <div className="row end">
            <Button type="button" popoverTarget={id} popoverTargetAction="hide">
              Cancel
            </Button>
            <Button variant="danger">{label}</Button>
          </div>
        </Form>
      </dialog>
    </div>
  );
}
