import { useId, useState } from 'react';
import { arrowStep, inBrowser, type KeyPress } from './browserProps';

/**
 * A text box with choices under it: the arrows move a highlight while the focus stays in the box. It goes back
 * to `restingAt` (-1 for none) whenever `subject` changes.
 */
export function useChoiceList(label: string, count: number, subject: string, restingAt: number) {
  const id = useId();
  const [moved, setMoved] = useState<{ subject: string; to: number } | null>(null);
  if (moved && moved.subject !== subject) setMoved(null);
  const active = Math.min(moved?.to ?? restingAt, count - 1);

  return {
    active,
    onKeyPress(event: KeyPress): void {
      const step = arrowStep(event);
      if (step === 0 || count === 0) return;
      event.preventDefault();
      setMoved({ subject, to: Math.max(restingAt, Math.min(count - 1, active + step)) });
    },
    boxProps: inBrowser({
      role: 'combobox',
      'aria-autocomplete': 'list',
      'aria-expanded': count > 0,
      'aria-controls': count > 0 ? id : undefined,
      'aria-activedescendant': active >= 0 ? `${id}-${active}` : undefined,
    }),
    listProps: inBrowser({ role: 'listbox', id, 'aria-label': label }),
    choiceProps: (index: number) =>
      inBrowser({ role: 'option', id: `${id}-${index}`, 'aria-selected': index === active, tabIndex: -1 }),
  };
}
