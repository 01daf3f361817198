import type { Option } from './option';

interface ControlProps<V extends string> {
  /** The accessible name. */
  label: string;
  value: V;
  onChange: (value: V) => void;
  invalid?: boolean;
}

export interface SelectProps<V extends string> extends ControlProps<V> {
  options: readonly Option<V>[];
}

export const WALL_FORMATS = { datetime: 'YYYY-MM-DDTHH:mm', date: 'YYYY-MM-DD', time: 'HH:mm' };
export type DateTimeMode = keyof typeof WALL_FORMATS;

/** `value` is Indian wall time in the mode's format, or empty. */
export interface DateTimeInputProps extends ControlProps<string> {
  mode: DateTimeMode;
}
