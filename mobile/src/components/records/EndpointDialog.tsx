import type { Endpoint, Sent } from '@ambufleet/core/api/endpoint';
import type { ReactNode } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useWrite } from '../../data/queries/hooks';
import { FormDialog } from '../../ui/FormDialog';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';

interface EndpointDialogProps<Values extends FieldValues, Output extends FieldValues> {
  endpoint: Endpoint & { body: z.ZodType<Output, Values> };
  /** Fills the `:id` of its path. */
  id: string;
  defaults: DefaultValues<NoInfer<Values>>;
  title: string;
  description?: string;
  saveLabel: string;
  /** The toast after it succeeds. */
  done: string;
  onClose: () => void;
  children?: (control: Control<Values, unknown, Output>) => ReactNode;
}

/** A dialog whose form is the body of one call. */
export function EndpointDialog<Values extends FieldValues, Output extends FieldValues>({
  endpoint,
  id,
  defaults,
  done,
  children,
  ...dialog
}: EndpointDialogProps<Values, Output>) {
  const form = useZodForm(endpoint.body, defaults);
  const write = useWrite<Endpoint>(endpoint, { onSuccess: () => toast(done) });
  return (
    <FormDialog
      {...dialog}
      form={form}
      onSave={(body) => write.mutateAsync({ params: { id }, body } as Sent<Endpoint> & object)}
    >
      {children?.(form.control)}
    </FormDialog>
  );
}
