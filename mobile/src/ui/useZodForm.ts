import { ApiError } from '@ambufleet/core/api/client';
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
      const field = error instanceof ApiError ? error.problem.field : undefined;
      const message = messageOf(error);
      if (field && form.control._names.mount.has(field)) {
        const rest = message.startsWith(`${field} `) ? message.slice(field.length + 1) : message;
        form.setError(field as FieldPath<Values>, { type: 'server', message: rest }, { shouldFocus: true });
      } else {
        form.setError('root', { type: 'server', message });
      }
    }
  });
  return () => submit();
}
