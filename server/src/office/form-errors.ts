import { ZodError } from 'zod';
import { RefusalError } from '../errors';
import type { Flash } from './flash';

/** The first message for each field. */
export function listFieldErrors(error: ZodError): Record<string, string> {
  return Object.fromEntries(error.issues.toReversed().map(issue => [issue.path[0], issue.message]));
}

/** What the page shows for a refused form, with its typed `values`. Rethrows any other error. */
export function describeRefusedForm(error: unknown, action: string, values: unknown): Flash {
  const form = { action, values: { ...(values as object) } };
  if (error instanceof RefusalError && !error.fieldName) {
    return { notices: [{ tone: 'danger', text: error.message }], form: { ...form, errors: {} } };
  }
  let errors;
  if (error instanceof ZodError) errors = listFieldErrors(error);
  else if (error instanceof RefusalError) errors = { [String(error.fieldName)]: error.message };
  else throw error;
  return {
    notices: [{ tone: 'danger', text: `That did not work. ${Object.values(errors).join(' ')}` }],
    form: { ...form, errors },
  };
}
