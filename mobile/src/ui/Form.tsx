import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { RevealFaultContext } from './FormScroller';
import { Notice } from './Notice';
import { Column } from './Stack';
import { SubmitContext } from './submitContext';

interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** From `submitWith`. Enter in a text box calls it. */
  submit: () => unknown;
  /** A form that scrolls shows its `Refusal` beside its button instead, where it cannot be missed. */
  scrolls?: boolean;
  children?: ReactNode;
}

export function Refusal<Values extends FieldValues, Output>({
  form,
}: Pick<FormProps<Values, Output>, 'form'>) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  if (message === undefined) return null;
  return (
    <Column style={{ width: '100%' }}>
      <Notice tone="red" message={message} />
    </Column>
  );
}

/** Stacks fields, and shows a refusal that belongs to none of them. */
export function Form<Values extends FieldValues, Output>({
  form,
  submit,
  scrolls,
  children,
}: FormProps<Values, Output>) {
  const { isSubmitting, submitCount } = useFormState({ control: form.control });
  const revealFault = useContext(RevealFaultContext);
  const afterSubmit = useEffectEvent(() => revealFault?.());
  useEffect(() => {
    if (submitCount > 0) afterSubmit();
  }, [submitCount]);
  return (
    <SubmitContext value={isSubmitting ? undefined : submit}>
      <Column gap="lg">
        {children}
        {!scrolls && <Refusal form={form} />}
      </Column>
    </SubmitContext>
  );
}
