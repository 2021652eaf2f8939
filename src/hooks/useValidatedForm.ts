import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { InputProblem } from '../services/config';
import { getErrorMessage } from '../services/logger';
import { useServices } from './useRuntime';

export type ValidatedForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Validates, then saves. If `save` rejects, the text is kept and `saveError` is set. */
  submit(save: (values: Output) => void | Promise<void>): void;
  saveError: string | undefined;
};

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return t('validation.tooLong', { maximum: issue.maximum });
  if (issue.code !== 'custom') return t('validation.required');
  const problem: InputProblem | undefined = issue.params?.problem;
  return t(`validation.${problem ?? 'invalid'}`);
}

export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ValidatedForm<Input, Output> {
  const { t } = useTranslation();
  const { log } = useServices();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: issue => describeIssue(t, issue) }),
  });
  return {
    ...form,
    saveError: form.formState.errors.root?.message,
    submit(save) {
      form
        .handleSubmit(save)()
        .catch(error => {
          log('error', `Cannot save a form: ${getErrorMessage(error)}`);
          form.setError('root', { message: t('common.saveFailed') });
        });
    },
  };
}
