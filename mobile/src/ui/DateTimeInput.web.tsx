import clsx from 'clsx';
import type { DateTimeInputProps } from './inputProps';

const LATEST = { datetime: '2199-12-31T23:59', date: '2199-12-31', time: undefined };

export function DateTimeInput({ label, mode, value, onChange, invalid }: DateTimeInputProps) {
  return (
    <input
      aria-label={label}
      aria-invalid={invalid}
      className={clsx('control', { invalid, unset: value === '' })}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      // With no limit, a browser takes six digits for the year.
      max={LATEST[mode]}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
