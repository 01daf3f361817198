import type { Endpoint } from '@ambufleet/core/api/endpoint';
import type { byId } from '@ambufleet/core/api/fields';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useWrite } from '../../data/queries/hooks';
import { FormDialog } from '../../ui/FormDialog';
import { toast } from '../../ui/toast';
import { DeleteButton, type DeleteCalls, type Deletion } from './DeleteButton';
import { useEdit } from './useEdit';

interface RecordCalls extends DeleteCalls {
  create: Endpoint & { body: z.ZodType<unknown, FieldValues> };
  update: Endpoint & { params: typeof byId; body: z.ZodType<unknown, FieldValues> };
}

interface RecordDialogProps<Values extends FieldValues, Output> {
  /** In lower case: "vehicle". */
  noun: string;
  calls: RecordCalls;
  /** As the form opened with it; left out for a new one. */
  record?: { id: string };
  form: UseFormReturn<Values, unknown, Output>;
  /** Takes the place of "Add". */
  verb?: 'Invite';
  description?: string;
  /** What the question before deleting explains, or else each way of deleting. */
  ifDeleted: string | Deletion[];
  /** Asks before an edit that reaches other records. False goes back to the form. */
  agreeTo?: (values: Output) => Promise<boolean>;
  /** Sent with an edit. */
  query?: object;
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
  agreeTo,
  query,
  onClose,
  ...rest
}: RecordDialogProps<Values, Output>) {
  const announce = (done: string) => toast(`${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${done}`);
  const create = useWrite(calls.create, { onSuccess: () => announce(verb ? 'invited' : 'added') });
  const update = useWrite(calls.update, { onSuccess: () => announce('saved') });
  const edit = useEdit(record);
  const question = { label: 'Delete', title: `Delete this ${noun}?`, action: `Delete ${noun}` };
  const deletions =
    typeof ifDeleted === 'string'
      ? record && [{ ...question, id: record.id, message: ifDeleted }]
      : ifDeleted;

  async function save(values: Output) {
    if (!record) return create.mutateAsync({ body: values });
    if (agreeTo && !(await agreeTo(values))) return false;
    const target = { params: { id: record.id }, query };
    return edit.save(values, (body) => update.mutateAsync({ ...target, body }));
  }

  return (
    <FormDialog
      title={`${record ? 'Edit' : (verb ?? 'Add')} ${noun}`}
      form={form}
      saveLabel={record ? undefined : verb}
      onSave={save}
      onClose={onClose}
      extraAction={deletions?.map((deletion) => (
        <DeleteButton
          key={deletion.label}
          calls={calls}
          deletion={deletion}
          onDeleted={() => {
            if (deletion.done) toast(deletion.done);
            else announce('deleted');
            onClose();
          }}
          onError={({ message }) => form.setError('root', { message })}
        />
      ))}
      {...rest}
    />
  );
}
