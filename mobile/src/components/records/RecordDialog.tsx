import type { Endpoint } from '@ambufleet/core/api/endpoint';
import type { byId } from '@ambufleet/core/api/fields';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { FormDialog } from '../../ui/FormDialog';
import { toast } from '../../ui/toast';

interface RecordCalls {
  create: Endpoint & { body: z.ZodType<unknown, FieldValues> };
  update: Endpoint & { params: typeof byId; body: z.ZodType<unknown, FieldValues> };
  remove: Endpoint & { params: typeof byId };
}

interface RecordDialogProps<Values extends FieldValues, Output> {
  /** In lower case: "vehicle". */
  noun: string;
  calls: RecordCalls;
  /** Left out for a new one. */
  record?: { id: string };
  form: UseFormReturn<Values, unknown, Output>;
  /** Takes the place of "Add". */
  verb?: 'Invite';
  description?: string;
  /** What the question before deleting explains. */
  ifDeleted: string;
  onClose: () => void;
  children: ReactNode;
}

/** Adds, changes or deletes one record of a plain resource. */
export function RecordDialog<Values extends FieldValues, Output extends FieldValues>({
  noun,
  calls,
  record,
  form,
  verb,
  ifDeleted,
  onClose,
  ...rest
}: RecordDialogProps<Values, Output>) {
  const announce = (done: string) => toast(`${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${done}`);
  const create = useWrite(calls.create, { onSuccess: () => announce(verb ? 'invited' : 'added') });
  const update = useWrite(calls.update, { onSuccess: () => announce('saved') });
  const remove = useWrite(calls.remove, {
    onSuccess() {
      announce('deleted');
      onClose();
    },
    onError: ({ message }) => form.setError('root', { message }),
  });

  async function askToDelete(id: string) {
    if (
      await confirm({
        title: `Delete this ${noun}?`,
        message: ifDeleted,
        action: `Delete ${noun}`,
        cancel: 'Keep it',
      })
    )
      remove.mutate({ params: { id } });
  }

  return (
    <FormDialog
      title={`${record ? 'Edit' : (verb ?? 'Add')} ${noun}`}
      form={form}
      saveLabel={record ? undefined : verb}
      onSave={(body) =>
        record ? update.mutateAsync({ params: { id: record.id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
      extraAction={
        record && (
          <Button
            kind="danger"
            icon={Trash}
            label="Delete"
            busy={remove.isPending}
            onPress={() => askToDelete(record.id)}
          />
        )
      }
      {...rest}
    />
  );
}
