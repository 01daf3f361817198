import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Notice } from './Notice';
import { Column } from './Stack';
import { SubmitContext } from './submitContext';

interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** From `submitWith`. Enter in a text box calls it. */
  submit: () => unknown;
  children?: ReactNode;
}

/** Stacks fields, and shows a refusal that belongs to none of them. */
export function Form<Values extends FieldValues, Output>({
  form,
  submit,
  children,
}: FormProps<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <SubmitContext value={isSubmitting ? undefined : submit}>
      <Column gap="lg">
        {children}
        {errors.root?.message !== undefined && <Notice tone="red" message={errors.root.message} />}
      </Column>
    </SubmitContext>
  );
}
