import type { Endpoint } from '@ambufleet/core/api/endpoint';
import type { byId } from '@ambufleet/core/api/fields';
import Trash from 'lucide-react-native/icons/trash-2';
import { useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { withDependants, type DependantsCall } from './dependants';

export interface DeleteCalls {
  remove: Endpoint & { params: typeof byId };
  dependants?: DependantsCall;
}

/** One way to delete a record, or a part of it, with the question that comes first. */
export interface Deletion {
  id: string;
  query?: object;
  label: string;
  title: string;
  message: string;
  action: string;
  /** Said afterwards, where the record itself may remain. */
  done?: string;
}

interface DeleteButtonProps {
  calls: DeleteCalls;
  deletion: Deletion;
  onDeleted: () => void;
  onError: (error: Error) => void;
}

export function DeleteButton({ calls, deletion, onDeleted, onError }: DeleteButtonProps) {
  const { id, query, label, title, message, action } = deletion;
  const remove = useWrite(calls.remove, { onSuccess: onDeleted, onError });

  async function ask() {
    const told = calls.dependants ? await withDependants(message, calls.dependants, id) : message;
    const input = { params: { id }, query };
    if (await confirm({ title, message: told, action, cancel: 'Keep it' })) remove.mutate(input);
  }

  return (
    <Button
      kind="danger"
      icon={Trash}
      label={label}
      busy={remove.isPending}
      onPress={() => ask().catch(onError)}
    />
  );
}
