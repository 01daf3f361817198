import type { Role } from '@ambufleet/core/api/endpoint';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMay } from '../../data/session/useProfile';

/** Which record's dialog is open. `add` and `edit` are there only for a role that may create. */
export function useEditor<Item>(create: { access: readonly Role[] }, addLabel: string) {
  const [editing, setEditing] = useState<{ record?: Item } | null>(null);
  const allowed = useMay()(create);
  return {
    /** The dialog's props, while it is open. */
    dialog: editing && { record: editing.record, onClose: () => setEditing(null) },
    add: allowed ? { label: addLabel, icon: Plus, onPress: () => setEditing({}) } : undefined,
    edit: allowed ? (record: Item) => setEditing({ record }) : undefined,
  };
}

export interface EditorProps<Item> {
  record?: Item;
  onClose: () => void;
}
