import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { t } from '../text/i18n';
import { useLayout } from '../theme/useLayout';
import { Button } from './Button';
import { confirm } from './confirm';
import { Dialog } from './Dialog';
import { Form, Refusal } from './Form';
import { useBackGuard } from './useBackGuard';
import { submitWith } from './useZodForm';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  description?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The dialog closes once this resolves to anything but false, and shows why if it rejects. */
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  saveLabel?: string;
  /** Another button beside Save, such as Delete. */
  extraAction?: ReactNode;
  children?: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  description,
  form,
  onSave,
  onClose,
  saveLabel = 'Save',
  extraAction,
  children,
}: FormDialogProps<Values, Output>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submit = submitWith(form, async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });

  // On a phone the keyboard would hide the rest of the form.
  const { isPhone } = useLayout();
  useEffect(() => {
    const [first] = form.control._names.mount;
    if (first && !isPhone) form.setFocus(first as FieldPath<Values>);
  }, [form, isPhone]);

  async function leave() {
    const question = {
      title: t('common.discardChanges'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    };
    if (!isDirty || (await confirm(question))) onClose();
  }
  useBackGuard(isDirty && !isSubmitting, leave);

  return (
    <Dialog
      title={title}
      description={description}
      onClose={leave}
      footer={
        <>
          <Refusal form={form} />
          {extraAction}
          <Button label={saveLabel} onPress={submit} busy={isSubmitting} style={{ flexGrow: 1 }} />
        </>
      }
    >
      <Form scrolls form={form} submit={submit}>
        {children}
      </Form>
    </Dialog>
  );
}
