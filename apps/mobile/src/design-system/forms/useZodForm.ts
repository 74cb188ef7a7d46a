import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useI18n } from '../../i18n';
import { translateIssue } from './validationMessages';

/** A form that validates with `schema` on submit, and from then on with every change. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useI18n();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(issue, t) }),
  });
}
