import { Search } from 'lucide-react';
import { type ComponentProps, type ReactNode, createContext } from 'react';
import type { FormState } from '../flash';
import { usePage } from '../page-context';
import { Button } from './Button';

export const FormContext = createContext<Omit<FormState, 'action'>>({ values: {}, errors: {} });

interface FormProps extends ComponentProps<'form'> {
  action: string;
  /** The initial values. After a refusal the fields show what was typed. */
  values?: object;
}

export function Form({ values, children, ...props }: FormProps): ReactNode {
  const { form, csrfToken, url } = usePage();
  const state = form?.action === props.action ? form : { values: { ...values }, errors: {} };
  return (
    <form method="post" {...props}>
      <input type="hidden" name="_csrf" value={csrfToken} />
      <input type="hidden" name="returnUrl" value={url} />
      <FormContext value={state}>{children}</FormContext>
    </form>
  );
}

export function FilterForm({
  values,
  children,
}: {
  values: object;
  children: ReactNode;
}): ReactNode {
  return (
    <form className="filters" role="search">
      <FormContext value={{ values: { ...values }, errors: {} }}>{children}</FormContext>
      <Button icon={Search}>Search</Button>
    </form>
  );
}

/** As a form's first button, keeps Enter in a text field from choosing between opposite actions. */
export function ImplicitSubmissionBlocker(): ReactNode {
  return <button disabled hidden />;
}
