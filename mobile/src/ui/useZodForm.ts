import { ApiError } from '@ambufleet/core/api/client';
import { saidOfField } from '@ambufleet/core/plainWords';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '../text/format';
import { inEnglish } from '../text/i18n';

/** A form checked by the same schema as the server's. */
export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Checks the form and saves it. A refusal goes beside the field that it names, or else to the form's root. */
export function submitWith<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const problem = error instanceof ApiError ? error.problem : undefined;
      const field = problem?.field;
      const message = messageOf(error);
      if (field && form.control._names.mount.has(field)) {
        // The field puts its own label in front.
        const rest = (inEnglish() && saidOfField(problem)) || message;
        form.setError(field as FieldPath<Values>, { type: 'server', message: rest }, { shouldFocus: true });
      } else {
        form.setError('root', { type: 'server', message });
      }
    }
  });
  return () => submit();
}
