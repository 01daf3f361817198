import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { color } from '../theme';
import { Card } from './Card';
import { Dialog } from './Dialog';
import type { SelectProps } from './inputProps';
import { ListRow } from './ListRow';
import { PickerButton } from './PickerButton';

export function Select<V extends string>({ label, options, value, onChange, invalid }: SelectProps<V>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        shown={chosen?.label}
        icon={ChevronDown}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <Card flush>
            {options.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                trailing={option === chosen && <Check size={18} color={color.brand} />}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
}
