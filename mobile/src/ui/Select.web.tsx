import clsx from 'clsx';
import type { SelectProps } from './inputProps';

export function Select<V extends string>({ label, options, value, onChange, invalid }: SelectProps<V>) {
  const chosen = options.some((option) => option.value === value);
  return (
    <select
      aria-label={label}
      aria-invalid={invalid}
      className={clsx('control', { invalid, unset: !chosen })}
      value={chosen ? value : ''}
      onChange={(event) => onChange(event.target.value as V)}
    >
      {!chosen && (
        <option value="" disabled>
          Choose
        </option>
      )}
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
