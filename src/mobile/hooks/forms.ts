import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeIssue } from '../locales/error-text';

/** A form that is validated by the same schema as the server's route, in the user's words. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, {
      error: (issue: z.core.$ZodRawIssue) => describeIssue(t, issue),
    }),
    defaultValues,
    // FormScreen scrolls to the first error, which may not be a text input.
    shouldFocusError: false,
  });
}
