import clsx from 'clsx';
import { useState } from 'react';
import type { DateTimeInputProps } from './inputProps';

const LATEST = { datetime: '2199-12-31T23:59', date: '2199-12-31', time: undefined };
/** A browser reports 0002, 0020 and 0202 on the way to 2026. */
const WHOLE_YEAR = /^(19[7-9]|2[01]\d)\d-/;

export function DateTimeInput({ label, mode, value, onChange, invalid }: DateTimeInputProps) {
  // A value put back between two keys would restart the part that is being typed.
  const [typed, setTyped] = useState<string | null>(null);

  function finish(): void {
    if (mode !== 'time' && typed?.startsWith('00')) onChange(`20${typed.slice(2)}`);
    setTyped(null);
  }

  return (
    <input
      aria-label={label}
      aria-invalid={invalid}
      className={clsx('control', { invalid, unset: (typed ?? value) === '' })}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      // With no limit, a browser takes six digits for the year.
      max={LATEST[mode]}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(mode === 'time' || WHOLE_YEAR.test(target.value) ? target.value : '');
      }}
      onBlur={finish}
    />
  );
}
